import { Column } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { usesLoyalty } from '@fcl/core/league/loyalty';
import { poolSize, suggestSizes } from '@fcl/core/league/sizes';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { SectionPage } from './SectionPage';
import { SettingSwitch } from './Setting';
import { useSettingsForm } from './useSettingsForm';

export function ExclusionsSection(setup: LeagueSetup) {
  const { league, cricket } = setup;
  const form = useSettingsForm(setup);
  const { excludedRealTeamIds: excluded, teamCount, rosterSize } = form.preview;

  const pool = poolSize(cricket.realTeams, excluded);
  const needed = teamCount * rosterSize;
  const suggested = suggestSizes(form.preview, cricket.realTeams);
  const backersOf = (ids: (string | null)[]) =>
    listOf(
      league.teams
        .filter((team) => usesLoyalty(league.rules) && ids.includes(team.loyalRealTeamId))
        .map((team) => team.name),
    );
  const effects = [
    `${pool} players for ${needed} spots.`,
    rosterSize !== league.rules.rosterSize && `Rosters shrink to ${rosterSize}.`,
    backersOf(excluded) && `${backersOf(excluded)} must choose another franchise.`,
  ];

  const describe = (id: string, playerCount: number) =>
    [
      `${countOf(playerCount, 'player')} ${excluded.includes(id) ? 'excluded' : 'in the pool'}`,
      backersOf([id]),
    ]
      .filter(Boolean)
      .join(' · backed by ');

  const toggle = (id: string, isIn: boolean) =>
    form.set({ excludedRealTeamIds: isIn ? excluded.filter((other) => other !== id) : [...excluded, id] });
  const shrink = { label: `Rosters of ${suggested.rosterSize}`, onPress: () => form.set(suggested) };

  return (
    <SectionPage
      form={form}
      control="excludedRealTeamIds"
      problem={{
        message: form.errors.excludedRealTeamIds,
        action: suggested.rosterSize < rosterSize ? shrink : undefined,
      }}
      effect={effects.filter(Boolean).join(' ')}
    >
      <StatTiles
        stats={[
          { label: 'In the pool', value: pool },
          { label: 'Spots to fill', value: needed },
          { label: pool < needed ? 'Players short' : 'Free agents', value: Math.abs(pool - needed) },
        ]}
      />
      <Column>
        <Text variant="detail">Switch a franchise off to keep its players out of this league.</Text>
        {cricket.realTeams.map(({ id, name, playerCount }) => (
          <SettingSwitch
            key={id}
            canEdit={form.canEdit('excludedRealTeamIds')}
            label={name}
            hint={describe(id, playerCount)}
            value={!excluded.includes(id)}
            onChange={(isIn) => toggle(id, isIn)}
          />
        ))}
      </Column>
    </SectionPage>
  );
}
