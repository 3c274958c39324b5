import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { useLeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { LeaguePlayerRow } from '@/components/season/LeaguePlayerRow';
import { useLeagueView } from '@/components/season/leagueView';
import { PlayerFilters } from '@/components/season/PlayerFilters';
import { SeasonScreen } from '@/components/season/SeasonScreen';
import { Text } from '@/components/Text';
import { useServerData } from '@/hooks/useServerData';
import type { LeagueTabProps } from '@/navigation/routes';
import { marketQuery } from '@/services/market';
import { leaguePlayersQuery } from '@/services/rosters';
import { space } from '@/theme/tokens';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { EVERY_PLAYER, findPlayers, type PlayerFilter } from '@fcl/core/scoring/findPlayers';
import { memo, useState, useTransition } from 'react';
import { FlatList, StyleSheet } from 'react-native';

export function PlayersScreen({ leagueId }: LeagueTabProps) {
  const [filter, setFilter] = useState(EVERY_PLAYER);
  const [isRefreshing, startRefresh] = useTransition();
  const query = useServerData(leaguePlayersQuery(leagueId));
  const market = useServerData(marketQuery(leagueId)).data;
  const realTeams = useLeagueSetup(leagueId).data?.cricket.realTeams ?? [];

  return (
    <SeasonScreen leagueId={leagueId} surface="light" offersMoves layout="list">
      <Loaded query={query}>
        {(players) => (
          <FlatList
            data={findPlayers(players, realTeams, filter, market)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <FoundPlayer player={item} sortBy={filter.sortBy} />}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={6}
            windowSize={5}
            refreshing={isRefreshing}
            onRefresh={() => startRefresh(async () => void (await query.refetch()))}
            ListHeaderComponent={
              <PlayerFilters
                hasOverseas={players.some(({ origin }) => origin === 'overseas')}
                filter={filter}
                onChange={(change) => setFilter({ ...filter, ...change })}
              />
            }
            ListHeaderComponentStyle={styles.filters}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title="No players match"
                hint="Try fewer letters or other filters."
              >
                <Button
                  label="Clear filters"
                  kind="secondary"
                  compact
                  onPress={() => setFilter(EVERY_PLAYER)}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </SeasonScreen>
  );
}

const FoundPlayer = memo(function FoundPlayer({
  player,
  sortBy,
}: { player: LeaguePlayer } & Pick<PlayerFilter, 'sortBy'>) {
  const { league, teamName } = useLeagueView();
  return (
    <LeaguePlayerRow
      player={player}
      keepsButtonSpace={league.phase === 'season'}
      note={player.teamId ? teamName(player.teamId) : 'Free\u00A0agent'}
    >
      <Column gap={0} style={styles.figure}>
        <Text variant="label" figures>
          {sortBy ? formatCategory(sortBy, player.season) : player.rank}
        </Text>
        <Text variant="caption">{sortBy ? CATEGORIES[sortBy].shortLabel : 'Rank'}</Text>
      </Column>
    </LeaguePlayerRow>
  );
});

const styles = StyleSheet.create({
  filters: { paddingBottom: space.sm },
  figure: { alignItems: 'flex-end' },
});
