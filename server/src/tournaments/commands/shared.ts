import { type Command, Option } from 'commander';
import { withContext } from '../../cli/withContext';
import type { Context } from '../../context';
import { ANY_TOURNAMENT, chooseTournament, type Need, OWN_TOURNAMENT } from '../manageTournaments';
import type { TournamentRow } from '../tables';

export interface TournamentOptions {
  tournament?: string;
}

export const tournamentOption = () =>
  new Option('-t, --tournament <name>', 'which tournament, when more than one is possible');

/** A command whose help ends with examples. */
export function addCommand(
  parent: Command,
  usage: string,
  description: string,
  ...examples: string[]
): Command {
  const command = parent.command(usage).description(description);
  const help = `\nExamples:\n${examples.map((example) => `  ${example}`).join('\n')}`;
  return examples.length > 0 ? command.addHelpText('after', help) : command;
}

const withChosen =
  (need: Need) =>
  (options: TournamentOptions, work: (context: Context, tournament: TournamentRow) => Promise<void>) =>
    withContext(async (context) =>
      work(context, await chooseTournament(context.db, options.tournament, need)),
    );

export const withTournament = withChosen(ANY_TOURNAMENT);
/** Imports never go into the Practice Cup. */
export const withOwnTournament = withChosen(OWN_TOURNAMENT);
