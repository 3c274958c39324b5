import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { FieldProps } from '@/components/Field';
import { Column } from '@/components/Layout';
import { NumberField, rangeOf } from '@/components/NumberField';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { RULES } from '@fcl/core/protocol/leagueRules';
import type { LeagueSettings, SettingName } from '@fcl/core/protocol/leagueSettings';
import type { ComponentProps, ReactNode } from 'react';
import type { SettingsForm } from './useSettingsForm';

type Control<Value> = FieldProps & { value: Value; onChange: (value: Value) => void };
type NumberName =
  | 'teamCount'
  | 'pickSeconds'
  | 'bidSeconds'
  | 'rtmSeconds'
  | 'rosterSize'
  | 'starters'
  | 'rtmCards'
  | 'tradeReviewHours'
  | 'faabBudget';

interface Props<Name extends SettingName> {
  form: SettingsForm;
  name: Name;
  /** What the present choice will cause. */
  hint?: string;
}

/** A setting's control for whoever may change it, and its value in words for everyone else. */
export function Setting<Name extends SettingName>({
  form,
  name,
  hint,
  children,
}: Props<Name> & { children: (control: Control<LeagueSettings[Name]>) => ReactNode }) {
  const field = form.field(name);
  if (form.canEdit(name)) return children({ ...field, hint });
  return (
    <Card>
      <Column gap={0}>
        <Text variant="caption">{field.label}</Text>
        <Text variant="cardTitle">{form.describe(name)}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
    </Card>
  );
}

export function NumberSetting({
  unit,
  step,
  ...setting
}: Props<NumberName> & { unit: string; step?: number }) {
  return (
    <Setting {...setting}>
      {(control) => (
        <NumberField {...control} {...rangeOf(RULES[setting.name].schema)} unit={unit} step={step} />
      )}
    </Setting>
  );
}

/** Without `canEdit` it shows its state as a word, since a greyed switch is hard to read. */
export function SettingSwitch({ canEdit, ...row }: ComponentProps<typeof SwitchRow> & { canEdit: boolean }) {
  if (canEdit) return <SwitchRow {...row} />;
  const state = <Badge label={row.value ? 'On' : 'Off'} mood={row.value ? 'good' : 'bad'} />;
  return (
    <RowGroup>
      <GroupRow title={row.label} detail={row.hint} trailing={state} />
    </RowGroup>
  );
}
