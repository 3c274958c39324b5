import { FIGURE_NAMES, type Figures, zeroFigures } from '@fcl/core/cricket/figures';
import { type ScorecardLine, scorecardLineSchema } from '@fcl/core/protocol/feed';
import { oversToBalls } from '@fcl/core/scorecard/countFigures';
import { fieldersIn, isShortFor } from '@fcl/core/scorecard/dismissals';
import { lettersOf } from '@fcl/core/text/words';
import { at } from '@fcl/server/errorMessages';
import { NAME_MARKS } from '@fcl/server/imports/squadLayout';
import { countReader } from '@fcl/server/imports/values';
import type { Block } from './blocks';
import type { Column } from './layout';

type Cells = Record<Column, string>;

export const FIELDING = ['catches', 'stumpings', 'runOuts'] as const;
/** The columns that give a figure in another form, or a share of it. */
const ALSO: Partial<Record<keyof Figures, Column>> = {
  ballsBowled: 'overs',
  catches: 'keeperCatches',
  runOuts: 'runOutAssists',
};
const NO_FIGURE = /^(t?dnb|did not (bat|bowl)|yet to bat|absent( hurt)?)$/i;
const readCount = countReader('figure', 0, 2000);

export const figuresGivenBy = ({ headings }: Block) =>
  FIGURE_NAMES.filter((name) => headings[name] || headings[ALSO[name] ?? name]);

export function readLine(cells: Cells, { headings }: Block, usualInnings: number): ScorecardLine {
  const textOf = (column: Column) =>
    cells[column].replace(NO_FIGURE, '').replace(/ ?(\*|not out|n\.?o\.?)$|(?<=\d)(st|nd|rd|th)\b.*/i, '');
  const count = (column: Column) =>
    textOf(column) ? at(`Under "${headings[column]}"`, () => readCount(textOf(column))) : 0;
  const ballsBowled = count('ballsBowled') || oversToBalls(textOf('overs').replace(/^'/, '') || '0');
  if (ballsBowled === null) throw new Error(`"${cells.overs}" is not a number of overs, such as 4 or 3.5.`);
  const { data, error } = scorecardLineSchema.safeParse({
    ...Object.fromEntries(FIGURE_NAMES.map((name) => [name, count(name)])),
    ballsBowled,
    catches: count('catches') + count('keeperCatches'),
    runOuts: count('runOuts') + count('runOutAssists'),
    innings: cells.innings ? count('innings') : usualInnings,
    name: cells.name.replace(NAME_MARKS, '') || undefined,
    sourceId: cells.sourceId || undefined,
    team: cells.team || undefined,
  });
  if (error)
    throw new Error(error.issues.map(({ path, message }) => [...path, message].join(': ')).join(' '));
  return data;
}

/** CricClubs gives the kind, the fielder and the bowler a column each. */
export const dismissalOf = ({ howOut, fielder, bowler }: Cells) =>
  `${howOut} ${fielder || (/&|and/.test(howOut) && !/ b(owled)?\.? /.test(howOut) ? bowler : '')}`.trim();

/** The fielders' lines that a card's dismissals give, under their full names where the card has those. */
export function fieldingLines(
  lines: ScorecardLine[],
  dismissals: Map<ScorecardLine, string>,
): ScorecardLine[] {
  const credited = new Map<string, ScorecardLine>();
  for (const [batter, dismissal] of dismissals) {
    for (const { name: short, figure } of fieldersIn(dismissal)) {
      const { name = short, sourceId, team } = namesakeOf(short, batter, lines) ?? {};
      const key = `${batter.innings} ${name}`;
      const line = credited.get(key) ?? { innings: batter.innings, name, sourceId, team, ...zeroFigures() };
      line[figure] += 1;
      credited.set(key, line);
    }
  }
  return [...credited.values()];
}

function namesakeOf(short: string, batter: ScorecardLine, lines: ScorecardLine[]): ScorecardLine | undefined {
  const alike = lines.filter(
    (line) =>
      line !== batter && !(line.team && line.team === batter.team) && isShortFor(short, line.name ?? ''),
  );
  const narrowings = [
    alike.filter(({ name = '' }) => lettersOf(name) === lettersOf(short)),
    alike,
    // Whoever bats in this innings is not fielding in it.
    alike.filter((line) => (line.innings === batter.innings) === line.ballsBowled > 0),
  ];
  return narrowings.find((some) => new Set(some.map(({ name }) => name)).size === 1)?.[0];
}
