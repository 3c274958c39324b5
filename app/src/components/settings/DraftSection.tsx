import { ChipsField } from '@/components/ChipsField';
import { DateTimeField } from '@/components/DateTimeField';
import {
  DRAFT_TYPE_HINTS,
  PICK_TIMER_HINTS,
  RAISE_HINTS,
  yourTimeHint,
} from '@/components/league/draftHints';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Notice } from '@/components/Notice';
import { StatTiles } from '@/components/StatTiles';
import { useServerData } from '@/hooks/useServerData';
import { draftStateQuery } from '@/services/drafts';
import { likelyDraftMs, pickCount } from '@fcl/core/draft/estimateFinish';
import { paceOf } from '@fcl/core/draft/pace';
import { lockReason } from '@fcl/core/league/locks';
import { roughLength } from '@fcl/core/league/readiness';
import { poolSize, suggestSizes } from '@fcl/core/league/sizes';
import { DRAFT_TYPE_LABELS, RAISE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { SectionPage } from './SectionPage';
import { NumberSetting, Setting } from './Setting';
import { useSettingsForm } from './useSettingsForm';

/** Once the draft has started, its pace is whatever the room last set. */
function usePaceInForce({ league, cricket }: LeagueSetup): LeagueSetup {
  const hasStarted = league.phase !== 'setup';
  const { data } = useServerData({ ...draftStateQuery(league.draftId), enabled: hasStarted });
  const pace = hasStarted && data && paceOf(data.state.rules);
  return { league: { ...league, rules: { ...league.rules, ...pace } }, cricket };
}

export function DraftSection(saved: LeagueSetup) {
  const setup = usePaceInForce(saved);
  const { league, cricket } = setup;
  const form = useSettingsForm(setup);
  const { draftType, draftAt, teamCount, rosterSize, starters, excludedRealTeamIds, timeZone } = form.preview;
  const { rtmCards, raises } = form.preview;
  const canEdit = form.canEdit('draftType');

  const picks = pickCount(form.preview);
  const freeAgents = poolSize(cricket.realTeams, excludedRealTeamIds) - teamCount * rosterSize;
  const length = roughLength(likelyDraftMs(form.preview));
  const suggested = suggestSizes(form.preview, cricket.realTeams);
  const isSuggested = suggested.rosterSize === rosterSize && suggested.starters === starters;
  const timerLock = league.isCommissioner && league.phase === 'drafting' && lockReason('pickSeconds', league);

  return (
    <SectionPage form={form} control="draftType" effect={`${picks} picks, taking about ${length}.`}>
      <StatTiles
        stats={[
          { label: 'Picks', value: picks },
          { label: freeAgents < 0 ? 'Players short' : 'Free agents', value: Math.abs(freeAgents) },
          { label: 'Likely length', value: length },
        ]}
      />
      <Setting form={form} name="draftType" hint={DRAFT_TYPE_HINTS[draftType]}>
        {(control) => <ChipsField {...control} labels={DRAFT_TYPE_LABELS} />}
      </Setting>
      <Setting form={form} name="draftAt" hint={canEdit ? yourTimeHint(draftAt, timeZone) : undefined}>
        {(control) => <DateTimeField {...control} />}
      </Setting>
      <NumberSetting
        form={form}
        name="pickSeconds"
        unit="seconds"
        step={15}
        hint={timerLock || PICK_TIMER_HINTS[draftType]}
      />
      {draftType === 'auction' && (
        <>
          <NumberSetting
            form={form}
            name="bidSeconds"
            unit="seconds"
            step={5}
            hint="Every bid restarts it."
          />
          {rtmCards > 0 && <NumberSetting form={form} name="rtmSeconds" unit="seconds" step={5} />}
          <Setting form={form} name="raises" hint={RAISE_HINTS[raises]}>
            {(control) => <ChipsField {...control} labels={RAISE_LABELS} />}
          </Setting>
        </>
      )}
      <NumberSetting form={form} name="teamCount" unit={`${league.teams.length} joined`} />
      <NumberSetting form={form} name="rosterSize" unit="players a team" />
      <NumberSetting
        form={form}
        name="starters"
        unit={`of ${rosterSize}`}
        hint="Only starters score. Any mix of roles may start."
      />
      {canEdit && !isSuggested && (
        <Notice
          mood="neutral"
          icon="bulb-outline"
          message={`Suggested for ${teamCount} teams: rosters of ${suggested.rosterSize}, with ${suggested.starters} starting.`}
          action={{ label: 'Use', spoken: 'Use the suggested sizes', onPress: () => form.set(suggested) }}
        />
      )}
    </SectionPage>
  );
}
