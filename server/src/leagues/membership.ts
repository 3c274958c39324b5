import { COMMISSIONER_ONLY } from '@fcl/core/refusal';
import type { Db } from '@fcl/server/db/database';
import { notFound, Refused } from '@fcl/server/refused';
import { type League, loadLeague, type Team } from './league';

export interface Membership {
  league: League;
  team: Team;
}

/** To outsiders a league does not exist. */
export async function requireMembership(db: Db, leagueId: string, userId: string): Promise<Membership> {
  const team = await db
    .selectFrom('teams')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!team) throw notFound('league');
  return { team, league: await loadLeague(db, leagueId) };
}

export function requireCommissioner(league: League, userId: string): void {
  if (league.commissionerId !== userId) throw new Refused(403, COMMISSIONER_ONLY);
}
