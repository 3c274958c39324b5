import { getTournament, listTournamentPlayers, listTournaments } from '@fcl/core/protocol/tournaments';
import type { FastifyInstance } from 'fastify';
import { feedRoutes } from '../feed/routes';
import { route } from '../http/route';
import { ensurePracticeCup } from '../practice/practiceCup';
import { selfPlayChore } from '../practice/selfPlay';
import { advanceTournaments } from './advanceTournaments';
import { photoRoute } from './photos';
import { loadPlayers } from './players';
import { loadMatches, loadRealTeams, loadTournament, loadTournaments } from './tournament';

export async function tournamentRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const { db } = context;

  route(app, listTournaments, () => loadTournaments(db));
  route(app, getTournament, async ({ params: { tournamentId } }) => ({
    tournament: await loadTournament(db, tournamentId),
    realTeams: await loadRealTeams(db, tournamentId),
    matches: await loadMatches(db, tournamentId),
  }));
  route(app, listTournamentPlayers, async ({ params }) => {
    const tournament = await loadTournament(db, params.tournamentId);
    return loadPlayers(db, tournament.id);
  });

  photoRoute(app);
  feedRoutes(app);

  await ensurePracticeCup(context);
  app.chores.add('play practice and replayed matches', selfPlayChore(context));
  app.chores.add('advance tournaments', () => advanceTournaments(context));
  app.chores.add('start the next Practice Cup', () => ensurePracticeCup(context));
}
