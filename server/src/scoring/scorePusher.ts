import { setImmediate } from 'node:timers/promises';
import type { Watchers } from '@fcl/server/connections/watchers';
import type { Context } from '@fcl/server/context';
import { findMissingResults } from '@fcl/server/feed/missingResults';
import { parseLeague } from '@fcl/server/leagues/league';
import { logFailure } from '@fcl/server/log';
import { loadResults } from '@fcl/server/tournaments/results';
import { loadScoreMessage } from './standings';

const LEAGUES_PER_QUERY = 20;

/** Sends new tables to the leagues watched on this process. Balls that arrive during a round share the next one. */
export class ScorePusher {
  private readonly changedTournamentIds = new Set<string>();
  private pushing?: Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly watchers: Watchers,
  ) {}

  noteChange = ({ tournamentId }: { tournamentId: string }): void => {
    this.changedTournamentIds.add(tournamentId);
    void this.flush();
  };

  /** Settles once every change noted has been sent, or has failed and been kept for the next call. */
  flush = (): Promise<void> => (this.pushing ??= this.drain());

  private async drain(): Promise<void> {
    await setImmediate();
    for (const tournamentId of this.changedTournamentIds) {
      this.changedTournamentIds.delete(tournamentId);
      try {
        await this.pushTournament(tournamentId);
      } catch (error) {
        logFailure('Sending scores failed and will be retried', error);
        this.changedTournamentIds.add(tournamentId);
        break;
      }
    }
    this.pushing = undefined;
  }

  private async pushTournament(tournamentId: string): Promise<void> {
    const { db, clock } = this.context;
    const waiting = this.watchers.leagueIds(tournamentId);
    if (waiting.length === 0) return;
    const gaps = await findMissingResults(db, tournamentId, clock.now());
    const results = await loadResults(db, tournamentId);
    while (waiting.length > 0) {
      const batch = waiting.splice(0, LEAGUES_PER_QUERY);
      for (const row of await db.selectFrom('leagues').selectAll().where('id', 'in', batch).execute()) {
        this.watchers.send(row.id, await loadScoreMessage(db, parseLeague(row), results, gaps, clock.now()));
        // Bids and requests get their turn after each league.
        await setImmediate();
      }
    }
  }
}
