import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const box = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog');
export const backLink = (page) => page.getByRole('link', { name: /back/i });
// Screens lower in the stack stay in the page, hidden.
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const sees = (page, text) => expect(shown(page, text)).toBeVisible();
export const tap = (scope, name) => button(scope, name).click();
export const select = (scope, name) => scope.getByRole('radio', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Opens a field's sheet of choices and takes one. */
export async function choose(page, field, choice) {
  await tap(page, new RegExp(`^${field}`));
  await sheet(page).getByText(choice, { exact: true }).click();
}
