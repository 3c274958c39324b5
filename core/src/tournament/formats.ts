import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { DAY, HOUR } from '@fcl/core/time';

/** The longest that a match is taken to last when no result comes. */
export const LONGEST_MATCH_MS: Record<MatchFormat, number> = {
  t20: 5 * HOUR,
  hundred: 5 * HOUR,
  odi: 10 * HOUR,
  test: 5 * DAY,
};
