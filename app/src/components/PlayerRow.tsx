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

interface Props {
  player: Pick<Player, 'name' | 'role' | 'photoUrl'> & Partial<Pick<Player, 'origin'>>;
  /** The franchise's short code. */
  franchise?: string;
  /** Follows the role and franchise. */
  note?: string;
  /** A line of its own, below them. */
  footnote?: string;
  /** Figures or buttons, outside the row's own tap area. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** In a list that moves by itself, the row's place and player: see `useTapGuard`. */
  means?: string;
}

export function PlayerRow({ player, franchise, note, footnote, trailing, onPress, means }: Props) {
  const { border } = usePalette();
  const Identity = onPress ? Tappable : View;
  return (
    <Row style={[styles.row, { borderColor: border }]}>
      <Identity onPress={onPress} means={means} style={styles.identity}>
        <Avatar player={player} />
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
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderBottomWidth: 1 },
  name: { flexShrink: 1 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
