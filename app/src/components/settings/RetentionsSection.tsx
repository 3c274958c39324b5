import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { playerChoice } from '@/format/choices';
import { playerTraits } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { pickCount } from '@fcl/core/draft/estimateFinish';
import { openingMeans } from '@fcl/core/draft/lobby';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { settingLabel } from '@fcl/core/league/describeSettings';
import { usesLoyalty } from '@fcl/core/league/loyalty';
import type { Player } from '@fcl/core/protocol/cricket';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { LeagueTeam } from '@fcl/core/protocol/leagues';
import { describeCost, type Retention } from '@fcl/core/protocol/rules/retentionRules';
import { countOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { RetentionSheet } from './RetentionSheet';
import { SectionPage } from './SectionPage';
import { SettingSwitch } from './Setting';
import { usePlayers } from './usePlayers';
import { useSettingsForm } from './useSettingsForm';

function describeMeans(rules: LeagueRules, teamId: string): string {
  const { budget, openSpots, rtmLeft } = openingMeans(rules, teamId);
  return dotted(
    rules.draftType === 'auction' && `Budget ${budget}`,
    `${openSpots} to draft`,
    usesLoyalty(rules) && countOf(Math.max(0, rtmLeft), 'card'),
  );
}

const byCost = (a: Retention, b: Retention) =>
  (b.price ?? 0) - (a.price ?? 0) || (a.round ?? 0) - (b.round ?? 0);

export function RetentionsSection(setup: LeagueSetup) {
  const { league, cricket } = setup;
  const { query, players, pool } = usePlayers(setup);
  const form = useSettingsForm(setup, players);
  const [addingTo, setAddingTo] = useState<LeagueTeam>();
  const rules = form.preview;
  const { retentions } = rules;
  const canEdit = form.canEdit('retentions');

  const franchiseOf = ({ realTeamId }: Player) =>
    cricket.realTeams.find(({ id }) => id === realTeamId)?.shortCode;
  const choicesFor = ({ loyalRealTeamId }: LeagueTeam) =>
    rankPlayers(pool, rules.enabledCategories, rules.categoryWeights)
      .filter(({ id }) => !retentions.some(({ playerId }) => playerId === id))
      .sort((a, b) => Number(b.realTeamId === loyalRealTeamId) - Number(a.realTeamId === loyalRealTeamId))
      .map((player) => playerChoice(player, franchiseOf(player)));

  function retentionRow(retention: Retention) {
    const player = players?.find(({ id }) => id === retention.playerId);
    const name = player?.name ?? 'A former player';
    const remove = () => form.set({ retentions: retentions.filter((other) => other !== retention) });
    return (
      <GroupRow
        key={retention.playerId}
        title={`${name} ${describeCost(retention)}`}
        detail={player && playerTraits(player, franchiseOf(player))}
        trailing={
          canEdit && (
            <IconButton bare icon="close-outline" label={`Remove ${name}`} means={name} onPress={remove} />
          )
        }
      />
    );
  }

  return (
    <SectionPage
      form={form}
      control="retentions"
      problem={{ message: form.errors.retentions ?? form.errors.retentionsUseRtm }}
      effect={`${retentions.length} retained, leaving ${countOf(pickCount(rules), 'player')} to draft.`}
    >
      <Text variant="detail">
        A retained player is on his team before the draft starts,{' '}
        {rules.draftType === 'auction' ? 'at a price from its budget.' : 'in place of one of its rounds.'}
      </Text>
      {usesLoyalty(rules) && (
        <SettingSwitch
          canEdit={canEdit}
          label={settingLabel('retentionsUseRtm')}
          value={rules.retentionsUseRtm}
          onChange={(retentionsUseRtm) => form.set({ retentionsUseRtm })}
        />
      )}
      <Loaded query={query}>
        {(everyone) => (
          <>
            {league.teams.map((team) => (
              <RowGroup key={team.id}>
                <GroupRow
                  title={team.name}
                  detail={describeMeans(rules, team.id)}
                  trailing={
                    canEdit && (
                      <Button
                        compact
                        kind="secondary"
                        label="Retain"
                        spoken={`Retain a player for ${team.name}`}
                        onPress={() => setAddingTo(team)}
                      />
                    )
                  }
                />
                {retentions
                  .filter(({ teamId }) => teamId === team.id)
                  .sort(byCost)
                  .map(retentionRow)}
              </RowGroup>
            ))}
            {addingTo && canEdit && (
              <RetentionSheet
                team={addingTo}
                rules={rules}
                field={{ teams: league.teams, players: everyone }}
                choices={choicesFor(addingTo)}
                onAdd={(retention) => form.set({ retentions: [...retentions, retention] })}
                onClose={() => setAddingTo(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </SectionPage>
  );
}
