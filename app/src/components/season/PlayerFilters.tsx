import { roleSchema } from '@fcl/core/protocol/cricket';
import type { PlayerFilter } from '@fcl/core/rosters/findPlayers';
import { CATEGORIES } from '@fcl/core/scoring/categories';
import { ROLE_LABELS } from '../../format/cricket';
import { Column, Row } from '../Layout';
import { SearchBox } from '../SearchBox';
import { Segments } from '../Segments';
import { FilterMenu } from './FilterMenu';
import { useLeagueView } from './leagueView';

const OWNERSHIP = [
  { value: false, label: 'All players' },
  { value: true, label: 'Free agents' },
];
const ROLES = [
  { value: null, label: 'Any role' },
  ...roleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] })),
];

interface Props {
  filter: PlayerFilter;
  onChange: (change: Partial<PlayerFilter>) => void;
}

export function PlayerFilters({ filter, onChange }: Props) {
  const { league, realTeams } = useLeagueView();
  const { excludedRealTeamIds, enabledCategories } = league.rules;
  const franchises = realTeams
    .filter(({ id }) => !excludedRealTeamIds.includes(id))
    .map(({ id, shortCode, name }) => ({ value: id, label: shortCode, detail: name }));
  const categories = enabledCategories.map((category) => ({
    value: category,
    label: CATEGORIES[category].label,
  }));

  return (
    <Column>
      <SearchBox label="Search players" value={filter.search} onChange={(search) => onChange({ search })} />
      <Segments
        label="Players shown"
        choices={OWNERSHIP}
        value={filter.freeAgentsOnly}
        onChange={(freeAgentsOnly) => onChange({ freeAgentsOnly })}
      />
      <Row>
        <FilterMenu
          label="Role"
          choices={ROLES}
          value={filter.role}
          onChange={(role) => onChange({ role })}
        />
        <FilterMenu
          label="Team"
          choices={[{ value: null, label: 'Any team' }, ...franchises]}
          value={filter.realTeamId}
          onChange={(realTeamId) => onChange({ realTeamId })}
        />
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
