import { setImmediate } from 'node:timers/promises';
import { currentPeriod } from '@fcl/core/scoring/periods';
import { periodTableOf } from '@fcl/core/scoring/standings';
import type { Context } from '../context';
import { parseLeague } from '../leagues/league';
import type { Watchers } from '../socket/watchers';
import { loadResults, type Results } from './results';
import { loadSeason } from './season';
import { leagueStandings } from './standings';

/** Bids and requests get their turn after each batch. */
const LEAGUES_PER_BATCH = 10;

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
        console.error('Sending scores failed and will be retried:', error);
        this.changedTournamentIds.add(tournamentId);
        break;
      }
    }
    this.pushing = undefined;
  }

  private async pushTournament(tournamentId: string): Promise<void> {
    const waiting = this.watchers.leagueIds(tournamentId);
    if (waiting.length === 0) return;
    const results = await loadResults(this.context.db, tournamentId);
    while (waiting.length > 0) {
      await this.pushLeagues(waiting.splice(0, LEAGUES_PER_BATCH), results);
      await setImmediate();
    }
  }

  private async pushLeagues(leagueIds: string[], results: Results): Promise<void> {
    const { db, clock } = this.context;
    const rows = await db.selectFrom('leagues').selectAll().where('id', 'in', leagueIds).execute();
    for (const league of rows.map(parseLeague)) {
      const season = await loadSeason(db, league);
      const period = currentPeriod(season, results.matches, clock.now());
      this.watchers.send(league.id, {
        type: 'score',
        leagueId: league.id,
        standings: leagueStandings(league, season, results, clock.now()),
        table: period ? periodTableOf(season, period, results.matches) : null,
      });
    }
  }
}
