import { instructionsAfterMerge } from '@fcl/core/draft/instructions';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { changeInstructions } from '@fcl/server/leagues/instructions';
import { playerKey, saveLinks } from '@fcl/server/tournaments/links';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { changePlayers } from './changePlayers';
import { isDraftUnderWay, leagueTieOf } from './removePlayer';

/** Makes two entries one player, with the newer's name and team, and the figures, owners, bids and plans of both. */
export async function mergePlayers(context: Context, older: PlayerRow, newer: PlayerRow): Promise<void> {
  const planners = await changePlayers(context, older.tournamentId, async (tx) => {
    const refuse = (reason: string) =>
      new Error(`${older.name} and ${newer.name} cannot be merged: ${reason}.`);
    if (older.id === newer.id) throw refuse('they are one player already');
    if (older.sourceId && newer.sourceId) throw refuse('their source ids say that they are two people');
    if (await isDraftUnderWay(tx, older.tournamentId)) throw refuse('a draft is under way');
    const isNewerTied = await leagueTieOf(tx, newer);
    if (isNewerTied && (await leagueTieOf(tx, older))) throw refuse('both have been signed in leagues');

    // Draft logs and trades name a player by id, so the id that a league knows stays.
    const [kept, gone] = isNewerTied ? [newer, older] : [older, newer];
    await handOver(tx, gone, kept.id);
    await tx.deleteFrom('players').where('id', '=', gone.id).execute();
    await saveRows(tx, 'players', [{ ...detailsOfBoth(older, newer), id: kept.id }]);
    return handOverPlans(tx, gone, kept.id);
  });
  for (const seat of planners) context.bus.publish('instructionsChanged', seat);
}

function detailsOfBoth(older: PlayerRow, newer: PlayerRow): PlayerRow {
  const { role, isRoleInferred } = (newer.role && !newer.isRoleInferred) || !older.role ? newer : older;
  const known = Object.entries(newer).filter(([, value]) => value !== null);
  return { ...older, ...Object.fromEntries(known), role, isRoleInferred };
}

async function handOver(tx: Db, { id, tournamentId, name, realTeamId }: PlayerRow, playerId: string) {
  await tx.updateTable('claims').set({ addPlayerId: playerId }).where('addPlayerId', '=', id).execute();
  await tx.updateTable('playerLinks').set({ playerId }).where('playerId', '=', id).execute();
  // Stored scorecards, and a feed, may go on using the id that is given up.
  const key = playerKey(id);
  await saveLinks(tx, [
    {
      tournamentId,
      key,
      name,
      playerId,
      realTeamIds: [realTeamId],
      sourceId: null,
      hasPlayed: 0,
      past: null,
    },
  ]);
}

/** Gives the seats whose instructions changed. A mock keeps the pool, and so the ids, that it started with. */
async function handOverPlans(tx: Db, { id, tournamentId }: PlayerRow, keptId: string) {
  const seats = await tx
    .selectFrom('draftInstructions')
    .innerJoin('drafts', 'drafts.id', 'draftInstructions.draftId')
    .innerJoin('leagues', 'leagues.id', 'drafts.leagueId')
    .select(['draftId', 'teamId'])
    .where('leagues.tournamentId', '=', tournamentId)
    .where('instructions', 'like', `%${id}%`)
    .execute();
  for (const seat of seats)
    await changeInstructions(tx, seat, (stored) => instructionsAfterMerge(stored, id, keptId));
  return seats;
}
