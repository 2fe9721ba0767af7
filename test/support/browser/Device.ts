import type {Page} from '@playwright/test';
import type {CallableName} from '@ledger/api';
import {getLoopbackUrl} from '../../../dev/ports';
import {ports} from '../ports';
import type {DeviceProxy} from './startDeviceProxy';

const APP_ORIGIN = getLoopbackUrl(ports.app);
const FIRESTORE_REQUESTS = `${getLoopbackUrl(ports.firestore)}/**`;

/** One person's phone: a page in its own browser context. */
export class Device {
  readonly page: Page;
  protected readonly proxy: DeviceProxy;

  constructor(page: Page, proxy: DeviceProxy) {
    this.page = page;
    this.proxy = proxy;
  }

  /** Airplane mode. The app's own files still load, from the HTTP cache. */
  async goOffline() {
    await this.page.context().setOffline(true);
    this.setBackendReachable(false);
  }

  async goOnline() {
    this.setBackendReachable(true);
    await this.page.context().setOffline(false);
  }

  /** Drops backend connections while the device still reports a network. */
  setBackendReachable(isReachable: boolean) {
    this.proxy.setBackendReachable(isReachable);
  }

  /** The next call of `name` reaches the server, but `onReply` gets its reply in place of the app. */
  async dropNextReply(name: CallableName, onReply?: (reply: unknown) => void) {
    await this.page.route(
      `**/${name}`,
      async (route, request) => {
        const response = await fetch(request.url(), {
          method: request.method(),
          headers: request.headers(),
          body: request.postData(),
        });
        onReply?.(await response.json());
        await route.abort();
      },
      {times: 1},
    );
  }

  /** Delays new Firestore requests until `event` resolves. Open streams continue. */
  async delayFirestoreUntil(event: Promise<unknown>) {
    await this.page.route(FIRESTORE_REQUESTS, async route => {
      await event;
      await route.continue();
    });
  }

  /** Stops the app until `restartApp`. */
  async closeApp() {
    await this.page.goto('about:blank');
  }

  /** A cold start, with the session and the storage kept. */
  async restartApp(launchLink?: string) {
    await this.page.goto(
      launchLink ? `/?link=${encodeURIComponent(launchLink)}` : '/',
    );
  }

  /** Stops the app, deletes its session and storage, and restores the network. */
  async erase() {
    await this.closeApp();
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
    await this.goOnline();
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', {
      origin: APP_ORIGIN,
      storageTypes: 'indexeddb,local_storage',
    });
    await session.detach();
    await this.proxy.removeListenTargets();
  }

  async close() {
    await this.page.context().close();
    await this.proxy.close();
  }

  /** Waits for the share sheet, closes it and returns what it was given. */
  async takeSharedItem() {
    await this.page
      .getByRole('dialog', {name: 'Share sheet'})
      .getByRole('button', {name: 'Close'})
      .click();
    return this.page.evaluate(() =>
      window.tallypotDev.sharing.getLastSharedItem()!,
    );
  }

  /** Every stored value, one per line. Poll it to await a write before a restart. */
  readStorageAsText() {
    return this.page.evaluate(async () => {
      const {storage} = window.tallypotDev;
      const items = await storage.getMany(await storage.getAllKeys());
      return Object.values(items).join('\n');
    });
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  getScheduledNotifications() {
    return this.page.evaluate(
      () => window.tallypotDev.notifications.getState().scheduled,
    );
  }
}
