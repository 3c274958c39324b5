import { capture } from '../support/capture';
import { backLink, sees, shown, tap } from '../support/page';

export const sectionPath = (league, section) => `/league/${league.id}/settings/${section}`;

/** From one section of League Settings to another, through the overview. */
export async function openSection(page, title) {
  await backLink(page).click();
  await shown(page, title).click();
}

export async function save(page, screenshot?: string) {
  if (screenshot) await capture(page, screenshot);
  await tap(page, 'Save');
  await sees(page, 'Saved, and posted in Activity.');
}
