import { once } from 'node:events';
import { getBigScreenLink, makeBigScreenLink, SPECTATOR_SOCKET_PATH } from '@fcl/core/protocol/bigScreen';
import { BEARER_PROTOCOL } from '@fcl/core/protocol/socket';
import { WebSocket } from 'ws';
import { TestSocket } from './sockets';
import type { TestUser } from './testServer';

export async function makeScreenCode({
  commissioner,
  params,
}: {
  commissioner: Pick<TestUser, 'call'>;
  params: { leagueId: string };
}) {
  await commissioner.call(makeBigScreenLink, { params });
  return (await commissioner.call(getBigScreenLink, { params })).link!.code;
}

export async function openSpectatorSocket({ url }: { url: string }, code: string): Promise<TestSocket> {
  const address = url.replace(/^http/, 'ws') + SPECTATOR_SOCKET_PATH;
  const client = new TestSocket(new WebSocket(address, [BEARER_PROTOCOL, code]));
  await once(client.socket, 'open');
  return client;
}

/** A spectator who has the room's state. */
export async function spectate(server: { url: string }, code: string): Promise<TestSocket> {
  const client = await openSpectatorSocket(server, code);
  await client.until(({ draftId }) => draftId);
  return client;
}
