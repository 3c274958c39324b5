import { getContributions, getMatchups, getScorecard, getStandings } from '@fcl/core/protocol/scoring';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { rosterRoutes } from '../rosters/routes';
import { endLeaguesChore } from './endLeagues';
import { loadContributions, loadPeriodTable } from './matchups';
import { loadScorecard } from './scorecard';
import { ScorePusher } from './scorePusher';
import { loadStandings } from './standings';

export function scoringRoutes(app: FastifyInstance): void {
  const { db, bus, clock } = app.context;
  route(app, getStandings, ({ league }) => loadStandings(db, league, clock.now()));
  route(app, getMatchups, async ({ league, query }) => ({
    table: await loadPeriodTable(db, league, clock.now(), query.periodId),
  }));
  route(app, getContributions, ({ league, params }) => loadContributions(db, league, params));
  route(app, getScorecard, ({ league, params }) => loadScorecard(db, league, params.matchId));
  rosterRoutes(app);
  app.chores.add('end leagues', endLeaguesChore(app.context));

  const pusher = new ScorePusher(app.context, app.watchers);
  bus.subscribe('scoreChanged', pusher.noteChange);
  bus.subscribe('tournamentChanged', pusher.noteChange);
  app.chores.add('resend scores', pusher.flush);
  app.addHook('preClose', pusher.flush);
}
