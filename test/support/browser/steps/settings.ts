import type {Page} from '@playwright/test';
import {confirmDialog} from './common';

const CONFIRM_LABEL_BY_ACTION = {
  'Make organizer': 'Make organizer',
  'Remove from fund': 'Remove',
  Unlink: 'Unlink',
  'Step down': 'Step down',
  'Leave fund': 'Leave',
  'Archive fund': 'Archive',
};

type ActionName = keyof typeof CONFIRM_LABEL_BY_ACTION;

export async function openSettings(page: Page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
}

/** Starts on Fund Settings. */
export async function openEditTerms(page: Page) {
  await page.getByRole('button', {name: 'Change deadline or terms'}).click();
}

export function getReminderSwitch(
  page: Page,
  name: '7 days before' | '1 day before' | 'On the day',
) {
  return page.getByRole('switch', {name});
}

/** A row of Fund Settings or of a person's page. */
export function getActionRow(page: Page, action: ActionName) {
  return page.getByRole('button', {name: new RegExp(`^${action}`)});
}

export async function confirmAction(page: Page, action: ActionName) {
  await getActionRow(page, action).click();
  await confirmDialog(page, CONFIRM_LABEL_BY_ACTION[action]);
}
