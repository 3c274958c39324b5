import { CLOSE_CODES, type ClientMessage, type CommandMessage } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import type { Allowance } from '@fcl/server/connections/allowance';
import type { Connection } from '@fcl/server/connections/connection';
import { SOCKET_LIMITS } from '@fcl/server/connections/limits';
import { NOT_JOINED, refusalFor, TOO_FAST, TOO_MANY_LEAGUES } from '@fcl/server/connections/refusals';
import type { Room } from '@fcl/server/drafts/room/room';
import { requireMembership } from '@fcl/server/leagues/membership';
import type { FastifyInstance } from 'fastify';
import { readMessage, refusalOf } from './readMessage';

/** Answers one socket's messages, in the order that they came. */
export class Conversation {
  private room?: Room;
  private leagueIds: string[] = [];
  /** Set while a message waits for the database, and those behind it for their turn. */
  private backlog?: Promise<void>;

  constructor(
    private readonly app: Pick<FastifyInstance, 'context' | 'rooms' | 'watchers'>,
    private readonly connection: Connection,
    private readonly allowance: Allowance,
  ) {}

  hear(text: string): void {
    const { connection } = this;
    if (!connection.isOpen) return;
    connection.quietSeconds = 0;
    const pace = this.allowance.spend();
    if (pace === 'flooding') return connection.socket.close(CLOSE_CODES.overLimit, TOO_FAST.message);

    const receivedAt = this.app.context.clock.now();
    const message = readMessage(text);
    if (pace === 'tooFast') return connection.send(refusalOf(message, TOO_FAST));
    if (message.type === 'refused') return connection.send(message);
    if (message.type === 'ping')
      return connection.send({ type: 'pong', id: message.id, serverTime: receivedAt });

    const work = this.backlog
      ? this.backlog.then(() => this.obey(message, receivedAt))
      : this.obey(message, receivedAt);
    if (work) this.waitFor(work, message);
  }

  end(): void {
    this.leave();
    for (const leagueId of this.leagueIds) this.unwatch(leagueId);
  }

  private waitFor(work: Promise<void>, message: ClientMessage): void {
    const backlog = work
      .catch((error: unknown) => this.connection.send(refusalOf(message, refusalFor(error))))
      .then(() => {
        if (this.backlog === backlog) this.backlog = undefined;
      });
    this.backlog = backlog;
  }

  private obey(message: Exclude<ClientMessage, { type: 'ping' }>, receivedAt: number): Promise<void> | void {
    switch (message.type) {
      case 'join':
        return this.join(message.draftId);
      case 'leave':
        return message.draftId === this.room?.draftId ? this.leave() : undefined;
      case 'watch':
        return this.watch(message.leagueId, message.changes);
      case 'unwatch':
        return this.unwatch(message.leagueId);
      default:
        return this.submit(message, receivedAt);
    }
  }

  private join(draftId: string): Promise<void> {
    return this.app.rooms.visit(draftId, this.connection.userId, (room, { teamId }) => {
      if (!this.connection.isOpen) return;
      if (room !== this.room) this.leave();
      this.room = room;
      room.admit(this.connection, teamId);
    });
  }

  private leave(): void {
    this.room?.dismiss(this.connection);
    this.room = undefined;
  }

  private async watch(leagueId: string, takesChanges?: boolean): Promise<void> {
    const others = this.leagueIds.filter((other) => other !== leagueId);
    if (others.length >= SOCKET_LIMITS.leaguesPerSocket) throw TOO_MANY_LEAGUES;
    const { league } = await requireMembership(this.app.context.db, leagueId, this.connection.userId);
    if (!this.connection.isOpen) return;
    this.leagueIds = [...others, leagueId];
    this.app.watchers.add(league, this.connection, takesChanges);
    this.connection.send({ type: 'watching', leagueId });
  }

  private unwatch(leagueId: string): void {
    this.leagueIds = this.leagueIds.filter((other) => other !== leagueId);
    this.app.watchers.remove(leagueId, this.connection);
  }

  private submit(command: CommandMessage, receivedAt: number): void {
    const { connection, room } = this;
    if (room?.draftId !== command.draftId || !room.audience.teamIds.has(connection))
      return connection.send(refusalOf(command, NOT_JOINED));
    const answer = (refusal: Refusal | null) =>
      connection.send(refusal ? refusalOf(command, refusal) : { type: 'accepted', id: command.id });
    const { userId } = connection;
    room.post({ type: 'command', userId, connection, commandId: command.id, command, answer }, receivedAt);
  }
}
