import { FIGURE_NAMES, type Figures, zeroFigures } from '@fcl/core/cricket/figures';
import { MAX_INNINGS } from '@fcl/core/protocol/feed';
import { hasFigures } from './countFigures';
import type { Report } from './judgeReport';

type Line = Report['lines'][number];

/** What a spreadsheet has columns for. */
export interface CardScope {
  figures: (keyof Figures)[];
  hasInnings: boolean;
  hasStatus: boolean;
}

const BOWLING: (keyof Figures)[] = ['wickets', 'ballsBowled'];
const placeOf = ({ innings, key }: Line) => `${innings}:${key}`;

/**
 * Lays a card over what is stored, so that a bowling card leaves the batting, and one innings the other.
 * Gives null when the card speaks for all that is stored.
 */
export function completeLines(
  card: Line[],
  stored: Line[],
  { figures, hasInnings }: CardScope,
): Line[] | null {
  const isWhole =
    figures.includes('runs') &&
    BOWLING.some((name) => figures.includes(name)) &&
    card.some(({ innings }) => innings === 1);
  const rivals = stored.filter((line) => figures.some((name) => line[name] > 0));
  const given = isWhole || hasInnings ? card : inLikelyInnings(card, rivals);
  const givenInnings = new Set(given.map(({ innings }) => innings));
  const blanks = Object.fromEntries(figures.map((name) => [name, 0]));
  const kept = stored.map((line) =>
    isWhole || givenInnings.has(line.innings) ? { ...line, ...blanks } : line,
  );
  if (!kept.some(hasFigures)) return null;

  const lines = new Map(kept.map((line) => [placeOf(line), { ...line }]));
  for (const line of given) {
    const merged = lines.get(placeOf(line)) ?? line;
    for (const name of FIGURE_NAMES) merged[name] = line[name] || merged[name];
    lines.set(placeOf(line), merged);
  }
  const named = new Set(given.map(placeOf));
  return (
    [...lines.values()]
      .filter((line) => hasFigures(line) || named.has(placeOf(line)))
      // With their fields in one order, since a report's print is taken from its JSON.
      .map(({ key, innings, ...given }) => ({ key, innings, ...zeroFigures(), ...given }))
  );
}

/** A card that names no innings revises the one that has its players. With none of them, it is the other side's. */
function inLikelyInnings(card: Line[], rivals: Line[]): Line[] {
  const keys = new Set(card.map(({ key }) => key));
  const revised = rivals.findLast(({ key }) => keys.has(key));
  // A lone line may be a name that was mended.
  if (!revised && (card.length < 2 || rivals.length < 2)) return card;
  const innings =
    revised?.innings ?? Math.min(MAX_INNINGS, Math.max(...rivals.map((line) => line.innings)) + 1);
  return card.map((line) => ({ ...line, innings }));
}
