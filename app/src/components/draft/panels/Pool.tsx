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
import { countOf } from '@fcl/core/text/phrases';
import { NO_FILTER, type PoolFilter } from '@fcl/core/tournament/poolFilter';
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
  const renderRow = (player: PoolPlayer, place: number) => (
    <PoolRow
      player={player}
      place={place}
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
  renderRow: (player: PoolPlayer, place: number) => ReactNode;
}

function Results({ available, renderRow }: ResultsProps) {
  const { pool, franchise, filterPool } = useRoom();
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
          hint={explainEmpty(pool.players, available, filter)}
        >
          <Button compact kind="secondary" label="Show everyone" onPress={() => filterPool(NO_FILTER)} />
        </EmptyState>
      )}
      <EvenList
        items={found}
        rowHeight={POOL_ROW_HEIGHT}
        resetKey={filter}
        renderRow={(player) => renderRow(player, found.indexOf(player))}
      />
    </>
  );
}

function explainEmpty(everyone: readonly PoolPlayer[], available: PoolPlayer[], filter: PoolFilter): string {
  const unfiltered = { ...NO_FILTER, search: filter.search };
  const hidden = narrowPool(available, unfiltered).length;
  if (hidden > 0) return `Your filter hides ${countOf(hidden, 'player')}.`;
  return narrowPool([...everyone], unfiltered).length > 0
    ? 'He is drafted already: see History.'
    : 'Nobody in this draft has that name. Check the spelling.';
}
