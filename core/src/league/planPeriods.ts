import { MAX_PERIODS, type SchedulePlan, type Span } from '@fcl/core/protocol/schedule';
import { leagueMidnight } from '@fcl/core/tournament/leagueTime';
import { byStart, type Fixture, hasBegun, spanOf } from '@fcl/core/tournament/periods';

export const DEFAULT_PLAN: SchedulePlan = { cadence: 'weekly', matchesPerPeriod: 10, playoffs: 'merged' };

export interface Calendar {
  matches: readonly Fixture[];
  timeZone: string;
  now: number;
}

/** The league midnight before a match, or the match's own start if `after` is on the same date. */
export function boundaryBefore(startAt: number, after: number, timeZone: string): number {
  const midnight = leagueMidnight(startAt, timeZone);
  return midnight > after ? midnight : startAt;
}

/** A week with no match stays with the period before it. */
function weeklyCuts(from: number, starts: readonly number[], timeZone: string): number[] {
  const weeks = new Set<number>();
  let [week, nextWeek] = [from, leagueMidnight(from, timeZone, 7)];
  for (const startAt of starts) {
    while (nextWeek <= startAt) [week, nextWeek] = [nextWeek, leagueMidnight(nextWeek, timeZone, 7)];
    weeks.add(week);
  }
  return [...weeks].slice(1);
}

/** Matches that start together cannot be parted, so a period may take more than `size`. */
function countedCuts(size: number, starts: readonly number[], timeZone: string): number[] {
  const cuts: number[] = [];
  let [taken, previous] = [0, 0];
  for (const startAt of starts) {
    if (taken >= size && startAt > previous) {
      cuts.push(boundaryBefore(startAt, previous, timeZone));
      taken = 0;
    }
    [taken, previous] = [taken + 1, startAt];
  }
  return cuts;
}

function cutsFor(plan: SchedulePlan, from: number, matches: readonly Fixture[], timeZone: string): number[] {
  const starts = matches
    .filter((match) => plan.playoffs === 'included' || !match.isPlayoff)
    .map((match) => match.startAt);
  if (plan.cadence === 'weekly') return weeklyCuts(from, starts, timeZone);
  return plan.cadence === 'matches' ? countedCuts(plan.matchesPerPeriod, starts, timeZone) : [];
}

/** Keeps the periods that have begun, and lays out the matches after them by the plan. */
export function planPeriods(
  plan: SchedulePlan,
  current: readonly Span[],
  { matches, timeZone, now }: Calendar,
): Span[] {
  const begun = current.filter((period) => hasBegun(period, now)).map(spanOf);
  const begunEnd = begun.at(-1)?.endAt ?? 0;
  const ahead = matches.filter(({ startAt }) => startAt > now && startAt >= begunEnd).sort(byStart);
  const wanted = ahead.filter((match) => plan.playoffs !== 'leftOut' || !match.isPlayoff);
  const [first, last] = [wanted[0], wanted.at(-1)];
  if (!first || !last) return begun;

  const from = begunEnd > now ? begunEnd : boundaryBefore(first.startAt, now, timeZone);
  const firstLeftOut = ahead.find(({ startAt }) => startAt > last.startAt);
  const to = Math.min(leagueMidnight(last.startAt, timeZone, 1), firstLeftOut?.startAt ?? Infinity);
  const starts = [from, ...cutsFor(plan, from, wanted, timeZone)].slice(0, MAX_PERIODS - begun.length);
  return [...begun, ...starts.map((startAt, index) => ({ startAt, endAt: starts[index + 1] ?? to }))];
}
