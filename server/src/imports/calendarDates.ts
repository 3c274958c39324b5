import { DAY } from '@fcl/core/time';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)/;
const FILLER = /^(st|nd|rd|th|of|at)$/;
const MONTH = `(?:${MONTHS.join('|')})[a-z]*`;
const DAY_OF_MONTH = '\\d\\d?(?:st|nd|rd|th)?\\b';
/** The end of a Test's span of days, as in "20-24 June", "June 20-24" or "30 Jul - 3 Aug", unless that is a new year. */
const LAST_DAY = new RegExp(
  [
    `(?<=^${DAY_OF_MONTH}) ?[-–] ?${DAY_OF_MONTH}(?= ${MONTH})`,
    `(?<=^${MONTH} ${DAY_OF_MONTH}) ?[-–] ?(?!jan)(${MONTH} )?${DAY_OF_MONTH}`,
    `(?<=^${DAY_OF_MONTH} ${MONTH}) ?[-–] ?${DAY_OF_MONTH} (?!jan)${MONTH}`,
  ].join('|'),
);
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** 00:00 UTC on a date as people write it, or null if it is not a whole, real date. */
export function readDate(text: string, order: DateOrder = 'dayFirst'): number | null {
  if (/^[45]\d{4}$/.test(text)) return SPREADSHEET_EPOCH + Number(text) * DAY;
  const spaced = text
    .toLowerCase()
    .replace(LAST_DAY, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = (spaced.match(/\d+|\p{L}+/gu) ?? []).filter(
    (part) => !WEEKDAY.test(part) && !FILLER.test(part),
  );
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;
  if (/^\d{4}$/.test(first)) return dateOf(first, second, third);
  const isMonthFirst = /\D/.test(first) || (order === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst ? dateOf(third, first, second) : dateOf(third, second, first);
}

function dateOf(yearText: string, monthText: string, dayText: string): number | null {
  if (!/^(19|20)?\d\d$/.test(yearText)) return null;
  const year = Number(yearText.padStart(4, '20'));
  const month = /\D/.test(monthText) ? MONTHS.indexOf(monthText.slice(0, 3)) : Number(monthText) - 1;
  const date = new Date(Date.UTC(year, month, Number(dayText)));
  return date.getUTCMonth() === month && date.getUTCDate() === Number(dayText) ? date.getTime() : null;
}

/** Day first, unless the dates only exist month first. Throws if they read both ways and month first is likelier. */
export function dateOrderOf(texts: string[]): DateOrder {
  const read = (order: DateOrder) => texts.flatMap((text) => readDate(text, order) ?? []);
  const [dayFirst, monthFirst] = [read('dayFirst'), read('monthFirst')];
  if (monthFirst.length !== dayFirst.length)
    return monthFirst.length > dayFirst.length ? 'monthFirst' : 'dayFirst';
  const span = (dates: number[]) => Math.max(...dates) - Math.min(...dates);
  if (span(monthFirst) >= span(dayFirst)) return 'dayFirst';
  const example = texts.find((text) => readDate(text) !== readDate(text, 'monthFirst'));
  throw new Error(`Dates such as "${example}" could be day first or month first. Write them as 2027-03-28.`);
}

/** Says which way the dates were read, if every one of them would have read the other way too. */
export function dateOrderNotes(texts: string[]): string[] {
  const dates = texts.filter((text) => readDate(text) !== null);
  const example = dates.find((text) => readDate(text) !== readDate(text, 'monthFirst'));
  if (!example || dates.some((text) => readDate(text, 'monthFirst') === null)) return [];
  const day = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' }).format(
    readDate(example) ?? 0,
  );
  return [`Dates are read day first: "${example}" is ${day}. If that is wrong, write them as 2027-03-28.`];
}
