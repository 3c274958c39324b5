import {
  anonymousLeagueName,
  anonymousTeamName,
  longestStanding,
  mentions,
  type Person,
} from '@fcl/core/league/departure';
import type { Db } from '@fcl/server/db/database';
import { loadTeams, lockLeague, type Team, updateLeague, updateTeam } from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { appointCommissioner, selectMembers } from '@fcl/server/leagues/members';
import { closeMarket } from '@fcl/server/market/closeMarket';
import { redactRulings } from '@fcl/server/trades/redactRulings';

async function releaseTeam(tx: Db, team: Team & Person, now: number): Promise<void> {
  const league = await lockLeague(tx, team.leagueId);
  const others = (await loadTeams(tx, league.id)).filter(({ id }) => id !== team.id);
  const heir = longestStanding(others);
  if (!heir) {
    await tx.deleteFrom('leagues').where('id', '=', league.id).execute();
    return;
  }
  await updateTeam(tx, team.id, { userId: null, name: anonymousTeamName(team, team.name, others) });
  await updateLeague(tx, league.id, { name: anonymousLeagueName(team, league.name) });
  await redactRulings(tx, league.id, (text) => mentions(text, team));
  await closeMarket(tx, league.id, now, team.id);
  await recordMemberActivity(tx, league.id, now, { kind: 'unmanaged', teamId: team.id });
  if (league.commissionerId === team.userId) await appointCommissioner(tx, league, heir, 'deletion', now);
}

/** A league may bear the name of a founder who handed it over and left. */
async function renameFormerLeagues(tx: Db, userId: string): Promise<string[]> {
  const leagues = await tx
    .selectFrom('formerTeams')
    .innerJoin('users', 'users.id', 'formerTeams.userId')
    .innerJoin('leagues', 'leagues.id', 'formerTeams.leagueId')
    .select(['leagues.id', 'leagues.name', 'displayName', 'email'])
    .where('users.id', '=', userId)
    .execute();
  const namesakes = leagues.filter(({ name, ...person }) => mentions(name, person));
  for (const { id, name, ...person } of namesakes)
    await updateLeague(tx, id, { name: anonymousLeagueName(person, name) });
  return namesakes.map(({ id }) => id);
}

/** Leaves a user's teams unmanaged, ahead of deleting the account. Gives the ids of the leagues that changed. */
export async function releaseTeamsOf(tx: Db, userId: string, now: number): Promise<string[]> {
  const teams = await selectMembers(tx)
    .where('userId', '=', userId)
    // Two deletions that lock their leagues in the same order cannot deadlock.
    .orderBy('leagueId')
    .execute();
  for (const team of teams) await releaseTeam(tx, team, now);
  return [...teams.map((team) => team.leagueId), ...(await renameFormerLeagues(tx, userId))];
}
