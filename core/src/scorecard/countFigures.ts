import { FIGURE_NAMES, type Figures, zeroFigures } from '@fcl/core/cricket/figures';
import type { Scorecard, ScorecardLine } from '@fcl/core/protocol/feed';
import { sumOf } from '@fcl/core/statistics';
import type { Ball, Innings, Recording } from './recording';

const BOWLERS_WICKETS = new Set(['bowled', 'caught', 'caught and bowled', 'lbw', 'stumped', 'hit wicket']);
const NOT_OUT = new Set(['retired hurt', 'retired not out']);
const FIELDERS_CREDIT = new Map<string, keyof Figures>([
  ['caught', 'catches'],
  ['stumped', 'stumpings'],
  ['run out', 'runOuts'],
]);

const isLegal = ({ wides, noBalls }: Ball) => !wides && !noBalls;
export const runsFrom = ({ runs, wides = 0, noBalls = 0, otherExtras = 0 }: Ball) =>
  runs + wides + noBalls + otherExtras;
export const hasFigures = (figures: Figures) => FIGURE_NAMES.some((name) => figures[name] > 0);

/** "4.3" overs is 27 balls. Null when the text is not a number of overs. */
export function oversToBalls(overs: string): number | null {
  const parts = /^(\d+)(?:[.,]([0-5])0*)?$/.exec(overs);
  return parts && 6 * Number(parts[1]) + Number(parts[2] ?? 0);
}

/** Every player's figures in every innings, batters and bowlers in the order that they came on. */
export function scorecardOf(recording: Recording): Scorecard {
  const { status, result, teams, people, innings } = recording;
  const lines = innings.flatMap(({ balls }, index) =>
    [...countInnings(balls)].flatMap(([who, figures]): ScorecardLine | [] => {
      const person = people[who];
      if (!person || !hasFigures(figures)) return [];
      const { side, ...identity } = person;
      return { innings: index + 1, ...identity, team: teams[side], ...figures };
    }),
  );
  return {
    status,
    result,
    lines,
    totals: innings.map((one) => ({ team: teams[one.side], ...totalOf(one) })),
  };
}

export function totalOf({ balls, penaltyRuns }: Innings) {
  return {
    runs: penaltyRuns + sumOf(balls.map(runsFrom)),
    wickets: balls.flatMap(({ wickets = [] }) => wickets).filter(({ kind }) => !NOT_OUT.has(kind)).length,
    balls: balls.filter(isLegal).length,
  };
}

function countInnings(balls: readonly Ball[]): Map<number, Figures> {
  const counted = new Map<number, Figures>();
  const figuresOf = (who: number) => {
    const figures = counted.get(who) ?? zeroFigures();
    counted.set(who, figures);
    return figures;
  };
  for (const ball of balls) {
    countBatting(ball, figuresOf(ball.batter));
    countBowling(ball, figuresOf(ball.bowler));
  }
  // Last, so that an early catch does not move a bowler up the order.
  for (const ball of balls) countFielding(ball, figuresOf);
  return counted;
}

function countBatting({ runs, wasRun, wides }: Ball, batter: Figures): void {
  batter.runs += runs;
  if (!wides) batter.ballsFaced += 1;
  if (runs === 4 && !wasRun) batter.fours += 1;
  if (runs === 6 && !wasRun) batter.sixes += 1;
}

function countBowling(ball: Ball, bowler: Figures): void {
  const { runs, wides = 0, noBalls = 0, wickets = [] } = ball;
  bowler.runsConceded += runs + wides + noBalls;
  bowler.wickets += wickets.filter(({ kind }) => BOWLERS_WICKETS.has(kind)).length;
  if (!isLegal(ball)) return;
  bowler.ballsBowled += 1;
  if (runs === 0) bowler.dotBalls += 1;
}

function countFielding({ bowler, wickets = [] }: Ball, figuresOf: (who: number) => Figures): void {
  for (const { kind, fielders } of wickets) {
    if (kind === 'caught and bowled') figuresOf(bowler).catches += 1;
    const credit = FIELDERS_CREDIT.get(kind);
    if (credit) for (const fielder of fielders) figuresOf(fielder)[credit] += 1;
  }
}
