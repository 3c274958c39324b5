import { Button } from '@/components/Button';
import { useRoom, useView } from '@/components/draft/roomContext';
import { usePicks, useSuggestedPrices } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { SearchBox } from '@/components/SearchBox';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { narrowPool } from '@fcl/core/draft/narrowPool';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { type ReactNode, useMemo } from 'react';
import { EvenList } from './EvenList';
import { POOL_ROW_HEIGHT, PoolRow } from './PoolRow';

export function Pool() {
  const { pool, openSheet } = useRoom();
  const sortBy = useView(({ filter }) => filter.sortBy);
  const picks = usePicks();
  const prices = useSuggestedPrices();
  const { queue } = useInstructions();
  const changeInstructions = useChangeInstructions();

  const available = useMemo(() => availablePlayers({ picks }, pool), [picks, pool]);
  const renderRow = (player: PoolPlayer) => (
    <PoolRow
      player={player}
      sortBy={sortBy}
      price={prices?.get(player.id)}
      isQueued={queue.includes(player.id)}
      onChangeInstructions={changeInstructions}
    />
  );

  return (
    <>
      <Row>
        <Search />
        <IconButton
          icon="options-outline"
          label="Filter and sort"
          onPress={() => openSheet({ name: 'filters' })}
        />
      </Row>
      <Results available={available} renderRow={renderRow} />
    </>
  );
}

function Search() {
  const { filterPool } = useRoom();
  const value = useView(({ filter }) => filter.search);
  return (
    <SearchBox grow label="Search players" value={value} onChange={(search) => filterPool({ search })} />
  );
}

interface ResultsProps {
  available: PoolPlayer[];
  renderRow: (player: PoolPlayer) => ReactNode;
}

function Results({ available, renderRow }: ResultsProps) {
  const { franchise, filterPool } = useRoom();
  const filter = useView((view) => view.filter);
  const found = narrowPool(available, filter);
  const { role, realTeamId, sortBy } = filter;
  const narrowing = dotted(
    role && `${ROLE_LABELS[role]}s`,
    franchise(realTeamId),
    sortBy && `By ${CATEGORIES[sortBy].label}`,
  );

  return (
    <>
      {narrowing !== '' && (
        <Text variant="caption" tone="accent">
          {narrowing}
        </Text>
      )}
      {found.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Nobody left matches"
          hint="He may be drafted already: see History."
        >
          <Button compact kind="secondary" label="Show everyone" onPress={() => filterPool(NO_FILTER)} />
        </EmptyState>
      )}
      <EvenList items={found} rowHeight={POOL_ROW_HEIGHT} resetKey={filter} renderRow={renderRow} />
    </>
  );
}
