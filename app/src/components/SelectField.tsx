import { colors, space } from '@/theme/tokens';
import { matchesSearch } from '@fcl/core/text/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Field, type FieldProps, inputStyles } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { RowText } from './RowText';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SEARCH_FROM = 13;
const MOST_SHOWN = 60;

/** One choice among many, made in a searchable sheet. */
export function SelectField<Value>(props: ChoiceProps<Value> & FieldProps & { placeholder?: string }) {
  const { label, hint, error, choices, value, disabled, placeholder = 'Choose…' } = props;
  const [isOpen, setIsOpen] = useState(false);
  const shown = choices.find((choice) => choice.value === value)?.label ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.row, !!error && inputStyles.invalid]}
      >
        <Text grow numberOfLines={1} style={inputStyles.text}>
          {shown}
        </Text>
        <Icon name="chevron-down-outline" color={colors.slate} size={18} />
      </Tappable>
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const [search, setSearch] = useState('');
  const found = choices.filter((choice) => matchesSearch(`${choice.label} ${choice.detail ?? ''}`, search));
  const choose = (chosen: Value) => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet
      title={label}
      onClose={onClose}
      header={
        choices.length >= SEARCH_FROM && <SearchBox label="Search" value={search} onChange={setSearch} />
      }
    >
      <Column role="radiogroup" aria-label={label} gap={0}>
        {found.slice(0, MOST_SHOWN).map((choice) => (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => choose(choice.value)}
            style={[styles.row, styles.choice]}
          >
            <RowText label={choice.label} detail={choice.detail} />
            {choice.value === value && <Icon name="checkmark-outline" />}
          </Tappable>
        ))}
      </Column>
      {found.length === 0 && <Text variant="detail">Nothing matches. Try fewer letters.</Text>}
      {found.length > MOST_SHOWN && (
        <Text variant="detail">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choice: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
});
