import { tournamentStatus } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import { refreshStatus } from './changeTournament';

/** Takes tournaments live at their first match, and ends them a week after their last result. */
export async function advanceTournaments({ db, bus, clock }: Context): Promise<void> {
  const now = clock.now();
  const active = await db
    .selectFrom('tournaments')
    .select(['id', 'status', 'startAt', 'closesAt'])
    .where('status', '!=', 'ended')
    .execute();
  for (const { id } of active.filter(
    (tournament) => tournamentStatus(tournament, now) !== tournament.status,
  )) {
    await db.transaction().execute((tx) => refreshStatus(tx, id, now));
    bus.publish('tournamentChanged', { tournamentId: id });
  }
}
