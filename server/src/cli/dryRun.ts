import { type Command, Option } from 'commander';
import { printJson, printTable } from './output';
import { tournamentOption, type TournamentOptions } from './withTournament';

export type SheetOptions = TournamentOptions & { dryRun?: boolean; json?: boolean };

export function withSheetOptions(command: Command): Command {
  return command
    .option('--dry-run', 'show what was read and change nothing; needs no tournament')
    .addOption(new Option('--json', 'a dry run, as JSON').implies({ dryRun: true }))
    .addOption(tournamentOption());
}

export const printDryRun = ({ json }: SheetOptions, rows: Record<string, string | number | null>[]) =>
  json ? printJson(rows) : printTable(rows);
