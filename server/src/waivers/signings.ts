import { involvesAny } from '@fcl/core/market/market';
import { claimDeal } from '@fcl/core/waivers/claim';
import type { Db } from '@fcl/server/db/database';
import type { League } from '@fcl/server/leagues/league';
import { carryOut } from '@fcl/server/market/carryOut';
import { selectWaitingWins } from '@fcl/server/market/claims';

/** Makes the roster moves of the league's won claims, except those with a locked player. Says whether any moved. */
export async function completeSignings(
  tx: Db,
  league: League,
  locked: ReadonlySet<string>,
  now: number,
): Promise<boolean> {
  const wins = await selectWaitingWins(tx).where('leagueId', '=', league.id).execute();
  const deals = wins.map(claimDeal).filter((deal) => !involvesAny(deal, locked));
  if (deals.length === 0) return false;
  await carryOut(tx, league, deals, now);
  const claimIds = deals.map(({ id }) => id);
  await tx.updateTable('claims').set({ movedAt: now }).where('id', 'in', claimIds).execute();
  return true;
}
