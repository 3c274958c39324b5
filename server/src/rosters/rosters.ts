import type { Db } from '@fcl/server/db/database';

/** Each team's player ids as they stand. Before the draft has ended there are no entries. */
export async function loadRosters(db: Db, leagueId: string): Promise<Map<string, string[]>> {
  const rosters = new Map<string, string[]>();
  for (const [playerId, teamId] of await loadOwners(db, leagueId))
    rosters.set(teamId, [...(rosters.get(teamId) ?? []), playerId]);
  return rosters;
}

/** The team id of each owned player. */
export async function loadOwners(db: Db, leagueId: string): Promise<Map<string, string>> {
  const spots = await db
    .selectFrom('rosterSpots')
    .select(['playerId', 'teamId'])
    .where('leagueId', '=', leagueId)
    .where('toAt', 'is', null)
    .execute();
  return new Map(spots.map(({ playerId, teamId }) => [playerId, teamId]));
}

/** Whether a waiver or a trade has moved anyone since the draft. */
export async function hasRosterChanged(db: Db, leagueId: string): Promise<boolean> {
  const moved = await db
    .selectFrom('rosterSpots')
    .select('id')
    .where('leagueId', '=', leagueId)
    .where((eb) => eb('acquiredVia', '!=', 'draft').or('toAt', 'is not', null))
    .limit(1)
    .executeTakeFirst();
  return moved !== undefined;
}
