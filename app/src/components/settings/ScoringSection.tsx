import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/ChipsField';
import { Column } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { PlayerRow } from '@/components/PlayerRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@fcl/core/cricket/categories';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { lockReason } from '@fcl/core/league/locks';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { LINEUP_LOCK_LABELS } from '@fcl/core/protocol/rules/scoringRules';
import { listOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { CategoryWeights } from './CategoryWeights';
import { SectionPage } from './SectionPage';
import { Setting, SettingSwitch } from './Setting';
import { usePlayers } from './usePlayers';
import { useSettingsForm } from './useSettingsForm';

const TOP_SHOWN = 10;
const LOCK_HINTS = {
  match: 'Each player locks when his match starts, so a lineup can change every day.',
  period: 'A lineup stands for a whole period. A change takes effect when the next one starts.',
};

function define(id: CategoryId): string {
  const { definition, rate } = CATEGORIES[id];
  return rate ? `${definition} A team needs ${rate.minimumBalls} balls in the period.` : definition;
}

export function ScoringSection(setup: LeagueSetup) {
  const { league, cricket } = setup;
  const form = useSettingsForm(setup);
  const { query: players, pool } = usePlayers(setup);
  const [isWeighing, setIsWeighing] = useState(Object.keys(league.rules.categoryWeights).length > 0);
  const canEdit = form.canEdit('enabledCategories');
  const categoriesLock = lockReason('enabledCategories', league);
  const isOnlyLineupLockOpen = categoriesLock !== null && lockReason('lineupLock', league) === null;
  const enabled = form.values.enabledCategories;

  const rankBy = ({ enabledCategories, categoryWeights }: LeagueRules) =>
    rankPlayers(pool, enabledCategories, categoryWeights);
  const savedRanks = new Map(rankBy(league.rules).map(({ id, rank }) => [id, rank]));
  const top = rankBy(form.preview).slice(0, TOP_SHOWN);
  const isFixed = pool.some((player) => player.operatorRank !== null) || pool.every((player) => !player.past);
  const leaders = listOf(top.slice(0, 3).map((player) => player.name));

  const toggle = (id: CategoryId, isOn: boolean) =>
    form.set({ enabledCategories: isOn ? [...enabled, id] : enabled.filter((other) => other !== id) });

  return (
    <SectionPage
      form={form}
      control={isOnlyLineupLockOpen ? 'lineupLock' : 'enabledCategories'}
      problem={{ message: form.errors.enabledCategories }}
      effect={
        form.preview.lineupLock !== league.rules.lineupLock
          ? LOCK_HINTS[form.preview.lineupLock]
          : leaders && `${leaders} would lead the ranking.`
      }
    >
      {isOnlyLineupLockOpen && (
        <Notice
          mood="neutral"
          icon="lock-closed-outline"
          message={`Categories and weights: ${categoriesLock}`}
        />
      )}
      <Column>
        {CATEGORY_IDS.map((id) => (
          <SettingSwitch
            key={id}
            canEdit={canEdit}
            label={CATEGORIES[id].label}
            hint={define(id)}
            value={enabled.includes(id)}
            onChange={(isOn) => toggle(id, isOn)}
          />
        ))}
      </Column>
      {canEdit && !isWeighing ? (
        <Button kind="secondary" label="Weight the categories" onPress={() => setIsWeighing(true)} />
      ) : (
        <Setting form={form} name="categoryWeights">
          {() => <CategoryWeights form={form} />}
        </Setting>
      )}
      <Setting form={form} name="lineupLock" hint={LOCK_HINTS[form.preview.lineupLock]}>
        {(control) => <ChipsField {...control} labels={LINEUP_LOCK_LABELS} />}
      </Setting>
      <Loaded query={players}>
        {() => (
          <Section
            title="Top of the ranking"
            hint={
              isFixed
                ? "This tournament's ranking does not come from past figures, so the categories do not move it."
                : 'From past figures in these categories, by their weights. Auto-picks follow it.'
            }
          >
            <Column gap={0}>
              {top.map((player) => {
                const rise = (savedRanks.get(player.id) ?? player.rank) - player.rank;
                return (
                  <PlayerRow
                    key={player.id}
                    player={player}
                    franchise={cricket.realTeams.find(({ id }) => id === player.realTeamId)?.shortCode}
                    trailing={
                      <>
                        {rise !== 0 && (
                          <Badge
                            label={`${rise > 0 ? 'Up' : 'Down'} ${Math.abs(rise)}`}
                            mood={rise > 0 ? 'good' : 'bad'}
                          />
                        )}
                        <Text variant="cardTitle" figures>
                          #{player.rank}
                        </Text>
                      </>
                    }
                  />
                );
              })}
            </Column>
          </Section>
        )}
      </Loaded>
    </SectionPage>
  );
}
