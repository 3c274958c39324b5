import type { Trade } from '@fcl/core/protocol/trades';
import { isWithinWindow } from '@fcl/core/trades/review';
import { isParty } from '@fcl/core/trades/terms';
import type { Db } from '@fcl/server/db/database';
import { recordTradeActivity } from './tradeActivity';
import { loadTrades, OPEN, saveTrade } from './trades';

/** Calls a trade off. The league hears of it only if it had heard of the trade. */
export async function callOff(
  tx: Db,
  leagueId: string,
  open: Trade,
  cancelReason: string,
  now: number,
): Promise<void> {
  const trade: Trade = { ...open, state: 'cancelled', cancelReason };
  await saveTrade(tx, leagueId, trade, now);
  if (trade.reviewEndsAt !== null) await recordTradeActivity(tx, leagueId, now, { kind: 'cancelled', trade });
}

/** Calls off a league's open trades, or one team's along with its votes on the others. */
export async function cancelOpenTrades(
  tx: Db,
  leagueId: string,
  reason: string,
  now: number,
  teamId?: string,
): Promise<void> {
  for (const trade of await loadTrades(tx, leagueId, [...OPEN, 'vetoed'])) {
    if (teamId && !isParty(trade, teamId)) {
      if (trade.state === 'inReview')
        await tx
          .deleteFrom('tradeVotes')
          .where('tradeId', '=', trade.id)
          .where('teamId', '=', teamId)
          .execute();
    } else if (trade.state !== 'vetoed') await callOff(tx, leagueId, trade, reason, now);
    // Ending its window keeps an override from reviving it.
    else if (isWithinWindow(trade, now))
      await saveTrade(tx, leagueId, { ...trade, reviewEndsAt: now }, trade.updatedAt);
  }
}
