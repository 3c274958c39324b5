import { timeZoneSchema } from '@fcl/core/protocol/rules/seasonRules';
import { MINUTE } from '@fcl/core/time';
import { instantOfWallTime } from '@fcl/core/tournament/leagueTime';
import { type DateOrder, readDate } from './calendarDates';

/** The abbreviations that cricket's fixture lists use. */
const ABBREVIATIONS = new Map(
  Object.entries({
    UTC: '+00:00',
    GMT: '+00:00',
    BST: '+01:00',
    SAST: '+02:00',
    GST: '+04:00',
    PKT: '+05:00',
    IST: '+05:30',
    AEST: '+10:00',
    AEDT: '+11:00',
    NZST: '+12:00',
    NZDT: '+13:00',
  }),
);
export const ZONE_NAMES = [...ABBREVIATIONS.keys()].join('|').toLowerCase();

const OFFSET = /^(?:utc|gmt)? ?([+-])(\d\d?):?(\d\d)?$/i;
const NAMED_ZONE = new RegExp(
  `(?<![a-z])((utc|gmt) ?[+-][01]?\\d(:?[034][05])?(?!\\d)|${ZONE_NAMES})(?![a-z])`,
  'gi',
);
const CLOCK =
  /^(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\b\.?|hrs\b)? ?\(?([a-z+-][^)]*)?\)?$/i;
/** As in "02:00 PM GMT / 07:30 PM LOCAL". */
const SECOND_CLOCK = /(?<=[a-z]{3}) ?[/|] ?\d.*/i;
/** Where the time begins in a cell that holds a date too. */
const TIME_IN_DATE = /^(.{5,}?)(?:,? |(?<=\d)T)(\d\d?(?:[:.]\d\d(?!\.\d{4})| ?[ap]\.?m\b).*)$/i;
export const NO_TIME_YET = /^(tb[acd])?$/i;

/** The one time zone that a heading, title or file name mentions. */
export function zoneMentionedIn(text: string): string | undefined {
  const [zone, ...others] = new Set(text.toUpperCase().match(NAMED_ZONE));
  return others.length === 0 ? zone : undefined;
}

export function readZone(zone: string): string {
  if (offsetMinutesOf(zone) !== null || timeZoneSchema.safeParse(zone).success) return zone;
  throw new Error(`"${zone}" is not a time zone. Use a name such as Asia/Kolkata or UTC.`);
}

export function splitDateTime(text: string): { date: string; time: string } {
  const [, date = text, time = ''] = TIME_IN_DATE.exec(text) ?? /^(\d{5})([.,]\d+)$/.exec(text) ?? [];
  return { date, time };
}

/** The instant of a date and a time of day. The time's own zone comes before `zone`; no time means 00:00 UTC. */
export function readStart(
  { date, time }: { date: string; time: string },
  zone?: string,
  order?: DateOrder,
): number {
  const day = readDate(date, order);
  if (day === null)
    throw new Error(
      date
        ? `"${date}" is not a date with a day, month and year, such as 28/03/2027.`
        : 'The date is missing. Write it out, even if it is that of the row above.',
    );
  if (NO_TIME_YET.test(time)) return day;
  const clock = clockOf(time);
  if (!clock) throw new Error(`"${time}" is not a time such as 19:30 or 7:30 PM.`);
  const { minutes, ownZone = zone } = clock;
  if (!ownZone)
    throw new Error(
      `Nothing says which time zone "${time}" is in. Add --zone, such as --zone Asia/Kolkata or --zone UTC.`,
    );
  const offset = offsetMinutesOf(readZone(ownZone));
  const wallTime = day + minutes * MINUTE;
  return offset === null ? instantOfWallTime(wallTime, ownZone) : wallTime - offset * MINUTE;
}

/** Null for anything but a time of day. */
export function clockOf(time: string): { minutes: number; ownZone?: string } | null {
  // A spreadsheet keeps a time as a fraction of a day.
  if (/^0?[.,]\d+$/.test(time)) return { minutes: Math.round(Number(time.replace(',', '.')) * 24 * 60) };
  const [, hourText, minute, half, ownZone] = CLOCK.exec(time.replace(SECOND_CLOCK, '')) ?? [];
  const hour = Number(hourText);
  if (!(minute ?? half) || hour > (half ? 12 : 23)) return null;
  const hourOfDay = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return { minutes: 60 * hourOfDay + Number(minute ?? 0), ownZone };
}

function offsetMinutesOf(zone: string): number | null {
  if (/^z$/i.test(zone)) return 0;
  const [, sign, hours, minutes = 0] = OFFSET.exec(ABBREVIATIONS.get(zone.toUpperCase()) ?? zone) ?? [];
  return sign ? Number(`${sign}1`) * (60 * Number(hours) + Number(minutes)) : null;
}
