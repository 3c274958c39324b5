import { listOf } from '@fcl/core/text/phrases';
import {
  candidatesAmong,
  type ColumnChoices,
  type Heading,
  headingOf,
  headingTest,
  type Layout,
  placeColumns,
  type Places,
  resolveChoices,
} from './columns';
import { type Grid, readGrids, requireFewRows } from './grids';

export const MAX_TITLE_ROWS = 30;
export const MAX_COLUMNS = 702;
const TELLING_CELLS = 12;
const NUMBER = /^\d+([.,]\d+)?$/;

export interface Header<Column> {
  grid: Grid;
  /** The index of its first row, and of the first row under it. */
  start: number;
  end: number;
  headings: Heading[];
  places: Places<Column>;
  missing: string[];
}

/** No row of the file has all of the needed headings. */
export class MissingColumns extends Error {}

export const filledCount = (row: string[]) => row.filter(Boolean).length;
const fewestMissingFirst = (a: Header<unknown>, b: Header<unknown>) => a.missing.length - b.missing.length;
const betterFirst = (a: Header<unknown>, b: Header<unknown>) =>
  fewestMissingFirst(a, b) || b.places.size - a.places.size;

/**
 * The first header of each sheet that has the needed columns, or with `isStacked` all of them. Throws, naming
 * what is lacking, if there is none.
 */
export async function readHeaders<Column extends string>(
  path: string,
  layout: Layout<Column>,
  { column, isStacked }: { column?: ColumnChoices; isStacked?: boolean },
): Promise<[Header<Column>, ...Header<Column>[]]> {
  const choices = resolveChoices(layout, column);
  const isKnown = headingTest(layout, choices);
  const headerAt = headerReader(layout, choices);
  const firsts = (await readGrids(path))
    .flatMap((grid) => {
      const candidates = grid.rows
        .slice(0, MAX_TITLE_ROWS)
        .flatMap((row, index) => (row.some(Boolean) ? headerAt(grid, index) : []));
      return candidates.sort(fewestMissingFirst)[0] ?? [];
    })
    .sort(fewestMissingFirst);
  const [best] = firsts;
  if (!best) throw new Error(`${path} is empty.`);
  const textOf = ({ start, headings }: Header<Column>) =>
    `Row ${start + 1} reads: ${headings
      .flatMap(({ text }) => text || [])
      .join(', ')
      .slice(0, 200)}`;
  const needed = neededColumn(layout, best);
  const rivals = needed ? candidatesAmong(best.headings, layout.headings[needed]) : [];
  if (rivals.length > 1)
    throw new Error(
      `In ${path}, ${listOf(rivals.map(({ text }) => `"${text}"`))} could each be the ${needed}. Say which with --column ${needed}=HEADING.`,
    );
  if (best.missing.length > 0)
    throw new MissingColumns(
      `${path} has no column for ${listOf(best.missing)}. ${textOf(best)}\nTo name a column, add an option such as --column ${needed}=HEADING.`,
    );
  requireFewRows(path, best.grid);

  const sheets = firsts.filter(
    (first) => first === best || (first.grid.sheetName && first.missing.length === 0),
  );
  const headers = isStacked ? sheets.flatMap((first) => stackedUnder(first, headerAt, isKnown)) : sheets;
  for (const [name, heading] of choices)
    if (heading && !headers.some(({ places }) => places.has(name)))
      throw new Error(`${path} has no column headed "${heading}". ${textOf(best)}`);
  return [best, ...headers.slice(1)];
}

/** A column that would bring a header nearer to complete. */
function neededColumn<Column extends string>(layout: Layout<Column>, { places, missing }: Header<Column>) {
  const helps = (added: Column) =>
    layout.missing((column) => column === added || places.has(column)).filter(Boolean).length <
    missing.length;
  return (Object.keys(layout.headings) as Column[]).find(helps);
}

function stackedUnder<Column>(
  first: Header<Column>,
  headerAt: (grid: Grid, index: number) => Header<Column>,
  isKnown: (cell: string) => boolean,
) {
  const headers = [first];
  for (const [index, row] of first.grid.rows.entries()) {
    if (index < (headers.at(-1) ?? first).end || !couldBeHeading(row) || filledCount(row) < 2) continue;
    // Reading a whole row as a header is dear, so its first cells must promise one.
    if (!row.slice(0, TELLING_CELLS).some(isKnown)) continue;
    const header = headerAt(first.grid, index);
    if (header.missing.length === 0) headers.push(header);
  }
  return headers;
}

export const couldBeHeading = (row: string[]) => row.some(Boolean) && !row.some((cell) => NUMBER.test(cell));

/** Reads a row as a header, together with the row under it if the two say more than either alone. */
function headerReader<Column extends string>(layout: Layout<Column>, choices: Map<Column, string>) {
  function read(grid: Grid, start: number, end: number): Header<Column> {
    const [upper = [], lower = []] = grid.rows.slice(start, end);
    const length = Math.min(MAX_COLUMNS, Math.max(upper.length, lower.length));
    const headings = Array.from({ length }, (_, place) => headingOf(upper[place] ?? '', lower[place]));
    const places = placeColumns(headings, layout, choices);
    const missing = layout.missing((column) => places.has(column)).filter((text) => text !== false);
    return { grid, start, end, headings, places, missing };
  }
  return (grid: Grid, index: number): Header<Column> => {
    const single = read(grid, index, index + 1);
    if (filledCount(grid.rows[index] ?? []) < 2 || !couldBeHeading(grid.rows[index + 1] ?? [])) return single;
    const double = read(grid, index, index + 2);
    const isDouble =
      double.missing.length === 0 &&
      betterFirst(double, single) <= 0 &&
      betterFirst(double, read(grid, index + 1, index + 2)) < 0;
    return isDouble ? double : single;
  };
}
