import type {Page} from '@playwright/test';
import {confirmDialog} from './common';

export async function openMembers(page: Page) {
  await page.getByRole('tab', {name: 'Members'}).click();
}

/** A row's accessible name reads "Ben, Member, Pledged €200.00, Collected €150.00, Owes €50.00". */
export function getPersonRows(page: Page) {
  return page.getByRole('button', {name: ', Collected '});
}

/** The user's own `name` ends in " (you)". */
export function getPersonRow(page: Page, name: string) {
  return getPersonRows(page).filter({has: page.getByText(name, {exact: true})});
}

export async function searchPeople(page: Page, query: string) {
  await page.getByRole('searchbox', {name: 'Search people'}).fill(query);
}

export async function sortByOutstanding(page: Page) {
  await page.getByRole('radio', {name: 'Who still owes'}).click();
}

/** Starts on any tab of a fund. */
export async function openPerson(page: Page, name: string) {
  await openMembers(page);
  await getPersonRow(page, name).click();
}

/** Starts on the page of a guest. */
export async function renamePerson(page: Page, name: string) {
  await page.getByRole('button', {name: /^Rename/}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await confirmDialog(page, 'Save');
}

/** Starts on the page of a guest. */
export async function linkPerson(page: Page, targetName: string) {
  await page.getByRole('button', {name: 'Link to a member'}).click();
  const picker = page.getByRole('dialog', {name: 'Who is'});
  await picker.getByRole('searchbox').fill(targetName);
  await picker.getByText(targetName, {exact: true}).click();
  await confirmDialog(page, 'Link');
}
