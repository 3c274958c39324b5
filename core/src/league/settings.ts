import { RULES } from '@fcl/core/protocol/leagueRules';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { LeagueSettings, SettingName } from '@fcl/core/protocol/leagueSettings';
import type { Rules } from '@fcl/core/protocol/rules/declare';
import { byStart, spanOf } from '@fcl/core/tournament/periods';
import { resize } from './newLeague';
import { type Calendar, planPeriods } from './planPeriods';

type Source = Pick<LeagueDetail, 'name' | 'rules' | 'orderSource' | 'periods' | 'schedulePlan'> & {
  teams: readonly { id: string }[];
};

/** Everything that the commissioner can set, in one object. */
export function settingsOf({
  name,
  rules,
  teams,
  orderSource,
  periods,
  schedulePlan,
}: Source): LeagueSettings {
  return {
    ...rules,
    name,
    order: orderSource === 'pending' ? null : teams.map((team) => team.id),
    schedule: { plan: schedulePlan, periods: periods.map(spanOf) },
  };
}

export const namesIn = (settings: Partial<LeagueSettings>) => Object.keys(settings) as SettingName[];
export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export function pickSettings(settings: Partial<LeagueSettings>, names: readonly SettingName[]) {
  return Object.fromEntries(names.map((name) => [name, settings[name]])) as Partial<LeagueSettings>;
}

/** The settings in `after` that differ from `before`, with both values. */
export function differences(before: Partial<LeagueSettings>, after: Partial<LeagueSettings>) {
  const changed = namesIn(after).filter((name) => !isSame(before[name], after[name]));
  return { from: pickSettings(before, changed), to: pickSettings(after, changed) };
}

/** Fits an order to today's teams: those who have left drop out, and newcomers go last. */
export function fitOrder(settings: Partial<LeagueSettings>, teams: Source['teams']): Partial<LeagueSettings> {
  if (!settings.order) return settings;
  const teamIds = teams.map((team) => team.id);
  return {
    ...settings,
    order: [...new Set([...settings.order, ...teamIds])].filter((id) => teamIds.includes(id)),
  };
}

/** Puts lists in a standard order, so that equal settings compare as equal. */
export function tidySettings(settings: Partial<LeagueSettings>): Partial<LeagueSettings> {
  const { schedule } = settings;
  const rules: Partial<Rules> = RULES;
  const tidied = Object.entries(settings).map(([name, value]) => [name, rules[name]?.tidy?.(value) ?? value]);
  return {
    ...Object.fromEntries(tidied),
    ...(schedule && {
      schedule: { plan: schedule.plan, periods: schedule.periods.map(spanOf).sort(byStart) },
    }),
  };
}

/** The settings after some changes, with what follows from them: the default veto threshold and planned periods. */
export function applyChanges(
  current: LeagueSettings,
  changes: Partial<LeagueSettings>,
  { matches, now }: Omit<Calendar, 'timeZone'>,
): LeagueSettings {
  const next = {
    ...current,
    ...resize(current, changes.teamCount ?? current.teamCount),
    ...tidySettings(changes),
  };
  const { schedule, timeZone } = next;
  const isUntouched = timeZone === current.timeZone && isSame(schedule.plan, current.schedule.plan);
  if (!schedule.plan) return next;
  if (isUntouched) return { ...next, schedule: current.schedule };
  const periods = planPeriods(schedule.plan, current.schedule.periods, { matches, timeZone, now });
  return { ...next, schedule: { plan: schedule.plan, periods } };
}
