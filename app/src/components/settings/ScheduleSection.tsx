import { ChipsField } from '@/components/ChipsField';
import { EmptyState } from '@/components/EmptyState';
import { TimeZoneField } from '@/components/league/TimeZoneField';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { Section } from '@/components/Section';
import { formatDay } from '@/format/time';
import { describeSchedule } from '@fcl/core/league/describeSettings';
import { describeUncovered, uncoveredMatches } from '@fcl/core/league/followFixtures';
import { lockReason } from '@fcl/core/league/locks';
import { DEFAULT_PLAN } from '@fcl/core/league/planPeriods';
import type { LeagueSettings } from '@fcl/core/protocol/leagueSettings';
import { MAX_MATCHES_PER_PERIOD, type SchedulePlan, type Span } from '@fcl/core/protocol/schedule';
import { matchesIn } from '@fcl/core/tournament/periods';
import { useState } from 'react';
import { PeriodCard, type PeriodSheetName } from './PeriodCard';
import { PeriodDatesSheet, type PeriodPlace } from './PeriodDatesSheet';
import { SectionPage } from './SectionPage';
import { Setting } from './Setting';
import { SplitPeriodSheet } from './SplitPeriodSheet';
import { type SettingsForm, useSettingsForm } from './useSettingsForm';

const CADENCES = { weekly: 'Weekly', matches: 'By matches', whole: 'Just one' };
const PLAYOFFS = { included: 'Included', merged: 'Merged', leftOut: 'Left out' };
const CADENCE_HINTS = {
  weekly: 'Seven days each, following the fixtures.',
  matches: 'A set number each, following the fixtures.',
  whole: 'One period for the whole tournament.',
};
const PLAYOFF_HINTS = {
  included: 'They are laid out like any other matches.',
  merged: 'They join the last period, so that a few franchises do not decide one alone.',
  leftOut: 'They do not score: the league ends with the group stage.',
};

const SHEETS = { dates: PeriodDatesSheet, split: SplitPeriodSheet };

/** A sheet keeps the schedule that it opened on, so that a change made elsewhere is shown and not undone. */
interface OpenSheet {
  Sheet: (typeof SHEETS)[PeriodSheetName];
  place: PeriodPlace;
  saved: LeagueSettings;
}

function PlanFields({ form }: { form: SettingsForm }) {
  const { plan } = form.values.schedule;
  const savedPlan = form.saved.schedule.plan ?? DEFAULT_PLAN;
  const replan = (change: Partial<SchedulePlan>) =>
    form.set({ schedule: { ...form.saved.schedule, plan: { ...savedPlan, ...plan, ...change } } });
  return (
    <>
      <ChipsField
        label="Generate periods"
        labels={CADENCES}
        value={plan?.cadence}
        hint={plan ? CADENCE_HINTS[plan.cadence] : 'Set by hand. Choosing one of these replaces your edits.'}
        onChange={(cadence) => replan({ cadence, matchesPerPeriod: savedPlan.matchesPerPeriod })}
      />
      {plan?.cadence === 'matches' && (
        <NumberField
          label="Matches in a period"
          min={1}
          max={MAX_MATCHES_PER_PERIOD}
          value={plan.matchesPerPeriod}
          error={form.errors.schedule}
          onChange={(matchesPerPeriod) => replan({ matchesPerPeriod })}
        />
      )}
      {plan && (
        <ChipsField
          label="Play-offs"
          labels={PLAYOFFS}
          value={plan.playoffs}
          hint={PLAYOFF_HINTS[plan.playoffs]}
          onChange={(playoffs) => replan({ playoffs })}
        />
      )}
      {plan?.cadence !== 'matches' && <Notice message={form.errors.schedule} />}
    </>
  );
}

export function ScheduleSection(setup: LeagueSetup) {
  const { league, cricket } = setup;
  const form = useSettingsForm(setup);
  const { schedule, timeZone } = form.preview;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const uncovered = uncoveredMatches(schedule, cricket.matches, league.now);
  const gap =
    uncovered[0] &&
    `${describeUncovered(uncovered.length)} The first is on ${formatDay(uncovered[0].startAt, timeZone)}.`;
  const sizes = schedule.periods.map((period) => matchesIn(period, cricket.matches).length);
  const range = [...new Set([Math.min(...sizes), Math.max(...sizes)])].join(' to ');
  const effect = sizes.length > 0 ? `${describeSchedule(schedule)}. Matches in each: ${range}.` : undefined;
  const zoneHint = lockReason('timeZone', league) ?? 'Periods and midnight waivers keep to this clock.';
  const edit = (periods: Span[], madeFrom?: LeagueSettings) =>
    form.set({ schedule: { plan: null, periods } }, madeFrom);
  const editor = {
    onEdit: edit,
    onOpen: (name: PeriodSheetName, place: PeriodPlace) =>
      setSheet({ Sheet: SHEETS[name], place, saved: form.saved }),
  };

  return (
    <SectionPage form={form} control="schedule" effect={effect}>
      <Setting form={form} name="timeZone" hint={zoneHint}>
        {(control) => <TimeZoneField {...control} />}
      </Setting>
      <Setting form={form} name="schedule">
        {() => <PlanFields form={form} />}
      </Setting>
      <Section title="Periods" hint="In league time, with matches per franchise.">
        <Notice mood="attention" message={gap} />
        {schedule.periods.length === 0 && !gap && (
          <EmptyState
            icon="calendar-outline"
            title="No periods yet"
            hint="They are laid out by themselves once the tournament has fixtures to come."
          />
        )}
        {schedule.periods.map((period, index) => (
          <PeriodCard
            key={index}
            place={{
              period,
              index,
              periods: schedule.periods,
              timeZone,
              now: league.now,
              matches: cricket.matches,
            }}
            setup={setup}
            editor={form.canEdit('schedule') ? editor : undefined}
          />
        ))}
      </Section>
      {sheet && (
        <sheet.Sheet
          place={sheet.place}
          onEdit={(periods) => edit(periods, sheet.saved)}
          onClose={() => setSheet(null)}
        />
      )}
    </SectionPage>
  );
}
