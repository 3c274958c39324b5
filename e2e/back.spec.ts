import { expect, test } from './support/journey';
import { box, sees, sheet, tap } from './support/page';

test("the browser's Back asks about unsaved changes, and the answer is obeyed", async ({ server, open }) => {
  const page = await open(await server.addUser());
  await page.getByRole('button', { name: 'Create League' }).click();
  await box(page, 'League name').fill('Sunday League');

  await page.evaluate(() => history.back());
  await expect(sheet(page)).toContainText('Discard your changes?');
  await expect(page).toHaveURL(/\/create$/);
  await tap(page, 'Keep editing');
  await expect(box(page, 'League name')).toHaveValue('Sunday League');

  await page.evaluate(() => history.back());
  await expect(sheet(page)).toBeVisible();
  await expect(page).toHaveURL(/\/create$/);
  await tap(page, 'Discard');
  await sees(page, 'No leagues yet');
  await expect(page).not.toHaveURL(/\/create$/);
});
