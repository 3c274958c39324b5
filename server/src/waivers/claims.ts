import { randomUUID } from 'node:crypto';
import type { Claim, ClaimTerms } from '@fcl/core/protocol/waivers';
import { claimRefusal, isSameSwap } from '@fcl/core/waivers/claim';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { type League, loadLeague, type Team } from '@fcl/server/leagues/league';
import { loadPendingClaims } from '@fcl/server/market/claims';
import { loadMarket } from '@fcl/server/market/market';
import { bookWaiverRun, unbookIdleRun } from '@fcl/server/market/waiverRuns';
import { enforce, notFound, Refused } from '@fcl/server/refused';
import { loadPool } from '@fcl/server/tournaments/pool';

/** Takes the league's turn as `changeLeague` does, but raises no version and tells no screen: bids are blind. */
function changeInSecret<Result>(
  db: Db,
  leagueId: string,
  change: (tx: Db, league: League) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable('leagues')
      .set((eb) => ({ version: eb.ref('version') }))
      .where('id', '=', leagueId)
      .execute();
    return change(tx, await loadLeague(tx, leagueId));
  });
}

export function placeClaim({ db, clock }: Context, team: Team, terms: ClaimTerms): Promise<Claim> {
  return changeInSecret(db, team.leagueId, async (tx, league) => {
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
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ bid: terms.bid }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await bookWaiverRun(tx, league, clock.now());
    return claim;
  });
}

export async function cancelClaim({ db, clock }: Context, claimId: string, userId: string): Promise<void> {
  const { leagueId } = await db
    .selectFrom('claims')
    .innerJoin('teams', 'teams.id', 'claims.teamId')
    .select('claims.leagueId')
    .where('claims.id', '=', claimId)
    .where('teams.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('bid'));

  await changeInSecret(db, leagueId, async (tx) => {
    await tx
      .updateTable('claims')
      .set({ state: 'cancelled', decidedAt: clock.now() })
      .where('id', '=', claimId)
      .where('state', '=', 'pending')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refused(409, { code: 'claimDecided', message: 'That bid is no longer pending.' }),
      );
    await unbookIdleRun(tx, leagueId);
  });
}
