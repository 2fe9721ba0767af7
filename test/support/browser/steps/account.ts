import type {Page} from '@playwright/test';
import {fetchSignInCode} from '../../../../dev/inbox/mail';
import {ports} from '../../ports';

export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await page.getByRole('button', {name: 'Send code', exact: true}).click();
  await page.getByLabel('Sign-in code').waitFor();
}

/** Pass `displayName` for a first sign-in, which asks for it. */
export async function signIn(page: Page, email: string, displayName?: string) {
  await requestSignInCode(page, email);
  const code = await fetchSignInCode(ports, email);
  await page.getByLabel('Sign-in code').fill(code);
  if (displayName) {
    await page.getByLabel('Your name').fill(displayName);
    await page.getByRole('button', {name: 'Continue'}).click();
  }
}

/** `name` is "All funds", a fund's name, "Profile" or "Sign out". */
export async function selectDrawerItem(page: Page, name: string) {
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name}).click();
}
