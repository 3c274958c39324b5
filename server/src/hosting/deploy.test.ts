import { spawnSync } from 'node:child_process';
import { parseEnv } from 'node:util';
import { createSession, getMe } from '@fcl/core/protocol/accounts';
import { readSettings } from '@fcl/server/settings';
import { newCertificate } from '@fcl/server/testing/certificate';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { freePort } from '@fcl/server/testing/postgres';
import { needs } from '@fcl/server/testing/programs';
import { shippedFile, startCaddy, startNginx } from '@fcl/server/testing/proxies';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { beginSignIn, printedCode } from '@fcl/server/testing/signIn';
import { serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { checkSockets } from './checks/reach';
import manifest from '../../../package.json' with { type: 'json' };

const shippedSettings = parseEnv(shippedFile('fcl.env'));

async function serverBehind(startProxy, edit) {
  const port = await freePort();
  const url = `https://localhost:${port}`;
  const server = await serverWith({ TRUST_PROXY: shippedSettings.TRUST_PROXY, PUBLIC_URL: url });
  const proxyLog = await startProxy({ port, serverUrl: server.url, certificate: newCertificate(), edit });
  // Node 20 cannot be given another certificate to trust once it has started.
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  onTestFinished(() => vi.unstubAllEnvs());
  return { server, proxy: { url }, proxyLog };
}

describe.skipIf(process.env.TEST_POSTGRES_URL)('the files that ship for a server', () => {
  test('are in the package, start its command and keep data where the unit may write', () => {
    expect(manifest.files).toContain('deploy');
    for (const name of ['fcl', 'fcl.service'])
      expect(shippedFile(name)).toContain(`/${manifest.name}/${manifest.bin.fcl} `);
    const [, stateFolder] = /^StateDirectory=(.*)/m.exec(shippedFile('fcl.service'));
    expect(readSettings(shippedSettings).dataDir).toBe(`/var/lib/${stateFolder}`);
  });

  test('include a unit that systemd finds no fault in', needs('systemd-analyze'), () => {
    const unit = scratchFile('fcl.service', shippedFile('fcl.service'));
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', unit], { encoding: 'utf8' });
    expect([status, stderr.includes('fcl.service') && stderr]).toEqual([0, false]);
  });

  for (const [program, startProxy] of Object.entries({ caddy: startCaddy, nginx: startNginx })) {
    test(
      `carry a sign-in and a whole draft through ${program}, which logs no caller`,
      needs(program),
      async () => {
        const { server, proxy, proxyLog } = await serverBehind(startProxy);
        const { askForCode, enterCode } = beginSignIn(proxy, { redirect_uri: `${proxy.url}/sign-in` });
        const body = await enterCode(
          await askForCode('asha@example.com'),
          printedCode(server, 'asha@example.com'),
        );
        const { token } = await apiCaller(proxy.url)(createSession, { body });
        expect(await apiCaller(proxy.url, token)(getMe)).toMatchObject({ email: 'asha@example.com' });

        const draft = await setUpDraft(server, { processes: [proxy], rules: { rosterSize: 3, starters: 2 } });
        await draft.pickBest(12);
        expect(draft.sockets.map(({ state }) => state.status)).toEqual(Array(4).fill('done'));
        expect(await checkSockets(server.context.settings)).toMatchObject({ verdict: 'ok' });

        await server.close();
        expect((await fetch(`${proxy.url}/health`)).status).toBe(502);
        expect(proxyLog()).not.toMatch(/remote_|client/);
      },
    );
  }

  test('matter: fcl doctor notices a proxy that drops sockets', needs('nginx'), async () => {
    const { server } = await serverBehind(startNginx, (text) => text.replace(/.*Upgrade.*/, ''));
    expect(await checkSockets(server.context.settings)).toMatchObject({
      verdict: 'fault',
      mend: expect.stringContaining('Upgrade'),
    });
  });
});
