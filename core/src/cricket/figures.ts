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

const ZERO_TOTALS = inningsTotals(zeroFigures());

// Spelled out because it runs for every league on every ball, and a loop over the names is several times slower.
export function sumTotals(parts: Iterable<Totals>): Totals {
  const sum = { ...ZERO_TOTALS };
  for (const part of parts) {
    sum.runs += part.runs;
    sum.ballsFaced += part.ballsFaced;
    sum.fours += part.fours;
    sum.sixes += part.sixes;
    sum.wickets += part.wickets;
    sum.ballsBowled += part.ballsBowled;
    sum.runsConceded += part.runsConceded;
    sum.dotBalls += part.dotBalls;
    sum.catches += part.catches;
    sum.stumpings += part.stumpings;
    sum.runOuts += part.runOuts;
    sum.forties += part.forties;
    sum.threeWicketHauls += part.threeWicketHauls;
  }
  return sum;
}
