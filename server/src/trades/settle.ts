import { involvesAny } from '@fcl/core/market/market';
import type { Trade } from '@fcl/core/protocol/trades';
import { advanceTrade } from '@fcl/core/trades/review';
import { tradeDeal } from '@fcl/core/trades/terms';
import type { Context } from '@fcl/server/context';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { carryOut } from '@fcl/server/market/carryOut';
import { loadMarket } from '@fcl/server/market/market';
import { recordTradeActivity } from '@fcl/server/market/tradeActivity';
import { AGREED, loadTrades, parseTrade } from '@fcl/server/market/trades';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';
import { changeTrades, type TradeChange } from './changeTrades';

/** Takes an agreed trade as far as the time and the live-match locks allow. */
export async function settle({ tx, league, now, save }: TradeChange, agreed: Trade): Promise<void> {
  const locked = await lockedPlayerIds(tx, league.tournamentId, now);
  const trade = advanceTrade(await loadMarket(tx, league), agreed, locked, now);
  if (trade === agreed) return;
  const outcome = trade.state;
  if (outcome !== 'done' && outcome !== 'vetoed' && outcome !== 'cancelled') return save(trade);
  await save(trade, outcome);
  await recordTradeActivity(tx, league.id, now, { kind: outcome, trade });
  if (outcome === 'done') await carryOut(tx, league, [tradeDeal(trade)], now);
}

/** Settles the trades whose review has ended, or whose wait for a live match has. */
export async function settleDueTrades(context: Context): Promise<void> {
  await forEachLeague(await leaguesWithDueTrades(context), (leagueId) =>
    changeTrades(
      context,
      leagueId,
      async (change) => {
        for (const trade of await loadTrades(change.tx, leagueId, AGREED)) await settle(change, trade);
      },
      ['trades', 'rosters', 'activity'],
    ),
  );
}

async function leaguesWithDueTrades({ db, clock }: Context): Promise<string[]> {
  const now = clock.now();
  const reviewed = await db
    .selectFrom('trades')
    .innerJoin('leagues', 'leagues.id', 'trades.leagueId')
    .selectAll('trades')
    .select('leagues.tournamentId')
    .where('state', 'in', AGREED)
    .where('reviewEndsAt', '<=', now)
    .execute();
  const locked = new Set<string>();
  for (const tournamentId of new Set(reviewed.map((row) => row.tournamentId)))
    for (const playerId of await lockedPlayerIds(db, tournamentId, now)) locked.add(playerId);
  return reviewed
    .filter((row) => row.state === 'inReview' || !involvesAny(tradeDeal(parseTrade(row)), locked))
    .map(({ leagueId }) => leagueId);
}
