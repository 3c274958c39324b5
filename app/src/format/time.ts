import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const formatter = (pattern: string) => (instant: number, timeZone?: string) =>
  format(instant, pattern, timeZone ? { in: tz(timeZone) } : {});

export const formatDay = formatter('EEE d MMM');
export const formatTime = formatter('HH:mm');
export const formatDateTime = formatter('EEE d MMM, HH:mm');

/** The viewer's time, and the league's too where they differ. */
export function formatWithLeagueTime(instant: number, leagueZone: string): string {
  const [mine, theirs] = [formatDateTime(instant), formatDateTime(instant, leagueZone)];
  if (mine === theirs) return mine;
  const isSameDay = formatDay(instant) === formatDay(instant, leagueZone);
  return `${mine} (${isSameDay ? formatTime(instant, leagueZone) : theirs} league time)`;
}
