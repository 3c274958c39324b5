import { involvesAny } from '@fcl/core/market/market';
import { claimDeal } from '@fcl/core/waivers/claim';
import { decideClaims, type Decision, hasTiedBids } from '@fcl/core/waivers/decideClaims';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { changeLeague, type League } from '../leagues/league';
import { forEachLeague } from '../market/dueWork';
import { loadMarket } from '../market/market';
import { lockedPlayerIds } from '../rosters/locks';
import { loadStandings } from '../scoring/standings';
import { recordWaiverActivity } from './activity';
import { chargeBudget } from './budget';
import { findDueRuns, isRunDue, recordRun } from './schedule';
import { completeSignings } from './signings';
import { selectPendingClaims } from './store';

export async function runDueWaivers(context: Context): Promise<void> {
  const { db, clock } = context;
  await forEachLeague(await findDueRuns(db, clock.now()), (leagueId) =>
    changeLeague(context, leagueId, async (tx, league) => {
      // Another process may have got here first.
      if (await isRunDue(tx, leagueId, clock.now())) await runWaivers(tx, league, clock.now());
    }),
  );
}

/** Decides every pending claim, charges the winners, and moves the players who are not in a live match. */
export async function runWaivers(tx: Db, league: League, now: number): Promise<Decision[]> {
  const claims = await selectPendingClaims(tx, league.id).execute();
  const standings = hasTiedBids(claims) ? (await loadStandings(tx, league, now)).rows : [];
  const points = new Map(standings.map((row) => [row.teamId, row.points]));
  const decisions = decideClaims(await loadMarket(tx, league), claims, points);
  const locked = await lockedPlayerIds(tx, league.tournamentId, now);

  for (const { claim, state, reason } of decisions) {
    const { id, teamId, addPlayerId, dropPlayerId, bid } = claim;
    await tx.updateTable('claims').set({ state, reason, decidedAt: now }).where('id', '=', id).execute();
    if (state !== 'won') continue;
    await chargeBudget(tx, teamId, bid);
    const signing = {
      teamId,
      addPlayerId,
      dropPlayerId,
      bid,
      isHeldUp: involvesAny(claimDeal(claim), locked),
    };
    await recordWaiverActivity(tx, league.id, now, { kind: 'signed', ...signing });
  }
  await completeSignings(tx, league, locked, now);
  await recordRun(tx, league, now);
  return decisions;
}
