import {expect, type Page} from '@playwright/test';
import type {MoneyType} from '@ledger/documents/entries';

interface EntryInput {
  amount?: string;
  /** An existing name, a name to add, or "Nobody in particular". */
  person?: string;
  recipient?: string;
  memo?: string;
  category?: string;
  receiptNote?: string;
}

export function getEntryField(page: Page, name: string) {
  return page.getByRole('textbox', {name});
}

export function getPersonPicker(page: Page) {
  return page.getByRole('dialog', {name: 'On behalf of'});
}

/** Starts on the dashboard. */
export async function openEntryForm(page: Page, type: MoneyType) {
  await page.getByRole('button', {name: `Add ${type}`}).click();
}

export async function openPersonPicker(page: Page) {
  await page.getByRole('button', {name: 'On behalf of:'}).click();
}

/** Selects or adds `name` in the open picker, as after "Save and add another". */
export async function pickPerson(page: Page, name: string) {
  const picker = getPersonPicker(page);
  const searchField = page.getByRole('searchbox', {
    name: 'Search or add a name',
  });
  await searchField.fill(name);
  await picker
    .getByRole('radio')
    .filter({has: page.getByText(name, {exact: true})})
    .or(picker.getByRole('button', {name: `Add “${name}”`}))
    .click();
  await expect(searchField).toBeHidden();
}

/** Expands the optional fields if `input` needs them; they must be collapsed. */
export async function fillEntryForm(page: Page, input: EntryInput) {
  if (input.person) {
    await openPersonPicker(page);
    await pickPerson(page, input.person);
  }
  if (input.category || input.receiptNote) {
    await page.getByRole('button', {name: 'Add a category'}).click();
  }
  const textsByLabel = {
    Amount: input.amount,
    Recipient: input.recipient,
    Memo: input.memo,
    Category: input.category,
    'Receipt note': input.receiptNote,
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    if (text !== undefined) {
      await getEntryField(page, label).fill(text);
    }
  }
}

export function getRecordButton(page: Page) {
  return page.getByRole('button', {name: /^(Record\b|Save correction)/});
}

/** Saves an entry that raises no question, and waits for the form to close. */
export async function submitEntryForm(page: Page) {
  await getRecordButton(page).click();
  await expect(page.getByLabel('Amount in')).toBeHidden();
}

export async function saveAndAddAnother(page: Page) {
  await page.getByRole('button', {name: 'Save and add another'}).click();
  await expect(page.getByLabel('Amount in')).toHaveValue('');
}

/** Starts and ends on the dashboard. */
export async function recordEntry(
  page: Page,
  type: MoneyType,
  input: EntryInput,
) {
  await openEntryForm(page, type);
  await fillEntryForm(page, input);
  await submitEntryForm(page);
}

/** Starts and ends on Entry Detail. */
export async function correctEntry(page: Page, changes: EntryInput) {
  await page.getByRole('button', {name: 'Correct', exact: true}).click();
  await fillEntryForm(page, changes);
  await submitEntryForm(page);
}
