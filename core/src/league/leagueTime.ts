import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

/** The start of the league date that is `days` after the instant's own. */
export function leagueMidnight(instant: number, timeZone: string, days = 0): number {
  return startOfDay(addDays(instant, days, { in: tz(timeZone) })).getTime();
}

export const formatLeagueTime = (instant: number, timeZone: string) =>
  format(instant, 'EEE d MMM, HH:mm', { in: tz(timeZone) });
