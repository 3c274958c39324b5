import type { Span } from '@fcl/core/protocol/schedule';
import { leagueMidnight } from '@fcl/core/tournament/leagueTime';
import { formatDateTime, formatDay } from './time';

const isMidnight = (instant: number, timeZone: string) => leagueMidnight(instant, timeZone) === instant;

export const formatPeriodStart = (startAt: number, timeZone: string) =>
  (isMidnight(startAt, timeZone) ? formatDay : formatDateTime)(startAt, timeZone);

/** A period's first and last days, with a time only where a boundary is not at midnight. */
export function formatPeriod({ startAt, endAt }: Span, timeZone: string): string {
  const first = formatPeriodStart(startAt, timeZone);
  const last = isMidnight(endAt, timeZone) ? formatDay(endAt - 1, timeZone) : formatDateTime(endAt, timeZone);
  return first === last ? first : `${first} – ${last}`;
}
