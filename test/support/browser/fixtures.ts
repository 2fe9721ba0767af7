import {test as base, expect} from '@playwright/test';
import {createSessionToken, type Account} from '../accounts';
import {Device} from './Device';
import {removeNonHermesFeatures} from './removeNonHermesFeatures';
import {startDeviceProxy} from './startDeviceProxy';

interface DeviceOptions {
  /** Starts signed in as this account, without the sign-in screens. */
  account?: Account;
  locale?: string;
  timezoneId?: string;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  width?: number;
  height?: number;
}

interface Fixtures {
  /** Uncaught errors of every device. Any that is left fails the test. */
  pageErrors: Error[];
  openDevice(options?: DeviceOptions): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  async pageErrors({}, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(
      errors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  async openDevice({browser, pageErrors}, provide) {
    const cleanups: (() => unknown)[] = [];

    await provide(
      async ({
        account,
        reducedMotion = 'reduce',
        width = 390,
        height = 844,
        ...contextOptions
      } = {}) => {
        const proxy = await startDeviceProxy();
        const context = await browser.newContext({
          locale: 'en-US',
          timezoneId: 'UTC',
          ...contextOptions,
          reducedMotion,
          viewport: {width, height},
          permissions: ['clipboard-read', 'clipboard-write'],
          proxy: {server: proxy.url},
        });
        cleanups.push(() => context.close(), proxy.close);
        await context.addInitScript(removeNonHermesFeatures);

        const page = await context.newPage();
        page.on('pageerror', error => pageErrors.push(error));
        await page.goto('/');
        if (account) {
          await page.evaluate(
            token => window.tallypotDev.signInWithToken(token),
            await createSessionToken(account.userId),
          );
        }
        return new Device(page, proxy);
      },
    );

    for (const cleanup of cleanups) {
      await cleanup();
    }
  },
});

export {expect};
