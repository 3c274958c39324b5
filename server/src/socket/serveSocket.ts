import websocket, { type WebSocket } from '@fastify/websocket';
import { SPECTATOR_SOCKET_PATH } from '@fcl/core/protocol/bigScreen';
import { BEARER_PROTOCOL, CLOSE_CODES, SOCKET_PATH } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import { Connection } from '@fcl/server/connections/connection';
import { closeForShutdown, Connections } from '@fcl/server/connections/connections';
import { SOCKET_LIMITS } from '@fcl/server/connections/limits';
import { refusalFor } from '@fcl/server/connections/refusals';
import { Watchers } from '@fcl/server/connections/watchers';
import { Rooms } from '@fcl/server/drafts/rooms';
import { authenticate, bearerToken } from '@fcl/server/sessions/sessions';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Conversation } from './conversation';
import { welcomeSpectator } from './welcomeSpectator';

declare module 'fastify' {
  interface FastifyInstance {
    rooms: Rooms;
    watchers: Watchers;
  }
}

export async function serveSocket(app: FastifyInstance): Promise<void> {
  const connections = new Connections(app.context);
  const silenceCheck = setInterval(() => connections.dropSilent(), SECOND);
  app.decorate('rooms', new Rooms(app.context)).decorate('watchers', new Watchers(app.context));
  app.chores.add('release idle rooms', async () => app.rooms.releaseIdle());

  await app.register(websocket, {
    options: {
      maxPayload: SOCKET_LIMITS.messageBytes,
      // Our messages are too small to gain from it, and each socket would hold a compressor.
      perMessageDeflate: false,
      handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
    },
    // The library has already begun to close the socket, with the code that names the fault.
    errorHandler: (_error, socket) => socket.close(),
    async preClose() {
      clearInterval(silenceCheck);
      await app.rooms.close();
      await Promise.all([...app.websocketServer.clients].map(closeForShutdown));
    },
  });

  app.get(SPECTATOR_SOCKET_PATH, { websocket: true }, (socket, request) =>
    welcomeSpectator(app, connections, { socket, request, code: tokenOf(request) }),
  );
  app.get(SOCKET_PATH, { websocket: true, onRequest: limitUpgrades }, (socket, request) =>
    welcome(app, connections, socket, request),
  );
}

/** As with routes, only callers without a good token count against their address. */
async function limitUpgrades(request: FastifyRequest): Promise<void> {
  const { context, limitRate } = request.server;
  request.session = await authenticate(context, tokenOf(request)).catch(() => null);
  await limitRate[request.session ? 'socket' : 'address'](request);
}

/** A bad token is refused after the upgrade, because a browser can read a close code but not a 401. */
async function welcome(
  app: FastifyInstance,
  connections: Connections,
  socket: WebSocket,
  request: FastifyRequest,
) {
  socket.pause();
  try {
    const session = request.session ?? (await authenticate(app.context, tokenOf(request)));
    converse(app, connections, new Connection(session, socket, request.socket));
  } catch (error) {
    const { code, message } = refusalFor(error);
    socket.close(code === 'signedOut' ? CLOSE_CODES.signedOut : CLOSE_CODES.unavailable, message);
  }
  socket.resume();
}

function converse(app: FastifyInstance, connections: Connections, connection: Connection): void {
  const { socket } = connection;
  if (!connection.isOpen) return;
  const allowance = connections.add(connection);
  if (!allowance)
    return socket.close(
      CLOSE_CODES.overLimit,
      `At most ${SOCKET_LIMITS.socketsPerUser} devices or tabs can be connected at once.`,
    );
  const conversation = new Conversation(app, connection, allowance);
  socket.on('message', (data) => conversation.hear(data.toString()));
  socket.on('close', () => conversation.end());
}

function tokenOf({ headers }: FastifyRequest): string | undefined {
  const [protocol, token] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return protocol === BEARER_PROTOCOL ? token : bearerToken(headers.authorization);
}
