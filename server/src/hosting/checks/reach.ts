import { request as plainRequest } from 'node:http';
import { request as secureRequest } from 'node:https';
import { done } from '@fcl/core/protocol/fields';
import { SOCKET_PATH } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import { messageOf } from '@fcl/server/errorMessages';
import { lastServer } from '@fcl/server/hosting/serverLock';
import { ALL_ADDRESSES } from '@fcl/server/lanAddresses';
import type { Settings } from '@fcl/server/settings';
import { fault, type Finding, ok, warning } from './finding';

const PATIENCE_MS = 10 * SECOND;
const UPGRADE = {
  connection: 'Upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
};

/** A server that was started with a PORT of its own has left its address in the data folder. */
function localUrl({ host, port, dataDir, databaseUrl }: Settings): string {
  const noted = databaseUrl ? undefined : lastServer(dataDir)?.url;
  const url = new URL(noted ?? `http://localhost:${port}`);
  if (![ALL_ADDRESSES, '::'].includes(host)) url.hostname = host.includes(':') ? `[${host}]` : host;
  return url.origin;
}

/** Why the server at this address cannot be used, if it cannot. */
async function troubleAt(url: string): Promise<string | null> {
  try {
    const response = await fetch(`${url}/health`, {
      signal: AbortSignal.timeout(PATIENCE_MS),
      redirect: 'manual',
    });
    const isOurs = done.safeParse(await response.json().catch(() => null)).success;
    return isOurs ? null : `${url} answers with status ${response.status}, and not as a healthy server does.`;
  } catch (error) {
    const cause = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    return `${url} cannot be reached: ${messageOf(cause) || cause.code}.`;
  }
}

export async function checkServer(settings: Settings): Promise<Finding> {
  const url = localUrl(settings);
  const trouble = await troubleAt(url);
  if (!trouble) return ok(`It answers at ${url}.`);
  return fault(
    trouble,
    'Start it with "fcl serve" or "systemctl restart fcl"; "journalctl -u fcl" says why it stopped.',
  );
}

export async function checkPublicAddress({ publicUrl, trustedProxies }: Settings): Promise<Finding> {
  if (!publicUrl) return ok('There is none, so friends play on your own network, with "fcl serve --lan".');
  const trouble = await troubleAt(publicUrl);
  if (trouble)
    return fault(
      trouble,
      "See that the name points at this machine, ports 80 and 443 are open, and the proxy has this name and the server's port.",
    );
  if (!publicUrl.startsWith('https:'))
    return warning(
      `${publicUrl} is not encrypted.`,
      'Beyond your own network, use an HTTPS proxy and its address as PUBLIC_URL.',
    );
  if (trustedProxies.length === 0)
    return warning(
      'Everyone who is signed out counts as one caller, the proxy, so a stranger could use up their allowance.',
      'Set TRUST_PROXY=loopback, or to the address of the proxy.',
    );
  return ok(`${publicUrl} answers.`);
}

export async function checkSockets(settings: Settings): Promise<Finding | null> {
  const url = settings.publicUrl ?? localUrl(settings);
  if (await troubleAt(url)) return null;
  const send = url.startsWith('https:') ? secureRequest : plainRequest;
  const failure = await new Promise<string | null>((resolve) => {
    send(url + SOCKET_PATH, { headers: UPGRADE, signal: AbortSignal.timeout(PATIENCE_MS), agent: false })
      .on('upgrade', (_, socket) => resolve(socket.destroy() && null))
      .on('response', (response) => resolve(`status ${response.destroy().statusCode}`))
      .on('error', (error) => resolve(error.message))
      .end();
  });
  if (failure === null) return ok(`Draft rooms can connect through ${url}.`);
  return fault(
    `Draft rooms cannot connect through ${url} (${failure}).`,
    "Have the proxy pass the Upgrade and Connection headers over HTTP/1.1, as the package's deploy/nginx.conf does.",
  );
}
