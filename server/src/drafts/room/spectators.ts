import { isDeepStrictEqual } from 'node:util';
import { CLOSE_CODES, type ServerMessage } from '@fcl/core/protocol/socket';
import { type Connection, encode, inOneWrite } from '@fcl/server/connections/connection';
import { SOCKET_LIMITS } from '@fcl/server/connections/limits';
import { type BigScreen, NO_SUCH_SCREEN } from '@fcl/server/drafts/bigScreen';
import { Refused } from '@fcl/server/refused';

/** Too short to see. However fast the bids come, a spectator then costs one write this often, and never ahead of a bidder. */
const GATHER_MS = 40;

const HOUSE_FULL = new Refused(429, {
  code: 'tooManySpectators',
  message: `At most ${SOCKET_LIMITS.spectatorsPerRoom} screens can watch one draft.`,
});

/** The sockets that watch one room by its big screen link. They hear only what every manager hears. */
export class Spectators {
  screen?: BigScreen;
  private readonly connections = new Set<Connection>();
  private readonly gathered: Buffer[] = [];

  constructor(private readonly draftId: string) {}

  get count(): number {
    return this.connections.size;
  }

  admit(connection: Connection, snapshot: ServerMessage): void {
    if (this.count >= SOCKET_LIMITS.spectatorsPerRoom) throw HOUSE_FULL;
    this.flush();
    this.connections.add(connection);
    connection.socket.once('close', () => this.connections.delete(connection));
    connection.send(snapshot);
  }

  /** Takes the link as it is now stored. Whoever came by an earlier one hears nothing more. */
  follow(screen: BigScreen | undefined): void {
    if (screen?.code !== this.screen?.code) {
      for (const { socket } of this.connections) socket.close(CLOSE_CODES.signedOut, NO_SUCH_SCREEN.message);
      this.connections.clear();
    }
    if (!isDeepStrictEqual(screen, this.screen))
      this.send(encode({ type: 'roomChanged', draftId: this.draftId }));
    this.screen = screen;
  }

  send(message: Buffer): void {
    if (this.count > 0 && this.gathered.push(message) === 1)
      setTimeout(() => this.flush(), GATHER_MS).unref();
  }

  private flush(): void {
    const messages = this.gathered.splice(0);
    for (const connection of this.connections)
      inOneWrite([connection], () => messages.forEach((message) => connection.sendEncoded(message)));
  }
}
