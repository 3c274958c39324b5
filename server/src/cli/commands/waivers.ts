import { withContext } from '@fcl/server/cli/withContext';
import { runWaiversNow } from '@fcl/server/waivers/runNow';
import type { Command } from 'commander';

export function addWaiverCommands(program: Command): void {
  program
    .command('waivers')
    .description('decide waiver bids')
    .command('run')
    .description('decide the pending bids now; the scheduled run still follows')
    .argument('[league]', 'its name, or its id from "fcl league list"')
    .option('--all', 'every league that has a pending bid')
    .action((league: string | undefined, { all = false }: { all?: boolean }) => {
      if (all === (league !== undefined)) throw new Error('Name one league, or give --all.');
      return withContext((context) => runWaiversNow(context, league));
    });
}
