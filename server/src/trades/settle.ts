import type { Trade } from '@fcl/core/protocol/trades';
import { advanceTrade } from '@fcl/core/trades/review';
import { tradeDeal } from '@fcl/core/trades/terms';
import type { Context } from '../context';
import { carryOut } from '../market/carryOut';
import { forEachLeague, leaguesFreeToMove } from '../market/dueWork';
import { loadMarket } from '../market/market';
import { lockedPlayerIds } from '../rosters/locks';
import { recordTradeActivity } from './activity';
import { atDesk, type Desk } from './desk';
import { AGREED, loadTrades, parseTrade } from './store';

/** Takes an agreed trade as far as the time and the live-match locks allow. */
export async function settle({ tx, league, now, save }: Desk, agreed: Trade): Promise<void> {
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
  const { db, clock } = context;
  const reviewed = await db
    .selectFrom('trades')
    .select('leagueId')
    .where('state', '=', 'inReview')
    .where('reviewEndsAt', '<=', clock.now())
    .execute();
  const heldUp = await db
    .selectFrom('trades')
    .innerJoin('leagues', 'leagues.id', 'trades.leagueId')
    .selectAll('trades')
    .select('leagues.tournamentId')
    .where('state', '=', 'accepted')
    .execute();
  const waiting = heldUp.map((row) => ({ ...row, deal: tradeDeal(parseTrade(row)) }));
  const leagueIds = [
    ...reviewed.map(({ leagueId }) => leagueId),
    ...(await leaguesFreeToMove(context, waiting)),
  ];

  await forEachLeague(leagueIds, (leagueId) =>
    atDesk(context, leagueId, async (desk) => {
      for (const trade of await loadTrades(desk.tx, leagueId, AGREED)) await settle(desk, trade);
    }),
  );
}
