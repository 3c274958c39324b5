import { handOverRefusal, teamNameRefusal } from '@fcl/core/league/membership';
import type { Db } from '@fcl/server/db/database';
import { enforce } from '@fcl/server/refused';
import { type League, loadTeam, loadTeams, type Team, updateLeague, updateTeam } from './league';
import { recordMemberActivity, type Succession } from './memberActivity';

/** Managed teams, each with its manager's name and email. */
export const selectMembers = (db: Db) =>
  db
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'teams.userId')
    .selectAll('teams')
    .select(['displayName', 'email']);

export async function changeTeamName(tx: Db, league: League, teamId: string, name: string, now: number) {
  if ((await loadTeam(tx, league.id, teamId)).name === name) return;
  const others = (await loadTeams(tx, league.id)).filter((team) => team.id !== teamId);
  enforce(teamNameRefusal(name, others));
  await updateTeam(tx, teamId, { name });
  await recordMemberActivity(tx, league.id, now, { kind: 'renamed', teamId });
}

export async function appointCommissioner(tx: Db, league: League, team: Team, by: Succession, now: number) {
  enforce(handOverRefusal(team));
  if (!team.userId || team.userId === league.commissionerId) return;
  await updateLeague(tx, league.id, { commissionerId: team.userId });
  await recordMemberActivity(tx, league.id, now, { kind: 'commissionerChanged', teamId: team.id, by });
}
