import { lettersOf } from '@fcl/core/text/words';
import { DAY } from '@fcl/core/time';
import type { SheetRow, Table } from './sheets/sheet';

type When = 'date' | 'time' | 'zone';

/** What a row says of its match. Each is null, or empty, where it does not say. */
interface Facts {
  day: number | null;
  minutes: number | null;
  teams: string[];
}

/**
 * A date merged down a day's matches is saved on the first of them alone. Gives the other rows, by number, with what
 * was merged filled in, unless their date might as well be forgotten or not yet fixed.
 */
export function fillMergedDates<Column extends string>(
  { rows, places }: Table<Column | When>,
  factsOf: (row: SheetRow<Column | When>) => Facts,
): Map<number, SheetRow<Column | When>> {
  const days: SheetRow<Column | When>[][] = [];
  for (const row of rows) {
    const day = days.at(-1);
    // A dash or a question mark is not what a merge leaves.
    const isBlank = !row.all[places.get('date') ?? -1];
    if (isBlank && day?.at(-1)?.number === row.number - 1) day.push(row);
    else days.push([row]);
  }
  const facts = days.map((day) => day.map(factsOf));
  const isHabit = facts.filter(([first, second]) => first?.day && second?.teams.length === 2).length > 1;

  const filled = new Map<number, SheetRow<Column | When>>();
  for (const [index, [first, ...others]] of days.entries()) {
    const [dated, ...blanks] = facts[index] ?? [];
    if (!first || !dated?.day) continue;
    const hasNoGap = isHabit || facts[index + 1]?.[0]?.day === dated.day + DAY;
    let above = first;
    for (const [at, row] of others.entries()) {
      if (!isSameDay(blanks[at], [dated, ...blanks.slice(0, at)], hasNoGap)) break;
      const { date, time, zone } = above.cells;
      above = {
        ...row,
        cells: { ...row.cells, date, time: row.cells.time || time, zone: row.cells.zone || zone },
      };
      filled.set(row.number, above);
    }
  }
  return filled;
}

function isSameDay(match: Facts | undefined, earlier: Facts[], hasNoGap: boolean): boolean {
  const last = earlier.at(-1);
  if (!match || !last) return false;
  const [isNamed, isLastNamed] = [match, last].map(({ teams }) => teams.length === 2);
  // A play-off under the last league match is more likely to have no day yet.
  if (match.minutes !== null && last.minutes !== null && match.minutes !== last.minutes)
    return match.minutes > last.minutes && (isNamed || !isLastNamed);
  const teams = [...earlier, match].flatMap((one) => one.teams.map(lettersOf));
  return hasNoGap && new Set(teams).size === 2 * (earlier.length + 1);
}
