import { parse } from 'node:path';
import type { Figures } from '@fcl/core/cricket/figures';
import { MAX_INNINGS, MAX_LINES, type Scorecard, type ScorecardLine } from '@fcl/core/protocol/feed';
import type { CardScope } from '@fcl/core/scorecard/completeLines';
import { lettersOf } from '@fcl/core/text/words';
import { Faults } from '@fcl/server/errorMessages';
import { couldBeHeading, filledCount } from '@fcl/server/imports/sheets/headers';
import type { SheetOptions, SheetRow } from '@fcl/server/imports/sheets/sheet';
import { type Block, readBlocks } from './blocks';
import type { Column } from './layout';
import { dismissalOf, FIELDING, fieldingLines, figuresGivenBy, readLine } from './lines';
import { matchNamedBy } from './sheetChoice';

export interface ScorecardOptions extends SheetOptions {
  /** For a file that does not say. */
  match?: string;
  status?: Scorecard['status'];
}
export type TypedScorecard = Scorecard & { scope: CardScope };

/** One match's rows so far. */
interface Card {
  status?: Scorecard['status'];
  blocks: Block[];
  lines: ScorecardLine[];
  dismissals: Map<ScorecardLine, string>;
}

const STATUSES: [Scorecard['status'], RegExp][] = [
  ['live', /^(live|inprogress|playing)$/],
  ['done', /^(done|final|finished|completed?|result)$/],
  ['abandoned', /^(abandoned|noresult)$/],
];

export function readStatus(text: string): Scorecard['status'] {
  const status = STATUSES.find(([, spelling]) => spelling.test(lettersOf(text)))?.[0];
  if (!status) throw new Error(`The status "${text}" is not live, done or abandoned.`);
  return status;
}

/** Scorecards in a spreadsheet, by the number or source id of their match; under '' if nothing says which. */
export async function readScorecardFile(path: string, options: ScorecardOptions = {}) {
  const { blocks, notes, result } = await readBlocks(path, options);
  const cards = new Map<string, Card>();
  const faults = new Faults();
  const { name } = parse(path);
  let match = options.match ?? matchNamedBy(name) ?? /^0*(\d+)$/.exec(name)?.[1] ?? '';
  // A lone title may be left over from the file that this one was copied from.
  const goesByTitles = !match || new Set(blocks.flatMap((block) => block.match ?? [])).size > 1;
  for (const block of blocks) {
    if (goesByTitles) match = block.match ?? match;
    for (const row of block.rows) {
      const cell = row.cells.match.replace(/[.,]0+$|(?<=^\d+)(st|nd|rd|th)( match)?$|^'|^0+(?=\d+$)/i, '');
      match = matchNamedBy(cell) ?? (cell || match);
      const card = cards.get(match) ?? { blocks: [], lines: [], dismissals: new Map() };
      cards.set(match, card);
      faults.at(`${path}, row ${row.number}`, () => addRow(card, block, row));
    }
  }
  for (const [reference, { lines }] of cards) {
    if (lines.length === 0) cards.delete(reference);
    if (lines.length > MAX_LINES)
      faults.add(
        path,
        `One match has more than the limit of ${MAX_LINES} lines. If these are several matches, add a "Match" column.`,
      );
  }
  faults.throwIfAny();
  if (cards.size === 0) throw new Error(`${path} has no players under its header.`);

  const isDecided = result && cards.size === 1 && !options.status;
  if (isDecided) notes.push(`Read "${result}" as saying that the match is over.`);
  const status = options.status ?? (isDecided ? 'done' : undefined);
  const scorecards = new Map([...cards].map(([reference, card]) => [reference, toScorecard(card, status)]));
  return { scorecards, readings: [...new Set(blocks.map(({ reading }) => reading))], notes };
}

function addRow(card: Card, block: Block, row: SheetRow<Column>): void {
  if (row.isShort && block.endsFile && row === block.rows.at(-1))
    throw new Error('The row has fewer cells than the header, as if the file were half written.');
  const status = row.cells.status ? readStatus(row.cells.status) : undefined;
  if (!card.status || card.status === 'live') card.status = status ?? card.status;
  // A title, or a line of commentary under a dismissal.
  if (filledCount(row.all) === 1 && couldBeHeading(row.all)) return;
  if (!card.blocks.includes(block)) card.blocks.push(block);
  // The second batting card is the second innings, and so is the second bowling card.
  const turn = block.kind === 'both' ? 1 : card.blocks.filter(({ kind }) => kind === block.kind).length;
  const line = readLine(row.cells, block, Math.min(turn, MAX_INNINGS));
  card.lines.push(line);
  card.dismissals.set(line, dismissalOf(row.cells));
}

function toScorecard(
  { status, blocks, lines, dismissals }: Card,
  usualStatus?: Card['status'],
): TypedScorecard {
  const given = new Set<keyof Figures>(blocks.flatMap(figuresGivenBy));
  const fielding = FIELDING.some((name) => given.has(name)) ? [] : fieldingLines(lines, dismissals);
  return {
    status: status ?? usualStatus ?? 'live',
    lines: [...lines, ...fielding],
    scope: {
      figures: [...given, ...(fielding.length > 0 ? FIELDING : [])],
      hasInnings: blocks.some(({ headings }) => headings.innings) || lines.some(({ innings }) => innings > 1),
      hasStatus: Boolean(status ?? usualStatus),
    },
  };
}
