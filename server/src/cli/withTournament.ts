import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import {
  ANY_TOURNAMENT,
  chooseTournament,
  type Need,
  OWN_TOURNAMENT,
} from '@fcl/server/operator/chooseTournament';
import { loadTournaments } from '@fcl/server/tournaments/tournament';
import { Option } from 'commander';
import { withContext } from './withContext';

export interface TournamentOptions {
  tournament?: string;
}

export const tournamentOption = () =>
  new Option('-t, --tournament <name>', 'which tournament, when more than one is possible');

/** What a suggested command must end with to reach this tournament. */
export async function tournamentFlag(db: Db, { slug }: Pick<TournamentRow, 'slug'>): Promise<string> {
  const own = (await loadTournaments(db)).filter(OWN_TOURNAMENT.fits);
  return own.some((other) => other.slug !== slug) ? ` -t ${slug}` : '';
}

const withChosen =
  (need: Need) =>
  <Result>(
    options: TournamentOptions,
    work: (context: Context, tournament: TournamentRow) => Promise<Result>,
  ) =>
    withContext(async (context) =>
      work(context, await chooseTournament(context.db, options.tournament, need)),
    );

export const withTournament = withChosen(ANY_TOURNAMENT);
/** Squads, fixtures and Cricsheet files never go into the Practice Cup. */
export const withOwnTournament = withChosen(OWN_TOURNAMENT);
