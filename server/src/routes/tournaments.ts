import { getTournament, listTournamentPlayers, listTournaments } from '@fcl/core/protocol/tournaments';
import { route } from '@fcl/server/http/route';
import { loadSquads } from '@fcl/server/tournaments/pool';
import {
  loadMatches,
  loadRealTeams,
  loadTournament,
  loadTournaments,
} from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';

export function tournamentRoutes(app: FastifyInstance): void {
  const { db } = app.context;

  route(app, listTournaments, () => loadTournaments(db));
  route(app, getTournament, async ({ params: { tournamentId } }) => ({
    tournament: await loadTournament(db, tournamentId),
    realTeams: await loadRealTeams(db, tournamentId),
    matches: await loadMatches(db, tournamentId),
  }));
  route(app, listTournamentPlayers, ({ params }) => loadSquads(db, params.tournamentId));
}
