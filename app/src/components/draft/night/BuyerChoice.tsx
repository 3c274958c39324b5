import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { TextBox } from '@/components/TextField';
import { colors, radius, space } from '@/theme/tokens';
import { foldText, matchesSearch } from '@fcl/core/text/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  teamId: string | undefined;
  /** Where there is a keyboard, a few letters and Enter choose a team. */
  isTyped?: boolean;
  onChange: (teamId: string) => void;
}

/** In a browser, the second half of a double tap would take the focus from the price, and close the keyboard. */
const LEAVES_THE_FOCUS = { onMouseDown: (press: { preventDefault(): void }) => press.preventDefault() };

/** Three teams to a row, so that all twelve and the price fit a phone, each always in the same place. */
export function BuyerChoice({ teamId, isTyped, onChange }: Props) {
  const { teams } = useRoom();
  const [search, setSearch] = useState('');
  const found = teams.filter(({ name, managerName }) =>
    matchesSearch(`${name} ${managerName ?? ''}`, search),
  );
  const typed = found.length === 1 ? found[0] : found.find(({ name }) => foldText(name) === foldText(search));
  function choose(id: string) {
    setSearch('');
    onChange(id);
  }
  return (
    <Field label="Sold to">
      {isTyped && (
        <TextBox
          label="Find a team"
          placeholder="Type until one is left, then Enter"
          autoFocus={!teamId}
          blurOnSubmit={false}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => typed && choose(typed.id)}
        />
      )}
      <Row role="radiogroup" aria-label="Sold to" wrap gap="xs" style={styles.grid} {...LEAVES_THE_FOCUS}>
        {teams.map((team) => {
          const isChosen = team.id === teamId;
          return (
            <Tappable
              key={team.id}
              role="radio"
              aria-checked={isChosen}
              disabled={!found.includes(team)}
              onPress={() => choose(team.id)}
              style={[styles.team, isChosen && styles.chosen]}
            >
              <Line variant="caption" center numberOfLines={2} color={isChosen ? colors.white : colors.plum}>
                {team.name}
              </Line>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  team: {
    width: '32%',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  chosen: { borderColor: colors.plum, backgroundColor: colors.plum },
});
