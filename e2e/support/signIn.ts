import { printedCode } from '@fcl/server/testing/signIn';

/** Goes from the app's Sign in screen through the server's pages, with the code from its console. */
export async function signIn(page, server, email) {
  await page.getByRole('button', { name: /^(Sign in|Retry)$/ }).click();
  await askForCode(page, email);
  await enterCode(page, printedCode(server, email));
}

export async function askForCode(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Code').waitFor();
}

export async function enterCode(page, code) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function chooseName(page, name) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}
