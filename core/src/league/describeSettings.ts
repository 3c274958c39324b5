import { RULES } from '@fcl/core/protocol/leagueRules';
import type { LeagueSettings, SettingName } from '@fcl/core/protocol/leagueSettings';
import type { Rule, Wording } from '@fcl/core/protocol/rules/declare';
import type { Schedule, SchedulePlan } from '@fcl/core/protocol/schedule';
import { countOf } from '@fcl/core/text/phrases';
import { describeThreshold } from '@fcl/core/trades/veto';
import { isSame, namesIn } from './settings';

export type SettingNames = Omit<Wording, 'votes'>;

const PLAYOFF_WORDS = { included: 'included', merged: 'in the last period', leftOut: 'left out' };
const PERIODS_SPELLED_OUT = 4;

export const describeOrder = (teamIds: readonly string[], names: Pick<SettingNames, 'team'>) =>
  teamIds.map((teamId, index) => `${index + 1}. ${names.team(teamId)}`).join(', ');

function describeCadence(plan: SchedulePlan | null): string {
  if (!plan) return 'set by hand';
  if (plan.cadence === 'matches') return `every ${countOf(plan.matchesPerPeriod, 'match', 'matches')}`;
  return plan.cadence === 'weekly' ? 'weekly' : 'the whole tournament';
}

export const describeSchedule = ({ plan, periods }: Schedule) =>
  `${countOf(periods.length, 'period')}, ${describeCadence(plan)}`;

const SETTINGS: {
  [Name in SettingName]: Pick<Rule<never, LeagueSettings[Name]>, 'label' | 'word' | 'wordChange'>;
} = {
  ...RULES,
  name: { label: 'League name', word: String },
  order: {
    label: 'Draft order',
    word: (order, names) => (order ? describeOrder(order, names) : 'Rolled when the draft starts'),
    wordChange: (_, order, names) =>
      `Draft order${order ? ', arranged by hand' : ''}: ${SETTINGS.order.word(order, names)}.`,
  },
  schedule: {
    label: 'Schedule',
    word: (schedule) =>
      describeSchedule(schedule) +
      (schedule.plan ? `, play-offs ${PLAYOFF_WORDS[schedule.plan.playoffs]}` : ''),
    wordChange: (from, to, names) =>
      `Schedule: ${SETTINGS.schedule.word(to, names)}.${describeEditedPeriods(from, to, names)}`,
  },
};

export const settingLabel = (name: SettingName) => SETTINGS[name].label;

const wordingOf = <Names extends SettingNames>(names: Names, teamCount: number) => ({
  ...names,
  votes: (threshold: number) => describeThreshold(threshold, teamCount),
});

export function describeSetting<Name extends SettingName>(
  name: Name,
  settings: Partial<LeagueSettings>,
  names: SettingNames & { teamCount: number },
): string {
  return SETTINGS[name].word(settings[name] as LeagueSettings[Name], wordingOf(names, names.teamCount));
}

function describeEditedPeriods(from: Schedule, to: Schedule, { time }: SettingNames): string {
  const edited = to.periods.flatMap((period, index) =>
    from.periods.some((earlier) => isSame(earlier, period))
      ? []
      : ` Period ${index + 1} runs from ${time(period.startAt)} to ${time(period.endAt)}.`,
  );
  return edited.length <= PERIODS_SPELLED_OUT ? edited.join('') : '';
}

/** A line for each setting that changed. `teamCount` is the count after the change. */
export function describeChanges(
  { from, to, teamCount }: { from: Partial<LeagueSettings>; to: Partial<LeagueSettings>; teamCount: number },
  names: SettingNames & { player(playerId: string): string },
): string {
  function describeChange<Name extends SettingName>(name: Name): string {
    const { label, word, wordChange } = SETTINGS[name];
    const [before, after] = [from[name] as LeagueSettings[Name], to[name] as LeagueSettings[Name]];
    const [then, now] = [wordingOf(names, from.teamCount ?? teamCount), wordingOf(names, teamCount)];
    return wordChange?.(before, after, now) ?? `${label}: ${word(after, now)} (was ${word(before, then)}).`;
  }
  return namesIn(to).map(describeChange).join('\n');
}
