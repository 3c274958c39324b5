import { PLAYOFF_STAGE } from '@fcl/core/scorecard/cricsheet';
import { countOf, someOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { type Column, LAYOUT } from './fixtureLayout';
import { type StartOptions, startReader } from './fixtureStarts';
import { fillMergedDates } from './mergedDates';
import { readSheet, type Sheet, type SheetOptions } from './sheets/sheet';
import { readSourceId, readTeam } from './values';

export interface FixtureRow {
  row: number;
  /** Null while the team is not yet known. */
  home: string | null;
  away: string | null;
  startAt: number;
  isPlayoff: boolean;
  sourceId: string | null;
}

type Cells = Record<Column, string>;

const VERSUS = / (?:vs?\.?|v\/s|versus) /i;
/** As in "Final: CSK v MI", "CSK v MI, 1st Match" or "CSK v MI (D/N)". */
const AROUND_TEAMS = /^[^:]*: |, .*$| \((D\/)?N\)/g;
const STAGE_ALONE = /^((semi|quarter|grand)?[ -]?final|qualifier|eliminator|play.?off)[ -]*\d?$/i;
const UNKNOWN_TEAM =
  /^$|^(t\.?b\.?[acd]|to be|unknown|group|seed|\d(st|nd|rd|th))\b|^[a-z]\d$|winner|loser|runner.?up|\bplaced?\b/i;

export async function readFixtureFile(
  path: string,
  options: SheetOptions & StartOptions = {},
): Promise<{ rows: FixtureRow[]; reading: string; notes: string[] }> {
  const sheet = await readSheet(path, LAYOUT, options);
  const starts = await startReader(path, sheet, options);
  const merged = fillMergedDates(sheet, (row) => ({
    day: starts.dayOf(row),
    minutes: starts.minutesOf(row),
    teams: writtenSides(withStageApart(row.cells)).filter((side) => !UNKNOWN_TEAM.test(side)),
  }));
  const passedOver: number[] = [];
  const seen = new Map<string, number>();

  const rows = sheet.mapRows((listed): FixtureRow | null => {
    const { number } = listed;
    const row = merged.get(number) ?? listed;
    const cells = withStageApart(row.cells);
    const hasTeams = cells.home || cells.away || VERSUS.test(cells.pairing);
    // A legend, a heading between the matches, or a play-off with no day yet.
    if (!hasTeams && starts.dayOf(row) === null) {
      passedOver.push(number);
      return null;
    }
    const [home = null, away = null] = sidesOf(cells, sheet).map((side) =>
      UNKNOWN_TEAM.test(side) ? null : readTeam(side),
    );
    const startAt = starts.read(row);
    const stage = [cells.stage, cells.label, ...(cells.pairing.match(AROUND_TEAMS) ?? [])].join(' ');
    const isPlayoff = PLAYOFF_STAGE.test(stage) || (!home && !away && !/super|group/i.test(stage));

    const identity = `${[home, away].map((side) => lettersOf(side ?? `row ${number}`)).sort()} ${startAt}`;
    if (seen.has(identity))
      throw new Error(`${home} v ${away} at that time is also in row ${seen.get(identity)}.`);
    seen.set(identity, number);
    return {
      row: number,
      home,
      away,
      startAt,
      isPlayoff,
      sourceId: cells.sourceId ? readSourceId(cells.sourceId) : null,
    };
  });
  if (rows.length === 0) throw new Error(`${path} has no matches under its header.`);
  return {
    rows,
    reading: sheet.reading,
    notes: [
      ...sheet.notes,
      ...passedOverNotes(passedOver),
      ...mergedNotes([...merged.keys()]),
      ...starts.notes(),
    ],
  };
}

const passedOverNotes = (numbers: number[]) =>
  numbers.length > 0
    ? [
        `Passed over ${countOf(numbers.length, 'row')} with no teams and no date: ${someOf(numbers.map(String))}.`,
      ]
    : [];

const mergedNotes = (numbers: number[]) =>
  numbers.length > 0
    ? [`A blank date is read as that of the row above: row ${someOf(numbers.map(String))}.`]
    : [];

/** Some lists write "Final" where the teams go, and leave the other side empty. */
function withStageApart(cells: Cells): Cells {
  const { home, away } = cells;
  const isStage = STAGE_ALONE.test(home) && (!away || away === home);
  return isStage ? { ...cells, home: '', away: '', stage: home } : cells;
}

const writtenSides = ({ home, away, pairing }: Cells) =>
  pairing ? pairing.replace(AROUND_TEAMS, '').split(VERSUS) : [home, away];

function sidesOf(cells: Cells, { headings }: Sheet<Column>): string[] {
  const { home, away, pairing, stage, label } = cells;
  if (headings.home && headings.away) {
    if (!home !== !away && !PLAYOFF_STAGE.test(`${stage} ${label}`))
      throw new Error('One team is missing. Write TBA if it is not yet known.');
    return [home, away];
  }
  const sides = writtenSides(cells);
  if (pairing && sides.length === 2) return sides;
  if (PLAYOFF_STAGE.test(pairing) || (pairing && UNKNOWN_TEAM.test(pairing))) return [];
  throw new Error(
    `"${pairing}" does not name two teams. Write "CSK v MI", or add "Home" and "Away" columns.`,
  );
}
