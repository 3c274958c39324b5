import { basename } from 'node:path';
import { PLAYOFF_STAGE } from '@fcl/core/scorecard/cricsheet';
import { countOf, someOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { at } from '@fcl/server/errorMessages';
import { dateOrderNotes, dateOrderOf, readDate } from './calendarDates';
import type { Layout } from './sheets/columns';
import { readSheet, type Sheet, type SheetOptions } from './sheets/sheet';
import { readStart, splitDateTime, ZONE_NAMES, zoneMentionedIn } from './startTimes';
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

const ZONE = `(in)?(${ZONE_NAMES}|local)?`;
const HEADINGS = {
  home: ['home(team|side)?(name)?', '(team|side)(a|1|one)(name)?|hosts?|(1st|first)team'],
  away: [
    'away(team|side)?(name)?',
    '(team|side)(b|2|two)(name)?|visit(ors?|ingteam)|opponents?|opposition|(2nd|second)team',
  ],
  pairing: [
    'fixtures?|teams|matchup|match(details|name|title|between)',
    'match(es)?|game',
    'title|subject|summary',
  ],
  date: [`(match|start|day(and)?)?date((and)?(time|day))?${ZONE}`, `starts?(at)?${ZONE}|when`],
  time: [`(match|start|local)?time${ZONE}`, `starts?${ZONE}|${ZONE_NAMES}`],
  zone: ['(time)?zone'],
  stage: ['stage', 'round(number|no)?', 'phase|match(type|desc(ription)?)'],
  label: ['(match|game)(number|no)', 'match|game|no'],
  sourceId: ['(match)?sourceid|cricsheet(id)?'],
};
type Column = keyof typeof HEADINGS;
type Cells = Record<Column, string>;

const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('date') && 'the date ("Date")',
    !has('pairing') &&
      !(has('home') && has('away')) &&
      'the two teams ("Home" and "Away", or "Match" as in "CSK v MI")',
  ],
  settle(places) {
    if (places.has('home') && places.has('away')) places.delete('pairing');
  },
};

const VERSUS = / (?:vs?\.?|v\/s|versus) /i;
const UNKNOWN_TEAM =
  /^$|^(t\.?b\.?[acd]|to be|unknown|group|seed|\d(st|nd|rd|th))\b|^[a-z]\d$|winner|loser|runner.?up|\bplaced?\b/i;

export async function readFixtureFile(
  path: string,
  { zone: givenZone, column }: SheetOptions & { zone?: string } = {},
): Promise<{ rows: FixtureRow[]; reading: string; notes: string[] }> {
  const sheet = await readSheet(path, LAYOUT, { column });
  const foundZone = givenZone ? undefined : zoneOfFile(path, sheet);
  const dates = sheet.rows.map(({ cells }) => whenOf(cells).date);
  const order = at(path, () => dateOrderOf(dates));
  const passedOver: number[] = [];
  const seen = new Map<string, number>();

  const rows = sheet.mapRows(({ number, cells }): FixtureRow | null => {
    const when = whenOf(cells);
    const hasTeams = cells.home || cells.away || VERSUS.test(cells.pairing);
    // A legend or a heading between the matches.
    if (!hasTeams && readDate(when.date, order) === null) {
      passedOver.push(number);
      return null;
    }
    const [home = null, away = null] = sidesOf(cells, sheet).map((side) =>
      UNKNOWN_TEAM.test(side) ? null : readTeam(side),
    );
    const startAt = readStart(when, cells.zone || givenZone || foundZone, order);
    const stage = `${cells.stage} ${cells.label}`;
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
  const zoneNotes = foundZone
    ? [`Times are read as ${foundZone}, which the file names. Add --zone if that is wrong.`]
    : [];
  return {
    rows,
    reading: sheet.reading,
    notes: [
      ...sheet.notes,
      ...passedOverNotes(passedOver),
      ...(order === 'dayFirst' ? dateOrderNotes(dates) : []),
      ...zoneNotes,
    ],
  };
}

const passedOverNotes = (numbers: number[]) =>
  numbers.length > 0
    ? [
        `Passed over ${countOf(numbers.length, 'row')} with no teams and no date: ${someOf(numbers.map(String))}.`,
      ]
    : [];

function zoneOfFile(path: string, { headings, title }: Sheet<Column>): string | undefined {
  return [headings.time, headings.date, title, basename(path)]
    .map((text = '') => zoneMentionedIn(text))
    .find(Boolean);
}

function whenOf(cells: Cells): { date: string; time: string } {
  const { date, time } = splitDateTime(cells.date);
  // A lone "Start" column is found as both.
  return { date, time: cells.time && cells.time !== cells.date ? cells.time : time };
}

function sidesOf({ home, away, pairing, stage, label }: Cells, { headings }: Sheet<Column>): string[] {
  if (headings.home && headings.away) {
    if (!home !== !away && !PLAYOFF_STAGE.test(`${stage} ${label}`))
      throw new Error('One team is missing. Write TBA if it is not yet known.');
    return [home, away];
  }
  const sides = pairing.replace(/^[^:]*: |, .*$/g, '').split(VERSUS);
  if (sides.length === 2) return sides;
  if (PLAYOFF_STAGE.test(pairing) || (pairing && UNKNOWN_TEAM.test(pairing))) return [];
  throw new Error(
    `"${pairing}" does not name two teams. Write "CSK v MI", or add "Home" and "Away" columns.`,
  );
}
