import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import { Connection } from '@fcl/server/connections/connection';
import type { Connections } from '@fcl/server/connections/connections';
import { refusalFor, TOO_FAST } from '@fcl/server/connections/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readMessage, refusalOf } from './readMessage';

const READ_ONLY: Refusal = { code: 'readOnly', message: 'The big screen can only watch.' };

const CLOSE_CODE_OF: Record<string, number> = {
  notFound: CLOSE_CODES.signedOut,
  tooMany: CLOSE_CODES.overLimit,
  tooManySpectators: CLOSE_CODES.overLimit,
};

/** Puts a socket straight into the room that its code is for. It may then ping, and nothing else. */
export async function welcomeSpectator(
  app: FastifyInstance,
  connections: Connections,
  { socket, request, code }: { socket: WebSocket; request: FastifyRequest; code: string | undefined },
): Promise<void> {
  // Each counts as a user of its own, so that one who floods costs the others nothing.
  const connection = new Connection({ userId: randomUUID(), sessionId: null }, socket, request.raw.socket);
  socket.pause();
  try {
    await app.limitRate.address(request);
    await app.rooms.spectate(code, (room) => {
      if (!connection.isOpen) return;
      room.audience.spectators.admit(connection, room.snapshot());
      const allowance = connections.add(connection);
      socket.on('message', (data) => {
        connection.quietSeconds = 0;
        if (allowance?.spend() !== 'allowed') return socket.close(CLOSE_CODES.overLimit, TOO_FAST.message);
        const message = readMessage(data.toString());
        if (message.type !== 'ping') return connection.send(refusalOf(message, READ_ONLY));
        connection.send({ type: 'pong', id: message.id, serverTime: app.context.clock.now() });
      });
    });
  } catch (error) {
    const refusal = refusalFor(error);
    socket.close(CLOSE_CODE_OF[refusal.code] ?? CLOSE_CODES.unavailable, refusal.message);
  }
  socket.resume();
}
