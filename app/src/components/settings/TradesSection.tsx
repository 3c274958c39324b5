import { ChipsField } from '@/components/ChipsField';
import { DateTimeField } from '@/components/DateTimeField';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { formatTime } from '@/format/time';
import { WAIVER_MODE_LABELS } from '@fcl/core/protocol/rules/seasonRules';
import { countOf } from '@fcl/core/text/phrases';
import { MINUTE } from '@fcl/core/time';
import { leagueMidnight } from '@fcl/core/tournament/leagueTime';
import { isCovered } from '@fcl/core/tournament/periods';
import { describeThreshold, vetoesNeeded, voterCount } from '@fcl/core/trades/veto';
import { RUN_BEFORE_MATCH_MS } from '@fcl/core/waivers/runTimes';
import { SectionPage } from './SectionPage';
import { NumberSetting, Setting } from './Setting';
import { type SettingsForm, useSettingsForm } from './useSettingsForm';

function VetoSetting({ form }: { form: SettingsForm }) {
  const { vetoThreshold, teamCount } = form.preview;
  const voters = voterCount(teamCount);
  const needed = vetoesNeeded(vetoThreshold, teamCount);
  const choices = Array.from({ length: voters }, (_, index) => {
    const share = (index + 1) / voters;
    return { value: share, label: describeThreshold(share, teamCount) };
  });
  const who = needed === 1 ? 'Any one rival can block a trade' : `It takes ${needed} rivals to block a trade`;
  return (
    <Setting
      form={form}
      name="vetoThreshold"
      hint={`${who}. Its two sides cannot vote, and silence is consent.`}
    >
      {(control) => <SelectField {...control} choices={choices} value={needed / voters} />}
    </Setting>
  );
}

function DeadlineSetting({ form, league, cricket }: LeagueSetup & { form: SettingsForm }) {
  const { tradeDeadlineAt, timeZone, draftAt } = form.preview;
  const left = cricket.matches.filter(
    (match) => match.startAt >= (tradeDeadlineAt ?? 0) && isCovered(league.periods, match),
  );
  const hint =
    tradeDeadlineAt === null
      ? 'Teams can trade until the league ends.'
      : `No new trades for the last ${countOf(left.length, 'match', 'matches')}.`;
  const weekAfterDraft = leagueMidnight(Math.max(draftAt, league.now), timeZone, 7);
  const suggested = Math.max(league.periods.at(-1)?.startAt ?? 0, weekAfterDraft);
  return (
    <Setting form={form} name="tradeDeadlineAt" hint={hint}>
      {({ label, value, error, onChange }) => (
        <>
          <SwitchRow
            label={label}
            hint={hint}
            value={value !== null}
            onChange={(isOn) => onChange(isOn ? suggested : null)}
          />
          {value !== null && (
            <DateTimeField
              label="Trades close (league time)"
              value={value}
              error={error}
              timeZone={timeZone}
              onChange={onChange}
            />
          )}
        </>
      )}
    </Setting>
  );
}

export function TradesSection(setup: LeagueSetup) {
  const form = useSettingsForm(setup);
  const { tradeReviewHours, waiverMode, timeZone } = form.preview;
  const midnight = formatTime(leagueMidnight(setup.league.now, timeZone, 1));
  const waiverHints = {
    midnight: `Claims are decided each night at 00:00 league time${midnight === '00:00' ? '' : `, ${midnight} for you`}.`,
    preMatch: `Claims are decided ${RUN_BEFORE_MATCH_MS / MINUTE} minutes before each match.`,
  };

  return (
    <SectionPage form={form} control="vetoThreshold">
      <NumberSetting
        form={form}
        name="tradeReviewHours"
        unit="hours"
        hint={`An accepted trade waits ${countOf(tradeReviewHours, 'hour')} for votes before its players move.`}
      />
      <VetoSetting form={form} />
      <DeadlineSetting form={form} {...setup} />
      <Setting form={form} name="waiverMode" hint={waiverHints[waiverMode]}>
        {(control) => <ChipsField {...control} labels={WAIVER_MODE_LABELS} />}
      </Setting>
      <NumberSetting
        form={form}
        name="faabBudget"
        unit="a team"
        step={10}
        hint="Spent on blind bids for free agents, over the whole season."
      />
    </SectionPage>
  );
}
