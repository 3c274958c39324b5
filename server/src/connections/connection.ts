import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@fcl/core/protocol/socket';
import { Sender } from 'ws';
import { SOCKET_LIMITS } from './limits';

// ws exports this, and its types leave it out.
declare module 'ws' {
  const Sender: { frame(data: Buffer, options: typeof WHOLE_TEXT): Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false };

/** A signed-in user's socket or, with no session, a spectator's. */
export class Connection {
  readonly userId: string;
  readonly sessionId: string | null;
  quietSeconds = 0;

  constructor(
    { userId, sessionId }: { userId: string; sessionId: string | null },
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
  sendEncoded(frame: Buffer): void {
    if (!this.isOpen) return;
    if (this.isTooFarBehind) this.socket.terminate();
    else this.stream.write(frame);
  }
}

/** Framed by ws, but once for a whole room: its `send` frames for each socket, which made `bench draft` slower. */
export const encode = (message: ServerMessage) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(message)), WHOLE_TEXT));

/** Encodes the message once, however many it goes to. */
export function broadcast(connections: Iterable<Connection>, message: ServerMessage): void {
  const bytes = encode(message);
  for (const connection of connections) connection.sendEncoded(bytes);
}

/** Whatever `sendAll` sends to each of these reaches it in one write. */
export function inOneWrite(connections: readonly Connection[], sendAll: () => void): void {
  for (const { stream } of connections) stream.cork();
  try {
    sendAll();
  } finally {
    for (const { stream } of connections) stream.uncork();
  }
}
