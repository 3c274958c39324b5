import type { Span } from '@fcl/core/protocol/schedule';
import { coversStart, type LineupSpot } from './spots';

/** A locked lineup as a waiver or a trade left it. */
export interface Substitution {
  at: number;
  starterIds: string[];
}

export interface LineupHistory {
  /** The lineups that the manager chose, each dated when it was chosen. */
  chosen: readonly LineupSpot[];
  /** Oldest first. */
  substitutions: readonly Substitution[];
}

/** When lineups stand still: each period, but not before the league's first counted match. */
export const lockedSpans = (periods: readonly Span[], firstCountedMatchAt: number | null): Span[] =>
  periods
    .map(({ startAt, endAt }) => ({ startAt: Math.max(startAt, firstCountedMatchAt ?? Infinity), endAt }))
    .filter(({ startAt, endAt }) => startAt < endAt);

/** A span's lineups in order: the one chosen by its start, then what each substitution made of it. */
export function lineupsIn(
  { startAt, endAt }: Span,
  { chosen, substitutions }: LineupHistory,
): Substitution[] {
  const starterIds = chosen.filter((spot) => coversStart(spot, startAt)).map(({ playerId }) => playerId);
  return [{ at: startAt - 1, starterIds }, ...substitutions.filter(({ at }) => startAt <= at && at < endAt)];
}

/** Who scores when, under a lock by period. It is worked out when read, so that it follows a moved schedule. */
export const scoringSpots = (spans: readonly Span[], history: LineupHistory): LineupSpot[] =>
  spans.flatMap((span) =>
    lineupsIn(span, history).flatMap(({ at, starterIds }, index, lineups) =>
      starterIds.map((playerId) => ({
        playerId,
        fromAt: at,
        toAt: lineups[index + 1]?.at ?? span.endAt - 1,
      })),
    ),
  );
