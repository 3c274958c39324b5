import { refuseRemoval, refuseTeamName } from '@fcl/core/league/membership';
import type { Db } from '../db/database';
import { enforce, Refused } from '../http/errors';
import { assignSlots } from './draftOrder';
import { type League, loadTeam, loadTeams, type Team, updateLeague, updateTeam } from './league';
import { recordMemberActivity, type Succession } from './memberActivity';

export async function changeTeamName(tx: Db, league: League, teamId: string, name: string, now: number) {
  if ((await loadTeam(tx, league.id, teamId)).name === name) return;
  const others = (await loadTeams(tx, league.id)).filter((team) => team.id !== teamId);
  enforce(refuseTeamName(name, others));
  await updateTeam(tx, teamId, { name });
  await recordMemberActivity(tx, league.id, now, { kind: 'renamed', teamId });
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
  enforce(refuseRemoval(league.phase, { isCommissioner: userId === league.commissionerId }));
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

export async function appointCommissioner(tx: Db, league: League, team: Team, by: Succession, now: number) {
  if (team.userId === null)
    throw new Refused(409, { code: 'unmanaged', message: `${team.name} has no manager to take the role.` });
  if (team.userId === league.commissionerId) return;
  await updateLeague(tx, league.id, { commissionerId: team.userId });
  await recordMemberActivity(tx, league.id, now, { kind: 'commissionerChanged', teamId: team.id, by });
}
