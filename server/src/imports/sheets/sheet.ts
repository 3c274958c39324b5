import { listOf } from '@fcl/core/text/phrases';
import { Faults } from '@fcl/server/errorMessages';
import { type ColumnChoices, describeColumns, type Layout, type Places } from './columns';
import { filledCount, type Header, readHeaders } from './headers';

const TOTAL = /^\s*(grand )?totals?\b/i;
const BLANK = /^([-–—?]+|#?n\/a|null|nan)$/i;

export interface SheetOptions {
  column?: ColumnChoices;
}

export interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Set in a table that is drawn from several sheets. */
  sheetName?: string;
  cells: Record<Column, string>;
  /** Every cell, read or not. */
  all: string[];
  /** It has fewer cells than the header. */
  isShort: boolean;
}

export interface Table<Column extends string> {
  /** The text of each column's heading, if the file has that column. */
  headings: Partial<Record<Column, string>>;
  places: Places<Column>;
  rows: SheetRow<Column>[];
  /** Which column was read as what, and which were ignored. */
  reading: string;
}

export interface Sheet<Column extends string> extends Table<Column> {
  /** Whatever stands above the header. */
  title: string;
  notes: string[];
  hasUnreadSheets: boolean;
  /** Reads every row, then throws the faults of them all, each with its file and row. */
  mapRows<Result>(read: (row: SheetRow<Column>) => Result | null): Result[];
}

/** Finds the table in a CSV or XLSX file, under any title and above any footnotes. */
export async function readSheet<Column extends string>(
  path: string,
  layout: Layout<Column>,
  { column }: SheetOptions = {},
): Promise<Sheet<Column>> {
  const [header, ...others] = await readHeaders(path, layout, { column });
  const unread = others.flatMap((other) => other.grid.sheetName ?? []);
  return sheetOf(path, header, tableUnder(path, layout, header), unread);
}

export function sheetOf<Column extends string>(
  path: string,
  { grid, start }: Header<Column>,
  table: Table<Column>,
  unread: string[] = [],
): Sheet<Column> {
  return {
    ...table,
    title: grid.rows.slice(0, start).flat().join(' '),
    notes: unread.length > 0 ? [`Read the sheet "${grid.sheetName}" and not ${listOf(unread)}.`] : [],
    hasUnreadSheets: unread.length > 0,
    mapRows(read) {
      const faults = new Faults();
      const placeOf = ({ sheetName, number }: SheetRow<Column>) =>
        `${path}, ${sheetName ? `sheet "${sheetName}", ` : ''}row ${number}`;
      const results = table.rows.map((row) => faults.at(placeOf(row), () => read(row)));
      faults.throwIfAny();
      return results.filter((result) => result !== null);
    },
  };
}

/** The rows from a header down to the row at `end`, or to the last. */
export function tableUnder<Column extends string>(
  path: string,
  layout: Layout<Column>,
  header: Header<Column>,
  end?: number,
): Table<Column> {
  const { headings, places } = header;
  const rows = bodyOf(path, header, end).map(({ all, number }) => ({
    number,
    all,
    cells: cellsAt(layout, places, all),
    isShort: all.length < headings.length,
  }));
  const texts = [...places].map(([column, place]) => [column, headings[place]?.text || 'untitled']);
  return {
    headings: Object.fromEntries(texts) as Table<Column>['headings'],
    places,
    rows,
    reading: describeColumns(
      headings,
      places,
      rows.map(({ all }) => all),
    ),
  };
}

export function cellsAt<Column extends string>(
  layout: Layout<Column>,
  places: Places<Column>,
  all: string[],
) {
  const columns = Object.keys(layout.headings) as Column[];
  const entries = columns.map((column) => [column, (all[places.get(column) ?? -1] ?? '').replace(BLANK, '')]);
  return Object.fromEntries(entries) as Record<Column, string>;
}

/** Leaves out blank rows, repeats of the header, totals, and footnotes after a gap. */
function bodyOf(path: string, header: Header<unknown>, end?: number) {
  const { grid, start, headings } = header;
  const repeats = grid.rows.slice(start, header.end).map(String);
  const rows = grid.rows
    .slice(header.end, end)
    .map((all, index) => ({ all, number: header.end + index + 1 }));
  // An unclosed quote swallows the rest of the file into one cell, which leaves its row short.
  const broken = rows.find(({ all }) => all.length < headings.length && all.at(-1)?.includes('\n'));
  if (broken) throw new Error(`${path}, row ${broken.number}: A quotation mark is never closed.`);
  const lastOfTable = rows.findLastIndex(({ all }) => filledCount(all) > 1);
  const gap = rows.findIndex(({ all }, index) => index > lastOfTable && filledCount(all) === 0);
  return rows
    .slice(0, gap < 0 || lastOfTable < 0 ? undefined : gap)
    .filter(
      ({ all }) => filledCount(all) > 0 && !repeats.includes(String(all)) && !TOTAL.test(all.join(' ')),
    );
}
