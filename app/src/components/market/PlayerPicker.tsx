import { Card } from '@/components/Card';
import { Field, type FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Tappable } from '@/components/Tappable';
import { space } from '@/theme/tokens';
import type { MarketPlayer } from '@fcl/core/protocol/market';
import { StyleSheet } from 'react-native';

interface Props extends FieldProps {
  players: MarketPlayer[];
  value: string[];
  onChange: (playerIds: string[]) => void;
}

/** Ticks any number of players on a roster. */
export function PlayerPicker({ players, value, onChange, ...field }: Props) {
  return (
    <Field {...field}>
      <Card style={styles.card}>
        <Column role="group" aria-label={field.label} gap={0} style={styles.rows}>
          {players.map((player) => {
            const isChosen = value.includes(player.id);
            // Built from the rows shown, so that a player who has since left drops out of the choice.
            const toggled = () =>
              players.map(({ id }) => id).filter((id) => (id === player.id ? !isChosen : value.includes(id)));
            return (
              <Tappable
                key={player.id}
                role="checkbox"
                aria-label={player.name}
                aria-checked={isChosen}
                onPress={() => onChange(toggled())}
              >
                <PlayerRow
                  player={player}
                  franchise={player.franchise}
                  note={`Rank ${player.rank}`}
                  trailing={
                    <Icon
                      name={isChosen ? 'checkbox' : 'square-outline'}
                      size={24}
                      tone={isChosen ? 'heading' : 'muted'}
                    />
                  }
                />
              </Tappable>
            );
          })}
        </Column>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: space.md, overflow: 'hidden' },
  // Tucks the last row's rule under the card's edge.
  rows: { marginBottom: -1 },
});
