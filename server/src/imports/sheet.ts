import { listOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { at } from '@fcl/server/errorMessages';
import { type Grid, MAX_ROWS, readGrids } from './grids';

const MAX_TITLE_ROWS = 30;
const TOTAL = /^\s*(grand )?totals?\b/i;
const BLANK = /^([-–—?]+|#?n\/a|null)$/i;

/** What one kind of file looks like. */
export interface Layout<Column extends string> {
  /** Each column's usual headings, likeliest first, matched without case, spaces, punctuation or (notes). */
  headings: Record<Column, string[]>;
  /** The needed columns that are absent, in words for the operator. */
  missing(has: (column: Column) => boolean): (string | false)[];
}

interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Record<Column, string>;
  /** It has fewer cells than the header. */
  isShort: boolean;
}

export interface Sheet<Column extends string> {
  /** The text of each column's heading, if the file has that column. */
  headings: Partial<Record<Column, string>>;
  /** Whatever stands above the header. */
  title: string;
  rows: SheetRow<Column>[];
  notes: string[];
  /** Reads each row in turn, naming the file and row in whatever is thrown. */
  mapRows<Result>(read: (row: SheetRow<Column>) => Result | null): Result[];
}

/** Finds the table in a CSV or XLSX file, under any title and above any footnotes. */
export async function readSheet<Column extends string>(
  path: string,
  layout: Layout<Column>,
): Promise<Sheet<Column>> {
  const headers = (await readGrids(path))
    .flatMap((grid) => findHeader(grid, layout) ?? [])
    .sort(bestHeaderFirst);
  const [header, ...others] = headers;
  if (!header) throw new Error(`${path} is empty.`);
  const { grid, index, cells, places, missing } = header;
  if (missing.length > 0) {
    const found = cells.filter(Boolean).join(', ').slice(0, 200);
    throw new Error(`${path} has no column for ${listOf(missing)}. Row ${index + 1} reads: ${found}`);
  }
  if (grid.rows.length > MAX_ROWS) throw new Error(`${path} has more than the limit of ${MAX_ROWS} rows.`);

  const columns = Object.keys(layout.headings) as Column[];
  const rows = bodyOf(grid, index, path).map(({ row, number }) => {
    const entries = columns.map((column) => [
      column,
      (row[places.get(column) ?? -1] ?? '').replace(BLANK, ''),
    ]);
    return {
      number,
      cells: Object.fromEntries(entries) as Record<Column, string>,
      isShort: row.length < cells.length,
    };
  });
  const unread = others.flatMap((other) => (other.missing.length === 0 && other.grid.sheetName) || []);
  return {
    headings: Object.fromEntries(
      [...places].map(([column, place]) => [column, cells[place]]),
    ) as Sheet<Column>['headings'],
    title: grid.rows.slice(0, index).flat().join(' '),
    rows,
    notes: unread.length > 0 ? [`Read the sheet "${grid.sheetName}" and not ${listOf(unread)}.`] : [],
    mapRows: (read) =>
      rows
        .map((row) => at(`${path}, row ${row.number}`, () => read(row)))
        .filter((result) => result !== null),
  };
}

const bestHeaderFirst = (a: { missing: string[] }, b: { missing: string[] }) =>
  a.missing.length - b.missing.length;

function findHeader<Column extends string>(grid: Grid, layout: Layout<Column>) {
  const candidates = grid.rows.slice(0, MAX_TITLE_ROWS).flatMap((cells, index) => {
    if (!cells.some(Boolean)) return [];
    const places = placeColumns(cells, layout);
    const missing = layout.missing((column) => places.has(column)).filter((text) => text !== false);
    return { grid, index, cells, places, missing };
  });
  return candidates.sort(bestHeaderFirst)[0];
}

function placeColumns<Column extends string>(
  cells: string[],
  { headings }: Layout<Column>,
): Map<Column, number> {
  const keys = cells.map((cell) => lettersOf(cell.replace(/[([].*/s, '').replace('#', 'no')));
  const places = new Map<Column, number>();
  for (const [column, spellings] of Object.entries(headings) as [Column, string[]][]) {
    const place = spellings
      .map((spelling) => new RegExp(`^(${spelling})$`))
      .map((pattern) => keys.findIndex((key) => pattern.test(key)))
      .find((found) => found >= 0);
    if (place !== undefined) places.set(column, place);
  }
  return places;
}

/** The rows under the header, without blank ones, repeats of the header, totals, and footnotes after a gap. */
function bodyOf({ rows }: Grid, headerIndex: number, path: string) {
  const header = rows[headerIndex] ?? [];
  const filled = (row: string[]) => row.filter(Boolean).length;
  // An unclosed quote swallows the rest of the file into one cell, which leaves its row short.
  const broken = rows.findIndex(
    (row, index) => index > headerIndex && row.length < header.length && row.at(-1)?.includes('\n'),
  );
  if (broken >= 0) throw new Error(`${path}, row ${broken + 1}: A quotation mark is never closed.`);
  const lastOfTable = rows.findLastIndex((row) => filled(row) > 1);
  const gap = rows.findIndex((row, index) => index > lastOfTable && filled(row) === 0);
  return rows
    .map((row, index) => ({ row, number: index + 1 }))
    .slice(headerIndex + 1, gap < 0 ? undefined : gap)
    .filter(({ row }) => filled(row) > 0 && row.join() !== header.join() && !TOTAL.test(row.join(' ')));
}
