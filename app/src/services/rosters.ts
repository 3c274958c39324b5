import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import { getLeaguePlayers, getPlayerDetail, getSquad, putLineup } from '@fcl/core/protocol/rosters';
import { MINUTE } from '@fcl/core/time';

export const leaguePlayersQuery = (leagueId: string) =>
  serverQuery(getLeaguePlayers, { params: { leagueId } });

export const playerDetailQuery = (leagueId: string, playerId: string) =>
  serverQuery(getPlayerDetail, { params: { leagueId, playerId } });

// A lock begins by the clock, which no message announces.
export const squadQuery = (leagueId: string, teamId: string) => ({
  ...serverQuery(getSquad, { params: { leagueId, teamId } }),
  refetchInterval: MINUTE,
});

export const saveLineup = (leagueId: string, teamId: string, starterIds: string[]) =>
  call(putLineup, { params: { leagueId, teamId }, body: { starterIds } });
