import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme/tokens';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';

const STAMP_FALLS_FROM = 2.2;

export function SoldBanner({ message }: { message: string }) {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      scale.setValue(STAMP_FALLS_FROM);
      Animated.timing(scale, { toValue: 1, duration: 180, useNativeDriver: Platform.OS !== 'web' }).start();
    });
  }, [scale]);

  return (
    <Row gap="md" style={styles.banner}>
      <Animated.View style={[styles.stamp, { transform: [{ rotate: '-6deg' }, { scale }] }]}>
        <Text variant="section" color={colors.brightGold}>
          SOLD
        </Text>
      </Animated.View>
      <Text variant="label" color={colors.plum} grow>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.brightGold },
  stamp: {
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    backgroundColor: colors.plum,
  },
});
