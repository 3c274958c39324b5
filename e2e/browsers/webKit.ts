import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { expect, test } from '@playwright/test';
import { findWebKit } from './findBrowsers';
import { LAN_HOST } from '../support/chromium';

async function startDriver() {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  // WebKit has no setting for what a name resolves to, so it is given a hosts file of its own.
  const hosts = test.info().outputPath('hosts');
  writeFileSync(hosts, `127.0.0.1 ${LAN_HOST} localhost\n`);
  const env = {
    ...process.env,
    DISPLAY: `:${String(display).trim()}`,
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_HOSTS: hosts,
  };
  const driver = spawn(findWebKit(), [`--port=${port}`], { env, stdio: 'ignore' });

  async function command(method, path, body) {
    const answer = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  await expect(() => command('GET', '/status')).toPass();
  return { command, stop: () => [driver, screen].forEach((child) => child.kill()) };
}

/** WebKitGTK, over classic WebDriver. Playwright can drive only its own build of WebKit. */
export async function openWebKit() {
  const { command, stop } = await startDriver();
  const capabilities = { alwaysMatch: { proxy: { proxyType: 'direct' } } };
  const { sessionId } = await command('POST', '/session', { capabilities }).catch((error) => {
    stop();
    throw error;
  });
  const post = (path, body = {}) => command('POST', `/session/${sessionId}${path}`, body);
  // Tried again for as long as the element is missing, or its page is still being replaced.
  const act = (value, verb, body) =>
    expect(async () => {
      const [id] = Object.values(await post('/element', { using: 'xpath', value }));
      await post(`/element/${id}/${verb}`, body);
    }).toPass({ timeout: 30_000 });
  await post('/window/rect', { width: 500, height: 750 });

  return {
    goto: (url) => post('/url', { url }),
    reload: () => post('/refresh'),
    click: (path) => act(path, 'click'),
    type: (path, text) => act(path, 'value', { text }),
    evaluate: (expression) => post('/execute/sync', { script: `return ${expression}`, args: [] }),
    screenshot: async () => Buffer.from(await command('GET', `/session/${sessionId}/screenshot`), 'base64'),
    close: () => command('DELETE', `/session/${sessionId}`).finally(stop),
  };
}
