export const FIGURE_NAMES = [
  'runs',
  'ballsFaced',
  'fours',
  'sixes',
  'wickets',
  'ballsBowled',
  'runsConceded',
  'dotBalls',
  'catches',
  'stumpings',
  'runOuts',
] as const;
export const TOTAL_NAMES = [...FIGURE_NAMES, 'forties', 'threeWicketHauls'] as const;

/** What one player did in one innings of a match. */
export type Figures = Record<(typeof FIGURE_NAMES)[number], number>;
/** Figures summed over innings, with the counts that a sum alone cannot give. */
export type Totals = Record<(typeof TOTAL_NAMES)[number], number>;

export function zeroFigures(): Figures {
  return {
    runs: 0,
    ballsFaced: 0,
    fours: 0,
    sixes: 0,
    wickets: 0,
    ballsBowled: 0,
    runsConceded: 0,
    dotBalls: 0,
    catches: 0,
    stumpings: 0,
    runOuts: 0,
  };
}

export function inningsTotals(innings: Figures): Totals {
  return { ...innings, forties: Number(innings.runs >= 40), threeWicketHauls: Number(innings.wickets >= 3) };
}

export function sumTotals(parts: Iterable<Totals>): Totals {
  const sum = inningsTotals(zeroFigures());
  for (const part of parts) for (const name of TOTAL_NAMES) sum[name] += part[name];
  return sum;
}
