import { countOf } from '@fcl/core/text/phrases';
import { winnersOf } from '@fcl/core/waivers/decideClaims';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { changeLeague } from '@fcl/server/leagues/league';
import { findLeague } from '@fcl/server/leagues/operatorActions';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';
import { runWaivers } from './run';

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
  const { db, print } = context;
  const leagueIds =
    nameOrId === undefined ? await leaguesWithBids(db) : [(await findLeague(db, nameOrId)).id];
  if (leagueIds.length === 0) print('No bids are pending.');
  await forEachLeague(leagueIds, async (leagueId) => {
    const summary = await changeLeague(context, leagueId, async (tx, league, now) => {
      const locked = await lockedPlayerIds(tx, league.tournamentId, now);
      const decisions = await runWaivers(tx, league, locked, now);
      return `${league.name}: ${countOf(decisions.length, 'bid')}, ${countOf(winnersOf(decisions).length, 'signing')}.`;
    });
    print(summary);
  });
}
