import type { Totals } from './figures';

export const CATEGORY_IDS = [
  'runs',
  'strikeRate',
  'boundaries',
  'forties',
  'wickets',
  'dotBalls',
  'economy',
  'threeWicketHauls',
  'dismissals',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export interface Category {
  label: string;
  shortLabel: string;
  definition: string;
  /** The whole value of a counting category, or the numerator of a rate. */
  count: (totals: Totals) => number;
  rate?: { balls: (totals: Totals) => number; perBalls: number; minimumBalls: number };
  lowerIsBetter?: boolean;
}

export const CATEGORIES: Record<CategoryId, Category> = {
  runs: {
    label: 'Runs',
    shortLabel: 'Runs',
    definition: 'Runs scored off the bat.',
    count: (totals) => totals.runs,
  },
  strikeRate: {
    label: 'Strike Rate',
    shortLabel: 'SR',
    definition: 'Runs per 100 balls faced.',
    count: (totals) => totals.runs,
    rate: { balls: (totals) => totals.ballsFaced, perBalls: 100, minimumBalls: 30 },
  },
  boundaries: {
    label: 'Boundaries',
    shortLabel: '4s+6s',
    definition: 'Fours plus sixes.',
    count: (totals) => totals.fours + totals.sixes,
  },
  forties: {
    label: 'Forties',
    shortLabel: '40s',
    definition: 'Innings of 40 runs or more.',
    count: (totals) => totals.forties,
  },
  wickets: {
    label: 'Wickets',
    shortLabel: 'Wkts',
    definition: 'Wickets credited to the bowler.',
    count: (totals) => totals.wickets,
  },
  dotBalls: {
    label: 'Dot Balls',
    shortLabel: 'Dots',
    definition: 'Legal balls with no run off the bat.',
    count: (totals) => totals.dotBalls,
  },
  economy: {
    label: 'Economy',
    shortLabel: 'Econ',
    definition: 'Runs conceded per six balls; lower is better.',
    count: (totals) => totals.runsConceded,
    rate: { balls: (totals) => totals.ballsBowled, perBalls: 6, minimumBalls: 24 },
    lowerIsBetter: true,
  },
  threeWicketHauls: {
    label: '3-Wicket Hauls',
    shortLabel: '3W',
    definition: 'Innings with 3 wickets or more.',
    count: (totals) => totals.threeWicketHauls,
  },
  dismissals: {
    label: 'Dismissals',
    shortLabel: 'Dis',
    definition: 'Catches, stumpings and run-outs.',
    count: (totals) => totals.catches + totals.stumpings + totals.runOuts,
  },
};
