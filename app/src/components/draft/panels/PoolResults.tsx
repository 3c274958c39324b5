import { Button } from '@/components/Button';
import { useMyBars } from '@/components/draft/houseRules';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useHoldings, useSuggestedPrices } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { EmptyState } from '@/components/EmptyState';
import { narrowPool } from '@fcl/core/draft/narrowPool';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { EvenList, type EvenListProps } from './EvenList';
import { POOL_ROW_HEIGHT, PoolRow } from './PoolRow';

/** The pool's list. What a row says is gathered here, above the search, so that a key does not gather it again. */
export function PoolResults() {
  const sortBy = useView(({ filter }) => filter.sortBy);
  const holdings = useHoldings();
  const bars = useMyBars();
  const prices = useSuggestedPrices();
  const { queue } = useInstructions();
  const changeInstructions = useChangeInstructions();
  return (
    <Found
      isSold={({ id }) => holdings.has(id)}
      renderRow={(player, place) => (
        <PoolRow
          player={player}
          place={place}
          sortBy={sortBy}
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

interface FoundProps extends Pick<EvenListProps<PoolPlayer>, 'renderRow'> {
  isSold: (player: PoolPlayer) => boolean;
}

function Found({ isSold, renderRow }: FoundProps) {
  const { pool, realTeams, filterPool } = useRoom();
  const filter = useView((view) => view.filter);
  const fitting = narrowPool(pool.players, realTeams, filter);
  const sold = filter.search.trim() ? fitting.filter(isSold) : [];
  const found = fitting.filter((player) => !isSold(player)).concat(sold);
  if (found.length > 0)
    return <EvenList items={found} rowHeight={POOL_ROW_HEIGHT} renderRow={renderRow} resetKey={filter} />;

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
