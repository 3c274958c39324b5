import type { Trade, TradeView } from '@fcl/core/protocol/trades';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeLeague, type League, loadTeams, type Team } from '@fcl/server/leagues/league';
import { requireMembership } from '@fcl/server/leagues/membership';
import { loadTrade, parseTrade, saveTrade } from '@fcl/server/market/trades';
import { notFound } from '@fcl/server/refused';
import { noticesOf, type TradeNews } from './notices';
import { loadVotes, selectVisibleTrades, viewOf } from './views';

/** One turn at a league's trades. */
export interface Desk {
  tx: Db;
  league: League;
  now: number;
  /** Stores a trade. The managers whom the news concerns are told once it is committed. */
  save(trade: Trade, news?: TradeNews): Promise<void>;
}

export async function atDesk<Result>(
  context: Context,
  leagueId: string,
  work: (desk: Desk) => Promise<Result>,
): Promise<Result> {
  const notices: ReturnType<typeof noticesOf> = [];
  const result = await changeLeague(context, leagueId, (tx, league) => {
    const now = context.clock.now();
    async function save(trade: Trade, news?: TradeNews) {
      await saveTrade(tx, leagueId, trade, now);
      if (news) notices.push(...noticesOf(news, trade, league, await loadTeams(tx, leagueId)));
    }
    return work({ tx, league, now, save });
  });
  for (const { userId, title, body } of notices) context.notifier.notify(userId, title, body);
  return result;
}

/** Lets a manager act on a trade that they can see, and answers with the trade as it then stands. */
export async function actOnTrade(
  context: Context,
  { params: { id }, userId }: { params: { id: string }; userId: string },
  act: (desk: Desk, trade: Trade, team: Team) => Promise<void>,
): Promise<TradeView> {
  const { leagueId } = await context.db
    .selectFrom('trades')
    .innerJoin('teams', 'teams.leagueId', 'trades.leagueId')
    .select('trades.leagueId')
    .where('trades.id', '=', id)
    .where('teams.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('trade'));

  return atDesk(context, leagueId, async (desk) => {
    const { team } = await requireMembership(desk.tx, leagueId, userId);
    const row = await selectVisibleTrades(desk.tx, team)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('trade'));
    await act(desk, parseTrade(row), team);
    return viewOf(await loadTrade(desk.tx, id), await loadVotes(desk.tx, [row]), team.id);
  });
}
