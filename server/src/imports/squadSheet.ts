import { readGrids } from './sheets/grids';
import { MissingColumns } from './sheets/headers';
import { readSheet, type Sheet, type SheetOptions } from './sheets/sheet';
import { type Column, LAYOUT } from './squadLayout';
import { readTeamColumns } from './teamColumns';
import { readTeamSheets } from './teamSheets';

export interface SquadSheetOptions extends SheetOptions {
  /** The operator's word that each team has a column. */
  teamColumns?: boolean;
}

/** A list with a row for each player or, failing that, one that plainly has a sheet or a column for each team. */
export async function readSquadSheet(
  path: string,
  { column = {}, teamColumns }: SquadSheetOptions,
): Promise<Sheet<Column>> {
  if (teamColumns) {
    const found = await findTeamColumns(path);
    if (found) return found.sheet;
    throw new Error(`${path} has no row of team names with a column of different players under each.`);
  }
  try {
    const sheet = await readSheet(path, LAYOUT, { column });
    return (sheet.hasUnreadSheets && (await readTeamSheets(path, { column }))) || sheet;
  } catch (error) {
    if (!(error instanceof MissingColumns)) throw error;
    const sheets = await readTeamSheets(path, { column });
    if (sheets) return sheets;
    if (Object.keys(column).length > 0) throw error;
    const found = await findTeamColumns(path);
    if (found?.isSure) return found.sheet;
    if (found) error.message += '\nIf each column is a team, with its name at the top, add --team-columns.';
    throw error;
  }
}

async function findTeamColumns(path: string) {
  const grids = await readGrids(path);
  // A CSV's other grids are the same text, split at less likely separators.
  for (const grid of grids.filter(({ sheetName }, index) => sheetName || index === 0)) {
    const found = readTeamColumns(path, grid);
    if (found) return found;
  }
  return null;
}
