import { followFixtures, uncoveredMatches } from '@fcl/core/league/followFixtures';
import { type Fixture, spanOf } from '@fcl/core/league/periods';
import { isSame } from '@fcl/core/league/settings';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { loadMatches } from '@fcl/server/tournaments/tournament';
import { forEachLeague } from './forEachLeague';
import { changeLeague, type League, schedulePlanOf, updateLeague } from './league';
import { fixturesKeyOf, loadPeriods, savePeriods } from './periods';
import { recordRuleActivity } from './ruleActivity';

/** After fixtures change, a planned schedule follows them; one set by hand only has its gaps reported. */
export async function catchUpWithFixtures(tx: Db, league: League, matches: readonly Fixture[], now: number) {
  const fixturesKey = fixturesKeyOf(matches);
  if (league.fixturesKey === fixturesKey) return;
  await updateLeague(tx, league.id, { fixturesKey });
  const plan = schedulePlanOf(league);
  const periods = (await loadPeriods(tx, league.id)).map(spanOf);
  if (!plan) {
    const count = uncoveredMatches({ plan, periods }, matches, now).length;
    if (count > 0) await recordRuleActivity(tx, league.id, now, { kind: 'matchesUncovered', count });
    return;
  }
  const { rules, draftEndedAt } = league;
  const fitted = followFixtures(plan, periods, { matches, timeZone: rules.timeZone, now, draftEndedAt });
  if (isSame(fitted, periods)) return;
  await savePeriods(tx, league.id, fitted);
  await recordRuleActivity(tx, league.id, now, { kind: 'scheduleFollowed', count: fitted.length });
}

/** For a change that has moved the leagues' periods along with the fixtures, and wants them left so. */
export async function markFixturesFollowed(tx: Db, tournamentId: string): Promise<void> {
  const fixturesKey = fixturesKeyOf(await loadMatches(tx, tournamentId));
  await tx.updateTable('leagues').set({ fixturesKey }).where('tournamentId', '=', tournamentId).execute();
}

async function catchUpLeaguesOn(context: Context, tournamentId: string): Promise<void> {
  const { db, clock } = context;
  const behind = await db
    .selectFrom('leagues')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .where('fixturesKey', '!=', fixturesKeyOf(await loadMatches(db, tournamentId)))
    .where('phase', '!=', 'ended')
    .execute();
  const leagueIds = behind.map(({ id }) => id);
  await forEachLeague(leagueIds, (leagueId) =>
    changeLeague(context, leagueId, async (tx, league) =>
      catchUpWithFixtures(tx, league, await loadMatches(tx, tournamentId), clock.now()),
    ),
  );
}

export function followFixturesChore(context: Context): () => Promise<void> {
  const checkedVersions = new Map<string, number>();
  return async () => {
    const tournaments = await context.db
      .selectFrom('tournaments')
      .select(['id', 'matchesVersion'])
      .where('status', '!=', 'ended')
      .execute();
    for (const { id, matchesVersion } of tournaments) {
      if (checkedVersions.get(id) === matchesVersion) continue;
      await catchUpLeaguesOn(context, id);
      checkedVersions.set(id, matchesVersion);
    }
  };
}
