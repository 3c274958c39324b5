import { describeChanges, describeOrder } from '@fcl/core/league/describeSettings';
import { id } from '@fcl/core/protocol/fields';
import { leagueSettingsSchema } from '@fcl/core/protocol/leagueSettings';
import { countOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { activityRecorder } from './activity';

const someSettings = leagueSettingsSchema.partial();

export const recordRuleActivity = activityRecorder('rules', {
  changed: {
    title: 'Rules changed',
    details: { from: someSettings, to: someSettings, teamCount: z.int() },
    sentence: (change, names) => describeChanges(change, names),
  },
  orderRolled: {
    title: 'Draft order randomized',
    details: { teamIds: z.array(id), atStart: z.boolean() },
    sentence: ({ teamIds, atStart }, names) =>
      `${atStart ? 'Rolled as the draft started' : 'The commissioner rolled'}: ${describeOrder(teamIds, names)}.`,
  },
  rollLapsed: {
    title: 'Draft order to be rolled again',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `${names.team(teamId)} joined after the last roll, so the order will be rolled again.`,
  },
  renamed: {
    title: 'League renamed',
    details: { formerNameId: id.optional() },
    sentence: ({ formerNameId }, names) =>
      `The commissioner renamed the league.${names.formerly(formerNameId)}`,
  },
  scheduleFollowed: {
    title: 'Fixtures changed',
    details: { count: z.int() },
    sentence: ({ count }) =>
      `The schedule was fitted to the new fixtures and has ${countOf(count, 'period')}.`,
  },
  matchesUncovered: {
    title: 'Fixtures changed',
    details: { count: z.int() },
    sentence: ({ count }) =>
      `The schedule leaves out ${countOf(count, 'match', 'matches')}. The commissioner can mend it in League Settings.`,
  },
});
