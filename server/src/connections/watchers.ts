import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import type { ScoreMessage } from '@fcl/core/protocol/scoreMessages';
import { CLOSE_CODES, type ServerMessage } from '@fcl/core/protocol/socket';
import type { Context } from '@fcl/server/context';
import type { League } from '@fcl/server/leagues/league';
import { broadcast, type Connection } from './connection';

/** How a socket takes scores. One that asked for changes waits for a whole score to apply them to. */
type Way = 'wholeScores' | 'awaitingBasis' | 'changes';

/** The sockets on this process that follow a league. */
export class Watchers {
  private readonly leagues = new Map<string, { tournamentId: string; connections: Map<Connection, Way> }>();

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

  tournamentIds(): Set<string> {
    return new Set([...this.leagues.values()].map(({ tournamentId }) => tournamentId));
  }

  /** To all of a league's sockets, or to those that take scores in one way. */
  send(leagueId: string, message: ServerMessage, way?: Way): void {
    const connections = this.connectionsTo(leagueId, way);
    if (connections.length > 0) broadcast(connections, message);
  }

  /** Gives a whole score to the sockets that await one. They take changes from then on. */
  startChanges(leagueId: string, score: ScoreMessage): void {
    this.send(leagueId, score, 'awaitingBasis');
    this.switchWay(leagueId, 'awaitingBasis', 'changes');
  }

  /** The score that they were applying changes to is out of date. */
  stopChanges(leagueId: string): void {
    this.switchWay(leagueId, 'changes', 'awaitingBasis');
  }

  allTakeChanges(leagueId: string): boolean {
    return [...(this.leagues.get(leagueId)?.connections.values() ?? [])].every((way) => way === 'changes');
  }

  add({ id, tournamentId }: League, connection: Connection, takesChanges = false): void {
    const league = this.leagues.get(id) ?? { tournamentId, connections: new Map() };
    league.connections.set(connection, takesChanges ? 'awaitingBasis' : 'wholeScores');
    this.leagues.set(id, league);
  }

  remove(leagueId: string, connection: Connection): void {
    const connections = this.leagues.get(leagueId)?.connections;
    connections?.delete(connection);
    if (connections?.size === 0) this.leagues.delete(leagueId);
  }

  private switchWay(leagueId: string, from: Way, to: Way): void {
    for (const connection of this.connectionsTo(leagueId, from))
      this.leagues.get(leagueId)?.connections.set(connection, to);
  }

  private connectionsTo(leagueId: string, way?: Way): Connection[] {
    const connections = this.leagues.get(leagueId)?.connections;
    return [...(connections?.keys() ?? [])].filter(
      (connection) => !way || connections?.get(connection) === way,
    );
  }

  private async tellOfChange(leagueId: string, topics: LeagueTopic[] = ['league']): Promise<void> {
    if (topics.includes('league')) await this.closeFormerMembers(leagueId);
    this.send(leagueId, { type: 'leagueChanged', leagueId, topics });
  }

  private async closeFormerMembers(leagueId: string): Promise<void> {
    const watching = this.connectionsTo(leagueId);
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
