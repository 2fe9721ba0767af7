import type {Locator, Page} from '@playwright/test';

const LISTENER_POLL_OPTIONS = {polling: 50};

export async function goBack(page: Page) {
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

/** Lists recycle their rows, so DOM order is not display order. */
export function readLabelsInDisplayOrder(rows: Locator) {
  return rows.evaluateAll(elements =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(element => element.ariaLabel),
  );
}

/** A label and its value, as on Entry Detail and the Integrity Report. */
export function getDetailRow(page: Page, label: string) {
  return page.getByRole('group', {name: new RegExp(`^${label}[:,] `)});
}

export async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

/** Precedes a write, which the emulator can lose to a listener that is still attaching. */
export async function waitForListeners(page: Page) {
  await page.waitForFunction(
    () => window.tallypotDev.listenerTracker.areListenersAttached(),
    undefined,
    LISTENER_POLL_OPTIONS,
  );
}

/**
 * Also waits for the app to start a fund's listener, which follows the download.
 * A later change of the entry window is safe: the listener of the fund document
 * stays attached.
 */
export async function waitForFundListeners(page: Page) {
  await page.waitForFunction(
    () => {
      const {hasFundListener, areListenersAttached} =
        window.tallypotDev.listenerTracker;
      return hasFundListener() && areListenersAttached();
    },
    undefined,
    LISTENER_POLL_OPTIONS,
  );
}
