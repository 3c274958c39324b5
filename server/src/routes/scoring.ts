import {
  getContributions,
  getMatchups,
  getScorecard,
  getStandings,
  getUncountedLines,
} from '@fcl/core/protocol/scoring';
import { route } from '@fcl/server/http/route';
import { loadContributions, loadPeriodTable } from '@fcl/server/scoring/matchups';
import { loadScorecard } from '@fcl/server/scoring/scorecard';
import { loadLeagueTable } from '@fcl/server/scoring/standings';
import { loadUncountedLines } from '@fcl/server/scoring/uncounted';
import type { FastifyInstance } from 'fastify';

export function scoringRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;
  route(app, getStandings, ({ league }) => loadLeagueTable(db, league, clock.now()));
  route(app, getMatchups, async ({ league, query }) => ({
    table: await loadPeriodTable(db, league, clock.now(), query.periodId),
  }));
  route(app, getContributions, ({ league, params }) => loadContributions(db, league, params));
  route(app, getUncountedLines, ({ league, params }) => loadUncountedLines(db, league, params));
  route(app, getScorecard, ({ league, params }) => loadScorecard(db, league, params.matchId));
}
