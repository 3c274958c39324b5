import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import { CLOSE_CODES, type ServerMessage } from '@fcl/core/protocol/socket';
import type { Context } from '@fcl/server/context';
import type { League } from '@fcl/server/leagues/league';
import { broadcast, type Connection } from './connection';

/** The sockets on this process that follow a league. */
export class Watchers {
  private readonly leagues = new Map<string, { tournamentId: string; connections: Set<Connection> }>();

  constructor(private readonly context: Context) {
    context.bus.subscribe('leagueChanged', ({ leagueId, topics }) => this.tellOfChange(leagueId, topics));
    context.bus.subscribe('signalsMissed', async () => {
      for (const leagueId of this.leagues.keys()) await this.tellOfChange(leagueId);
    });
  }

  /** The watched leagues of one tournament, or of all. */
  leagueIds(tournamentId?: string): string[] {
    return [...this.leagues]
      .filter(([, league]) => !tournamentId || league.tournamentId === tournamentId)
      .map(([leagueId]) => leagueId);
  }

  send(leagueId: string, message: ServerMessage): void {
    const league = this.leagues.get(leagueId);
    if (league) broadcast(league.connections, message);
  }

  add({ id, tournamentId }: League, connection: Connection): void {
    const league = this.leagues.get(id) ?? { tournamentId, connections: new Set() };
    league.connections.add(connection);
    this.leagues.set(id, league);
  }

  remove(leagueId: string, connection: Connection): void {
    const connections = this.leagues.get(leagueId)?.connections;
    connections?.delete(connection);
    if (connections?.size === 0) this.leagues.delete(leagueId);
  }

  private async tellOfChange(leagueId: string, topics: LeagueTopic[] = ['league']): Promise<void> {
    if (topics.includes('league')) await this.closeFormerMembers(leagueId);
    this.send(leagueId, { type: 'leagueChanged', leagueId, topics });
  }

  private async closeFormerMembers(leagueId: string): Promise<void> {
    const watching = [...(this.leagues.get(leagueId)?.connections ?? [])];
    if (watching.length === 0) return;
    const teams = await this.context.db
      .selectFrom('teams')
      .select('userId')
      .where('leagueId', '=', leagueId)
      .execute();
    for (const { userId, socket } of watching) {
      if (!teams.some((team) => team.userId === userId))
        socket.close(CLOSE_CODES.accessChanged, 'You are no longer in that league.');
    }
  }
}
