import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { NO_MANAGER } from '@/format/league';
import type { Match, Player } from '@fcl/core/protocol/cricket';
import type { Market } from '@fcl/core/protocol/market';
import { createContext, use } from 'react';

/** A league with the names of its teams, franchises and matches. */
export function viewLeague({ league, cricket: { realTeams } }: LeagueSetup, market?: Market) {
  const team = (teamId: string) => league.teams.find(({ id }) => id === teamId);
  const franchise = (realTeamId: string | null) => realTeams.find(({ id }) => id === realTeamId);
  const franchiseCode = (realTeamId: string | null) => franchise(realTeamId)?.shortCode ?? 'TBC';
  return {
    league,
    leagueId: league.id,
    realTeams,
    /** Absent until it has loaded: no screen waits for it. */
    market,
    teamName: (teamId: string) => team(teamId)?.name ?? 'A team',
    managerName: (teamId: string) => team(teamId)?.managerName ?? NO_MANAGER,
    franchiseCode,
    franchiseName: (realTeamId: string | null) => franchise(realTeamId)?.name ?? 'To be confirmed',
    matchName: ({ homeId, awayId }: Match) => `${franchiseCode(homeId)} v ${franchiseCode(awayId)}`,
    versus: ({ homeId, awayId }: Match, { realTeamId }: Player) =>
      `v\u00A0${franchiseCode(realTeamId === homeId ? awayId : homeId)}`,
  };
}

export type LeagueView = ReturnType<typeof viewLeague>;

export const LeagueViewContext = createContext<LeagueView | null>(null);

export function useLeagueView(): LeagueView {
  const view = use(LeagueViewContext);
  if (!view) throw new Error('This part belongs inside a SeasonScreen.');
  return view;
}
