import { winnerIdsOf } from '@fcl/core/scoring/leagueEnd';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { changeLeague, type League, loadLeague, updateLeague } from '@fcl/server/leagues/league';
import { loadStandings } from '@fcl/server/scoring/standings';
import { loadAnnouncedWinnerIds, recordSeasonActivity } from './seasonActivity';

/** Long enough for an import of several corrections to count as one. */
const SWEEP_EVERY_MS = 30 * SECOND;

/** The chore that tells an ended league when a late correction has changed its winner. */
export function recheckTitlesChore(context: Context): () => Promise<void> {
  const { db, clock } = context;
  let nextSweepAt = 0;
  return async () => {
    if (clock.now() < nextSweepAt) return;
    nextSweepAt = clock.now() + SWEEP_EVERY_MS;
    const unchecked = await db
      .selectFrom('leagues')
      .innerJoin('tournaments', 'tournaments.id', 'leagues.tournamentId')
      .select(['leagues.id', 'matchesVersion'])
      .where('phase', '=', 'ended')
      .whereRef('titleVersion', '!=', 'matchesVersion')
      .execute();
    const versions = new Map(unchecked.map(({ id, matchesVersion }) => [id, matchesVersion]));
    await forEachLeague([...versions.keys()], async (leagueId) => {
      await recheckTitle(context, leagueId);
      await updateLeague(db, leagueId, { titleVersion: versions.get(leagueId) });
    });
  };
}

async function changeOfTitle(db: Db, league: League, now: number) {
  const formerIds = await loadAnnouncedWinnerIds(db, league.id);
  const winnerIds = winnerIdsOf(await loadStandings(db, league, now));
  return formerIds && formerIds.join() !== winnerIds.join() ? { winnerIds, formerIds } : null;
}

async function recheckTitle(context: Context, leagueId: string): Promise<void> {
  const { db, clock } = context;
  if (!(await changeOfTitle(db, await loadLeague(db, leagueId), clock.now()))) return;
  await changeLeague(context, leagueId, async (tx, league, now) => {
    // Another process may have got here first.
    const change = await changeOfTitle(tx, league, now);
    if (change) await recordSeasonActivity(tx, leagueId, now, { kind: 'titleChanged', ...change });
  });
}
