import { randomUUID } from 'node:crypto';
import type { Claim, ClaimTerms } from '@fcl/core/protocol/waivers';
import { claimRefusal, isSameSwap } from '@fcl/core/waivers/claim';
import type { Context } from '@fcl/server/context';
import { changeLeague, type Team } from '@fcl/server/leagues/league';
import { loadPendingClaims } from '@fcl/server/market/claims';
import { loadMarket } from '@fcl/server/market/market';
import { bookWaiverRun, unbookIdleRun } from '@fcl/server/market/waiverRuns';
import { enforce, notFound, Refused } from '@fcl/server/refused';
import { loadPool } from '@fcl/server/tournaments/pool';

/** Bids are blind, so a change to one names no topic, and no screen hears of it. */
const changeInSecret: typeof changeLeague = (context, leagueId, change) =>
  changeLeague(context, leagueId, change, []);

export function placeClaim(context: Context, team: Team, terms: ClaimTerms): Promise<Claim> {
  return changeInSecret(context, team.leagueId, async (tx, league, now) => {
    const pending = await loadPendingClaims(tx, league.id, team.id);
    enforce(claimRefusal(await loadMarket(tx, league), team.id, terms, pending));
    const pool = await loadPool(tx, league.tournamentId, league.rules);
    if (!pool.some(({ id }) => id === terms.addPlayerId)) throw notFound('player');

    const claim = await tx
      .insertInto('claims')
      .values({
        ...terms,
        id: pending.find((other) => isSameSwap(other, terms))?.id ?? randomUUID(),
        leagueId: league.id,
        teamId: team.id,
        position: Math.max(0, ...pending.map(({ position }) => position)) + 1,
        state: 'pending',
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ bid: terms.bid }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await bookWaiverRun(tx, league, now);
    return claim;
  });
}

export async function cancelClaim(context: Context, claimId: string, userId: string): Promise<void> {
  const { leagueId } = await context.db
    .selectFrom('claims')
    .innerJoin('teams', 'teams.id', 'claims.teamId')
    .select('claims.leagueId')
    .where('claims.id', '=', claimId)
    .where('teams.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('bid'));

  await changeInSecret(context, leagueId, async (tx, _league, now) => {
    await tx
      .updateTable('claims')
      .set({ state: 'cancelled', decidedAt: now })
      .where('id', '=', claimId)
      .where('state', '=', 'pending')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refused(409, { code: 'claimDecided', message: 'That bid is no longer pending.' }),
      );
    await unbookIdleRun(tx, leagueId);
  });
}
