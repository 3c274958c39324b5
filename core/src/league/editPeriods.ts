import type { Span } from '@fcl/core/protocol/schedule';
import { byStart, type Fixture, hasBegun, matchesIn } from '@fcl/core/tournament/periods';
import { boundaryBefore } from './planPeriods';

/** Gives a period new dates. A neighbour that shared a boundary with it follows, unless it has begun. */
export function moveBoundaries(periods: readonly Span[], index: number, to: Span, now: number): Span[] {
  const from = periods[index];
  return periods.map((period, place) => {
    if (place === index) return to;
    if (hasBegun(period, now)) return period;
    if (period.endAt === from?.startAt) return { startAt: period.startAt, endAt: to.startAt };
    return period.startAt === from?.endAt ? { startAt: to.endAt, endAt: period.endAt } : period;
  });
}

export function splitPeriod(periods: readonly Span[], at: number): Span[] {
  return periods.flatMap(({ startAt, endAt }) =>
    startAt < at && at < endAt
      ? [
          { startAt, endAt: at },
          { startAt: at, endAt },
        ]
      : { startAt, endAt },
  );
}

export function mergeWithNext(periods: readonly Span[], index: number): Span[] {
  const [period, next] = [periods[index], periods[index + 1]];
  if (!period || !next) return [...periods];
  return [
    ...periods.slice(0, index),
    { startAt: period.startAt, endAt: next.endAt },
    ...periods.slice(index + 2),
  ];
}

/** Every split that leaves matches on both sides, with how many fall before it. */
export function splitPoints(period: Span, matches: readonly Fixture[], timeZone: string) {
  const starts = matchesIn(period, matches)
    .sort(byStart)
    .map((match) => match.startAt);
  return starts.flatMap((startAt, before) => {
    const previous = starts[before - 1] ?? startAt;
    return startAt > previous
      ? { at: boundaryBefore(startAt, previous, timeZone), before, after: starts.length - before }
      : [];
  });
}

const runsInto = (period: Span, following: Span) =>
  period.endAt > following.startAt || period.endAt >= following.endAt;

/** What is wrong with replacing the `current` periods by the `next`, which are in order; null if nothing is. */
export function periodsProblem(current: readonly Span[], next: readonly Span[], now: number): string | null {
  const begun = current.filter((period) => hasBegun(period, now));
  const altered = begun.findIndex(
    ({ startAt, endAt }, index) => next[index]?.startAt !== startAt || next[index].endAt !== endAt,
  );
  if (altered >= 0) return `Period ${altered + 1} has begun, so it can no longer change.`;
  for (const [index, period] of next.entries()) {
    const [name, following] = [`Period ${index + 1}`, next[index + 1]];
    if (following && runsInto(period, following)) return `${name} would overlap period ${index + 2}.`;
    if (period.endAt <= period.startAt) return `${name} must end after it starts.`;
    if (index >= begun.length && hasBegun(period, now)) return `${name} cannot start in the past.`;
  }
  return next.length === 0 && current.length > 0 ? 'Keep at least one period.' : null;
}
