import type { Match } from '@fcl/core/protocol/cricket';
import type { MissingResults } from '@fcl/core/protocol/scoring';
import { listOf } from '@fcl/core/text/phrases';
import { periodMatches } from './periods';
import type { Season } from './season';

const MOST_MATCHES_NAMED = 4;

/** A match whose figures are not all in. */
export interface ResultGap extends Pick<Match, 'startAt' | 'status'> {
  number: number;
  isOverdue: boolean;
  /** Those with figures who are linked to no player, each with the teams that they may belong to. */
  unlinked: { key: string; name: string; realTeamIds: string[] }[];
}

/** The gaps that could change this league's table; null if there are none. */
export function missingResultsIn(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  excludedRealTeamIds: readonly string[],
  gaps: readonly ResultGap[],
): Omit<MissingResults, 'tournament'> | null {
  if (season.draftEndedAt === null) return null;
  const own = season.periods.flatMap((period) => periodMatches(season, period, gaps));
  const matchNumbers = own.filter(({ isOverdue }) => isOverdue).map(({ number }) => number);
  const waiting = own
    .flatMap(({ unlinked }) => unlinked)
    .filter(({ realTeamIds }) => realTeamIds.some((id) => !excludedRealTeamIds.includes(id)));
  const playerCount = new Set(waiting.map(({ key }) => key)).size;
  return matchNumbers.length + playerCount > 0 ? { matchNumbers, playerCount } : null;
}

function describeOverdue(numbers: readonly number[]): string {
  if (numbers.length === 1) return `match ${numbers[0]} has no result yet`;
  if (numbers.length > MOST_MATCHES_NAMED) return `${numbers.length} matches have no result yet`;
  return `matches ${listOf(numbers.map(String))} have no result yet`;
}

export function describeMissing({ matchNumbers, playerCount }: MissingResults): string {
  const gaps = [
    matchNumbers.length > 0 && describeOverdue(matchNumbers),
    playerCount > 0 && `${playerCount} ${playerCount === 1 ? 'player’s' : 'players’'} figures are waiting`,
  ];
  return `Provisional: ${gaps.filter(Boolean).join('; ')}.`;
}

/** What the server's host should run. */
export const commandsToMend = ({ matchNumbers, playerCount, tournament }: MissingResults) =>
  [matchNumbers.length > 0 && 'match overdue', playerCount > 0 && 'link'].flatMap((command) =>
    command ? `fcl ${command} -t ${tournament}` : [],
  );
