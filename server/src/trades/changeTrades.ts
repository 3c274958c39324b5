import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import type { Trade, TradeView } from '@fcl/core/protocol/trades';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeLeague, type League, loadTeams, type Team } from '@fcl/server/leagues/league';
import { requireMembership } from '@fcl/server/leagues/membership';
import { loadTrade, parseTrade, saveTrade } from '@fcl/server/market/trades';
import { notFound } from '@fcl/server/refused';
import { noticesOf, type TradeNews } from './notices';
import { loadVotes, selectVisibleTrades, viewOf } from './views';

/** One change to a league's trades, under its lock. */
export interface TradeChange {
  tx: Db;
  league: League;
  now: number;
  /** Stores a trade. The managers whom the news concerns are told once it is committed. */
  save(trade: Trade, news?: TradeNews): Promise<void>;
}

export type Notice = ReturnType<typeof noticesOf>[number];

/** Whoever commits `tx` then sends the `notices` that have gathered. */
export function tradeChange(tx: Db, league: League, now: number, notices: Notice[]): TradeChange {
  async function save(trade: Trade, news?: TradeNews) {
    await saveTrade(tx, league.id, trade, now);
    if (news) notices.push(...noticesOf(news, trade, league, await loadTeams(tx, league.id)));
  }
  return { tx, league, now, save };
}

export async function changeTrades<Result>(
  context: Context,
  leagueId: string,
  work: (change: TradeChange) => Promise<Result>,
  topics: LeagueTopic[] = ['trades', 'activity'],
): Promise<Result> {
  const notices: Notice[] = [];
  const result = await changeLeague(
    context,
    leagueId,
    (tx, league, now) => work(tradeChange(tx, league, now, notices)),
    topics,
  );
  for (const { userId, title, body } of notices) context.notifier.notify(userId, title, body);
  return result;
}

/** Lets a manager act on a trade that they can see, and answers with the trade as it then stands. */
export async function actOnTrade(
  context: Context,
  { params: { id }, userId }: { params: { id: string }; userId: string },
  act: (change: TradeChange, trade: Trade, team: Team) => Promise<void>,
  topics?: LeagueTopic[],
): Promise<TradeView> {
  const { leagueId } = await context.db
    .selectFrom('trades')
    .innerJoin('teams', 'teams.leagueId', 'trades.leagueId')
    .select('trades.leagueId')
    .where('trades.id', '=', id)
    .where('teams.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('trade'));

  async function work(change: TradeChange) {
    const { team } = await requireMembership(change.tx, leagueId, userId);
    const row = await selectVisibleTrades(change.tx, team)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('trade'));
    await act(change, parseTrade(row), team);
    return viewOf(await loadTrade(change.tx, id), await loadVotes(change.tx, [row]), team.id);
  }
  return changeTrades(context, leagueId, work, topics);
}
