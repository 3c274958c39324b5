import { randomUUID } from 'node:crypto';
import type { Tournament } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { foldText } from '@fcl/core/text/search';
import { lettersOf, wordsOf } from '@fcl/core/tournament/playerNames';
import { titleOf } from '@fcl/core/tournament/title';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { changeTournament } from './changeTournament';
import { openLeagueIds } from './moveTime';
import type { TournamentRow } from './tables';
import { loadTournaments } from './tournament';

/** The tournaments that a command can work on, and what to say when there is none. */
export interface Need {
  fits(tournament: TournamentRow): boolean;
  otherwise: string;
}

const CREATE_ONE = 'Start one with: fcl tournament create "IPL" --season 2027';
export const ANY_TOURNAMENT: Need = {
  fits: () => true,
  otherwise: `There is no tournament yet. ${CREATE_ONE}`,
};
export const OWN_TOURNAMENT: Need = {
  fits: ({ kind }) => kind !== 'practice',
  otherwise: `This needs a tournament of your own. ${CREATE_ONE}`,
};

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

/** An ended league cannot start again, so a tournament that has leagues must be named. */
export async function chooseToEnd(db: Db, reference?: string): Promise<TournamentRow> {
  const tournament = await chooseTournament(db, reference, ANY_TOURNAMENT);
  const { length } = await openLeagueIds(db, tournament.id).execute();
  if (reference || length === 0) return tournament;
  throw new Error(
    `That would end ${countOf(length, 'league')} for good. To go ahead: fcl tournament end ${tournament.slug}`,
  );
}

export function endTournament(context: Context, tournamentId: string): Promise<void> {
  return changeTournament(context, tournamentId, async (tx) => {
    await tx
      .updateTable('tournaments')
      .set({ isEndedByOperator: 1 })
      .where('id', '=', tournamentId)
      .execute();
  });
}

/** The tournament named, or else the only one that fits: one's own before practice, and active before ended. */
export async function chooseTournament(
  db: Db,
  reference: string | undefined,
  need: Need,
): Promise<TournamentRow> {
  const all = await loadTournaments(db);
  const named = reference === undefined ? all : tournamentsCalled(reference, all);
  if (reference !== undefined && named.length === 0)
    throw new Error(`No tournament is called "${reference}". See "fcl tournament list".`);
  const fitting = named.filter(need.fits);
  const own = prefer(fitting, ({ kind }) => kind !== 'practice');
  const chosen = onlyOne(prefer(own, ({ status }) => status !== 'ended'));
  if (!chosen) throw new Error(need.otherwise);
  return chosen;
}

export function onlyOne(tournaments: TournamentRow[]): TournamentRow | undefined {
  if (tournaments.length <= 1) return tournaments[0];
  const choices = tournaments.map(({ slug }) => `\n  --tournament ${slug}`);
  throw new Error(`Say which tournament, by adding one of these:${choices.join('')}`);
}

function tournamentsCalled(reference: string, all: TournamentRow[]): TournamentRow[] {
  const isExact = ({ id, slug }: TournamentRow) => reference === id || reference === slug;
  const isNamed = (tournament: TournamentRow) =>
    [tournament.name, titleOf(tournament)].some((name) => lettersOf(name) === lettersOf(reference));
  return all.filter(all.some(isExact) ? isExact : isNamed);
}

const prefer = <Item>(items: Item[], isPreferred: (item: Item) => boolean) =>
  items.some(isPreferred) ? items.filter(isPreferred) : items;
