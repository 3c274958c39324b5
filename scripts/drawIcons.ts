// Run with `npx tsx scripts/drawIcons.ts` after changing app/assets/logo.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import config from '../app/app.json' with { type: 'json' };
import { launchOptions } from '../e2e/support/chromium';

const { backgroundColor } = config.expo;
const ICONS = [
  { path: 'app/assets/icon.png', size: 1024, scale: 1.1, backgroundColor },
  // Android may crop a third of this one away.
  { path: 'app/assets/adaptive-icon.png', size: 1024, scale: 0.78 },
  { path: 'app/assets/logo.png', size: 512, scale: 1.3 },
  { path: 'app/public/icon-512.png', size: 512, scale: 1, backgroundColor },
  { path: 'app/public/icon-192.png', size: 192, scale: 1.25, backgroundColor },
];

const browser = await chromium.launch(launchOptions);
for (const { path, size, scale, backgroundColor = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `body { margin: 0; overflow: hidden; background: ${backgroundColor} } svg { scale: ${scale} }`;
  await page.setContent(`<style>${style}</style>${readFileSync('app/assets/logo.svg', 'utf8')}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
