import { readFileSync } from 'node:fs';
import type { newCertificate } from './certificate';
import { startProgram } from './programs';
import { scratchFile, scratchFolder } from './scratchFiles';

interface Proxy {
  port: number;
  serverUrl: string;
  certificate: ReturnType<typeof newCertificate>;
  edit?: (configuration: string) => string;
}

export const shippedFile = (name: string) =>
  readFileSync(new URL(`../../../deploy/${name}`, import.meta.url), 'utf8');

const shippedFor = (name: string, { serverUrl, edit = (text) => text }: Proxy) =>
  edit(shippedFile(name).replace('127.0.0.1:3000', new URL(serverUrl).host));

/** Caddy with the shipped file, on loopback and with a certificate of ours, so that it calls nobody. */
export function startCaddy(proxy: Proxy) {
  const { port, certificate } = proxy;
  const caddyfile = shippedFor('Caddyfile', proxy)
    .replace('{', '{\nadmin off\nauto_https off')
    .replace(
      'cricket.example.com {',
      `https://localhost:${port} {\nbind 127.0.0.1\ntls ${certificate.certFile} ${certificate.keyFile}`,
    );
  const HOME = scratchFolder();
  return startProgram(['caddy', 'run', '--config', scratchFile('Caddyfile', caddyfile, HOME)], port, {
    env: { HOME },
  });
}

export function startNginx(proxy: Proxy) {
  const { port, certificate } = proxy;
  const site = shippedFor('nginx.conf', proxy)
    .replace('443', `127.0.0.1:${port}`)
    .replace(/\S+fullchain\.pem/, certificate.certFile)
    .replace(/\S+privkey\.pem/, certificate.keyFile);
  const folder = scratchFolder();
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${folder};`,
  );
  const whole = `daemon off; master_process off; pid ${folder}/pid; error_log stderr; events {}
    http { access_log off; ${buffers.join(' ')} ${site} }`;
  return startProgram(['nginx', '-e', 'stderr', '-c', scratchFile('nginx.conf', whole, folder)], port);
}
