import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { evolve } from '@fcl/core/draft/evolve';
import { NEW_DRAFT } from '@fcl/core/draft/lobby';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { isEventMessage, type MessageOf, type ServerMessage, SOCKET_PATH } from '@fcl/core/protocol/socket';
import { WebSocket } from 'ws';

/** A command whose `turn` and `id` may be left for the socket to fill in. */
export type LooseCommand<Command = DraftCommand> = Command extends DraftCommand
  ? Omit<Command, 'turn'> & { turn?: number; id?: string }
  : never;

export const socketUrl = (serverUrl: string) => serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;

/** A real socket that keeps every message and follows its room as the app does. A refusal rejects with its code. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  readonly closed: Promise<{ code: number; reason: string }>;
  draftId = '';
  state = NEW_DRAFT;
  seq = 0;
  presentTeamIds: string[] = [];
  private readonly changes = new EventEmitter().setMaxListeners(0);

  constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.hear(JSON.parse(String(data)) as ServerMessage));
    socket.on('error', () => undefined);
    this.closed = new Promise((resolve) =>
      socket.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
    );
    void this.closed.then(() => this.changes.emit('change'));
  }

  received<Type extends ServerMessage['type']>(type: Type): MessageOf<Type>[] {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  /** Waits until `look` finds something, trying again after each message. */
  async until<Found>(look: (socket: this) => Found | false | null | undefined): Promise<Found> {
    for (;;) {
      const found = look(this);
      if (found) return found;
      if (this.socket.readyState === WebSocket.CLOSED)
        throw Object.assign(new Error('The socket closed.'), await this.closed);
      await once(this.changes, 'change');
    }
  }

  /** The first message of this type from now on. */
  next<Type extends ServerMessage['type']>(type: Type): Promise<MessageOf<Type>> {
    const { length } = this.received(type);
    return this.until(() => this.received(type)[length]);
  }

  send(message: unknown): void {
    this.socket.send(JSON.stringify(message));
  }

  join = (draftId: string) => this.ask({ type: 'join', draftId }, 'state');
  watch = (leagueId: string) => this.ask({ type: 'watch', leagueId }, 'watching');
  /** Once it is answered, everything that the server sent before has arrived. */
  ping = () => this.ask({ type: 'ping', id: randomUUID() }, 'pong');
  command = (command: LooseCommand) =>
    this.ask({ id: randomUUID(), draftId: this.draftId, turn: this.state.turn, ...command }, 'accepted');

  async close(): Promise<void> {
    this.socket.close();
    await this.closed;
  }

  private async ask<Type extends ServerMessage['type']>(question: Record<string, unknown>, answerType: Type) {
    const from = this.messages.length;
    const isAnswer = (message: ServerMessage) =>
      [answerType, 'refused'].includes(message.type) &&
      ('id' in message ? message.id : undefined) === question.id;
    this.send(question);
    const answer = await this.until(() => this.messages.slice(from).find(isAnswer));
    if (answer.type === 'refused') throw Object.assign(new Error(answer.message), answer);
    return answer as MessageOf<Type>;
  }

  private hear(message: ServerMessage): void {
    this.messages.push(message);
    if ('presentTeamIds' in message) this.presentTeamIds = message.presentTeamIds;
    if (message.type === 'state') ({ draftId: this.draftId, state: this.state, seq: this.seq } = message);
    if (isEventMessage(message)) {
      if (message.seq !== ++this.seq) throw new Error(`Event ${message.seq} came in place of ${this.seq}.`);
      this.state = evolve(this.state, message);
    }
    this.changes.emit('change');
  }
}

export async function openSocket({ url }: { url: string }, user?: { token: string }): Promise<TestSocket> {
  const headers = user && { authorization: `Bearer ${user.token}` };
  const client = new TestSocket(new WebSocket(socketUrl(url), { headers }));
  await once(client.socket, 'open');
  return client;
}

export async function joinRoom(
  server: { url: string },
  user: { token: string },
  draftId: string,
): Promise<TestSocket> {
  const client = await openSocket(server, user);
  await client.join(draftId);
  return client;
}
