import { at } from '@fcl/server/errorMessages';
import { type DateOrder, dateOrderNotes, dateOrderOf, readDate } from './calendarDates';

/** The tournament's season, asked for only when a date has no year. */
export type SeasonSource = () => Promise<string>;

const [FEBRUARY, JULY, NOVEMBER] = [1, 6, 10];

/** A day and a month alone, in a year that has every one of them. */
const inLeapYear = (text: string) => `${text} 2000`;

const lacksYear = (text: string) =>
  readDate(inLeapYear(text)) !== null || readDate(inLeapYear(text), 'monthFirst') !== null;

/** What only a whole column of dates tells: whether the day comes first, and the year of those that have none. */
export async function readDateColumn(path: string, dates: string[], seasonSource?: SeasonSource) {
  const yearless = dates.filter(lacksYear);
  const season = yearless.length > 0 ? await seasonSource?.() : undefined;
  const completing = (withYear: (date: string) => string) => (date: string) =>
    season && lacksYear(date) ? withYear(date) : date;
  return at(path, () => {
    const order = dateOrderOf(dates.map(completing(inLeapYear)));
    const complete = completing(season ? yearGiver(season, yearless, order) : String);
    const notes = [
      ...(season ? [`Dates with no year are read as in the season ${season}.`] : []),
      ...(order === 'dayFirst' ? dateOrderNotes(dates.map(complete)) : []),
    ];
    return { order, complete, notes };
  });
}

/** Gives dates their year from a season such as "2027", or "2026/27", which is taken to run from July to June. */
function yearGiver(season: string, dates: string[], order: DateOrder): (date: string) => string {
  const [, year, nextYear] = /\b(20\d\d)( ?[-–/] ?\d\d)?/.exec(season) ?? [];
  const monthOf = (date: string) => new Date(readDate(inLeapYear(date), order) ?? NaN).getUTCMonth();
  const months = dates.map(monthOf);
  const crossesNewYear = months.some((one) => one >= NOVEMBER) && months.some((one) => one <= FEBRUARY);
  if (!year || (crossesNewYear && !nextYear))
    throw new Error(
      `Dates such as "${dates[0]}" have no year, and the season "${season}" does not settle it. Write them as 2027-03-28.`,
    );
  return (date) => `${date} ${Number(year) + (nextYear && monthOf(date) < JULY ? 1 : 0)}`;
}
