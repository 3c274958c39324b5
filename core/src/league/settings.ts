import type { LeagueDetail } from '../protocol/leagues';
import type { LeagueSettings, SettingName } from '../protocol/leagueSettings';
import { CATEGORY_IDS } from '../scoring/categories';
import { resize } from './newLeague';
import { byStart, spanOf } from './periods';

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

/** An order fitted to today's teams: those who have left drop out, and newcomers go last. */
export const fitOrder = (order: readonly string[], teamIds: readonly string[]) =>
  [...new Set([...order, ...teamIds])].filter((id) => teamIds.includes(id));

/** Puts lists in a standard form, so that equal settings compare as equal. */
export function tidySettings<Settings extends Partial<LeagueSettings>>(
  settings: Settings,
  teamIds: readonly string[],
): Settings {
  const { order, enabledCategories, excludedRealTeamIds, schedule } = settings;
  return {
    ...settings,
    ...(order && { order: fitOrder(order, teamIds) }),
    ...(enabledCategories && {
      enabledCategories: CATEGORY_IDS.filter((id) => enabledCategories.includes(id)),
    }),
    ...(excludedRealTeamIds && { excludedRealTeamIds: [...new Set(excludedRealTeamIds)].sort() }),
    ...(schedule && {
      schedule: { plan: schedule.plan, periods: schedule.periods.map(spanOf).sort(byStart) },
    }),
  };
}

export function applyChanges(current: LeagueSettings, changes: Partial<LeagueSettings>): LeagueSettings {
  return { ...current, ...resize(current, changes.teamCount ?? current.teamCount), ...changes };
}
