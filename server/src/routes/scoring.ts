import { getContributions, getMatchups, getScorecard, getStandings } from '@fcl/core/protocol/scoring';
import { route } from '@fcl/server/http/route';
import { loadContributions, loadPeriodTable } from '@fcl/server/scoring/matchups';
import { loadScorecard } from '@fcl/server/scoring/scorecard';
import { loadStandings } from '@fcl/server/scoring/standings';
import type { FastifyInstance } from 'fastify';

export function scoringRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;
  route(app, getStandings, ({ league }) => loadStandings(db, league, clock.now()));
  route(app, getMatchups, async ({ league, query }) => ({
    table: await loadPeriodTable(db, league, clock.now(), query.periodId),
  }));
  route(app, getContributions, ({ league, params }) => loadContributions(db, league, params));
  route(app, getScorecard, ({ league, params }) => loadScorecard(db, league, params.matchId));
}
