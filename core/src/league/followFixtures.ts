import type { Schedule, SchedulePlan, Span } from '@fcl/core/protocol/schedule';
import { countOf } from '@fcl/core/text/phrases';
import { type Fixture, hasBegun, isCovered, matchesIn } from '@fcl/core/tournament/periods';
import { mergeWithNext } from './editPeriods';
import { type Calendar, planPeriods } from './planPeriods';

const isLeftOut = (plan: SchedulePlan | null, match: Fixture) =>
  match.isPlayoff && plan?.playoffs === 'leftOut';

type LeagueCalendar = Calendar & { draftEndedAt: number | null };

/** A first fixture list, or a match put off past the last period, may come late: plan from before play began. */
function planningTime(
  plan: SchedulePlan,
  last: Span | undefined,
  { matches, now, draftEndedAt }: LeagueCalendar,
): number {
  if (!last) return draftEndedAt ?? now;
  const beyond = matches.filter((match) => match.startAt >= last.endAt && !isLeftOut(plan, match));
  return Math.min(now, ...beyond.map(({ startAt }) => startAt - 1));
}

/** Lays the periods out again. Matches that the plan gives no period of their own lengthen the last one begun. */
export function followFixtures(
  plan: SchedulePlan,
  current: readonly Span[],
  calendar: LeagueCalendar,
): Span[] {
  const last = current.at(-1);
  const planned = planPeriods(plan, current, { ...calendar, now: planningTime(plan, last, calendar) });
  const [added, ...more] = planned.slice(current.length);
  if (!added || more.length > 0 || !last || !hasBegun(last, calendar.now)) return planned;
  const leftOut = matchesIn({ startAt: last.endAt, endAt: added.startAt }, calendar.matches);
  const arePlayoffs = matchesIn(added, calendar.matches).every((match) => match.isPlayoff);
  const belongsToLast = plan.cadence === 'whole' || (plan.playoffs === 'merged' && arePlayoffs);
  return belongsToLast && leftOut.length === 0 ? mergeWithNext(planned, current.length - 1) : planned;
}

/** Matches still to come that no period holds, other than play-offs that were left out on purpose. */
export function uncoveredMatches<M extends Fixture>(
  { plan, periods }: Schedule,
  matches: readonly M[],
  now: number,
): M[] {
  return matches.filter(
    (match) => match.startAt > now && !isLeftOut(plan, match) && !isCovered(periods, match),
  );
}

export const describeUncovered = (count: number) =>
  count > 0 ? `${countOf(count, 'match is', 'matches are')} in no period and will not score.` : null;
