import { someOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { readRole } from '@fcl/core/tournament/roles';
import type { Layout } from './sheets/columns';
import { requireFewRows } from './sheets/grids';
import { type Header, MissingColumns, readHeaders } from './sheets/headers';
import { type Sheet, type SheetOptions, sheetOf, type Table, tableUnder } from './sheets/sheet';
import { type Column, LAYOUT, nameOf } from './squadLayout';
import { isOtherHeading } from './teamColumns';

const TEAM_OPTIONAL: Layout<Column> = {
  ...LAYOUT,
  missing: (has) => LAYOUT.missing((column) => column === 'team' || has(column)),
};
const COMPETITION = /\b(wo)?men\b/i;
const NUMBERED_OR_GROUPED = /\d|^(set|group|pool|tier)\b/i;
/** Two teams may have namesakes. Sheets that share more players than that are views of one list. */
const LEAST_SHARE_DISTINCT = 0.9;

const titleOf = ({ grid }: Header<Column>) => grid.sheetName ?? '';
const hasTeams = ({ places }: Header<Column>) => places.has('team') || places.has('teamCode');
const couldBeTeam = (title: string) =>
  !isOtherHeading(title) && !readRole(title) && !NUMBERED_OR_GROUPED.test(title);
const couldBePart = (header: Header<Column>) =>
  !COMPETITION.test(titleOf(header)) && (hasTeams(header) || couldBeTeam(titleOf(header)));

/** A workbook that shares its teams out among its sheets, as one list. Null if the sheets are anything else. */
export async function readTeamSheets(path: string, { column }: SheetOptions): Promise<Sheet<Column> | null> {
  const headers = await readHeaders(path, TEAM_OPTIONAL, { column }).catch((error: unknown) => {
    if (error instanceof MissingColumns) return null;
    throw error;
  });
  if (!headers || headers.length < 2 || !headers.every(couldBePart)) return null;
  const tables = headers.map((header) => tableOfSheet(path, header));
  if (!areApart(tables)) return null;

  const rows = tables.flatMap((table) => table.rows);
  requireFewRows(path, { rows: rows.map(({ all }) => all) });
  const readings = new Set(tables.map(({ reading }) => reading));
  return sheetOf(path, headers[0], {
    headings: Object.fromEntries(tables.flatMap(({ headings }) => Object.entries(headings))),
    places: headers[0].places,
    rows,
    reading: [`Read the teams in the sheets ${someOf(headers.map(titleOf))}.`, ...readings].join(' '),
  });
}

/** A sheet with no column for the team is named for it. */
function tableOfSheet(path: string, header: Header<Column>): Table<Column> {
  const sheetName = titleOf(header);
  const table = tableUnder(path, LAYOUT, header);
  const rows = table.rows.map((row) =>
    hasTeams(header)
      ? { ...row, sheetName }
      : { ...row, sheetName, all: [...row.all, sheetName], cells: { ...row.cells, team: sheetName } },
  );
  return { ...table, rows };
}

function areApart(tables: Table<Column>[]): boolean {
  const teams = tables.flatMap(({ rows }) => [
    ...new Set(rows.flatMap(({ cells }) => lettersOf(cells.team || cells.teamCode) || [])),
  ]);
  const names = tables.flatMap(({ rows }) => rows.map(nameOf));
  return new Set(teams).size === teams.length && new Set(names).size > LEAST_SHARE_DISTINCT * names.length;
}
