import { countOf } from '@fcl/core/text/phrases';
import { winnersOf } from '@fcl/core/waivers/decideClaims';
import type { Command } from 'commander';
import { withContext } from '../cli/withContext';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { changeLeague } from '../leagues/league';
import { findLeague } from '../leagues/operator';
import { forEachLeague } from '../market/forEachLeague';
import { runWaivers } from './run';

export function addWaiverCommands(program: Command): void {
  program
    .command('waivers')
    .description('Decide waiver bids')
    .command('run')
    .description('Decide the pending bids now; the scheduled run still follows')
    .argument('[league]', 'its name, or its id from "fcl league list"')
    .option('--all', 'every league that has a pending bid')
    .action((league: string | undefined, { all = false }: { all?: boolean }) => {
      if (all === (league !== undefined)) throw new Error('Name one league, or give --all.');
      return withContext((context) => runWaiversNow(context, league));
    });
}

async function leaguesWithBids(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('claims')
    .select('leagueId')
    .distinct()
    .where('state', '=', 'pending')
    .execute();
  return rows.map(({ leagueId }) => leagueId);
}

/** Runs waivers in one league, or in all that have a pending bid. */
export async function runWaiversNow(context: Context, nameOrId?: string): Promise<void> {
  const { db, clock, print } = context;
  const leagueIds =
    nameOrId === undefined ? await leaguesWithBids(db) : [(await findLeague(db, nameOrId)).id];
  if (leagueIds.length === 0) print('No bids are pending.');
  await forEachLeague(leagueIds, async (leagueId) => {
    const summary = await changeLeague(context, leagueId, async (tx, league) => {
      const decisions = await runWaivers(tx, league, clock.now());
      return `${league.name}: ${countOf(decisions.length, 'bid')}, ${countOf(winnersOf(decisions).length, 'signing')}.`;
    });
    print(summary);
  });
}
