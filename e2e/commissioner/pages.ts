import { capture } from '../support/capture';
import { expect } from '../support/journey';

export const sectionPath = (league, section) => `/league/${league.id}/settings/${section}`;

// Screens lower in the stack stay in the page, hidden.
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const box = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function choose(page, field, choice) {
  await tap(page, new RegExp(`^${field}`));
  await page.getByRole('dialog').getByRole('radio', { name: choice }).click();
}

/** From one section of League Settings to another, through the overview. */
export async function openSection(page, title) {
  await page.getByRole('link', { name: /back/i }).click();
  await shown(page, title).click();
}

export async function save(page, screenshot?: string) {
  if (screenshot) await capture(page, screenshot);
  await tap(page, 'Save');
  await expect(shown(page, 'Saved, and posted in Activity.')).toBeVisible();
}
