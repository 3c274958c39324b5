import { existsSync } from 'node:fs';
import { countOf } from '@fcl/core/text/phrases';
import { backUp } from '@fcl/server/backup/backUp';
import { restore } from '@fcl/server/backup/restore';
import { readSettings } from '@fcl/server/settings';
import type { Command } from 'commander';
import { lightFormat } from 'date-fns/lightFormat';

const ROWS_BETWEEN_REPORTS = 100_000;

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy everything to one file; safe while the server runs')
    .argument('[file]', 'where to write it (default: fcl-DATE-TIME.backup.gz)')
    .option('--overwrite', 'replace the file if it exists')
    .action(async (given: string | undefined, { overwrite = false }) => {
      const file = given ?? `fcl-${lightFormat(Date.now(), 'yyyy-MM-dd-HHmmss')}.backup.gz`;
      if (!overwrite && existsSync(file)) throw new Error(`${file} exists. Add --overwrite to replace it.`);
      const rows = await backUp(readSettings(), file, reportProgress());
      console.log(`Backed up ${countOf(rows, 'row')} to ${file}. It holds emails, so keep it private.`);
    });

  program
    .command('restore')
    .description('load a backup, with the server stopped; set DATABASE_URL to move to PostgreSQL')
    .argument('<file>', 'a file made by fcl backup, from either kind of database')
    .option('--overwrite', 'replace whatever the database holds')
    .action(async (file: string, { overwrite = false }) => {
      const settings = readSettings();
      const rows = await restore(settings, file, { overwrite, onProgress: reportProgress() });
      console.log(
        `Restored ${countOf(rows, 'row')} into ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}.`,
      );
    });
}

function reportProgress(): (rows: number) => void {
  let reported = 0;
  return (rows) => {
    if (rows - reported < ROWS_BETWEEN_REPORTS) return;
    reported = rows;
    console.error(`${rows} rows…`);
  };
}
