import { groupBy } from '@fcl/core/groupBy';
import type { Origin, Role } from '@fcl/core/protocol/cricket';
import { countOf, listOf, someOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { readRole } from '@fcl/core/tournament/roles';
import { at } from '@fcl/server/errorMessages';
import type { SheetRow } from './sheets/sheet';
import { type Column, NAME_MARKS, nameOf } from './squadLayout';
import { originReader } from './squadOrigins';
import { readSquadSheet, type SquadSheetOptions } from './squadSheet';
import { readName, readRank, readSourceId, readTeam, readTeamCode } from './values';

export interface SquadRow {
  row: number;
  name: string;
  team: string;
  teamCode?: string;
  role: Role | null;
  origin?: Origin;
  /** Undefined when the file has no such column. */
  rank?: number | null;
  sourceId?: string;
  photo?: string;
}

export type SquadOptions = SquadSheetOptions & { homeCountry?: string[] };
type Row = SheetRow<Column>;

const NO_TEAM = /^(|none|noteam|tb[acd]|freeagent|released|withdrawn|unassigned)$/;
const isUnsold = ({ all }: Row) => all.some((cell) => /^(un|not)[ -]?sold$/i.test(cell));
const hasTeam = (row: Row) =>
  !NO_TEAM.test(lettersOf(row.cells.team || row.cells.teamCode)) && !isUnsold(row);

export async function readSquadFile(
  path: string,
  { homeCountry, ...options }: SquadOptions = {},
): Promise<{ rows: SquadRow[]; reading: string; notes: string[] }> {
  const sheet = await readSquadSheet(path, options);
  at(path, () => requireUnmergedTeams(sheet.rows));
  const originCell = ({ cells }: Row) =>
    sheet.headings.overseas ? cells.overseas : (/✈/.exec(cells.name)?.[0] ?? '');
  const origins = originReader(sheet.rows.filter(hasTeam).map(originCell), homeCountry);
  const seen = new Map<string, number>();
  const rows = sheet.mapRows((listed): SquadRow | null => {
    if (!hasTeam(listed)) return null;
    const { number, cells } = listed;
    const row = {
      row: number,
      name: readName(nameOf(listed).replace(NAME_MARKS, '')),
      team: readTeam(cells.team || cells.teamCode),
      teamCode: cells.teamCode ? readTeamCode(cells.teamCode) : undefined,
      role: readRole(cells.role) ?? (/\bwk\b|†/i.test(nameOf(listed)) ? 'wk' : null),
      origin: origins.read(originCell(listed)),
      rank: cells.rank ? readRank(cells.rank) : sheet.headings.rank ? null : undefined,
      sourceId: cells.sourceId ? readSourceId(cells.sourceId) : undefined,
      photo: cells.photo || undefined,
    };
    const identity = row.sourceId ?? `${lettersOf(row.name)} ${lettersOf(row.team)}`;
    const repeated = row.sourceId ? `The source id ${row.sourceId}` : `${row.name} of ${row.team}`;
    if (seen.has(identity)) throw new Error(`${repeated} is also in row ${seen.get(identity)}.`);
    seen.set(identity, number);
    return row;
  });
  if (rows.length === 0)
    throw new Error(`${path} has no players with a team under its header. ${sheet.reading}`);
  const notes = [
    ...sheet.notes,
    ...origins.notes,
    ...teamlessNotes(sheet.rows),
    ...roleNotes(sheet.rows),
    ...namesakeNotes(rows),
  ];
  return { rows, reading: sheet.reading, notes };
}

/** Merged cells name each team once, on its first row, and would pass for a list of the unsold. */
function requireUnmergedTeams(rows: Row[]): void {
  const named = rows.filter(hasTeam);
  const isMerged =
    named.length > 1 &&
    new Set(named.map(({ cells }) => cells.team)).size === named.length &&
    rows.every((row, index) => !isUnsold(row) && !(hasTeam(row) && hasTeam(rows[index + 1] ?? row)));
  if (isMerged)
    throw new Error(
      "Each team is named on its first row only. Fill the team's name down to all of its players.",
    );
}

function teamlessNotes(rows: Row[]): string[] {
  const teamless = rows
    .filter((row) => !hasTeam(row))
    .map((row) => `${nameOf(row)} (row ${row.number})`.trim());
  return teamless.length > 0
    ? [`Passed over ${countOf(teamless.length, 'row')} without a team: ${someOf(teamless)}.`]
    : [];
}

function roleNotes(rows: Row[]): string[] {
  const unread = rows.filter((row) => hasTeam(row) && row.cells.role && !readRole(row.cells.role));
  return [...groupBy(unread, ({ cells }) => cells.role)].map(([text, alike]) => {
    const place = `${alike.length > 1 ? 'Rows' : 'Row'} ${someOf(alike.map(({ number }) => String(number)))}`;
    return `${place}: "${text}" is not a role, so it is left blank.`;
  });
}

function namesakeNotes(rows: SquadRow[]): string[] {
  const withoutIds = rows.filter(({ sourceId }) => !sourceId);
  return [...groupBy(withoutIds, ({ name }) => name)]
    .filter(([, listed]) => listed.length > 1)
    .map(
      ([name, listed]) =>
        `${name} is listed for ${listOf(listed.map(({ team, row }) => `${team} (row ${row})`))}, and read as different players.`,
    );
}
