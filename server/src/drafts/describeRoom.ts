import { includedFranchises } from '@fcl/core/league/sizes';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import type { Context } from '@fcl/server/context';
import { loadLeague } from '@fcl/server/leagues/league';
import { loadRealTeams, loadTournament } from '@fcl/server/tournaments/tournament';
import { reopenRefusal } from './followInLeague';
import { requireSeat, type Seating } from './seating';

export async function describeRoom(
  { db, clock }: Context,
  seating: Seating,
  userId: string,
): Promise<DraftRoom> {
  const { draftId, name, leagueId, tournamentId, commissionerId, rules, teams } = seating;
  const me = requireSeat(seating, userId);
  const league = leagueId ? await loadLeague(db, leagueId) : null;
  const realTeams = await loadRealTeams(db, tournamentId);
  const managers = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where(
      'id',
      'in',
      teams.flatMap((team) => team.userId ?? []),
    )
    .execute();
  return {
    id: draftId,
    name,
    leagueId,
    tournamentId,
    pastSeasons: (await loadTournament(db, tournamentId)).pastSeasons,
    draftAt: league?.rules.draftAt ?? seating.createdAt,
    teamCount: league?.rules.teamCount ?? teams.length,
    teams: teams.map((team) => ({
      id: team.id,
      name: team.name,
      managerName: managers.find(({ id }) => id === team.userId)?.displayName ?? null,
      isBot: team.userId === null,
    })),
    realTeams: includedFranchises(realTeams, rules.excludedRealTeamIds ?? []),
    myTeamId: me.teamId,
    commissionerTeamId: requireSeat(seating, commissionerId).teamId,
    canControl: me.role === 'commissioner',
    reopenRefusal: league?.draftEndedAt ? await reopenRefusal(db, league, clock.now()) : null,
  };
}
