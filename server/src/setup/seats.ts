import { randomUUID } from 'node:crypto';
import { anotherLeagueRefusal, removalRefusal } from '@fcl/core/league/membership';
import type { Db } from '@fcl/server/db/database';
import { assignSlots } from '@fcl/server/leagues/draftOrder';
import { loadTeam, loadTeams, type League, type Team } from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { enforce } from '@fcl/server/refused';
import { lockUser } from '@fcl/server/sessions/lockUser';

type Seat = Pick<Team, 'leagueId' | 'name' | 'draftSlot' | 'joinedAt'> & { userId: string };

/** Gives a user a team, unless they are in too many leagues. */
export async function seatManager(tx: Db, seat: Seat): Promise<string> {
  await lockUser(tx, seat.userId);
  const running = await tx
    .selectFrom('teams')
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .select('leagues.id')
    .where('teams.userId', '=', seat.userId)
    .where('leagues.phase', '!=', 'ended')
    .execute();
  enforce(anotherLeagueRefusal(running.length));
  const id = randomUUID();
  await tx
    .insertInto('teams')
    .values({ id, ...seat })
    .execute();
  return id;
}

/** Takes a team out before the draft, and closes up the order behind it. */
export async function unseatTeam(
  tx: Db,
  league: League,
  teamId: string,
  kind: 'left' | 'removed',
  now: number,
): Promise<Team> {
  const team = await loadTeam(tx, league.id, teamId);
  const { leagueId, userId, name } = team;
  enforce(removalRefusal(league.phase, { isCommissioner: userId === league.commissionerId }));
  const barredCode = kind === 'removed' ? league.inviteCode : null;
  await tx.insertInto('formerTeams').values({ id: teamId, leagueId, userId, name, barredCode }).execute();
  await tx.deleteFrom('teams').where('id', '=', teamId).execute();
  await assignSlots(
    tx,
    (await loadTeams(tx, leagueId)).map(({ id }) => id),
  );
  await recordMemberActivity(tx, leagueId, now, { kind, teamId });
  return team;
}
