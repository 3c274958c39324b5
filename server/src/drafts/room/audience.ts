import type { ServerMessage } from '@fcl/core/protocol/socket';
import { type Connection, encode } from '@fcl/server/connections/connection';
import { Spectators } from './spectators';

/** The sockets in one room on this process, and who is in it through other processes. */
export class Audience {
  /** Each socket's team. */
  readonly teamIds = new Map<Connection, string>();
  /** By process id. */
  readonly elsewhere = new Map<string, string[]>();
  readonly spectators: Spectators;
  presentTeamIds: ReadonlySet<string> = new Set();

  constructor(private readonly draftId: string) {
    this.spectators = new Spectators(draftId);
  }

  get isEmpty(): boolean {
    return this.teamIds.size + this.spectators.count === 0;
  }

  get teamIdsHere(): string[] {
    return [...new Set(this.teamIds.values())];
  }

  /** Tells the sockets, other than one that is about to get a snapshot, if who is present has changed. */
  updatePresence(newcomer?: Connection): void {
    const before = this.presentTeamIds;
    const present = new Set([this.teamIdsHere, ...this.elsewhere.values()].flat());
    const presentTeamIds = [...present];
    if (present.size === before.size && presentTeamIds.every((teamId) => before.has(teamId))) return;
    this.presentTeamIds = present;
    this.send({ type: 'presence', draftId: this.draftId, presentTeamIds }, newcomer);
  }

  /** For what everyone may know, spectators included. */
  send(message: ServerMessage, except?: Connection): void {
    if (this.isEmpty) return;
    const bytes = encode(message);
    for (const connection of this.teamIds.keys()) if (connection !== except) connection.sendEncoded(bytes);
    this.spectators.send(bytes);
  }

  sendToTeam(teamId: string, message: ServerMessage): void {
    for (const [connection, itsTeamId] of this.teamIds) if (itsTeamId === teamId) connection.send(message);
  }
}
