import { Line } from '@/components/draft/Line';
import { formatCountdown } from '@/format/duration';
import { useDraft } from '@/stores/draft';
import { colors, space } from '@/theme/tokens';
import { fullClockMs } from '@fcl/core/draft/clock';
import { SECOND } from '@fcl/core/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BigFigure } from './HeroRows';
import { GOING_ONCE_SECONDS, useClockReading } from './useClockReading';
import { useSecondsLeft } from './useSecondsLeft';

export const Clock = memo(function Clock() {
  const reading = useClockReading();
  return reading && <ClockFace {...reading} />;
});

interface FaceProps {
  seconds: number;
  caption: string;
  isUrgent?: boolean;
}

export function ClockFace({ seconds, caption, isUrgent }: FaceProps) {
  return (
    <View accessible role="timer" style={styles.face}>
      <BigFigure tone={isUrgent ? 'bad' : 'heading'}>{formatCountdown(seconds)}</BigFigure>
      {caption === 'Paused' ? (
        <Line variant="caption" color={colors.bronze} style={styles.paused}>
          {caption}
        </Line>
      ) : (
        <Line variant="caption" tone={isUrgent ? 'bad' : 'muted'}>
          {caption}
        </Line>
      )}
    </View>
  );
}

export function TimeBar() {
  const seconds = useSecondsLeft();
  const fullMs = useDraft(({ state }) => fullClockMs(state));
  if (seconds === null) return null;
  const transform = [{ scaleX: Math.min(1, (seconds * SECOND) / fullMs) }];
  return <View style={[styles.bar, seconds <= GOING_ONCE_SECONDS && styles.urgent, { transform }]} />;
}

const styles = StyleSheet.create({
  face: { minWidth: 72, alignItems: 'flex-end' },
  paused: {
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    backgroundColor: colors.cream,
    textTransform: 'uppercase',
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    transformOrigin: 'left',
    backgroundColor: colors.brightGold,
  },
  urgent: { backgroundColor: colors.redOnDark },
});
