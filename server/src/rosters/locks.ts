import { lockedRealTeamIds } from '@fcl/core/rosters/locks';
import { locksAsOf } from '@fcl/core/scoring/asOf';
import type { Db } from '@fcl/server/db/database';
import { loadResults } from '@fcl/server/tournaments/results';

/** The players whose match is under way, or was `at` an earlier time. */
export async function lockedPlayerIds(
  db: Db,
  tournamentId: string,
  now: number,
  at = now,
): Promise<Set<string>> {
  const { matches, format } = await loadResults(db, tournamentId);
  const realTeamIds = lockedRealTeamIds(locksAsOf(matches, at, now), format, at);
  if (realTeamIds.length === 0) return new Set();
  const players = await db
    .selectFrom('players')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .where('realTeamId', 'in', realTeamIds)
    .execute();
  return new Set(players.map(({ id }) => id));
}
