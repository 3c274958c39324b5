import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@fcl/core/cricket/categories';
import type { LeagueSettings, SettingName } from '@fcl/core/protocol/leagueSettings';
import type { Schedule, SchedulePlan } from '@fcl/core/protocol/schedule';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { describeThreshold } from '@fcl/core/trades/veto';
import { isSame, namesIn } from './settings';

export interface SettingNames {
  team(teamId: string): string;
  realTeam(realTeamId: string): string;
  time(instant: number): string;
}
type Wording = SettingNames & { teamCount: number };

export const DRAFT_TYPE_LABELS = { snake: 'Snake', auction: 'Auction' };
export const RTM_STYLE_LABELS = { match: 'Match', finalRaise: 'Final raise' };
export const WAIVER_MODE_LABELS = { midnight: 'At midnight', preMatch: 'Before each match' };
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

function describeCategories(enabled: readonly CategoryId[]): string {
  const off = CATEGORY_IDS.filter((id) => !enabled.includes(id));
  const labels = (ids: readonly CategoryId[]) => listOf(ids.map((id) => CATEGORIES[id].label));
  if (off.length === 0) return 'All nine categories';
  return off.length < enabled.length ? `All but ${labels(off)}` : `Only ${labels(enabled)}`;
}

const SETTINGS: {
  [Name in SettingName]: [label: string, word: (value: LeagueSettings[Name], wording: Wording) => string];
} = {
  name: ['League name', String],
  teamCount: ['Teams', String],
  draftType: ['Draft type', (type) => DRAFT_TYPE_LABELS[type]],
  draftAt: ['Draft date', (instant, { time }) => time(instant)],
  pickSeconds: ['Pick timer', (seconds) => `${seconds} s`],
  rosterSize: ['Roster size', String],
  starters: ['Starters', String],
  order: [
    'Draft order',
    (order, names) => (order ? describeOrder(order, names) : 'Rolled when the draft starts'),
  ],
  schedule: [
    'Schedule',
    (schedule) =>
      describeSchedule(schedule) +
      (schedule.plan ? `, play-offs ${PLAYOFF_WORDS[schedule.plan.playoffs]}` : ''),
  ],
  timeZone: ['League time zone', (zone) => zone.replace(/_/g, ' ')],
  enabledCategories: ['Scoring', describeCategories],
  rtmCards: ['RTM cards per team', String],
  rtmStyle: ['RTM style', (style) => RTM_STYLE_LABELS[style]],
  excludedRealTeamIds: [
    'Excluded franchises',
    (ids, { realTeam }) => listOf(ids.map(realTeam).sort()) || 'None',
  ],
  tradeReviewHours: ['Trade review', (hours) => countOf(hours, 'hour')],
  vetoThreshold: ['Veto threshold', (threshold, { teamCount }) => describeThreshold(threshold, teamCount)],
  tradeDeadlineAt: ['Trade deadline', (instant, { time }) => (instant === null ? 'None' : time(instant))],
  waiverMode: ['Waiver runs', (mode) => WAIVER_MODE_LABELS[mode]],
  faabBudget: ['Waiver budget (FAAB)', String],
};

export const settingLabel = (name: SettingName) => SETTINGS[name][0];

export function describeSetting<Name extends SettingName>(
  name: Name,
  settings: Partial<LeagueSettings>,
  wording: Wording,
): string {
  return SETTINGS[name][1](settings[name] as LeagueSettings[Name], wording);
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
  names: SettingNames,
): string {
  const sentences = namesIn(to).map((name) => {
    const after = describeSetting(name, to, { ...names, teamCount });
    if (name === 'order') return `Draft order${to.order ? ', arranged by hand' : ''}: ${after}.`;
    if (name === 'schedule' && from.schedule && to.schedule)
      return `Schedule: ${after}.${describeEditedPeriods(from.schedule, to.schedule, names)}`;
    const before = describeSetting(name, from, { ...names, teamCount: from.teamCount ?? teamCount });
    return `${settingLabel(name)}: ${after} (was ${before}).`;
  });
  return sentences.join('\n');
}
