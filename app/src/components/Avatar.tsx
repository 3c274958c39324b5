import { serverUrl } from '@/api/serverUrl';
import { fillOf, styleFor } from '@/theme/styleFor';
import { colors, roleColor } from '@/theme/tokens';
import type { Player } from '@fcl/core/protocol/cricket';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  player: Pick<Player, 'name' | 'role' | 'photoUrl'>;
  size?: number;
  greyed?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

/** A player's photo over their initials, which show if there is none or it fails to load. */
export function Avatar({ player: { name, role, photoUrl }, size = 40, greyed }: Props) {
  return (
    <View aria-hidden style={[styles.disc, discOf(size), fillOf(roleColor(role)), greyed && styles.greyed]}>
      <Text variant="label" color={colors.plum} allowFontScaling={false} style={lettersOf(size)}>
        {initialsOf(name)}
      </Text>
      {photoUrl ? (
        <Image
          source={serverUrl() + photoUrl}
          recyclingKey={photoUrl}
          alt=""
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const discOf = styleFor((size: number) => ({ width: size, height: size }));
const lettersOf = styleFor((size: number) => ({ fontSize: size * 0.36, lineHeight: size }));
const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, overflow: 'hidden' },
  greyed: { opacity: 0.4 },
});
