import { describeChanges, describeOrder } from '@fcl/core/league/describeSettings';
import type { LeagueSettings } from '@fcl/core/protocol/leagueSettings';
import { countOf } from '@fcl/core/text/phrases';
import { activityRecorder } from './activity';

type Change = { from: Partial<LeagueSettings>; to: Partial<LeagueSettings>; teamCount: number };

export const recordRuleActivity = activityRecorder('rules', {
  changed: {
    title: 'Rules changed',
    sentence: (change: Change, names) => describeChanges(change, names),
  },
  orderRolled: {
    title: 'Draft order randomized',
    sentence: ({ teamIds, atStart }: { teamIds: string[]; atStart: boolean }, names) =>
      `${atStart ? 'Rolled as the draft started' : 'The commissioner rolled'}: ${describeOrder(teamIds, names)}.`,
  },
  rollLapsed: {
    title: 'Draft order to be rolled again',
    sentence: ({ teamId }: { teamId: string }, names) =>
      `${names.team(teamId)} joined after the last roll, so the order will be rolled again.`,
  },
  renamed: { title: 'League renamed', sentence: () => 'The commissioner renamed the league.' },
  scheduleFollowed: {
    title: 'Fixtures changed',
    sentence: ({ count }: { count: number }) =>
      `The schedule was fitted to the new fixtures and has ${countOf(count, 'period')}.`,
  },
  matchesUncovered: {
    title: 'Fixtures changed',
    sentence: ({ count }: { count: number }) =>
      `The schedule leaves out ${countOf(count, 'match', 'matches')}. The commissioner can mend it in League Settings.`,
  },
});
