import type { Match, MatchFormat } from '@fcl/core/protocol/cricket';
import { isFinished, isOverdue } from '@fcl/core/tournament/lifecycle';

const isOver = (match: Match, format: MatchFormat, now: number) =>
  isFinished(match) || isOverdue(match, format, now);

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
