import {
  afterRun,
  bookedRunAt,
  lastMatchStart,
  nextMidnight,
  nextRunAt,
  NO_RUNS,
} from '@fcl/core/waivers/runTimes';
import type { Db } from '@fcl/server/db/database';
import type { WaiverTables } from '@fcl/server/db/tables/waivers';
import type { League } from '@fcl/server/leagues/league';
import { loadResults } from '@fcl/server/tournaments/results';
import { selectPendingClaims } from './claims';

type Schedule = WaiverTables['waiverSchedules'];

async function loadSchedule(db: Db, leagueId: string): Promise<Schedule> {
  const row = await db
    .selectFrom('waiverSchedules')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .executeTakeFirst();
  return row ?? { leagueId, awaits: null, midnightAt: 0, ...NO_RUNS };
}

async function saveSchedule(tx: Db, schedule: Schedule): Promise<void> {
  await tx
    .insertInto('waiverSchedules')
    .values(schedule)
    .onConflict((conflict) => conflict.column('leagueId').doUpdateSet(schedule))
    .execute();
}

const loadFixtures = async (db: Db, { tournamentId, rules }: League) =>
  rules.waiverMode === 'preMatch' ? (await loadResults(db, tournamentId)).matches : [];

/** The same for everyone, whether or not a claim is pending. */
export async function loadNextRunAt(db: Db, league: League, now: number): Promise<number | null> {
  if (league.phase !== 'season') return null;
  return nextRunAt(league.rules, await loadFixtures(db, league), await loadSchedule(db, league.id), now);
}

export async function loadBookedRunAt(db: Db, { id, tournamentId }: League): Promise<number> {
  const schedule = await loadSchedule(db, id);
  return bookedRunAt(
    schedule,
    schedule.awaits === 'preMatch' ? (await loadResults(db, tournamentId)).matches : [],
  );
}

/** Books the next run if any claim is pending. Call it when a claim is placed or the waiver mode or zone changes. */
export async function bookWaiverRun(tx: Db, league: League, now: number): Promise<void> {
  if (!(await hasPendingClaim(tx, league.id)) || (await loadBookedRunAt(tx, league)) <= now) return;
  const schedule = await loadSchedule(tx, league.id);
  await saveSchedule(tx, {
    ...schedule,
    awaits: league.rules.waiverMode,
    midnightAt: nextMidnight(league.rules.timeZone, schedule, now),
    lastMatchStart: lastMatchStart(await loadFixtures(tx, league), schedule, now),
  });
}

/** A run with nothing to decide would betray that a claim had been placed and cancelled. */
export async function unbookIdleRun(tx: Db, leagueId: string): Promise<void> {
  if (await hasPendingClaim(tx, leagueId)) return;
  await tx.updateTable('waiverSchedules').set({ awaits: null }).where('leagueId', '=', leagueId).execute();
}

export async function recordRun(tx: Db, league: League, now: number): Promise<void> {
  const schedule = await loadSchedule(tx, league.id);
  const passed = afterRun(league.rules.timeZone, await loadFixtures(tx, league), schedule, now);
  await saveSchedule(tx, { ...schedule, ...passed, awaits: null });
}

async function hasPendingClaim(db: Db, leagueId: string): Promise<boolean> {
  return (await selectPendingClaims(db, leagueId).limit(1).executeTakeFirst()) !== undefined;
}
