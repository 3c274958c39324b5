import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import { lockEnds } from '@fcl/core/scoring/asOf';
import { lastPeriodSettlesAt } from '@fcl/core/scoring/leagueEnd';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { type League, lockLeague, updateLeague } from '@fcl/server/leagues/league';
import { loadPeriods } from '@fcl/server/leagues/periods';
import { selectWaitingWins } from '@fcl/server/market/claims';
import { AGREED, loadTrades } from '@fcl/server/market/trades';
import { loadBookedRunAt } from '@fcl/server/market/waiverRuns';
import { endLeagueIfDue } from '@fcl/server/phases/endLeagues';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';
import { loadResults, type Results } from '@fcl/server/tournaments/results';
import { type Notice, tradeChange } from '@fcl/server/trades/changeTrades';
import { settle } from '@fcl/server/trades/settle';
import { runWaivers } from '@fcl/server/waivers/run';
import { completeSignings } from '@fcl/server/waivers/signings';

/** What falls due up to `until` is done. Whatever of that lies ahead of `now` is dated now. */
export interface Stretch {
  now: number;
  until: number;
}

/**
 * Does a league's waiver runs, review ends and waiting moves in due order, each as of its due time,
 * so that the outcome is the same however late it is called.
 */
export async function doDueWork(context: Context, leagueId: string, stretch: Stretch): Promise<void> {
  const notices: Notice[] = [];
  const topics = new Set<LeagueTopic>();
  await context.db.transaction().execute(async (tx) => {
    const league = await lockLeague(tx, leagueId, { isSecret: true });
    const results = await loadResults(tx, league.tournamentId);
    const endsAt = await loadEndsAt(tx, league, results);
    // What is still open when the league ends is cancelled.
    const until = Math.min(stretch.until, endsAt);
    const doneAt = await workThrough(tx, league, results, { ...stretch, until }, { notices, topics });
    if (endsAt <= stretch.now && (await endLeagueIfDue(tx, league, stretch.now))) topics.add('league');
    if (topics.size > 0)
      await updateLeague(tx, leagueId, {
        changedAt: doneAt ?? league.changedAt,
        version: league.version + 1,
      });
  });
  if (topics.size > 0) context.bus.publish('leagueChanged', { leagueId, topics: [...topics, 'activity'] });
  for (const { userId, title, body } of notices) context.notifier.notify(userId, title, body);
}

async function loadEndsAt(tx: Db, league: League, { matches, closesAt }: Results): Promise<number> {
  const periods = await loadPeriods(tx, league.id);
  return Math.min(lastPeriodSettlesAt({ ...league, periods }, matches), closesAt ?? Infinity);
}

async function loadOpenMoves(tx: Db, league: League) {
  const trades = await loadTrades(tx, league.id, AGREED);
  const win = await selectWaitingWins(tx).where('leagueId', '=', league.id).executeTakeFirst();
  const runAt = await loadBookedRunAt(tx, league);
  const reviewEnds = trades.flatMap(
    ({ state, reviewEndsAt }) => (state === 'inReview' && reviewEndsAt) || [],
  );
  const isWaitingOnLock = win !== undefined || trades.some(({ state }) => state === 'accepted');
  return { trades, runAt, isWaitingOnLock, nextAt: Math.min(runAt, ...reviewEnds) };
}

/** Gives the time of the last thing done, or null if there was nothing to do. */
async function workThrough(
  tx: Db,
  league: League,
  { matches, format }: Results,
  { now, until }: Stretch,
  { notices, topics }: { notices: Notice[]; topics: Set<LeagueTopic> },
): Promise<number | null> {
  // Nothing is dated before the league's latest change, even if its match has since been moved earlier.
  const firstDueAt = Math.min(league.changedAt, now);
  // The moments at which a waiting move might go through.
  let chances = [firstDueAt, ...lockEnds(matches, format).filter((end) => end > firstDueAt)];
  let doneAt: number | null = null;

  for (;;) {
    const { trades, runAt, isWaitingOnLock, nextAt } = await loadOpenMoves(tx, league);
    const nextChance = isWaitingOnLock ? chances[0] : undefined;
    const dueAt = Math.max(firstDueAt, Math.min(nextAt, nextChance ?? Infinity));
    if (dueAt > until || dueAt === Infinity) return doneAt;
    chances = chances.filter((chance) => chance > dueAt);

    const at = Math.min(dueAt, now);
    const locked = await lockedPlayerIds(tx, league.tournamentId, now, at);
    const note = (topic: LeagueTopic) => {
      // A move also calls off the offers that named its players.
      topics.add(topic).add('rosters').add('trades');
      doneAt = at;
    };
    if (runAt <= dueAt) {
      await runWaivers(tx, league, locked, at);
      note('waivers');
    } else if (await completeSignings(tx, league, locked, at)) note('waivers');
    for (const trade of trades) {
      if (trade.reviewEndsAt === null || trade.reviewEndsAt > dueAt) continue;
      const reviewed = { ...trade, reviewEndsAt: Math.min(trade.reviewEndsAt, at) };
      if (await settle(tradeChange(tx, league, at, notices), reviewed, locked)) note('trades');
    }
  }
}
