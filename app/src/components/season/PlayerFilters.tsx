import { Column, Row } from '@/components/Layout';
import { SearchBox } from '@/components/SearchBox';
import { Segments } from '@/components/Segments';
import { categoryChoice, choicesOf, orNone } from '@/format/choices';
import { ORIGIN_LABELS, ROLE_LABELS } from '@/format/cricket';
import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { includedFranchises } from '@fcl/core/league/sizes';
import type { PlayerFilter } from '@fcl/core/scoring/findPlayers';
import { FilterMenu } from './FilterMenu';
import { useLeagueView } from './leagueView';

const OWNERSHIP = [
  { value: false, label: 'All players' },
  { value: true, label: 'Free agents' },
];
const ROLES = orNone('Any role', choicesOf(ROLE_LABELS));
const ORIGINS = orNone('Anywhere', choicesOf(ORIGIN_LABELS));

interface Props {
  hasOverseas: boolean;
  filter: PlayerFilter;
  onChange: (change: Partial<PlayerFilter>) => void;
}

export function PlayerFilters({ hasOverseas, filter, onChange }: Props) {
  const { league, realTeams } = useLeagueView();
  const { excludedRealTeamIds, enabledCategories } = league.rules;
  const franchises = includedFranchises(realTeams, excludedRealTeamIds).map(({ id, shortCode, name }) => ({
    value: id,
    label: shortCode,
    detail: name,
  }));
  const categories = [
    ...enabledCategories.map(categoryChoice),
    ...CATEGORY_IDS.filter((id) => !enabledCategories.includes(id)).map((id) => ({
      ...categoryChoice(id),
      detail: 'Not counted in this league',
    })),
  ];

  return (
    <Column>
      <SearchBox label="Search players" value={filter.search} onChange={(search) => onChange({ search })} />
      <Segments
        label="Players shown"
        choices={OWNERSHIP}
        value={filter.freeAgentsOnly}
        onChange={(freeAgentsOnly) => onChange({ freeAgentsOnly })}
      />
      <Row wrap gap="xs">
        <FilterMenu
          label="Role"
          choices={ROLES}
          value={filter.role}
          onChange={(role) => onChange({ role })}
        />
        <FilterMenu
          label="Team"
          choices={orNone('Any team', franchises)}
          value={filter.realTeamId}
          onChange={(realTeamId) => onChange({ realTeamId })}
        />
        {hasOverseas && (
          <FilterMenu
            label="From"
            choices={ORIGINS}
            value={filter.origin}
            onChange={(origin) => onChange({ origin })}
          />
        )}
        <FilterMenu
          label="Sort"
          choices={[{ value: null, label: 'Rank', detail: 'From before this season' }, ...categories]}
          value={filter.sortBy}
          onChange={(sortBy) => onChange({ sortBy })}
        />
      </Row>
    </Column>
  );
}
