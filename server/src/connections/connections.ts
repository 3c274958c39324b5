import { once } from 'node:events';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { Allowance } from './allowance';
import type { Connection } from './connection';
import { SOCKET_LIMITS } from './limits';

const SESSIONS_IN_A_QUERY = 500;
const PING_SPREAD_MS = 5 * SECOND;

/** Every socket on this process, by user. */
export class Connections {
  private readonly users = new Map<string, { connections: Connection[]; allowance: Allowance }>();

  constructor(private readonly context: Context) {
    context.bus.subscribe('accessRevoked', ({ userId, sessionId }) => {
      for (const connection of this.users.get(userId)?.connections ?? []) {
        if (!sessionId) connection.socket.close(CLOSE_CODES.accessChanged, 'Your access has changed.');
        else if (sessionId === connection.sessionId) signOut(connection);
      }
    });
    context.bus.subscribe('signalsMissed', () => this.closeEndedSessions());
  }

  /** Gives the user's allowance, or nothing if they have too many sockets already. */
  add(connection: Connection): Allowance | undefined {
    const { userId, socket } = connection;
    const user = this.users.get(userId) ?? { connections: [], allowance: new Allowance() };
    if (user.connections.length >= SOCKET_LIMITS.socketsPerUser) return undefined;
    user.connections = [...user.connections, connection];
    this.users.set(userId, user);
    socket.on('pong', () => (connection.quietSeconds = 0));
    socket.on('close', () => (user.connections = user.connections.filter((other) => other !== connection)));
    return user.allowance;
  }

  /** Call each second. Counting calls, not time, keeps a frozen server from blaming its clients. */
  dropSilent(): void {
    for (const [userId, { connections, allowance }] of this.users) {
      // Until then, connecting again must not give a fresh allowance.
      if (connections.length === 0 && allowance.isFull) this.users.delete(userId);
      for (const connection of connections) {
        connection.quietSeconds += 1;
        if (connection.quietSeconds === SOCKET_LIMITS.quietSecondsBeforePing) this.pingSoon(connection);
        if (connection.quietSeconds >= SOCKET_LIMITS.quietSecondsBeforeCutOff || connection.isTooFarBehind)
          connection.socket.terminate();
      }
    }
  }

  /** Sockets that connected together, as after a restart, must not all be pinged in one turn of the event loop. */
  private pingSoon({ socket }: Connection): void {
    setTimeout(() => socket.ping(), Math.random() * PING_SPREAD_MS).unref();
  }

  private async closeEndedSessions(): Promise<void> {
    const unchecked = [...this.users.values()]
      .flatMap(({ connections }) => connections)
      .filter(({ sessionId }) => sessionId);
    while (unchecked.length > 0) {
      const some = unchecked.splice(0, SESSIONS_IN_A_QUERY);
      const sessions = await this.context.db
        .selectFrom('sessions')
        .select('id')
        .where(
          'id',
          'in',
          some.map(({ sessionId }) => sessionId),
        )
        .execute();
      const live = new Set<string | null>(sessions.map(({ id }) => id));
      some.filter(({ sessionId }) => !live.has(sessionId)).forEach(signOut);
    }
  }
}

const signOut = ({ socket }: Connection) => socket.close(CLOSE_CODES.signedOut, 'Please sign in.');

/** Says goodbye, and cuts off a client that does not answer. */
export async function closeForShutdown(socket: Connection['socket']): Promise<void> {
  socket.resume();
  socket.close(CLOSE_CODES.unavailable, 'The server is restarting.');
  await once(socket, 'close', { signal: AbortSignal.timeout(SECOND) }).catch(() => socket.terminate());
}
