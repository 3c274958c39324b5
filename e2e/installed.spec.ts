import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createServer } from 'node:tls';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { capture } from './support/capture';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/journey';
import { openTab, tap } from './support/page';

// A service worker does not share its page's leave to ignore a self-signed certificate.
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--ignore-certificate-errors'] },
});

async function serveOverHttps(serverUrl) {
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout - -out -';
  const pem = execFileSync('openssl', selfSigned.split(' '), { stdio: 'pipe' });
  const clients = [];
  const front = createServer({ key: pem, cert: pem }, (client) => {
    const onward = connect(new URL(serverUrl).port, '127.0.0.1');
    clients.push(client.on('close', () => onward.destroy()));
    client.on('error', () => onward.destroy()).pipe(onward);
    onward.on('error', () => client.destroy()).pipe(client);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `https://127.0.0.1:${front.address().port}`,
    stop: () => [front.close(), clients.forEach((client) => client.destroy())],
  };
}

test('over HTTPS, the app opens with the server gone, to its saved data', async ({ server, open }) => {
  const { managers, leagueId, name } = await setUpSeason(server);
  const { origin, stop } = await serveOverHttps(server.url);
  const first = await open(managers[0], '/', { origin });
  try {
    await first.getByText(name, { exact: true }).click();
    await expect.poll(() => first.evaluate(() => localStorage.getItem('cache') ?? '')).toContain('/players');
    await first.evaluate(() => navigator.serviceWorker.ready);
  } finally {
    stop();
  }

  const page = await first.context().newPage();
  await first.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/');
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  await page.goto(`/league/${leagueId}`);
  await openTab(page, 'Players');
  await expect(page.getByRole('button', { name: /^Player \d/ }).first()).toBeVisible();
  await capture(page, 'installed-offline');
});

test('Safari on an iPhone offers the Home Screen once, in a league', async ({ server, open }) => {
  const { managers, leagueId } = await setUpSeason(server);
  const page = await open(managers[0], `/league/${leagueId}`, { hasTouch: true });
  const offer = page.getByText('Add to Home Screen');
  async function expectNoOffer() {
    await expect(page.getByRole('heading', { name: 'Standings' })).toBeVisible();
    await expect(offer).toBeHidden();
  }
  await expectNoOffer();

  await page.addInitScript(() => (navigator.standalone = false));
  await page.reload();
  await expect(offer).toBeVisible();
  await capture(page, 'home-screen-offer');
  await tap(page, 'Got it');
  await page.reload();
  await expectNoOffer();
});

test('when the rest of the app cannot be downloaded, it says so, and Retry loads it', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser());
  await page.route('**/SignedInApp-*', (route) => route.abort(), { times: 1 });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await capture(page, 'part-not-loaded');
  await tap(page, 'Retry');
  await expect(page.getByText('No leagues yet')).toBeVisible();
});
