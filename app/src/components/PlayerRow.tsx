import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { usePalette } from '@/theme/surface';
import { space } from '@/theme/tokens';
import type { Player } from '@fcl/core/protocol/cricket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { OverseasMark } from './OverseasMark';
import { Tappable } from './Tappable';
import { Text } from './Text';

const AVATAR_SIZE = 40;

interface Props {
  player: Pick<Player, 'name' | 'role' | 'photoUrl'> & Partial<Pick<Player, 'origin'>>;
  /** The franchise's short code. */
  franchise?: string;
  /** Follows the role and franchise. */
  note?: string;
  /** A line of its own, below them. */
  footnote?: string;
  /** Short facts beneath the whole row, which wrap only between one and the next. */
  facts?: (string | undefined)[];
  /** Figures or buttons, outside the row's own tap area. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** In a list that moves by itself, the row's place and player: see `useTapGuard`. */
  means?: string;
}

export function PlayerRow({
  player,
  franchise,
  note,
  footnote,
  facts = [],
  trailing,
  onPress,
  means,
}: Props) {
  const { border } = usePalette();
  const Identity = onPress ? Tappable : View;
  const shownFacts = facts.filter(Boolean);
  return (
    <View style={[styles.row, { borderColor: border }]}>
      <Row>
        <Identity onPress={onPress} means={means} style={styles.identity}>
          <Avatar player={player} size={AVATAR_SIZE} />
          <Column gap={0} grow>
            <Row gap="xs">
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {player.name}
              </Text>
              <OverseasMark origin={player.origin} />
            </Row>
            <Text variant="detail" numberOfLines={2}>
              {dotted(roleLabel(player.role), franchise, note)}
            </Text>
            {footnote ? <Text variant="detail">{footnote}</Text> : null}
          </Column>
        </Identity>
        {trailing}
      </Row>
      {shownFacts.length > 0 && (
        <View style={styles.facts}>
          {shownFacts.map((fact) => (
            <Text key={fact} variant="detail" tone="text">
              {fact}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderBottomWidth: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginLeft: AVATAR_SIZE + space.md },
  name: { flexShrink: 1 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
