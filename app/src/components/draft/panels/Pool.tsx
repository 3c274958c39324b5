import { useRoom, useView } from '@/components/draft/roomContext';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { SearchBox } from '@/components/SearchBox';
import { Text } from '@/components/Text';
import { ORIGIN_LABELS, ROLE_LABELS } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { searchIndexOf } from '@fcl/core/tournament/searchPlayers';
import { useCallback } from 'react';
import { PoolResults } from './PoolResults';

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
      <PoolResults />
    </>
  );
}

function Search() {
  const { pool, realTeams, filterPool } = useRoom();
  const value = useView(({ filter }) => filter.search);
  const type = useCallback((search: string) => filterPool({ search }), [filterPool]);
  // While the keyboard comes up, so that the first letter does not wait for it.
  const buildIndex = () => void searchIndexOf(pool.players, realTeams);
  return <SearchBox onFocus={buildIndex} grow label="Search players" value={value} onChange={type} />;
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
