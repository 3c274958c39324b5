import { expect, test } from '../support/journey';

test('a keyboard works chips and sheets, and its focus shows', async ({ server, open }) => {
  const page = await open(await server.addUser(), '/mock', { viewport: { width: 1280, height: 800 } });
  const chip = (name) => page.getByRole('radio', { name, exact: true });
  const slot = page.getByRole('button', { name: /^Your slot/ });

  await chip('Auction').press('Space');
  await expect(chip('Auction')).toBeChecked();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(chip('Snake')).toBeChecked();
  await expect(chip('Snake')).not.toHaveCSS('outline-style', 'none');

  await slot.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(slot).toBeFocused();

  await page.keyboard.press('Space');
  await chip('3rd').press('Space');
  await expect(slot).toContainText('3rd');
  await expect(page.getByRole('dialog')).toBeHidden();
});
