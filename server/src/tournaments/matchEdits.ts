import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentTables } from '@fcl/server/db/tables/tournaments';
import type { Updateable } from 'kysely';
import { changeTournament } from './changeTournament';
import { TeamDirectory } from './teamDirectory';
import type { StoredMatch } from './tournament';

export async function updateMatch(
  tx: Db,
  matchId: string,
  changes: Updateable<TournamentTables['matches']>,
): Promise<void> {
  await tx
    .updateTable('matches')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', matchId)
    .execute();
}

/** Leaves matches as if they had never been played. */
export async function clearResults(tx: Db, matchIds: string[]): Promise<void> {
  if (matchIds.length === 0) return;
  await tx.deleteFrom('lines').where('matchId', 'in', matchIds).execute();
  await tx.deleteFrom('scorecards').where('matchId', 'in', matchIds).execute();
  await tx
    .updateTable('matches')
    .set({ status: 'scheduled', resultAt: null, summary: null, isAbandonedByOperator: 0 })
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', 'in', matchIds)
    .execute();
}

export function moveMatch(context: Context, match: StoredMatch, startAt: number): Promise<void> {
  return changeTournament(context, match.tournamentId, async (tx, { kind }) => {
    if (match.status !== 'scheduled' && startAt > context.clock.now())
      throw new Error(
        `Match ${match.number} is ${match.status}. To play it afresh, first run "fcl match void ${match.number}".`,
      );
    const shiftedByMs = kind === 'real' ? 0 : match.shiftedByMs + startAt - match.startAt;
    await updateMatch(tx, match.id, { startAt, shiftedByMs });
  });
}

export function nameMatchTeams(
  context: Context,
  match: StoredMatch,
  home: string,
  away: string,
): Promise<void> {
  return changeTournament(context, match.tournamentId, async (tx) => {
    const teams = await TeamDirectory.load(tx, match.tournamentId);
    const sides = { homeId: teams.require(home).id, awayId: teams.require(away).id };
    if (sides.homeId === sides.awayId) throw new Error('A team cannot play itself.');
    await updateMatch(tx, match.id, sides);
  });
}

/** No result: its figures leave every table, and later input for it is ignored. */
export function abandonMatch(context: Context, match: StoredMatch): Promise<void> {
  return changeTournament(context, match.tournamentId, async (tx) => {
    await clearResults(tx, [match.id]);
    await updateMatch(tx, match.id, {
      status: 'abandoned',
      isAbandonedByOperator: 1,
      resultAt: context.clock.now(),
    });
  });
}

/** Throws away whatever was recorded, so that the match awaits its result again. */
export function voidMatch(context: Context, match: StoredMatch): Promise<void> {
  return changeTournament(context, match.tournamentId, async (tx, { kind }) => {
    await clearResults(tx, [match.id]);
    if (kind === 'real') await tx.deleteFrom('recordings').where('matchId', '=', match.id).execute();
  });
}
