import { basename } from 'node:path';
import { someOf } from '@fcl/core/text/phrases';
import { HOUR } from '@fcl/core/time';
import { readDate } from './calendarDates';
import { readDateColumn, type SeasonSource } from './dateColumn';
import type { Sheet, SheetRow } from './sheets/sheet';
import { clockOf, NO_TIME_YET, readStart, splitDateTime, zoneMentionedIn } from './startTimes';

type Column = 'date' | 'time' | 'zone';
type Row = SheetRow<Column>;

export interface StartOptions {
  zone?: string;
  season?: SeasonSource;
}

const UNIVERSAL = /^(utc|gmt|z)$/i;
const BARE_SMALL_HOUR = /^[1-7][:.]\d\d$/;
const ON_24_HOUR_CLOCK = /^(0\d|1[3-9]|2\d)/;

/** Reads when a list's matches start. Its notes tell of the rows that have been read. */
export async function startReader(
  path: string,
  sheet: Pick<Sheet<Column>, 'rows' | 'headings' | 'title'>,
  options: StartOptions,
) {
  const whens = sheet.rows.map(whenOf);
  const dates = await readDateColumn(
    path,
    whens.map(({ date }) => date),
    options.season,
  );
  const { zone, notes } = zoneOfList(path, sheet, options.zone);
  const mayLackPm = !whens.some(({ time }) => ON_24_HOUR_CLOCK.test(time));
  const untimed: string[] = [];
  return {
    dayOf: (row: Row) => readDate(dates.complete(whenOf(row).date), dates.order),
    minutesOf: (row: Row) => clockOf(whenOf(row).time)?.minutes ?? null,
    read(row: Row): number {
      const { date, time } = whenOf(row);
      const rowZone = row.cells.zone || zone;
      if (mayLackPm && BARE_SMALL_HOUR.test(time) && !UNIVERSAL.test(rowZone ?? ''))
        throw new Error(`"${time}" could be morning or evening. Add AM or PM.`);
      if (NO_TIME_YET.test(time)) untimed.push(String(row.number));
      return readStart({ date: dates.complete(date), time }, rowZone, dates.order);
    },
    notes: () => [
      ...dates.notes,
      ...(untimed.length > 0
        ? [`With no time, a match starts at 00:00 UTC and lineups lock then: row ${someOf(untimed)}.`]
        : []),
      ...notes,
    ],
  };
}

function whenOf({ cells }: Row): { date: string; time: string } {
  const { date, time } = splitDateTime(cells.date);
  // A lone "Start" column is found as both.
  return { date, time: cells.time && cells.time !== cells.date ? cells.time : time };
}

function zoneOfList(
  path: string,
  { headings, title }: Pick<Sheet<Column>, 'headings' | 'title'>,
  given?: string,
) {
  const firstZoneIn = (...texts: (string | undefined)[]) =>
    texts.map((text = '') => zoneMentionedIn(text)).find(Boolean);
  const headed = firstZoneIn(headings.time, headings.date);
  if (!given) {
    const zone = headed ?? firstZoneIn(title, basename(path));
    const notes = zone
      ? [`Times are read as ${zone}, which the file names. Add --zone if that is wrong.`]
      : [];
    return { zone, notes };
  }
  const noonIn = (zone: string) => readStart({ date: '2027-01-01', time: '12:00' }, zone);
  // An hour apart is summer time, which people call by the winter's name.
  if (!headed || Math.abs(noonIn(headed) - noonIn(given)) <= HOUR) return { zone: given, notes: [] };
  // IST and BST each name several zones, so there the operator may know better.
  const [zone, other] = /^(UTC|GMT)/.test(headed) ? [headed, given] : [given, headed];
  return {
    zone,
    notes: [`The heading says ${headed} and --zone says ${given}. Times are read as ${zone}, not ${other}.`],
  };
}
