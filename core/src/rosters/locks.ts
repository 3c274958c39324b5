import type { Match, MatchFormat } from '../protocol/cricket';
import { DAY, HOUR } from '../time';

/** How long a match holds its players when no result comes. */
const LONGEST_LOCK: Record<MatchFormat, number> = {
  t20: 5 * HOUR,
  hundred: 5 * HOUR,
  odi: 10 * HOUR,
  test: 5 * DAY,
};

export const isFinished = ({ status }: Pick<Match, 'status'>) => status === 'done' || status === 'abandoned';

const isOver = (match: Match, format: MatchFormat, now: number) =>
  isFinished(match) || now >= match.startAt + LONGEST_LOCK[format];

/** The franchises in a match under way. Their players cannot change lineup or team. */
export function lockedRealTeamIds(matches: readonly Match[], format: MatchFormat, now: number): string[] {
  return matches
    .filter((match) => (now >= match.startAt || match.status === 'live') && !isOver(match, format, now))
    .flatMap(({ homeId, awayId }) => [homeId, awayId])
    .filter((realTeamId) => realTeamId !== null);
}

/** A franchise's match under way, else its next one. `matches` are in order of start. */
export function nextMatchOf<Fixture extends Match>(
  realTeamId: string,
  matches: readonly Fixture[],
  format: MatchFormat,
  now: number,
): Fixture | undefined {
  return matches.find(
    (match) => (match.homeId === realTeamId || match.awayId === realTeamId) && !isOver(match, format, now),
  );
}
