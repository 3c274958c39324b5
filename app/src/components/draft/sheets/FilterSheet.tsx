import { roleSchema } from '@fcl/core/protocol/cricket';
import { CATEGORIES } from '@fcl/core/scoring/categories';
import { ROLE_LABELS } from '../../../format/cricket';
import { NO_FILTER } from '../../../stores/draftView';
import { Button } from '../../Button';
import { Chips, type Choice } from '../../Chips';
import { Field } from '../../Field';
import { Row } from '../../Layout';
import { SelectField } from '../../SelectField';
import { useRoom, useView } from '../roomContext';
import { useRules } from '../selectors';
import { RoomSheet } from './RoomSheet';

export function FilterSheet() {
  const { realTeams, filterPool, closeSheet } = useRoom();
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
          choices={orElse(
            'All',
            roleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] })),
          )}
          value={filter.role}
          onChange={(role) => filterPool({ role })}
        />
      </Field>
      <SelectField
        label="Franchise"
        choices={orElse(
          'All',
          realTeams.map(({ id, name }) => ({ value: id, label: name })),
        )}
        value={filter.realTeamId}
        onChange={(realTeamId) => filterPool({ realTeamId })}
      />
      <SelectField
        label="Sort by"
        choices={orElse(
          'Rank',
          enabledCategories.map((id) => ({ value: id, label: CATEGORIES[id].label })),
        )}
        value={filter.sortBy}
        onChange={(sortBy) => filterPool({ sortBy })}
      />
    </RoomSheet>
  );
}

function orElse<Value>(label: string, choices: Choice<Value>[]): Choice<Value | null>[] {
  return [{ value: null, label }, ...choices];
}
