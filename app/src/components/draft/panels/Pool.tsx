import { Button } from '@/components/Button';
import { useMyBars } from '@/components/draft/houseRules';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useHoldings, useSuggestedPrices } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { SearchBox } from '@/components/SearchBox';
import { Text } from '@/components/Text';
import { ORIGIN_LABELS, ROLE_LABELS } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { narrowPool } from '@fcl/core/draft/narrowPool';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { searchIndexOf } from '@fcl/core/tournament/searchPlayers';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { POOL_ROW_HEIGHT, PoolRow } from './PoolRow';

const STAYS_PUT = { disabled: true };

export function Pool() {
  const { openSheet } = useRoom();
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
      <Narrowing />
      <Results />
    </>
  );
}

function Search() {
  const { pool, realTeams, filterPool } = useRoom();
  const value = useView(({ filter }) => filter.search);
  // While the keyboard comes up, so that the first letter does not wait for it.
  const buildIndex = () => void searchIndexOf(pool.players, realTeams);
  return (
    <SearchBox
      onFocus={buildIndex}
      grow
      label="Search players"
      value={value}
      onChange={(search) => filterPool({ search })}
    />
  );
}

function Narrowing() {
  const { franchise } = useRoom();
  const narrowing = useView(({ filter: { role, realTeamId, origin, sortBy } }) =>
    dotted(
      role && `${ROLE_LABELS[role]}s`,
      origin && ORIGIN_LABELS[origin],
      franchise(realTeamId),
      sortBy && `By ${CATEGORIES[sortBy].label}`,
    ),
  );
  return narrowing === '' ? null : (
    <Text variant="caption" tone="accent">
      {narrowing}
    </Text>
  );
}

function Results() {
  const { pool, realTeams, filterPool } = useRoom();
  const filter = useView((view) => view.filter);
  const holdings = useHoldings();
  const bars = useMyBars();
  const prices = useSuggestedPrices();
  const { queue } = useInstructions();
  const changeInstructions = useChangeInstructions();
  const list = useRef<FlashListRef<PoolPlayer>>(null);
  useEffect(() => {
    // Scrolling makes a browser lay the page out, so a list that is at its top is left alone.
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const fitting = narrowPool(pool.players, realTeams, filter);
  const sold = filter.search.trim() ? fitting.filter(({ id }) => holdings.has(id)) : [];
  const found = [...fitting.filter(({ id }) => !holdings.has(id)), ...sold];

  if (found.length === 0) {
    const hidden = narrowPool(pool.players, realTeams, { ...NO_FILTER, search: filter.search }).length;
    const hint =
      hidden > 0
        ? `Your filter hides ${countOf(hidden, 'player')}.`
        : 'Nobody in this draft has that name. Check the spelling.';
    return (
      <EmptyState icon="search-outline" title="Nobody left matches" hint={hint}>
        <Button compact kind="secondary" label="Show everyone" onPress={() => filterPool(NO_FILTER)} />
      </EmptyState>
    );
  }
  return (
    // Without a key for each player, a search refills the rows in place.
    <FlashList
      ref={list}
      tabIndex={0}
      data={found}
      drawDistance={POOL_ROW_HEIGHT}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_PUT}
      renderItem={({ item: player, index }) => (
        <PoolRow
          player={player}
          place={index}
          sortBy={filter.sortBy}
          price={prices?.get(player.id)}
          holding={holdings.get(player.id)}
          barredBy={bars.rules.get(player.id)}
          isQueued={queue.includes(player.id)}
          onChangeInstructions={changeInstructions}
        />
      )}
    />
  );
}
