import { existsSync, readdirSync } from 'node:fs';
import { WEB_BUILD_DIR } from '@fcl/server/packageFiles';

export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

// The colours and shapes of app/src/theme, which the server may not import.
const STYLE = `
* { box-sizing: border-box; margin: 0; }
body { display: grid; min-height: 100dvh; padding: 16px; background: #2B0540; color: #111827;
  font: 15px/22px Inter, system-ui, sans-serif; }
main { display: grid; gap: 12px; width: 100%; max-width: 420px; margin: auto; }
img { justify-self: center; }
header { margin-bottom: 8px; color: #FFFFFF; font-size: 22px; font-weight: 700; text-align: center; }
section, form { display: grid; gap: 12px; }
section { padding: 20px; border-radius: 18px; background: #FFFFFF; overflow-wrap: anywhere; }
h1, label, strong { color: #2B0540; font-weight: 700; }
h1 { font-size: 20px; line-height: 28px; }
label { margin-bottom: -8px; font-size: 14px; }
input, button { width: 100%; min-height: 50px; padding: 0 12px; border-radius: 12px; font: inherit; font-size: 16px; }
input { border: 1px solid #8F7FA0; }
input[aria-invalid] { border-color: #B91C1C; }
input[name=code] { font-size: 24px; font-weight: 700; letter-spacing: 2px; text-align: center; }
button { border: 0; background: #DA9306; color: #2B0540; font-weight: 700; cursor: pointer; }
button.quiet, a { display: grid; place-items: center; min-height: 44px; background: none; color: #8A5B00;
  font-size: 14px; font-weight: 700; text-decoration: none; }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid #4B1D6B; outline-offset: 1px; }
nav { display: flex; flex-wrap: wrap; justify-content: space-evenly; margin-bottom: -8px; }
nav a { padding: 0 12px; }
[role=alert] { padding: 8px 12px; border-radius: 12px; background: #FEE2E2; color: #991B1B; font-size: 13px; }`;

/** Returns a function that wraps a card's HTML in a page, with the web app's own logo and fonts if it is built. */
export function createPageFrame(): (card: string) => string {
  const files = existsSync(WEB_BUILD_DIR)
    ? readdirSync(WEB_BUILD_DIR, { recursive: true, encoding: 'utf8' })
    : [];
  function withAsset(name: RegExp, write: (url: string) => string): string {
    const file = files.find((path) => name.test(path));
    return file ? write(`/${file.replaceAll('\\', '/')}`) : '';
  }
  const fonts = [400, 700].map((weight) =>
    withAsset(
      new RegExp(`Inter_${weight}.*-latin\\..*woff2$`),
      (url) =>
        `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${url}"); }`,
    ),
  );
  const logo = withAsset(/logo\..*png$/, (url) => `<img src="${url}" alt="" width="72" height="72">`);

  return (card) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#2B0540">
<link rel="icon" href="/icon-192.png">
<title>Sign in to Fantasy Cricket League</title>
<style>${fonts.join('')}${STYLE}</style>
<main>${logo}<header>Fantasy Cricket League</header><section>${card}</section></main>
</html>`;
}
