import type { ServerMessage } from '@fcl/core/protocol/socket';
import { broadcast, type Connection } from '@fcl/server/connections/connection';

/** The sockets in one room on this process, and who is in it through other processes. */
export class Audience {
  /** Each socket's team. */
  readonly teamIds = new Map<Connection, string>();
  /** By process id. */
  readonly elsewhere = new Map<string, string[]>();
  presentTeamIds: ReadonlySet<string> = new Set();

  constructor(private readonly draftId: string) {}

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
    const others = [...this.teamIds.keys()].filter((connection) => connection !== newcomer);
    broadcast(others, { type: 'presence', draftId: this.draftId, presentTeamIds });
  }

  send(message: ServerMessage): void {
    if (this.teamIds.size > 0) broadcast(this.teamIds.keys(), message);
  }

  sendToTeam(teamId: string, message: ServerMessage): void {
    for (const [connection, itsTeamId] of this.teamIds) if (itsTeamId === teamId) connection.send(message);
  }
}
