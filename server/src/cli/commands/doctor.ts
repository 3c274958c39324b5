import { openContext } from '@fcl/server/openContext';
import { readSettings } from '@fcl/server/settings';
import type { Command } from 'commander';

const MARKS = { ok: 'ok', warning: 'WARNING', fault: 'FAULT' };
const MARK_WIDTH = 9;

export function addDoctorCommand(program: Command): void {
  program
    .command('doctor')
    .description(
      'check the database, disk, clock, address, sockets, mail and results, and say how to mend each',
    )
    .action(async () => {
      const { examine } = await import('@fcl/server/hosting/doctor');
      const settings = readSettings();
      for await (const finding of examine(settings, () => openContext(settings, 'command'))) {
        console.log(`${MARKS[finding.verdict].padEnd(MARK_WIDTH)}${finding.name}: ${finding.text}`);
        if (finding.verdict !== 'ok') console.log(' '.repeat(MARK_WIDTH) + finding.mend);
        if (finding.verdict === 'fault') process.exitCode = 1;
      }
    });
}
