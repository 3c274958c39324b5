import { together } from '@/api/queries';
import { formatWithLeagueTime } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import { leagueQuery } from '@/services/leagues';
import { tournamentQuery } from '@/services/tournaments';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { TournamentDetail } from '@fcl/core/protocol/tournaments';

/** A league with the franchises and fixtures that its rules are judged against. */
export interface LeagueSetup {
  league: LeagueDetail;
  cricket: TournamentDetail;
}

export function useLeagueSetup(leagueId: string) {
  const league = useServerData(leagueQuery(leagueId));
  const tournamentId = league.data?.tournament.id;
  const cricket = useServerData({
    ...tournamentQuery(tournamentId ?? ''),
    enabled: tournamentId !== undefined,
  });
  return together<LeagueSetup>({ league, cricket });
}

export function wordingFor({ league: { teams, rules }, cricket }: LeagueSetup) {
  return {
    teamCount: rules.teamCount,
    team: (id: string) => teams.find((team) => team.id === id)?.name ?? '',
    realTeam: (id: string) => cricket.realTeams.find((team) => team.id === id)?.name ?? '',
    time: (instant: number) => formatWithLeagueTime(instant, rules.timeZone),
  };
}
