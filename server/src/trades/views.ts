import type { Trade, TradeView } from '@fcl/core/protocol/trades';
import type { Db } from '@fcl/server/db/database';
import type { Tables } from '@fcl/server/db/tables';
import type { Team } from '@fcl/server/leagues/league';
import { OPEN, parseTrade } from '@fcl/server/market/trades';
import { expressionBuilder } from 'kysely';

type Vote = Tables['tradeVotes'];

const CLOSED_SHOWN = 20;

/** An offer is its two teams' own business until it is accepted. */
export const selectVisibleTrades = (db: Db, team: Team) =>
  db
    .selectFrom('trades')
    .selectAll()
    .where('leagueId', '=', team.leagueId)
    .where((eb) =>
      eb('reviewEndsAt', 'is not', null).or('fromTeamId', '=', team.id).or('toTeamId', '=', team.id),
    );

/** Newest first: every trade that can still change, then the latest of the rest. */
export async function listTrades(db: Db, team: Team, now: number): Promise<TradeView[]> {
  const trades = selectVisibleTrades(db, team).orderBy('updatedAt', 'desc').orderBy('id');
  const eb = expressionBuilder<Tables, 'trades'>();
  const canChange = eb('state', 'in', OPEN).or('reviewEndsAt', '>', now);
  const rows = [
    ...(await trades.where(canChange).execute()),
    ...(await trades.where(canChange, 'is not', true).limit(CLOSED_SHOWN).execute()),
  ];
  const votes = await loadVotes(db, rows);
  return rows.map((row) => viewOf(parseTrade(row), votes, team.id));
}

export async function loadVotes(db: Db, trades: readonly { id: string }[]): Promise<Vote[]> {
  if (trades.length === 0) return [];
  const tradeIds = trades.map(({ id }) => id);
  return db.selectFrom('tradeVotes').selectAll().where('tradeId', 'in', tradeIds).execute();
}

/** Ballots are secret: a team learns the count, and its own vote. */
export function viewOf(trade: Trade, votes: readonly Vote[], teamId: string): TradeView {
  const cast = votes.filter(({ tradeId }) => tradeId === trade.id);
  const mine = cast.find((vote) => vote.teamId === teamId);
  return {
    ...trade,
    vetoes: cast.filter(({ veto }) => veto).length,
    myVote: mine ? (mine.veto ? 'veto' : 'allow') : null,
  };
}
