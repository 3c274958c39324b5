import type { Trade } from '@fcl/core/protocol/trades';
import { advanceTrade } from '@fcl/core/trades/review';
import { tradeDeal } from '@fcl/core/trades/terms';
import { carryOut } from '@fcl/server/market/carryOut';
import { loadMarket } from '@fcl/server/market/market';
import { recordTradeActivity } from '@fcl/server/market/tradeActivity';
import type { TradeChange } from './changeTrades';

/** Takes an agreed trade as far as the time and the live-match locks allow. Says whether it went anywhere. */
export async function settle(
  { tx, league, now, save }: TradeChange,
  agreed: Trade,
  locked: ReadonlySet<string>,
): Promise<boolean> {
  const trade = advanceTrade(await loadMarket(tx, league), agreed, locked, now);
  if (trade === agreed) return false;
  const outcome = trade.state;
  if (outcome === 'done' || outcome === 'vetoed' || outcome === 'cancelled') {
    await save(trade, outcome);
    await recordTradeActivity(tx, league.id, now, { kind: outcome, trade });
  } else await save(trade);
  if (outcome === 'done') await carryOut(tx, league, [tradeDeal(trade)], now);
  return true;
}
