import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { figuresSchema, playerSchema } from '@fcl/core/protocol/cricket';
import type { ScoreChange } from '@fcl/core/protocol/scoreMessages';
import { type MatchScore, matchScoreSchema } from '@fcl/core/protocol/scoring';
import { coversStart } from '@fcl/core/rosters/spots';
import { teamTotalsOf } from '@fcl/core/scoring/scorePeriod';
import type { ScoredMatch, Season, SeasonTeam } from '@fcl/core/scoring/season';
import type { Db } from '@fcl/server/db/database';
import { findById } from '@fcl/server/findById';
import type { League } from '@fcl/server/leagues/league';
import { loadPool } from '@fcl/server/tournaments/pool';
import { linesOf, type Results } from '@fcl/server/tournaments/results';

/** What a ball or a few changed in one live match, for any league. */
export interface Play {
  match: MatchScore;
  lines: Omit<ScoreChange['lines'][number], 'teamId'>[];
}

type Line = ReturnType<typeof linesOf>[number];

const isSameLine = (a: Line, b: Line) => a.playerId === b.playerId && a.innings === b.innings;
const isUnchanged = (a: Line, b: Line) =>
  isSameLine(a, b) && a.position === b.position && FIGURE_NAMES.every((name) => a[name] === b[name]);

const hasOnlyPlayedOn = (before: ScoredMatch | undefined, after: ScoredMatch): before is ScoredMatch =>
  before?.id === after.id &&
  before.startAt === after.startAt &&
  [before, after].every(({ status }) => status === 'live') &&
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

/** A play as one league sees it. `ownMatches` are those of the period that holds it. */
export function scoreChangeOf(
  { id: leagueId, rules }: League,
  { teams }: Season,
  ownMatches: readonly ScoredMatch[],
  { match, lines }: Play,
): ScoreChange {
  const scorers = new Set<SeasonTeam>();
  const ownLines = lines.flatMap((line) => {
    const team = teams.find(({ lineupSpots }) =>
      lineupSpots.some((spot) => spot.playerId === line.player.id && coversStart(spot, match.startAt)),
    );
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
