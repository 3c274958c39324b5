import { setImmediate } from 'node:timers/promises';
import { shouldEndLeague, winnerIdsOf } from '@fcl/core/scoring/leagueEnd';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { catchUpWithFixtures } from '@fcl/server/fixtures/followFixtures';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { changeLeague, type League, loadLeague, updateLeague } from '@fcl/server/leagues/league';
import { closeMarket } from '@fcl/server/market/closeMarket';
import { loadSeason } from '@fcl/server/scoring/season';
import { loadStandings } from '@fcl/server/scoring/standings';
import { loadResults } from '@fcl/server/tournaments/results';
import { recordSeasonActivity } from './seasonActivity';

const SWEEP_EVERY_MS = 30 * SECOND;
const LEAGUES_PER_PAGE = 100;

/** The chore that ends each league once its last period is settled. */
export function endLeaguesChore(context: Context): () => Promise<void> {
  let nextSweepAt = 0;
  context.bus.subscribe('tournamentChanged', () => (nextSweepAt = 0));
  return async () => {
    const now = context.clock.now();
    if (now < nextSweepAt) return;
    nextSweepAt = now + SWEEP_EVERY_MS;
    await forEachLeague(await leaguesOutOfTime(context.db, now), async (leagueId) => {
      if (await isDueToEnd(context.db, await loadLeague(context.db, leagueId), now))
        await changeLeague(context, leagueId, endLeagueIfDue);
    });
  };
}

async function leaguesOutOfTime(db: Db, now: number): Promise<string[]> {
  const leagueIds: string[] = [];
  for (let afterId: string | undefined = ''; afterId !== undefined; await setImmediate()) {
    const page = await loadOpenLeagues(db, afterId);
    for (const { id, status, lastEndAt } of page)
      if (status === 'ended' || (lastEndAt ?? Infinity) <= now) leagueIds.push(id);
    afterId = page[LEAGUES_PER_PAGE - 1]?.id;
  }
  return leagueIds;
}

function loadOpenLeagues(db: Db, afterId: string) {
  return db
    .selectFrom('leagues')
    .innerJoin('tournaments', 'tournaments.id', 'leagues.tournamentId')
    .select((eb) => [
      'leagues.id',
      'tournaments.status',
      eb
        .selectFrom('periods')
        .select('periods.endAt')
        .whereRef('periods.leagueId', '=', 'leagues.id')
        .orderBy('periods.startAt', 'desc')
        .limit(1)
        .as('lastEndAt'),
    ])
    .where('leagues.id', '>', afterId)
    .where('phase', '!=', 'ended')
    .orderBy('leagues.id')
    .limit(LEAGUES_PER_PAGE)
    .execute();
}

async function isDueToEnd(db: Db, league: League, now: number): Promise<boolean> {
  const { matches, hasEnded } = await loadResults(db, league.tournamentId);
  return shouldEndLeague(league.phase, await loadSeason(db, league), matches, { now, isOver: hasEnded });
}

/** Says whether it ended the league. */
export async function endLeagueIfDue(tx: Db, league: League, now: number): Promise<boolean> {
  const leagueId = league.id;
  // A final that has just been postponed may yet lengthen the schedule.
  await catchUpWithFixtures(tx, league, (await loadResults(tx, league.tournamentId)).matches, now);
  if (!(await isDueToEnd(tx, league, now))) return false;
  await updateLeague(tx, leagueId, { phase: 'ended' });
  await closeMarket(tx, leagueId, now);
  const winnerIds = winnerIdsOf(await loadStandings(tx, league, now));
  await recordSeasonActivity(tx, leagueId, now, { kind: 'ended', winnerIds });
  return true;
}
