import { Badge } from '@/components/Badge';
import { Column } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { PlayerRow } from '@/components/PlayerRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useServerData } from '@/hooks/useServerData';
import { tournamentPlayersQuery } from '@/services/tournaments';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@fcl/core/cricket/categories';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { listOf } from '@fcl/core/text/phrases';
import { SectionPage } from './SectionPage';
import { SettingSwitch } from './Setting';
import { useSettingsForm } from './useSettingsForm';

const TOP_SHOWN = 10;

function define(id: CategoryId): string {
  const { definition, rate } = CATEGORIES[id];
  return rate ? `${definition} A team needs ${rate.minimumBalls} balls in the period.` : definition;
}

export function ScoringSection(setup: LeagueSetup) {
  const { league, cricket } = setup;
  const form = useSettingsForm(setup);
  const players = useServerData(tournamentPlayersQuery(league.tournament.id));
  const enabled = form.values.enabledCategories;

  const pool =
    players.data?.filter((player) => !league.rules.excludedRealTeamIds.includes(player.realTeamId)) ?? [];
  const savedRanks = new Map(
    rankPlayers(pool, league.rules.enabledCategories).map(({ id, rank }) => [id, rank]),
  );
  const top = rankPlayers(pool, form.preview.enabledCategories).slice(0, TOP_SHOWN);
  const isFixed = pool.some((player) => player.operatorRank !== null) || pool.every((player) => !player.past);
  const leaders = listOf(top.slice(0, 3).map((player) => player.name));

  const toggle = (id: CategoryId, isOn: boolean) =>
    form.set({ enabledCategories: isOn ? [...enabled, id] : enabled.filter((other) => other !== id) });

  return (
    <SectionPage
      form={form}
      control="enabledCategories"
      problem={{ message: form.errors.enabledCategories }}
      effect={leaders && `${leaders} would lead the ranking.`}
    >
      <Column>
        {CATEGORY_IDS.map((id) => (
          <SettingSwitch
            key={id}
            canEdit={form.canEdit('enabledCategories')}
            label={CATEGORIES[id].label}
            hint={define(id)}
            value={enabled.includes(id)}
            onChange={(isOn) => toggle(id, isOn)}
          />
        ))}
      </Column>
      <Loaded query={players}>
        {() => (
          <Section
            title="Top of the ranking"
            hint={
              isFixed
                ? "This tournament's ranking does not come from past figures, so the categories do not move it."
                : 'From past figures in these categories. Auto-picks follow it.'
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
