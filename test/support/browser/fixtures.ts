import {test as base, expect, type Browser} from '@playwright/test';
import {createSessionToken, type Account} from '../accounts';
import {Device} from './Device';
import {removeNonHermesFeatures} from './removeNonHermesFeatures';
import {startDeviceProxy} from './startDeviceProxy';

interface DeviceSettings {
  locale?: string;
  timezoneId?: string;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  width?: number;
  height?: number;
  /** Stops the clock at this time. Required for any use of `page.clock`, which cannot be undone. */
  fixedTime?: number;
}

interface DeviceOptions extends DeviceSettings {
  /** Starts signed in as this account, without the sign-in screens. */
  account?: Account;
}

interface TestFixtures {
  /** Uncaught errors of every device. Any that is left fails the test. */
  pageErrors: Error[];
  /** Starts the app, newly installed, on a device that no other running test uses. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

interface WorkerFixtures {
  /**
   * Erased devices with the default settings. Their renderer has already
   * compiled the app, which is about a third of the cost of a test.
   */
  idleDevices: Device[];
}

async function createDevice(
  browser: Browser,
  {width = 390, height = 844, fixedTime, ...contextOptions}: DeviceSettings,
) {
  const proxy = await startDeviceProxy();
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...contextOptions,
    viewport: {width, height},
    permissions: ['clipboard-read', 'clipboard-write'],
    proxy: {server: proxy.url},
  });
  await context.addInitScript(removeNonHermesFeatures);
  if (fixedTime !== undefined) {
    await context.clock.setFixedTime(fixedTime);
  }
  return new Device(await context.newPage(), proxy);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  idleDevices: [
    async ({}, provide) => {
      const devices: Device[] = [];
      await provide(devices);
      await Promise.all(devices.map(device => device.close()));
    },
    {scope: 'worker'},
  ],

  async pageErrors({}, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(
      errors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  async openDevice({browser, idleDevices, pageErrors}, provide) {
    const openDevices: {device: Device; isReusable: boolean}[] = [];
    const recordError = (error: Error) => pageErrors.push(error);

    await provide(async ({account, ...settings} = {}) => {
      const isReusable = Object.keys(settings).length === 0;
      const idleDevice = isReusable ? idleDevices.pop() : undefined;
      const device = idleDevice ?? (await createDevice(browser, settings));
      openDevices.push({device, isReusable});

      device.page.on('pageerror', recordError);
      await device.restartApp();
      if (account) {
        await device.page.evaluate(
          token => window.tallypotDev.signInWithToken(token),
          await createSessionToken(account.userId),
        );
      }
      return device;
    });

    for (const {device, isReusable} of openDevices) {
      device.page.off('pageerror', recordError);
      if (isReusable) {
        await device.erase();
        idleDevices.push(device);
      } else {
        await device.close();
      }
    }
  },
});

export {expect};
