import { groupBy } from '@fcl/core/groupBy';
import { involvesAny } from '@fcl/core/market/market';
import { lockEnds } from '@fcl/core/scoring/asOf';
import { tradeDeal } from '@fcl/core/trades/terms';
import { bookedRunAt } from '@fcl/core/waivers/runTimes';
import type { Leagues } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { parseTrade } from '@fcl/server/market/trades';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';
import { loadResults } from '@fcl/server/tournaments/results';

const selectLeagues = (db: Db, { leagueId, tournamentId }: Leagues) =>
  db
    .selectFrom('leagues')
    .$if(leagueId !== undefined, (query) => query.where('leagues.id', '=', leagueId ?? ''))
    .$if(tournamentId !== undefined, (query) => query.where('tournamentId', '=', tournamentId ?? ''));

type LeaguesQuery = ReturnType<typeof selectLeagues>;

const joinBookedRuns = (leagues: LeaguesQuery) =>
  leagues.innerJoin('waiverSchedules', 'waiverSchedules.leagueId', 'leagues.id');

const joinTrades = (leagues: LeaguesQuery) => leagues.innerJoin('trades', 'trades.leagueId', 'leagues.id');

const joinWaitingWins = (leagues: LeaguesQuery) =>
  leagues
    .innerJoin('claims', 'claims.leagueId', 'leagues.id')
    .where('state', '=', 'won')
    .where('movedAt', 'is', null);

const idsOf = (rows: { leagueId: string }[]) => rows.map(({ leagueId }) => leagueId);

/** The leagues with a pending bid, a trade in review or a move that waits on a lock. */
export async function findLeaguesWithOpenMoves(db: Db, among: Leagues): Promise<string[]> {
  const leagues = selectLeagues(db, among);
  return idsOf(
    await joinBookedRuns(leagues)
      .select('leagueId')
      .where('awaits', 'is not', null)
      .union(joinTrades(leagues).select('leagueId').where('state', 'in', ['inReview', 'accepted']))
      .union(joinWaitingWins(leagues).select('leagueId'))
      .execute(),
  );
}

/** Those of them whose time has come. Thousands may be waiting, so the database sifts them. */
export async function findDueLeagues(db: Db, among: Leagues, now: number): Promise<string[]> {
  const leagues = selectLeagues(db, among);
  const pastStoredTime = await joinBookedRuns(leagues)
    .select('leagueId')
    .where('awaits', '=', 'midnight')
    .where('midnightAt', '<=', now)
    .union(
      joinTrades(leagues).select('leagueId').where('state', '=', 'inReview').where('reviewEndsAt', '<=', now),
    )
    .execute();
  return [
    ...idsOf(pastStoredTime),
    ...(await withRunBeforeMatch(db, leagues, now)),
    ...(await withFreedWins(db, leagues, now)),
    ...(await withFreedTrades(db, leagues, now)),
  ];
}

/** Fixtures are read afresh, so runs follow moved matches. */
async function withRunBeforeMatch(db: Db, leagues: LeaguesQuery, now: number): Promise<string[]> {
  const booked = joinBookedRuns(leagues).where('awaits', '=', 'preMatch');
  const leagueIds: string[] = [];
  for (const alike of await booked.select(['tournamentId', 'lastMatchStart']).distinct().execute()) {
    const { matches } = await loadResults(db, alike.tournamentId);
    if (bookedRunAt({ ...alike, awaits: 'preMatch' }, matches) > now) continue;
    const due = booked.select('leagueId').where((eb) => eb.and(alike));
    leagueIds.push(...idsOf(await due.execute()));
  }
  return leagueIds;
}

/** Who was locked as each lock ended, since a move began to wait, and who is now. */
async function locksSince(db: Db, tournamentId: string, since: number, now: number) {
  const { matches, format } = await loadResults(db, tournamentId);
  const ends = lockEnds(matches, format).filter((at) => since < at && at < now);
  const locks: { at: number; locked: Set<string> }[] = [];
  for (const at of new Set([...ends, now]))
    locks.push({ at, locked: await lockedPlayerIds(db, tournamentId, now, at) });
  return locks;
}

async function withFreedWins(db: Db, leagues: LeaguesQuery, now: number): Promise<string[]> {
  const waiting = joinWaitingWins(leagues);
  const tournaments = await waiting
    .select(({ fn }) => ['tournamentId', fn.min('decidedAt').as('since')])
    .groupBy('tournamentId')
    .execute();
  const leagueIds: string[] = [];
  for (const { tournamentId, since } of tournaments) {
    for (const { at, locked } of await locksSince(db, tournamentId, since ?? now, now)) {
      const freed = waiting
        .select('leagueId')
        .distinct()
        .where('tournamentId', '=', tournamentId)
        .where('decidedAt', '<=', at)
        .$if(locked.size > 0, (query) =>
          query
            .where('addPlayerId', 'not in', [...locked])
            .where((eb) => eb('dropPlayerId', 'is', null).or('dropPlayerId', 'not in', [...locked])),
        );
      leagueIds.push(...idsOf(await freed.execute()));
    }
  }
  return leagueIds;
}

async function withFreedTrades(db: Db, leagues: LeaguesQuery, now: number): Promise<string[]> {
  const waiting = await joinTrades(leagues)
    .selectAll('trades')
    .select('tournamentId')
    .where('state', '=', 'accepted')
    .execute();
  const leagueIds: string[] = [];
  for (const [tournamentId, rows] of groupBy(waiting, (row) => row.tournamentId)) {
    const locks = await locksSince(db, tournamentId, Math.min(...rows.map((row) => row.updatedAt)), now);
    const freed = rows.filter((row) => {
      const deal = tradeDeal(parseTrade(row));
      return locks.some(({ at, locked }) => at >= row.updatedAt && !involvesAny(deal, locked));
    });
    leagueIds.push(...idsOf(freed));
  }
  return leagueIds;
}
