import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { useServerData } from '@/hooks/useServerData';
import { tournamentPlayersQuery } from '@/services/tournaments';

/** The tournament's players, and those of them who are in the league's pool. */
export function usePlayers({ league }: LeagueSetup) {
  const query = useServerData(tournamentPlayersQuery(league.tournament.id));
  const pool = query.data?.filter(({ realTeamId }) => !league.rules.excludedRealTeamIds.includes(realTeamId));
  return { query, players: query.data, pool: pool ?? [] };
}
