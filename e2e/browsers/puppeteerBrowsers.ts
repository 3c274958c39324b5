import { launch } from 'puppeteer-core';
import { findFirefox } from './findBrowsers';
import { LAN_HOST, launchOptions } from '../support/chromium';

/** The few acts that the journey needs, which WebKit's driver can also do. Elements are found by XPath. */
async function drive(options) {
  const browser = await launch({ defaultViewport: { width: 500, height: 700 }, ...options });
  const page = await browser.newPage();
  const find = (path) => page.waitForSelector(`xpath/${path}`);
  return {
    goto: (url) => page.goto(url),
    reload: () => page.reload(),
    click: async (path) => (await find(path)).click(),
    type: async (path, text) => (await find(path)).type(text),
    evaluate: (expression) => page.evaluate(expression),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}

export const openChromium = () => drive({ ...launchOptions, args: [...launchOptions.args, '--no-sandbox'] });

/** An ordinary Firefox, over WebDriver BiDi. Playwright can drive only its own builds and the very newest. */
export const openFirefox = () =>
  drive({
    browser: 'firefox',
    executablePath: findFirefox(),
    extraPrefsFirefox: {
      'network.dns.localDomains': LAN_HOST,
      'network.proxy.type': 0,
      'dom.security.https_first': false,
      // Without a sound card, Firefox would play nothing.
      'media.cubeb.force_mock_context': true,
    },
  });
