import { tz, tzOffset } from '@date-fns/tz';
import { DAY, MINUTE } from '@fcl/core/time';
import { format } from 'date-fns/format';

// Only offsets are taken from the library. Its date arithmetic passes through this computer's own zone,
// and goes wrong on a night when the clocks change in both.
const offsetAt = (instant: number, timeZone: string) => tzOffset(timeZone, new Date(instant)) * MINUTE;

/** When a zone's clocks first reach a date and time, which is given as if it were UTC. */
export function instantOfWallTime(wallTime: number, timeZone: string): number {
  const candidates = [wallTime - DAY, wallTime + DAY].map((near) => wallTime - offsetAt(near, timeZone));
  return Math.min(...candidates.filter((instant) => instant + offsetAt(instant, timeZone) >= wallTime));
}

/** The start of the league date that is `days` after the instant's own. */
export function leagueMidnight(instant: number, timeZone: string, days = 0): number {
  const date = Math.floor((instant + offsetAt(instant, timeZone)) / DAY);
  return instantOfWallTime((date + days) * DAY, timeZone);
}

export const formatLeagueTime = (instant: number, timeZone: string) =>
  format(instant, 'EEE d MMM, HH:mm', { in: tz(timeZone) });
