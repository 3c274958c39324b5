import type { ColumnChoices } from '@fcl/server/imports/sheets/columns';
import type { SheetOptions } from '@fcl/server/imports/sheets/sheet';
import { type Command, Option } from 'commander';
import { printJson, printTable } from './output';
import { tournamentOption, type TournamentOptions } from './withTournament';

export type ImportOptions = TournamentOptions & SheetOptions & { dryRun?: boolean; json?: boolean };

export const columnOption = () =>
  new Option(
    '--column <ours=heading>',
    'say what a heading means, as in role=Designation; role=@D names a column by letter, and role= ignores it',
  ).argParser((choice, earlier: ColumnChoices | undefined) => {
    const [, column, heading = ''] = /^([^=]+)=(.*)$/s.exec(choice) ?? [];
    if (!column) throw new Error(`--column ${choice}: Write it as in --column role=Designation.`);
    return { ...earlier, [column]: heading };
  });

export function withSheetOptions(command: Command): Command {
  return command
    .option('--dry-run', 'show what was read and change nothing; needs no tournament')
    .addOption(new Option('--json', 'a dry run, as JSON').implies({ dryRun: true }))
    .addOption(columnOption())
    .addOption(tournamentOption());
}

export const printDryRun = ({ json }: ImportOptions, rows: Record<string, string | number | null>[]) =>
  json ? printJson(rows) : printTable(rows);
