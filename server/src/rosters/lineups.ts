import { randomUUID } from 'node:crypto';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { overseasLimitOf } from '@fcl/core/rosters/lineup';
import type { Db } from '@fcl/server/db/database';

export async function loadStarterIds(db: Db, teamId: string): Promise<string[]> {
  const spots = await db
    .selectFrom('lineupSpots')
    .select('playerId')
    .where('teamId', '=', teamId)
    .where('toAt', 'is', null)
    .execute();
  return spots.map(({ playerId }) => playerId);
}

/** Every stay in any of a league's lineups. */
export const selectLineupSpots = (db: Db, leagueId: string) =>
  db
    .selectFrom('lineupSpots')
    .innerJoin('teams', 'teams.id', 'lineupSpots.teamId')
    .select(['teamId', 'playerId', 'fromAt', 'toAt'])
    .where('teams.leagueId', '=', leagueId);

/** Makes these a team's starters from now on. Earlier lineups are kept. */
export async function writeLineup(
  tx: Db,
  teamId: string,
  starterIds: readonly string[],
  now: number,
): Promise<void> {
  await replaceStarters(tx, teamId, await loadStarterIds(tx, teamId), starterIds, now);
}

/** The same, for a caller that has read the `current` starters. */
export async function replaceStarters(
  tx: Db,
  teamId: string,
  current: readonly string[],
  starterIds: readonly string[],
  now: number,
): Promise<void> {
  const benched = current.filter((playerId) => !starterIds.includes(playerId));
  const promoted = [...new Set(starterIds)].filter((playerId) => !current.includes(playerId));
  if (benched.length > 0) {
    await tx
      .updateTable('lineupSpots')
      .set({ toAt: now })
      .where('teamId', '=', teamId)
      .where('playerId', 'in', benched)
      .where('toAt', 'is', null)
      .execute();
  }
  if (promoted.length > 0) {
    await tx
      .insertInto('lineupSpots')
      .values(promoted.map((playerId) => ({ id: randomUUID(), teamId, playerId, fromAt: now })))
      .execute();
  }
}

export async function loadOverseasLimit(db: Db, rules: LeagueRules, playerIds: string[]) {
  const isLimited = rules.squadRules.mostOverseasStarters !== null && playerIds.length > 0;
  const players = db.selectFrom('players').select(['id', 'origin']).where('id', 'in', playerIds);
  return overseasLimitOf(rules, isLimited ? await players.execute() : []);
}
