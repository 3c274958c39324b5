import { tidyInviteCode } from '@fcl/core/league/inviteCode';
import { countOf } from '@fcl/core/text/phrases';
import type { Command } from 'commander';
import { withContext } from '../cli/withContext';
import type { Context } from '../context';
import { changeLeague } from '../leagues/league';
import { forEachLeague } from '../market/dueWork';
import { runWaivers } from './run';

export function addWaiverCommands(program: Command): void {
  program
    .command('waivers')
    .description('decide waiver bids')
    .command('run')
    .description('decide the pending bids now; the scheduled run still follows')
    .argument('[league]', "the league's id or invite code")
    .option('--all', 'every league that has a pending bid')
    .action((league: string | undefined, { all = false }: { all?: boolean }) => {
      if (all === (league !== undefined)) throw new Error('Name one league, or give --all.');
      return withContext((context) => runWaiversNow(context, league));
    });
}

/** Runs waivers in the league with this id or invite code, or in all that have a pending bid. */
export async function runWaiversNow(context: Context, reference?: string): Promise<void> {
  const { db, clock, print } = context;
  const leagues = await db
    .selectFrom('leagues')
    .select('id')
    .where((eb) =>
      reference === undefined
        ? eb('id', 'in', eb.selectFrom('claims').select('leagueId').where('state', '=', 'pending'))
        : eb('id', '=', reference).or('inviteCode', '=', tidyInviteCode(reference)),
    )
    .execute();
  if (leagues.length === 0 && reference !== undefined)
    throw new Error(`No league has the id or invite code "${reference}".`);
  if (leagues.length === 0) print('No bids are pending.');

  const leagueIds = leagues.map(({ id }) => id);
  await forEachLeague(leagueIds, async (leagueId) => {
    const summary = await changeLeague(context, leagueId, async (tx, league) => {
      const decisions = await runWaivers(tx, league, clock.now());
      const wins = decisions.filter(({ state }) => state === 'won');
      return `${league.name}: ${countOf(decisions.length, 'bid')}, ${countOf(wins.length, 'signing')}.`;
    });
    print(summary);
  });
}
