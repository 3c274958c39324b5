import { handOverRefusal, renamedMeanwhileRefusal, teamNameRefusal } from '@fcl/core/league/membership';
import type { Db } from '@fcl/server/db/database';
import { enforce } from '@fcl/server/refused';
import { keepTeamName } from './formerNames';
import { type League, loadTeams, type Team, updateLeague, updateTeam } from './league';
import { recordMemberActivity, type Succession } from './memberActivity';

/** Managed teams, each with its manager's name and email. */
export const selectMembers = (db: Db) =>
  db
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'teams.userId')
    .selectAll('teams')
    .select(['displayName', 'email']);

interface Renaming {
  teamName: string;
  seen?: string;
  byCommissioner: boolean;
}

export async function changeTeamName(
  tx: Db,
  team: Team,
  { teamName, seen, byCommissioner }: Renaming,
  now: number,
) {
  if (team.name === teamName) return;
  const others = (await loadTeams(tx, team.leagueId)).filter(({ id }) => id !== team.id);
  enforce(renamedMeanwhileRefusal(team, seen) ?? teamNameRefusal(teamName, others));
  const formerNameId = await keepTeamName(tx, team);
  await updateTeam(tx, team.id, { name: teamName });
  await recordMemberActivity(tx, team.leagueId, now, {
    kind: 'renamed',
    teamId: team.id,
    formerNameId,
    byCommissioner,
  });
}

export async function appointCommissioner(tx: Db, league: League, team: Team, by: Succession, now: number) {
  enforce(handOverRefusal(team));
  if (!team.userId || team.userId === league.commissionerId) return;
  await signTypedText(tx, league);
  await updateLeague(tx, league.id, { commissionerId: team.userId });
  await updateTeam(tx, team.id, { isInCare: 0 });
  await recordMemberActivity(tx, league.id, now, { kind: 'commissionerChanged', teamId: team.id, by });
}

/** What the commissioner typed stays theirs, to go with their account, when the role passes on. */
async function signTypedText(tx: Db, { id, namedBy, commissionerId }: League): Promise<void> {
  await updateLeague(tx, id, { namedBy: namedBy ?? commissionerId });
  await tx
    .updateTable('trades')
    .set({ ruledBy: commissionerId })
    .where('leagueId', '=', id)
    .where('ruling', 'is not', null)
    .where('ruledBy', 'is', null)
    .execute();
}
