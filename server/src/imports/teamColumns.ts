import { someOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { readRole } from '@fcl/core/tournament/roles';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { headingOf, headingTest, placeColumns, type Places } from './sheets/columns';
import { type Grid, requireFewRows } from './sheets/grids';
import { filledCount, type Header, MAX_COLUMNS, MAX_TITLE_ROWS } from './sheets/headers';
import { cellsAt, type Sheet, sheetOf, tableUnder } from './sheets/sheet';
import { type Column, LAYOUT, NAME_MARKS } from './squadLayout';

/** One team's columns, which run from its heading to the next team's. */
interface Block {
  team: string;
  places: Places<Column>;
}

interface Arrangement {
  header: Header<Column>;
  blocks: Block[];
  /** Each team has headings of its own, such as Player and Role. */
  isLabelled: boolean;
}

const NO_CHOICES = new Map<Column, string>();
const SECTION = /^(bat(ter|sm[ae]n)|bowler|allrounder|(wicket)?keeper)s?$/;
const NOT_A_TEAM = /^(sold|retained|(vice)?captains?|(wo)?men|(un)?capped)$/;
const ASIDE = /^(notes?|remarks?|comments?)$/i;
const FIGURE = /^\P{L}*\d/u;
/** One word, as a country or a code is; a plural; or a club. */
const LIKE_A_TEAM = /^\S+$|^team |(s| xi| c\.?c\.?| united)$/i;

const isHeading = headingTest(LAYOUT, NO_CHOICES);
const isSection = (cell: string) => SECTION.test(lettersOf(cell));
export const isOtherHeading = (text: string) =>
  isHeading(text) || isSection(text) || NOT_A_TEAM.test(lettersOf(text));
const isLikeTeam = (cell: string) => LIKE_A_TEAM.test(cell.replace(NAME_MARKS, ''));
const shareOf = (cells: string[], test: (cell: string) => unknown) =>
  cells.filter(test).length / cells.length;
const columnOf = (rows: string[][], place: number) => rows.flatMap((row) => row[place] || []);

/** A squad list with each team's name above a column of its players, if the grid has that shape. */
export function readTeamColumns(path: string, grid: Grid): { sheet: Sheet<Column>; isSure: boolean } | null {
  const found = findLabelled(grid) ?? findBare(grid);
  if (!found) return null;
  const { header, blocks, isLabelled } = found;
  const teams = blocks.map(({ team }) => team);
  if (new Set(teams).size < Math.max(2, teams.length) || teams.some(isOtherHeading)) return null;
  requireFewRows(path, grid);
  requireWithinLimit('teams', teams.length);

  const body = tableUnder(path, LAYOUT, header).rows;
  const squads = blocks.map(({ team, places }) =>
    body
      .map((row) => ({ ...row, all: [team], cells: { ...cellsAt(LAYOUT, places, row.all), team } }))
      .filter(({ cells }) => lettersOf(cells.name) && !isSection(cells.name)),
  );
  const names = squads.map((rows) => rows.map(({ cells }) => cells.name));
  // A column that repeats itself holds teams or countries, under a heading that we do not know.
  if (!isLabelled && names.some((column) => new Set(column).size < column.length)) return null;

  const read = blocks.flatMap(({ places }) => [...places]);
  const headings = Object.fromEntries(read.map(([column]) => [column, column]));
  const ignored = header.headings.filter((_, place) => !read.some(([, at]) => at === place));
  const named = [...new Set(ignored.flatMap(({ text }) => (text ? `"${text}"` : [])))];
  const source = grid.sheetName ? `, in the sheet "${grid.sheetName}"` : '';
  const reading = `Read a column of players for each of ${someOf(teams)}${source}.${named.length > 0 ? ` Ignored ${someOf(named)}.` : ''}`;
  return {
    sheet: sheetOf(path, header, { headings, places: header.places, rows: squads.flat(), reading }),
    isSure: isLabelled || arePlainlySquads(teams, names),
  };
}

/** A list with no header, or with a row for each team, has the same shape. Only the words tell them apart. */
const arePlainlySquads = (teams: string[], squads: string[][]) =>
  shareOf(teams, isLikeTeam) >= 0.5 &&
  squads.every((names) => shareOf(names, isLikeTeam) <= 0.5 && !names.some((name) => /[\d:=]/.test(name))) &&
  !squads.every(([first = '']) => isLikeTeam(first));

function headerOf(grid: Grid, start: number, end: number): Header<Column> {
  const headings = (grid.rows[end - 1] ?? []).slice(0, MAX_COLUMNS).map((text) => headingOf(text));
  return { grid, start, end, headings, places: new Map(), missing: [] };
}

/** Team names, over a row that has "Player" under each of them. */
function findLabelled(grid: Grid): Arrangement | null {
  for (const [start, row] of grid.rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const header = headerOf(grid, start, start + 2);
    const firsts = header.headings.flatMap((_, place) => (row[place] ? place : []));
    const blocks = firsts.map((first, index): Block => {
      const own = placeColumns(header.headings.slice(first, firsts[index + 1]), LAYOUT, NO_CHOICES);
      return {
        team: row[first] ?? '',
        places: new Map([...own].map(([column, at]) => [column, first + at])),
      };
    });
    if (blocks.length > 1 && blocks.every(({ places }) => places.has('name')))
      return { header, blocks, isLabelled: true };
  }
  return null;
}

/** Team names straight over their players. Columns of numbers, roles or notes may stand between. */
function findBare(grid: Grid): Arrangement | null {
  const start = grid.rows.slice(0, MAX_TITLE_ROWS).findIndex((row) => filledCount(row) > 1);
  if (start < 0) return null;
  const header = headerOf(grid, start, start + 1);
  const below = grid.rows.slice(header.end);
  const width = Math.min(MAX_COLUMNS, Math.max(...below.map((row) => row.length)));
  const blocks: Block[] = [];
  for (let place = 0; place < width; place++) {
    const cells = columnOf(below, place);
    const team = header.headings[place]?.text;
    if (cells.length === 0 || ASIDE.test(team ?? '')) continue;
    if (shareOf(cells, (cell) => FIGURE.test(cell)) > 0.5) continue;
    if (cells.every(readRole)) blocks.at(-1)?.places.set('role', place);
    else if (team) blocks.push({ team, places: new Map([['name', place]]) });
    else return null;
  }
  return { header, blocks, isLabelled: false };
}
