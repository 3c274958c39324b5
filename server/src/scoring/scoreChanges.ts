import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { figuresSchema, playerSchema } from '@fcl/core/protocol/cricket';
import type { ScoreChange } from '@fcl/core/protocol/scoreMessages';
import { type MatchScore, matchScoreSchema } from '@fcl/core/protocol/scoring';
import { coversStart } from '@fcl/core/rosters/spots';
import { teamTotalsOf } from '@fcl/core/scoring/scorePeriod';
import { isCounted, type ScoredMatch, type Season, type SeasonTeam } from '@fcl/core/scoring/season';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Db } from '@fcl/server/db/database';
import { findById } from '@fcl/server/findById';
import type { League } from '@fcl/server/leagues/league';
import { loadPool } from '@fcl/server/tournaments/pool';
import { linesOf, type Results } from '@fcl/server/tournaments/results';

/** What a ball or a few changed in one match, for any league. */
export interface Play {
  match: MatchScore;
  /** The match began or ended with it. */
  hasNewStatus: boolean;
  lines: Omit<ScoreChange['lines'][number], 'teamId'>[];
}

type Line = ReturnType<typeof linesOf>[number];

const isSameLine = (a: Line, b: Line) => a.playerId === b.playerId && a.innings === b.innings;
const isUnchanged = (a: Line, b: Line) =>
  isSameLine(a, b) && a.position === b.position && FIGURE_NAMES.every((name) => a[name] === b[name]);

const hasOnlyPlayedOn = (before: ScoredMatch | undefined, after: ScoredMatch): before is ScoredMatch =>
  before?.id === after.id &&
  before.startAt === after.startAt &&
  !isFinished(before) &&
  isCounted(after) &&
  linesOf(before).every((line) => linesOf(after).some((other) => isSameLine(line, other)));

/** The play between two states of a tournament; null if anything else changed, or nothing did. */
export async function playBetween(
  db: Db,
  tournamentId: string,
  before: Results,
  after: Results,
): Promise<Play[] | null> {
  if (before.hasEnded !== after.hasEnded || before.matches.length !== after.matches.length) return null;
  const players = await loadPool(db, tournamentId, {
    excludedRealTeamIds: [],
    enabledCategories: CATEGORY_IDS,
  });
  const plays: Play[] = [];
  for (const [index, match] of after.matches.entries()) {
    const earlier = before.matches[index];
    if (earlier === match) continue;
    if (!hasOnlyPlayedOn(earlier, match)) return null;
    const changed = linesOf(match).filter((line) => !linesOf(earlier).some((old) => isUnchanged(old, line)));
    plays.push({
      match: matchScoreSchema.parse(match),
      hasNewStatus: match.status !== earlier.status,
      lines: changed.map((line) => ({
        innings: line.innings,
        position: line.position,
        player: playerSchema.parse(findById(players, line.playerId, 'player')),
        figures: figuresSchema.parse(line),
      })),
    });
  }
  return plays.length > 0 ? plays : null;
}

const lastLineups = new WeakMap<Season, { startAt: number; teamsByPlayer: Map<string, SeasonTeam> }>();

/** Whom each player scores for in a match. It is kept for the next ball, as a season's lineup history is long. */
function lineupsAt(season: Season, startAt: number): Map<string, SeasonTeam> {
  const last = lastLineups.get(season);
  if (last?.startAt === startAt) return last.teamsByPlayer;
  const teamsByPlayer = new Map<string, SeasonTeam>();
  for (const team of season.teams)
    for (const spot of team.lineupSpots)
      if (coversStart(spot, startAt)) teamsByPlayer.set(spot.playerId, team);
  lastLineups.set(season, { startAt, teamsByPlayer });
  return teamsByPlayer;
}

/** A play as one league sees it. `ownMatches` are those of the period that holds it. */
export function scoreChangeOf(
  { id: leagueId, rules }: League,
  season: Season,
  ownMatches: readonly ScoredMatch[],
  { match, lines }: Play,
): ScoreChange {
  const scorers = new Set<SeasonTeam>();
  const teamsByPlayer = lineupsAt(season, match.startAt);
  const ownLines = lines.flatMap((line) => {
    const team = teamsByPlayer.get(line.player.id);
    if (team) scorers.add(team);
    const isShown = team || !rules.excludedRealTeamIds.includes(line.player.realTeamId);
    return isShown ? { ...line, teamId: team?.id ?? null } : [];
  });
  return {
    type: 'scoreChange',
    leagueId,
    match,
    teams: [...scorers].map((team) => ({ teamId: team.id, totals: teamTotalsOf(team, ownMatches) })),
    lines: ownLines,
  };
}
