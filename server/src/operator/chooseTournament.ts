import { countOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { titleOf } from '@fcl/core/tournament/title';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { openLeagueIds } from '@fcl/server/fixtures/moveTime';
import { loadTournaments } from '@fcl/server/tournaments/tournament';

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

/** The tournament named, or else the only one that fits: one's own before practice, and active before ended. */
export async function chooseTournament(
  db: Db,
  reference: string | undefined,
  need: Need,
): Promise<TournamentRow> {
  const all = await loadTournaments(db);
  const named = reference === undefined ? all : tournamentsCalled(reference, all);
  if (named.length === 0 && all.length > 0)
    throw new Error(`No tournament is called "${reference}". Give one of these:${choicesOf(all)}`);
  const fitting = named.filter(need.fits);
  const own = prefer(fitting, ({ kind }) => kind !== 'practice');
  const chosen = onlyOne(prefer(own, ({ status }) => status !== 'ended'));
  if (!chosen) throw new Error(need.otherwise);
  return chosen;
}

export function onlyOne(tournaments: TournamentRow[]): TournamentRow | undefined {
  if (tournaments.length <= 1) return tournaments[0];
  throw new Error(`Say which tournament, by adding one of these:${choicesOf(tournaments)}`);
}

const choicesOf = (tournaments: TournamentRow[]) =>
  tournaments.map(({ slug }) => `\n  --tournament ${slug}`).join('');

function tournamentsCalled(reference: string, all: TournamentRow[]): TournamentRow[] {
  const isExact = ({ id, slug }: TournamentRow) => reference === id || reference === slug;
  const isNamed = (tournament: TournamentRow) =>
    [tournament.name, titleOf(tournament)].some((name) => lettersOf(name) === lettersOf(reference));
  return all.filter(all.some(isExact) ? isExact : isNamed);
}

const prefer = <Item>(items: Item[], isPreferred: (item: Item) => boolean) =>
  items.some(isPreferred) ? items.filter(isPreferred) : items;

/** An ended league cannot start again, so a tournament that has leagues must be named. */
export async function chooseToEnd(db: Db, reference?: string): Promise<TournamentRow> {
  const tournament = await chooseTournament(db, reference, ANY_TOURNAMENT);
  const { length } = await openLeagueIds(db, tournament.id).execute();
  if (reference || length === 0) return tournament;
  throw new Error(
    `That would end ${countOf(length, 'league')} for good. To go ahead: fcl tournament end ${tournament.slug}`,
  );
}

/** Never a real tournament with matches still to come, and a replay only by name. */
export function chooseToShift({ db, clock }: Context, reference?: string): Promise<TournamentRow> {
  return chooseTournament(db, reference, {
    fits: ({ kind, endAt }) =>
      kind === 'real' ? endAt !== null && endAt <= clock.now() : kind === 'replay' && Boolean(reference),
    otherwise:
      'This needs a tournament whose matches are all in the past, or the name of a replay. See "fcl tournament list".',
  });
}
