import { roleSchema } from '@fcl/core/protocol/cricket';
import { CATEGORIES } from '@fcl/core/scoring/categories';
import { ROLE_LABELS } from '../../../format/cricket';
import { useIsWide } from '../../../hooks/useIsWide';
import { NO_FILTER } from '../../../stores/draftView';
import { Button } from '../../Button';
import { Chips, type ChoiceProps } from '../../Chips';
import { Field } from '../../Field';
import { Row } from '../../Layout';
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
      <OptionalChoice
        label="Role"
        none="All"
        choices={roleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }))}
        value={filter.role}
        onChange={(role) => filterPool({ role })}
      />
      <OptionalChoice
        label="Sort by"
        none="Rank"
        choices={enabledCategories.map((id) => ({ value: id, label: CATEGORIES[id].label }))}
        value={filter.sortBy}
        onChange={(sortBy) => filterPool({ sortBy })}
      />
      <OptionalChoice
        label="Franchise"
        none="All"
        choices={realTeams.map(({ id, shortCode }) => ({ value: id, label: shortCode }))}
        value={filter.realTeamId}
        onChange={(realTeamId) => filterPool({ realTeamId })}
      />
    </RoomSheet>
  );
}

function OptionalChoice<Value>({ none, choices, ...chips }: ChoiceProps<Value | null> & { none: string }) {
  return (
    <Field label={chips.label}>
      <Chips {...chips} scroll={!useIsWide()} choices={[{ value: null, label: none }, ...choices]} />
    </Field>
  );
}
