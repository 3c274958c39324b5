import { useStatus } from '@/components/draft/selectors';
import { Text } from '@/components/Text';
import { useDraftSound } from '@/stores/draftSound';
import { space } from '@/theme/tokens';
import { listOf } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';
import { useSoundNeedsTap } from './useSound';
import { useWakefulness } from './useStayAwake';

/** What this browser will not do for the room until it is tapped, or at all. */
export function DeviceNote() {
  const status = useStatus();
  const wakefulness = useWakefulness();
  const { isMuted } = useDraftSound();
  const awaitingTap = [
    ...(useSoundNeedsTap() && !isMuted ? ['allow sound'] : []),
    ...(wakefulness === 'needsTap' ? ['keep the screen on'] : []),
  ];
  const willSleep = status === 'pending' && wakefulness === 'unable';
  if (status === 'done' || (awaitingTap.length === 0 && !willSleep)) return null;
  return (
    <Text variant="caption" tone="accent" center style={styles.note}>
      {willSleep
        ? "This browser cannot keep the screen awake. Turn off auto-lock in your phone's settings."
        : `Tap anywhere to ${listOf(awaitingTap)}.`}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: space.xs } });
