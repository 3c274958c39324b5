import { sumTotals } from '@fcl/core/cricket/figures';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import type { ScoredMatch } from './season';

export function playerRecord(playerId: string, matches: readonly ScoredMatch[]): PlayingRecord {
  const played = matches.flatMap((match) => match.totals.get(playerId) ?? []);
  return { ...sumTotals(played), matches: played.length };
}
