import type { Match } from '@fcl/core/protocol/cricket';
import type { Span } from '@fcl/core/protocol/schedule';

export type Fixture = Pick<Match, 'startAt' | 'isPlayoff'>;

/** A match belongs to the period that holds its start. */
export const holds = (period: Span, instant: number) => period.startAt <= instant && instant < period.endAt;
export const hasBegun = (period: Span, now: number) => period.startAt <= now;
export const byStart = (a: { startAt: number }, b: { startAt: number }) => a.startAt - b.startAt;
export const spanOf = ({ startAt, endAt }: Span): Span => ({ startAt, endAt });

export const matchesIn = <M extends Fixture>(period: Span, matches: readonly M[]) =>
  matches.filter((match) => holds(period, match.startAt));

export const isCovered = (periods: readonly Span[], match: Fixture) =>
  periods.some((period) => holds(period, match.startAt));
