import { randomUUID } from 'node:crypto';
import {
  anotherLeagueRefusal,
  joiningRefusal,
  noManagerRefusal,
  teamNameRefusal,
} from '@fcl/core/league/membership';
import { drawInviteCode, SEAT_CODE_LENGTH } from '@fcl/core/protocol/inviteCode';
import type { Db } from '@fcl/server/db/database';
import { deleteInstructions } from '@fcl/server/leagues/instructions';
import {
  type League,
  loadTeam,
  loadTeams,
  type Team,
  updateLeague,
  updateTeam,
} from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { changeTeamName } from '@fcl/server/leagues/members';
import { recordRuleActivity } from '@fcl/server/leagues/ruleActivity';
import { secureRandom } from '@fcl/server/leagues/secureRandom';
import { enforce } from '@fcl/server/refused';
import { lockUser } from '@fcl/server/sessions/lockUser';

type Seat = Pick<Team, 'leagueId' | 'userId' | 'name' | 'draftSlot' | 'joinedAt'>;

async function requireRoomForLeague(tx: Db, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const running = await tx
    .selectFrom('teams')
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .select('leagues.id')
    .where('teams.userId', '=', userId)
    .where('leagues.phase', '!=', 'ended')
    .execute();
  enforce(anotherLeagueRefusal(running.length));
}

/** Seniority decides who succeeds a commissioner, so no two teams share a joining time. */
const joiningTime = (teams: Team[], now: number) => Math.max(now, ...teams.map((team) => team.joinedAt + 1));

/** Stores a team, unless its manager is in too many leagues. One with no manager is in the commissioner's care. */
export async function seatTeam(tx: Db, seat: Seat): Promise<string> {
  if (seat.userId) await requireRoomForLeague(tx, seat.userId);
  const id = randomUUID();
  await tx
    .insertInto('teams')
    .values({ id, ...seat, isInCare: seat.userId ? 0 : 1 })
    .execute();
  return id;
}

/** Adds a team at the end of the order. */
export async function addTeam(
  tx: Db,
  league: League,
  { userId, name }: Pick<Team, 'userId' | 'name'>,
  now: number,
) {
  const leagueId = league.id;
  const teams = await loadTeams(tx, leagueId);
  enforce(joiningRefusal(league, teams.length) ?? teamNameRefusal(name, teams));
  const joinedAt = joiningTime(teams, now);
  const teamId = await seatTeam(tx, { leagueId, userId, name, draftSlot: teams.length + 1, joinedAt });
  await recordMemberActivity(tx, leagueId, now, { kind: userId ? 'joined' : 'seatAdded', teamId });
  if (league.orderSource === 'rolled') {
    await updateLeague(tx, leagueId, { orderSource: 'pending' });
    await recordRuleActivity(tx, leagueId, now, { kind: 'rollLapsed', teamId });
  }
  return teamId;
}

export async function loadUnmanagedTeam(tx: Db, leagueId: string, teamId: string): Promise<Team> {
  const team = await loadTeam(tx, leagueId, teamId);
  enforce(noManagerRefusal({ name: team.name, isManaged: team.userId !== null }));
  return team;
}

export async function offerSeat(tx: Db, { id: teamId, leagueId }: Team, now: number): Promise<string> {
  const seatCode = drawInviteCode(secureRandom, SEAT_CODE_LENGTH);
  await updateTeam(tx, teamId, { seatCode });
  await recordMemberActivity(tx, leagueId, now, { kind: 'seatOffered', teamId });
  return seatCode;
}

/** Hands an unmanaged team to a user, who sees nothing that an earlier manager kept from the league. */
export async function takeSeat(tx: Db, team: Team, userId: string, teamName: string, now: number) {
  const { id: teamId, leagueId } = team;
  await requireRoomForLeague(tx, userId);
  await changeTeamName(tx, team, { teamName, byCommissioner: false }, now);
  // A seat is usually named after the friend whom it is kept for, so its names go with their account.
  await tx
    .updateTable('formerNames')
    .set({ userId })
    .where((eb) => eb.and({ leagueId, teamId }))
    .where('userId', 'is', null)
    .execute();
  const joinedAt = joiningTime(await loadTeams(tx, leagueId), now);
  await updateTeam(tx, teamId, { userId, joinedAt, seatCode: null, isInCare: 0 });
  // A save that was on its way may have landed after its sender left.
  await deleteInstructions(tx, team);
  await tx
    .deleteFrom('claims')
    .where((eb) => eb.and({ leagueId, teamId }))
    .where('state', '!=', 'won')
    .execute();
  await tx
    .deleteFrom('trades')
    .where('leagueId', '=', leagueId)
    .where('reviewEndsAt', 'is', null)
    .where((eb) => eb.or({ fromTeamId: teamId, toTeamId: teamId }))
    .execute();
  await recordMemberActivity(tx, leagueId, now, { kind: 'seatTaken', teamId });
}
