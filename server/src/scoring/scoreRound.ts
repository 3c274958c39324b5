import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Period } from '@fcl/core/protocol/schedule';
import type { ResultGap } from '@fcl/core/scoring/missingResults';
import { periodMatches } from '@fcl/core/scoring/periods';
import { teamTotalsOf } from '@fcl/core/scoring/scorePeriod';
import type { Season } from '@fcl/core/scoring/season';
import { holds } from '@fcl/core/tournament/periods';
import type { Watchers } from '@fcl/server/connections/watchers';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { findMissingResults } from '@fcl/server/feed/missingResults';
import { type League, parseLeague } from '@fcl/server/leagues/league';
import { loadResults, type Results } from '@fcl/server/tournaments/results';
import { type Play, playBetween, scoreChangeOf } from './scoreChanges';
import { loadSeason } from './season';
import { loadScoreMessage } from './standings';

const LEAGUES_PER_QUERY = 100;

/** What a league's last whole score was made from. */
interface Basis {
  league: League;
  season: Season;
  period: Period | undefined;
  /** A period begins or ends then, which no ball tells of. */
  holdsUntil: number;
}

/** One sending of a tournament's scores to all of its watched leagues. */
export interface Round {
  results: Results;
  gaps: ResultGap[];
  bases: Map<string, Basis>;
}

/** Sends each league what changed since the `last` round where that is enough, and otherwise its whole score. */
export async function sendRound(
  context: Context,
  watchers: Watchers,
  tournamentId: string,
  last: Round | undefined,
): Promise<Round | undefined> {
  const { db, clock } = context;
  const waiting = watchers.leagueIds(tournamentId);
  if (waiting.length === 0) return undefined;
  const gaps = await findMissingResults(db, tournamentId, clock.now());
  const round: Round = { gaps, results: await loadResults(db, tournamentId), bases: new Map() };
  const plays =
    last &&
    isDeepStrictEqual(last.gaps, gaps) &&
    (await playBetween(db, tournamentId, last.results, round.results));

  while (waiting.length > 0) {
    const batch = waiting.splice(0, LEAGUES_PER_QUERY);
    for (const league of await loadLeagues(db, batch, last)) {
      const known = last?.bases.get(league.id);
      const now = clock.now();
      const isCurrent = known?.league === league && now < known.holdsUntil;
      if (isCurrent && plays && sendChanges(watchers, known, round, plays, now)) {
        round.bases.set(league.id, known);
        if (!watchers.allTakeChanges(league.id)) await sendWhole(context, watchers, league, round);
      } else {
        watchers.stopChanges(league.id);
        round.bases.set(league.id, await sendWhole(context, watchers, league, round));
      }
      // Bids and requests get their turn after each league.
      await setImmediate();
    }
  }
  return round;
}

/** Reads in full only those that have changed since the `last` round. */
async function loadLeagues(db: Db, leagueIds: string[], last: Round | undefined): Promise<League[]> {
  const leagues = db.selectFrom('leagues');
  const unchanged: League[] = [];
  const changedIds: string[] = [];
  for (const { id, version } of await leagues
    .select(['id', 'version'])
    .where('id', 'in', leagueIds)
    .execute()) {
    const known = last?.bases.get(id)?.league;
    if (known?.version === version) unchanged.push(known);
    else changedIds.push(id);
  }
  if (changedIds.length === 0) return unchanged;
  const rows = await leagues.selectAll().where('id', 'in', changedIds).execute();
  return [...unchanged, ...rows.map(parseLeague)];
}

/** Sends nothing, and says so, unless all of the play is in the period whose table the league has. */
function sendChanges(
  watchers: Watchers,
  { league, season, period }: Basis,
  { results }: Round,
  plays: Play[],
  now: number,
) {
  if (!period) return false;
  // Outside its own dates, a match's start or end can change a period's status, or which one is current.
  if (!holds(period, now) && plays.some(({ hasNewStatus }) => hasNewStatus)) return false;
  const ownMatches = periodMatches(season, period, results.matches);
  if (!plays.every(({ match }) => ownMatches.some(({ id }) => id === match.id))) return false;
  for (const play of plays)
    watchers.send(league.id, scoreChangeOf(league, season, ownMatches, play), 'changes');
  return true;
}

/** To every socket that does not take changes just now. */
async function sendWhole(
  { db, clock }: Context,
  watchers: Watchers,
  league: League,
  { results, gaps }: Round,
): Promise<Basis> {
  const now = clock.now();
  const season = await loadSeason(db, league);
  const score = await loadScoreMessage(db, league, results, gaps, now);
  const period = season.periods.find(({ id }) => id === score.table?.periodId);
  const ownMatches = period ? periodMatches(season, period, results.matches) : [];
  const teams = season.teams.map((team) => ({ teamId: team.id, totals: teamTotalsOf(team, ownMatches) }));

  watchers.send(league.id, score, 'wholeScores');
  watchers.startChanges(league.id, { ...score, basis: { teams, weights: season.weights } });
  const turns = season.periods.flatMap(({ startAt, endAt }) => [startAt, endAt]);
  return { league, season, period, holdsUntil: Math.min(...turns.filter((turn) => turn > now)) };
}
