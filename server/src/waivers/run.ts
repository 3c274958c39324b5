import { involvesAny } from '@fcl/core/market/market';
import { claimDeal } from '@fcl/core/waivers/claim';
import { decideClaims, type Decision, turnedOnTie, winnersOf } from '@fcl/core/waivers/decideClaims';
import type { Db } from '@fcl/server/db/database';
import type { League } from '@fcl/server/leagues/league';
import { recordWaiverActivity } from '@fcl/server/market/claimActivity';
import { chargeBudget, selectPendingClaims } from '@fcl/server/market/claims';
import { loadMarket } from '@fcl/server/market/market';
import { recordRun } from '@fcl/server/market/waiverRuns';
import { loadStandingsAsOf } from '@fcl/server/scoring/standings';
import { loadPool } from '@fcl/server/tournaments/pool';
import { completeSignings } from './signings';

/** Decides every pending claim, charges the winners, and moves the players who are not in a live match. */
export async function runWaivers(
  tx: Db,
  league: League,
  locked: ReadonlySet<string>,
  now: number,
): Promise<Decision[]> {
  const decisions = await decidePendingClaims(tx, league, now);
  const signings = winnersOf(decisions).map((claim) => {
    const { teamId, addPlayerId, dropPlayerId, bid } = claim;
    const isHeldUp = involvesAny(claimDeal(claim), locked);
    return { kind: 'signed' as const, teamId, addPlayerId, dropPlayerId, bid, isHeldUp };
  });
  for (const { teamId, bid } of signings) await chargeBudget(tx, teamId, bid);
  await recordWaiverActivity(tx, league.id, now, ...signings);
  await completeSignings(tx, league, locked, now);
  await recordRun(tx, league, now);
  return decisions;
}

async function decidePendingClaims(tx: Db, league: League, now: number): Promise<Decision[]> {
  const claims = await selectPendingClaims(tx, league.id).execute();
  if (claims.length === 0) return [];
  const market = await loadMarket(tx, league);
  const pool = await loadPool(tx, league.tournamentId, league.rules);
  const isInPool = (playerId: string) => pool.some(({ id }) => id === playerId);
  // Working out the standings costs as much as the rest of a run, so it is done only for a tie.
  let decisions = decideClaims(market, claims, new Map(), isInPool);
  if (turnedOnTie(decisions)) {
    const { rows } = await loadStandingsAsOf(tx, league, now);
    const pointsByTeam = new Map(rows.map(({ teamId, points }) => [teamId, points]));
    decisions = decideClaims(market, claims, pointsByTeam, isInPool);
  }
  await tx
    .insertInto('claims')
    .values(decisions.map(({ claim, state, reason }) => ({ ...claim, state, reason })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        state: ref('excluded.state'),
        reason: ref('excluded.reason'),
        decidedAt: now,
      })),
    )
    .execute();
  return decisions;
}
