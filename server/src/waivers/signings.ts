import { involvesAny } from '@fcl/core/market/market';
import { claimDeal } from '@fcl/core/waivers/claim';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { changeLeague, type League } from '../leagues/league';
import { carryOut } from '../market/carryOut';
import { forEachLeague, leaguesFreeToMove } from '../market/dueWork';
import { lockedPlayerIds } from '../rosters/locks';
import { selectWaitingWins } from './store';

/** Makes the roster moves of the league's won claims, except those with a locked player. */
export async function completeSignings(
  tx: Db,
  league: League,
  locked: ReadonlySet<string>,
  now: number,
): Promise<void> {
  const wins = await selectWaitingWins(tx).where('leagueId', '=', league.id).execute();
  const deals = wins.map(claimDeal).filter((deal) => !involvesAny(deal, locked));
  if (deals.length === 0) return;
  await carryOut(tx, league, deals, now);
  const claimIds = deals.map(({ id }) => id);
  await tx.updateTable('claims').set({ movedAt: now }).where('id', 'in', claimIds).execute();
}

/** Completes the signings that were waiting for a match that has now ended. */
export async function completeFreedSignings(context: Context): Promise<void> {
  const wins = await selectWaitingWins(context.db)
    .innerJoin('leagues', 'leagues.id', 'claims.leagueId')
    .select('leagues.tournamentId')
    .execute();
  const waiting = wins.map((win) => ({ ...win, deal: claimDeal(win) }));
  await forEachLeague(await leaguesFreeToMove(context, waiting), (leagueId) =>
    changeLeague(context, leagueId, async (tx, league) => {
      const now = context.clock.now();
      await completeSignings(tx, league, await lockedPlayerIds(tx, league.tournamentId, now), now);
    }),
  );
}
