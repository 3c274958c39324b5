import { groupBy } from '@fcl/core/groupBy';
import type { Origin, Role } from '@fcl/core/protocol/cricket';
import { listOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { readRole } from '@fcl/core/tournament/roles';
import { type Layout, readSheet } from './sheet';
import { originReader } from './squadOrigins';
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

export const PLAYER_HEADINGS = {
  name: ['players?(full)?name|nameof(the)?player', 'fullname', 'players?|cricketer', 'name'],
  team: ['(team|franchise|squad|club)(name)?', '(ipl|current|national)team|side', 'country|nation'],
  // A bare "id" is nearly always a row number or another site's.
  sourceId: ['(player)?sourceid|cricsheet(id)?', 'identifier'],
};
/** Marks that lists put after a name: captain, keeper, overseas, not out. */
export const NAME_MARKS = /\s*(\((v?c|wk|capt(ain)?|[\s,/&.])+\)|[*†✈]\ufe0f?)/giu;

const HEADINGS = {
  ...PLAYER_HEADINGS,
  firstName: ['firstname|givenname|forename'],
  lastName: ['lastname|surname|familyname'],
  teamCode: ['(short|team)code|(team)?abbr(eviation)?'],
  role: [
    '(playing|player|primary)?role',
    'special(i?ty|ism|i[sz]ation)|skill',
    'position|(player)?type',
    'category',
  ],
  overseas: [
    '(is)?(overseas|foreign)(player|status)?|(indian|domestic|local)(or)?(overseas|foreign)|overseas(or)?indian',
    '(player)?origin',
    'nationality|country|nation',
  ],
  rank: ['(player|draft|overall)?rank(ing|no)?'],
  photo: ['(player)?(photo|image|picture|headshot)(url|link|file|path)?'],
};

const LAYOUT: Layout<keyof typeof HEADINGS> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('name') && !(has('firstName') && has('lastName')) && 'the player ("Name" or "Player")',
    !has('team') && !has('teamCode') && 'the team ("Team", "Franchise" or "Country")',
  ],
};

export async function readSquadFile(
  path: string,
  { homeCountry }: { homeCountry?: string[] } = {},
): Promise<{ rows: SquadRow[]; notes: string[] }> {
  const sheet = await readSheet(path, LAYOUT);
  const originCell = (cells: Record<keyof typeof HEADINGS, string>) =>
    sheet.headings.overseas ? cells.overseas : (/✈/.exec(cells.name)?.[0] ?? '');
  const isCountryTheTeam = sheet.headings.overseas === sheet.headings.team && !homeCountry;
  const origins = originReader(
    isCountryTheTeam ? [] : sheet.rows.map(({ cells }) => originCell(cells)),
    homeCountry,
  );
  const notes = [...sheet.notes, ...origins.notes];
  const seen = new Map<string, number>();
  const rows = sheet.mapRows(({ number, cells }): SquadRow => {
    const listedName = cells.name || `${cells.firstName} ${cells.lastName}`.trim();
    const row = {
      row: number,
      name: readName(listedName.replace(NAME_MARKS, '')),
      team: readTeam(cells.team || cells.teamCode),
      teamCode: cells.teamCode ? readTeamCode(cells.teamCode) : undefined,
      role: readRole(cells.role) ?? (/\bwk\b|†/i.test(listedName) ? 'wk' : null),
      origin: origins.read(originCell(cells)),
      rank: cells.rank ? readRank(cells.rank) : sheet.headings.rank ? null : undefined,
      sourceId: cells.sourceId ? readSourceId(cells.sourceId) : undefined,
      photo: cells.photo || undefined,
    };
    if (cells.role && !row.role)
      notes.push(`Row ${number}: "${cells.role}" is not a role, so it is left blank.`);

    const identity = row.sourceId ?? `${lettersOf(row.name)} ${lettersOf(row.team)}`;
    const repeated = row.sourceId ? `The source id ${row.sourceId}` : `${row.name} of ${row.team}`;
    if (seen.has(identity)) throw new Error(`${repeated} is also in row ${seen.get(identity)}.`);
    seen.set(identity, number);
    return row;
  });
  if (rows.length === 0) throw new Error(`${path} has no players under its header.`);
  return { rows, notes: [...notes, ...namesakeNotes(rows)] };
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
