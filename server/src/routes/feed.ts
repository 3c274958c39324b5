import { listFeedMatches, putScorecard } from '@fcl/core/protocol/feed';
import { receiveScorecard } from '@fcl/server/feed/receiveScorecard';
import { tournamentOfToken } from '@fcl/server/feed/tokens';
import { route } from '@fcl/server/http/route';
import { notFound } from '@fcl/server/refused';
import { bearerToken } from '@fcl/server/sessions/sessions';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { findMatch, loadMatches } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export function feedRoutes(app: FastifyInstance): void {
  const { db } = app.context;
  app.decorate('isFeedToken', async (token: string) => Boolean(await tournamentOfToken(db, token)));

  async function tournamentOf({ headers }: FastifyRequest): Promise<string> {
    const tournamentId = await tournamentOfToken(db, bearerToken(headers.authorization));
    if (!tournamentId) throw notFound('tournament');
    return tournamentId;
  }

  route(app, listFeedMatches, async ({ request }) => {
    const tournamentId = await tournamentOf(request);
    const teams = await TeamDirectory.load(db, tournamentId);
    const nameOf = (realTeamId: string | null) => realTeamId && teams.require(realTeamId).name;
    const matches = await loadMatches(db, tournamentId);
    return matches.map((match) => ({ ...match, home: nameOf(match.homeId), away: nameOf(match.awayId) }));
  });

  route(app, putScorecard, async ({ request, params, body }) => {
    const match = await findMatch(db, await tournamentOf(request), params.match);
    const receipt = await receiveScorecard(app.context, match, body, 'feed');
    if (body.status === 'done') await inferRoles(app.context, match.tournamentId);
    return receipt;
  });
}
