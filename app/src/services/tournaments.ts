import { serverQuery } from '@/api/queries';
import { getTournament, listTournamentPlayers, listTournaments } from '@fcl/core/protocol/tournaments';

export const tournamentsQuery = () => serverQuery(listTournaments, {});

export const tournamentQuery = (tournamentId: string) =>
  serverQuery(getTournament, { params: { tournamentId } });

export const tournamentPlayersQuery = (tournamentId: string) =>
  serverQuery(listTournamentPlayers, { params: { tournamentId } });
