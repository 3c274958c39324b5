import { anonymousNames, longestStanding, mentions } from '@fcl/core/league/departure';
import type { Db } from '../db/database';
import { closeMarket } from '../market/closeMarket';
import { redactRulings } from '../trades/redactRulings';
import { loadTeams, lockLeague, type Team, updateLeague, updateTeam } from './league';
import { recordMemberActivity } from './memberActivity';
import { appointCommissioner, selectMembers } from './members';

type Leaver = Team & { displayName: string | null; email: string };

async function releaseTeam(tx: Db, team: Leaver, now: number): Promise<void> {
  const league = await lockLeague(tx, team.leagueId);
  const others = (await loadTeams(tx, league.id)).filter(({ id }) => id !== team.id);
  const heir = longestStanding(others);
  if (!heir) {
    await tx.deleteFrom('leagues').where('id', '=', league.id).execute();
    return;
  }
  const { teamName, leagueName } = anonymousNames(
    team,
    { teamName: team.name, leagueName: league.name },
    others,
  );
  await updateTeam(tx, team.id, { userId: null, name: teamName });
  await updateLeague(tx, league.id, { name: leagueName });
  await redactRulings(tx, league.id, (text) => mentions(text, team));
  await closeMarket(tx, league.id, now, team.id);
  await recordMemberActivity(tx, league.id, now, { kind: 'unmanaged', teamId: team.id });
  if (league.commissionerId === team.userId) await appointCommissioner(tx, league, heir, 'deletion', now);
}

/** Leaves a user's teams unmanaged, ahead of deleting the account. Gives the ids of the leagues that changed. */
export async function releaseTeamsOf(tx: Db, userId: string, now: number): Promise<string[]> {
  const teams = await selectMembers(tx)
    .where('userId', '=', userId)
    // Two deletions that lock their leagues in the same order cannot deadlock.
    .orderBy('leagueId')
    .execute();
  for (const team of teams) await releaseTeam(tx, team, now);
  return teams.map((team) => team.leagueId);
}
