import { join } from 'node:path';

const SIZES = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
];

/** With SCREENSHOT_DIR set, saves the screen there at phone and desktop size, or only as it is. */
export async function capture(page, name, { asIs = false } = {}) {
  const dir = process.env.SCREENSHOT_DIR;
  if (!dir) return;
  const original = page.viewportSize();
  for (const size of asIs ? [original] : SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(250);
    await page.screenshot({ path: join(dir, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(original);
  // Another shape of screen draws its fields anew.
  await page.waitForTimeout(250);
}
