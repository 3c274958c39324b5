import { Chips } from '@/components/Chips';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { weightOf } from '@fcl/core/protocol/rules/scoringRules';
import type { SettingsForm } from './useSettingsForm';

const WEIGHTS = [1, 2, 3].map((weight) => ({ value: weight, label: `×${weight}` }));

export function CategoryWeights({ form }: { form: SettingsForm }) {
  const { enabledCategories, categoryWeights, teamCount } = form.preview;
  return (
    <Section
      title="Category weights"
      hint={`Winning a category earns ${teamCount} points in a period, or ${teamCount * 2} at ×2.`}
    >
      <RowGroup>
        {enabledCategories.map((id) => (
          <GroupRow
            key={id}
            title={CATEGORIES[id].label}
            trailing={
              <Chips
                label={`Weight of ${CATEGORIES[id].label}`}
                choices={WEIGHTS}
                value={weightOf(categoryWeights, id)}
                onChange={(weight) => form.set({ categoryWeights: { ...categoryWeights, [id]: weight } })}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
