import { lettersOf } from '@fcl/core/text/words';
import type { Grid } from '@fcl/server/imports/sheets/grids';
import { couldBeHeading, type Header } from '@fcl/server/imports/sheets/headers';
import { type Column, kindOf } from './layout';

type Card = Header<Column>;

/** "match-12" or "Match 12 bowling". */
export const matchNamedBy = (name = '') => /^(?:match|game)[ _#-]*0*(\d+)/i.exec(name)?.[1];

export const kindOfHeader = ({ places }: Card) => kindOf((column) => places.has(column));

/** Whether a workbook's sheet holds part of a scorecard. Beside those, it may have summaries. */
export function isWanted(grid: Grid, all: Card[]): boolean {
  const { sheetName = '' } = grid;
  if (matchNamedBy(sheetName)) return true;
  const own = all.filter((card) => card.grid === grid);
  const earlier = all.slice(
    0,
    all.findIndex((card) => card.grid === grid),
  );
  const named = new Set(all.flatMap((card) => matchNamedBy(card.grid.sheetName) ?? []));
  const followsOneMatch = named.size === 1 && earlier.some((card) => matchNamedBy(card.grid.sheetName));
  if (named.size > 0 && !followsOneMatch)
    return earlier.length === 0 && own.some(({ places }) => places.has('match'));
  if (earlier.length === 0) return true;
  if (/super.?over/i.test(sheetName)) return false;
  return (
    /\binn(ing)?s?\b/i.test(sheetName) ||
    own.every((card) => addsKind(card, earlier) || isOtherSide(card, earlier, all))
  );
}

function addsKind(card: Card, earlier: Card[]): boolean {
  const kind = kindOfHeader(card);
  const kinds = earlier.map(kindOfHeader);
  return !kinds.includes(kind) && (kind === 'fielding' || (kind !== 'both' && !kinds.includes('both')));
}

/** The second card of its kind, with none of the first one's players. */
function isOtherSide(card: Card, earlier: Card[], all: Card[]): boolean {
  const isAlike = (other: Card) => kindOfHeader(other) === kindOfHeader(card);
  const [first, ...more] = earlier.filter(isAlike);
  if (!first || more.length > 0) return false;
  const known = playersOf(first, all);
  return !playersOf(card, all).some((name) => known.includes(name));
}

function playersOf(card: Card, all: Card[]): string[] {
  const next = all.find(({ grid, start }) => grid === card.grid && start > card.start);
  return card.grid.rows
    .slice(card.end, next?.start)
    .filter((row) => !couldBeHeading(row))
    .map((row) => lettersOf(row[card.places.get('name') ?? card.places.get('sourceId') ?? 0] ?? ''))
    .filter((name) => name && !/^(extras|total|byes)/.test(name));
}
