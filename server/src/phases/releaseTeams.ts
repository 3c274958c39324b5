import {
  longestStanding,
  mentions,
  NEUTRAL_LEAGUE_NAME,
  neutralTeamName,
  type Person,
} from '@fcl/core/league/departure';
import type { Db } from '@fcl/server/db/database';
import { loadTeams, lockLeague, updateLeague, updateTeam } from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { appointCommissioner } from '@fcl/server/leagues/members';
import { vacateSeat } from '@fcl/server/setup/departures';
import { redactRulings } from '@fcl/server/trades/redactRulings';

/** Gives whether the league goes on. */
async function releaseTeam(tx: Db, leagueId: string, userId: string, now: number): Promise<boolean> {
  const league = await lockLeague(tx, leagueId);
  const teams = await loadTeams(tx, leagueId);
  const team = teams.find((each) => each.userId === userId);
  if (!team) return true;
  const heir = longestStanding(teams.filter((other) => other !== team));
  if (!heir) {
    await tx.deleteFrom('leagues').where('id', '=', leagueId).execute();
    return false;
  }
  await vacateSeat(tx, team, now);
  await recordMemberActivity(tx, leagueId, now, { kind: 'unmanaged', teamId: team.id });
  if (league.commissionerId === userId) await appointCommissioner(tx, league, heir, 'deletion', now);
  return true;
}

/** Renames the teams that they left behind, and the league if they called it after themselves. */
async function forgetNames(tx: Db, leagueId: string, person: Person & { id: string }): Promise<void> {
  const teams = await loadTeams(tx, leagueId);
  const own = await tx
    .selectFrom('formerNames')
    .select(['teamId', 'name'])
    .distinct()
    .where((eb) => eb.and({ leagueId, userId: person.id }))
    .execute();
  for (const { teamId, name } of own) {
    const team = teams.find(({ id }) => id === teamId);
    if (!team) continue;
    // A name that an heir has kept is the heir's, unless it names the person.
    const namesThem = mentions(name, person);
    if (team.name === name && (team.userId === null || namesThem))
      await updateTeam(tx, team.id, { name: neutralTeamName(await loadTeams(tx, leagueId)) });
    if (namesThem)
      await tx
        .deleteFrom('formerNames')
        .where((eb) => eb.and({ leagueId, teamId: team.id, name }))
        .execute();
  }

  const { name, namedBy } = await lockLeague(tx, leagueId);
  if (namedBy !== person.id) return;
  await updateLeague(tx, leagueId, {
    name: mentions(name, person) ? NEUTRAL_LEAGUE_NAME : name,
    namedBy: null,
  });
}

/** Leaves a user's teams unmanaged, ahead of deleting the account. Gives the ids of the leagues that changed. */
export async function releaseTeamsOf(tx: Db, userId: string, now: number): Promise<string[]> {
  const person = await tx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!person) return [];
  const leagues = await tx
    .selectFrom('teams')
    .select('leagueId')
    .where('userId', '=', userId)
    .union(tx.selectFrom('formerNames').select('leagueId').where('userId', '=', userId))
    .union(tx.selectFrom('leagues').select('id as leagueId').where('namedBy', '=', userId))
    // Two deletions that lock their leagues in the same order cannot deadlock.
    .orderBy('leagueId')
    .execute();
  for (const { leagueId } of leagues)
    if (await releaseTeam(tx, leagueId, userId, now)) await forgetNames(tx, leagueId, person);
  await redactRulings(tx, userId, (text) => mentions(text, person));
  return leagues.map(({ leagueId }) => leagueId);
}
