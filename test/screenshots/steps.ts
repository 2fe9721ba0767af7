import type {Page} from '@playwright/test';

export const FIRESTORE_REQUESTS = /google\.firestore|\/databases\//;

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Presses the last match, since a dialog is rendered after its screen. */
export function pressMatchingButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}
