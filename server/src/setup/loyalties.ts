import { loyaltyRefusal } from '@fcl/core/league/loyalty';
import type { Db } from '@fcl/server/db/database';
import { type League, loadTeam, updateTeam } from '@fcl/server/leagues/league';
import { requireUnlocked } from '@fcl/server/leagues/locks';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { enforce } from '@fcl/server/refused';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';

interface Choice {
  userId: string;
  teamId: string;
  realTeamId: string | null;
  seen: string | null;
}

export async function chooseLoyalty(tx: Db, league: League, choice: Choice, now: number): Promise<void> {
  const { userId, teamId, realTeamId } = choice;
  const team = await loadTeam(tx, league.id, teamId);
  const byCommissioner = team.userId !== userId;
  if (byCommissioner) requireCommissioner(league, userId);
  await requireUnlocked(tx, league, 'loyalty', now);
  if (realTeamId === team.loyalRealTeamId) return;
  enforce(loyaltyRefusal(league.rules, team, choice, await loadRealTeams(tx, league.tournamentId)));
  await updateTeam(tx, teamId, { loyalRealTeamId: realTeamId, lostLoyaltyId: null });
  await recordMemberActivity(tx, league.id, now, {
    kind: 'loyaltyChosen',
    teamId,
    realTeamId,
    byCommissioner,
  });
}

/** Gives the loyalties that it cleared, so that their managers can be told after the commit. */
export async function clearLoyaltiesTo(tx: Db, leagueId: string, realTeamIds: string[], now: number) {
  if (realTeamIds.length === 0) return [];
  const loyalties = await tx
    .selectFrom('teams')
    .innerJoin('realTeams', 'realTeams.id', 'teams.loyalRealTeamId')
    .select([
      'teams.id as teamId',
      'teams.userId',
      'realTeams.id as realTeamId',
      'realTeams.name as franchise',
    ])
    .where('teams.leagueId', '=', leagueId)
    .where('realTeams.id', 'in', realTeamIds)
    .orderBy('teams.draftSlot')
    .execute();
  for (const { teamId, realTeamId } of loyalties) {
    await updateTeam(tx, teamId, { loyalRealTeamId: null, lostLoyaltyId: realTeamId });
    await recordMemberActivity(tx, leagueId, now, { kind: 'loyaltyCleared', teamId, realTeamId });
  }
  return loyalties;
}
