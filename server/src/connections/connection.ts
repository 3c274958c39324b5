import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@fcl/core/protocol/socket';
import type { Session } from '@fcl/server/sessions/sessions';
import { SOCKET_LIMITS } from './limits';
import { textFrame } from './textFrame';

const encode = (message: ServerMessage) => textFrame(JSON.stringify(message));

/** A signed-in user's socket. */
export class Connection {
  readonly userId: string;
  readonly sessionId: string;
  quietSeconds = 0;

  constructor(
    { userId, sessionId }: Session,
    readonly socket: WebSocket,
    readonly stream: Writable,
  ) {
    this.userId = userId;
    this.sessionId = sessionId;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  get isTooFarBehind(): boolean {
    return this.socket.bufferedAmount > SOCKET_LIMITS.unreadBytes;
  }

  send(message: ServerMessage): void {
    this.sendEncoded(encode(message));
  }

  /** Safe beside ws's own pings and closes only while compression is off, when it never holds a frame back. */
  sendEncoded(bytes: Buffer): void {
    if (!this.isOpen) return;
    if (this.isTooFarBehind) this.socket.terminate();
    else this.stream.write(bytes);
  }
}

/** Encodes the message once, however many it goes to. */
export function broadcast(connections: Iterable<Connection>, message: ServerMessage): void {
  const bytes = encode(message);
  for (const connection of connections) connection.sendEncoded(bytes);
}

/** Whatever `sendAll` sends to this connection reaches it in one write. */
export function inOneWrite(connection: Connection | undefined, sendAll: () => void): void {
  connection?.stream.cork();
  try {
    sendAll();
  } finally {
    connection?.stream.uncork();
  }
}
