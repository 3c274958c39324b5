import { sumTotals, type Totals } from '@fcl/core/cricket/figures';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import type { ScoredMatch } from './season';

const recordOf = (played: readonly Totals[]): PlayingRecord => ({
  ...sumTotals(played),
  matches: played.length,
});

export const playerRecord = (playerId: string, matches: readonly ScoredMatch[]) =>
  recordOf(matches.flatMap((match) => match.totals.get(playerId) ?? []));

/** Everyone's record, in one pass over the matches. */
export function playerRecords(matches: readonly ScoredMatch[]): (playerId: string) => PlayingRecord {
  const played = new Map<string, Totals[]>();
  for (const match of matches) {
    for (const [playerId, totals] of match.totals) {
      const parts = played.get(playerId) ?? [];
      parts.push(totals);
      played.set(playerId, parts);
    }
  }
  const records = new Map([...played].map(([playerId, parts]) => [playerId, recordOf(parts)]));
  const none = recordOf([]);
  return (playerId) => records.get(playerId) ?? none;
}
