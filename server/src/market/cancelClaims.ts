import type { Db } from '@fcl/server/db/database';
import type { WaiverTables } from '@fcl/server/db/tables/waivers';
import { recordWaiverActivity } from './claimActivity';
import { chargeBudget } from './claims';
import { unbookIdleRun } from './waiverRuns';

/** Cancels a league's or one team's pending claims, and refunds any win whose player has yet to move. */
export async function cancelOpenClaims(
  tx: Db,
  leagueId: string,
  reason: string,
  now: number,
  teamId?: string,
): Promise<void> {
  const open = await tx
    .selectFrom('claims')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .where('state', 'in', ['pending', 'won'])
    .where('movedAt', 'is', null)
    .execute();
  for (const claim of open.filter((claim) => !teamId || claim.teamId === teamId)) {
    await tx
      .updateTable('claims')
      .set({ state: 'cancelled', reason, decidedAt: now })
      .where('id', '=', claim.id)
      .execute();
    if (claim.state === 'won') await refund(tx, claim, now);
  }
  await unbookIdleRun(tx, leagueId);
}

async function refund(tx: Db, { leagueId, teamId, addPlayerId, bid }: WaiverTables['claims'], now: number) {
  await chargeBudget(tx, teamId, -bid);
  await recordWaiverActivity(tx, leagueId, now, { kind: 'refunded', teamId, addPlayerId });
}
