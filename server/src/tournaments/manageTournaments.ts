import { randomUUID } from 'node:crypto';
import type { Tournament } from '@fcl/core/protocol/cricket';
import { foldText } from '@fcl/core/text/search';
import { wordsOf } from '@fcl/core/text/words';
import { titleOf } from '@fcl/core/tournament/title';
import type { Context } from '@fcl/server/context';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { changeTournament, updateTournament } from './changeTournament';

export async function createTournament(
  { db, bus }: Context,
  given: Pick<Tournament, 'name' | 'season' | 'format'>,
): Promise<TournamentRow> {
  const { name, season, format } = given;
  const slug = wordsOf(foldText(titleOf(given))).join('-');
  const tournament = await db
    .insertInto('tournaments')
    .values({ id: randomUUID(), slug, name, season, format, kind: 'real', status: 'upcoming' })
    .onConflict((conflict) => conflict.column('slug').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!tournament) throw new Error(`${titleOf(given)} already exists, as ${slug}.`);
  bus.publish('tournamentChanged', { tournamentId: tournament.id });
  return tournament;
}

export function endTournament(context: Context, tournamentId: string): Promise<void> {
  return changeTournament(context, tournamentId, (tx) =>
    updateTournament(tx, tournamentId, { isEndedByOperator: 1 }),
  );
}
