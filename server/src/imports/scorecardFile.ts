import { parse } from 'node:path';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { type Scorecard, type ScorecardLine, scorecardLineSchema } from '@fcl/core/protocol/feed';
import { oversToBalls } from '@fcl/core/scorecard/countFigures';
import { lettersOf } from '@fcl/core/text/words';
import { type Layout, readSheet, type Sheet } from './sheet';
import { NAME_MARKS, PLAYER_HEADINGS } from './squadFile';
import { countReader } from './values';

const HEADINGS = {
  ...PLAYER_HEADINGS,
  match: ['match(number|no|(source)?id)?'],
  status: ['(match)?status'],
  innings: ['innings?(number|no)?|inns?'],
  runs: ['runs(scored)?', 'r'],
  ballsFaced: ['ballsfaced|bf', 'balls|b'],
  fours: ['fours|4s'],
  sixes: ['sixes|6s'],
  overs: ['overs(bowled)?', 'o'],
  ballsBowled: ['ballsbowled'],
  runsConceded: ['(runs)?conceded|runs(given|against)|rc'],
  wickets: ['wickets(taken)?|wkts?', 'w'],
  dotBalls: ['dot(ball)?s|0s'],
  catches: ['catches|ct'],
  stumpings: ['stumpings|st'],
  runOuts: ['runouts?|ro'],
};
type Column = keyof typeof HEADINGS;

const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('name') && !has('sourceId') && 'the player ("Player" or "Source id")',
    !FIGURE_NAMES.some(has) && 'any figure (such as "Runs" or "Wickets")',
    (has('overs') || has('ballsBowled')) && !has('runsConceded') && 'the bowlers\' runs ("Conceded")',
  ],
};

const STATUSES: [Scorecard['status'], RegExp][] = [
  ['live', /^(|live|inprogress|playing)$/],
  ['done', /^(done|final|finished|completed?|result)$/],
  ['abandoned', /^(abandoned|noresult)$/],
];

/** Scorecards typed in a spreadsheet, by the number or source id of their match. */
export async function readScorecardFile(path: string): Promise<Map<string, Scorecard>> {
  const sheet = await readSheet(path, LAYOUT);
  const matchOfFile = /^(?:match[ _-]?)?0*(\d+)$/i.exec(parse(path).name)?.[1];
  const scorecards = new Map<string, Scorecard>();
  let matchAbove = matchOfFile;

  sheet.mapRows((row) => {
    const { cells } = row;
    if (row.isShort && row === sheet.rows.at(-1))
      throw new Error('The row has fewer cells than the header, as if the file were half written.');
    if (/^(extras|total)$/i.test(cells.name)) return;
    const match = cells.match.replace(/[.,]0+$/, '') || matchAbove;
    if (!match)
      throw new Error(
        'Nothing says which match this is. Add a "Match" column, or name the file like match-12.csv.',
      );
    matchAbove = match;
    const status = STATUSES.find(([, spelling]) => spelling.test(lettersOf(cells.status)))?.[0];
    if (!status) throw new Error(`The status "${cells.status}" is not live, done or abandoned.`);

    const scorecard = scorecards.get(match) ?? { status, lines: [] };
    if (status !== 'live') scorecard.status = status;
    scorecard.lines.push(readLine(cells, sheet));
    scorecards.set(match, scorecard);
  });
  if (scorecards.size === 0) throw new Error(`${path} has no players under its header.`);
  return scorecards;
}

function readLine(cells: Record<Column, string>, { headings }: Sheet<Column>): ScorecardLine {
  const count = (column: Column) =>
    cells[column]
      ? countReader(`"${headings[column]}" figure`, 0, 2000)(cells[column].replace(/\*$/, ''))
      : undefined;
  const ballsBowled = count('ballsBowled') ?? oversToBalls(cells.overs || '0');
  if (ballsBowled === null) throw new Error(`"${cells.overs}" is not a number of overs, such as 4 or 3.5.`);
  const { data, error } = scorecardLineSchema.safeParse({
    ...Object.fromEntries(FIGURE_NAMES.map((name) => [name, count(name)])),
    ballsBowled,
    innings: count('innings') ?? 1,
    name: cells.name.replace(NAME_MARKS, '') || undefined,
    sourceId: cells.sourceId || undefined,
    team: cells.team || undefined,
  });
  if (error)
    throw new Error(error.issues.map(({ path, message }) => [...path, message].join(': ')).join(' '));
  return data;
}
