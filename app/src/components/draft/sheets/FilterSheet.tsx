import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useRules } from '@/components/draft/selectors';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { SelectField } from '@/components/SelectField';
import { categoryChoice, choicesOf, namedChoice, orNone } from '@/format/choices';
import { ORIGIN_LABELS, ROLE_LABELS } from '@/format/cricket';
import { NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { RoomSheet } from './RoomSheet';

export function FilterSheet() {
  const { pool, realTeams, filterPool, closeSheet } = useRoom();
  const { enabledCategories } = useRules();
  const filter = useView((view) => view.filter);
  const footer = (
    <Row>
      <Button compact kind="secondary" label="Clear all" onPress={() => filterPool(NO_FILTER)} />
      <Button compact grow label="Show players" onPress={closeSheet} />
    </Row>
  );
  return (
    <RoomSheet title="Filter and sort" footer={footer}>
      <Field label="Role">
        <Chips
          label="Role"
          choices={orNone('All', choicesOf(ROLE_LABELS))}
          value={filter.role}
          onChange={(role) => filterPool({ role })}
        />
      </Field>
      {pool.players.some(({ origin }) => origin === 'overseas') && (
        <Field label="From">
          <Chips
            label="From"
            choices={orNone('Anywhere', choicesOf(ORIGIN_LABELS))}
            value={filter.origin}
            onChange={(origin) => filterPool({ origin })}
          />
        </Field>
      )}
      <SelectField
        label="Franchise"
        choices={orNone('All', realTeams.map(namedChoice))}
        value={filter.realTeamId}
        onChange={(realTeamId) => filterPool({ realTeamId })}
      />
      <SelectField
        label="Sort by"
        choices={orNone('Rank', enabledCategories.map(categoryChoice))}
        value={filter.sortBy}
        onChange={(sortBy) => filterPool({ sortBy })}
      />
    </RoomSheet>
  );
}
