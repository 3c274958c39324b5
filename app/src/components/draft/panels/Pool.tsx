import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { CATEGORIES } from '@fcl/core/scoring/categories';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { ROLE_LABELS } from '../../../format/cricket';
import { NO_FILTER } from '../../../stores/draftView';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { SearchBox } from '../../SearchBox';
import { Line } from '../Line';
import { useRoom, useView } from '../roomContext';
import { usePicks, useSuggestedPrices } from '../selectors';
import { useChangeInstructions, useInstructions } from '../useInstructions';
import { dotted } from '../wording';
import { narrowPool } from './narrowPool';
import { PoolRow } from './PoolRow';

export function Pool() {
  const { pool, franchise, filterPool, openSheet } = useRoom();
  const filter = useView((view) => view.filter);
  const picks = usePicks();
  const prices = useSuggestedPrices();
  const { queue } = useInstructions();
  const changeInstructions = useChangeInstructions();
  const list = useRef<FlashListRef<PoolPlayer>>(null);

  const available = useMemo(() => availablePlayers({ picks }, pool), [picks, pool]);
  const found = useMemo(() => narrowPool(available, filter), [available, filter]);
  const { search, role, realTeamId, sortBy } = filter;
  const narrowing = dotted(
    role && `${ROLE_LABELS[role]}s`,
    franchise(realTeamId),
    sortBy && `By ${CATEGORIES[sortBy].label}`,
  );
  useEffect(() => list.current?.scrollToTop(), [filter]);

  return (
    <>
      <Row>
        <SearchBox
          grow
          label="Search players"
          value={search}
          onChange={(text) => filterPool({ search: text })}
        />
        <IconButton
          icon="options-outline"
          label="Filter and sort"
          onPress={() => openSheet({ name: 'filters' })}
        />
      </Row>
      {narrowing !== '' && (
        <Line variant="caption" tone="accent">
          {narrowing}
        </Line>
      )}
      <FlashList
        ref={list}
        data={found}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PoolRow
            player={item}
            sortBy={sortBy}
            price={prices?.get(item.id)}
            isQueued={queue.includes(item.id)}
            onChangeInstructions={changeInstructions}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="Nobody left matches"
            hint="He may be drafted already: see History."
          >
            <Button compact kind="secondary" label="Show everyone" onPress={() => filterPool(NO_FILTER)} />
          </EmptyState>
        }
      />
    </>
  );
}
