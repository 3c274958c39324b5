import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import type { Cue } from './cueFor';

const SHOWN_MS = 2000;
const LOOKS: Record<Cue, { word: string; color: string }> = {
  turn: { word: "You're up", color: colors.brightGold },
  outbid: { word: 'Outbid', color: colors.redOnDark },
  match: { word: 'Your call', color: colors.brightGold },
};

/** How the latest cue looks, for as long as it shows. */
export const useFlash = create<{ look: (typeof LOOKS)[Cue] | null }>(() => ({ look: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function flash(cue: Cue | null): void {
  clearTimeout(timer);
  useFlash.setState({ look: cue && LOOKS[cue] });
  if (cue) timer = setTimeout(flash, SHOWN_MS, null);
}

/** A cue for a phone that is muted or cannot vibrate: the room's edge lights up, with a word. */
export function CueFlash() {
  const { look } = useFlash();
  const { top } = useSafeAreaInsets();
  if (!look) return null;
  return (
    <View aria-hidden style={[styles.edge, { top, borderColor: look.color }]}>
      <View style={[styles.tab, { backgroundColor: look.color }]}>
        <Text variant="label" color={colors.plum}>
          {look.word}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderWidth: 4,
    pointerEvents: 'none',
  },
  tab: {
    paddingHorizontal: space.lg,
    paddingBottom: 2,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
});
