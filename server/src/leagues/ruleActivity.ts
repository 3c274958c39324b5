import { describeChanges, describeOrder } from '@fcl/core/league/describeSettings';
import type { LeagueSettings } from '@fcl/core/protocol/leagueSettings';
import { activityRecorder } from './activity';

type Change = { from: Partial<LeagueSettings>; to: Partial<LeagueSettings>; teamCount: number };

export const recordRuleActivity = activityRecorder('rules', {
  changed: {
    title: 'The commissioner changed the rules',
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
});
