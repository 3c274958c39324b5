import { Option } from 'commander';
import type { Context } from '../context';
import { ANY_TOURNAMENT, chooseTournament, type Need, OWN_TOURNAMENT } from '../tournaments/chooseTournament';
import type { TournamentRow } from '../tournaments/tables';
import { withContext } from './withContext';

export interface TournamentOptions {
  tournament?: string;
}

export const tournamentOption = () =>
  new Option('-t, --tournament <name>', 'which tournament, when more than one is possible');

const withChosen =
  (need: Need) =>
  (options: TournamentOptions, work: (context: Context, tournament: TournamentRow) => Promise<void>) =>
    withContext(async (context) =>
      work(context, await chooseTournament(context.db, options.tournament, need)),
    );

export const withTournament = withChosen(ANY_TOURNAMENT);
/** Imports never go into the Practice Cup. */
export const withOwnTournament = withChosen(OWN_TOURNAMENT);
