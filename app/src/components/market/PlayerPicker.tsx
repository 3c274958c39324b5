import { Card } from '@/components/Card';
import { Field, type FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Tappable } from '@/components/Tappable';
import { space } from '@/theme/tokens';
import { holdRefusal } from '@fcl/core/market/holds';
import type { MarketPlayer, MarketView } from '@fcl/core/protocol/market';
import { StyleSheet } from 'react-native';
import { playersOf } from './players';
import { describeForm } from './wording';

interface Props extends FieldProps {
  market: MarketView;
  players: MarketPlayer[];
  value: string[];
  onChange: (playerIds: string[]) => void;
}

/** Ticks any number of players on a roster. One who was ticked and has since gone stays, first, until unticked. */
export function PlayerPicker({ market, players, value, onChange, ...field }: Props) {
  const gone = playersOf(market, value).filter(({ id }) => !players.some((player) => player.id === id));
  return (
    <Field {...field}>
      <Card style={styles.card}>
        <Column role="group" aria-label={field.label} gap={0} style={styles.rows}>
          {[...gone, ...players].map((player) => {
            const isChosen = value.includes(player.id);
            const toggled = () => (isChosen ? value.filter((id) => id !== player.id) : [...value, player.id]);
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
                  footnote={
                    gone.includes(player)
                      ? `${holdRefusal(market, player.id)?.message ?? 'No longer on this roster'}: untick to go on`
                      : describeForm(player)
                  }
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
