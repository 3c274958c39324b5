import { randomUUID } from 'node:crypto';
import { refuseAnotherLeague } from '@fcl/core/league/membership';
import type { Db } from '../db/database';
import { enforce } from '../http/errors';
import type { Team } from './league';

type Seat = Pick<Team, 'leagueId' | 'name' | 'draftSlot' | 'joinedAt'> & { userId: string };

/** Gives a user a team, unless they are in too many leagues. */
export async function seatManager(tx: Db, seat: Seat): Promise<string> {
  // Touching the user's row makes their requests take turns, so that none slips past the limit.
  await tx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', seat.userId)
    .execute();
  const running = await tx
    .selectFrom('teams')
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .select('leagues.id')
    .where('teams.userId', '=', seat.userId)
    .where('leagues.phase', '!=', 'ended')
    .execute();
  enforce(refuseAnotherLeague(running.length));
  const id = randomUUID();
  await tx
    .insertInto('teams')
    .values({ id, ...seat })
    .execute();
  return id;
}
