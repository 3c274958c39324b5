import { useRoom } from '@/components/draft/roomContext';
import { space } from '@/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Absence } from './Absence';
import { AutoOffer } from './AutoOffer';
import { LatestReport } from './LatestReport';

/** Sales, rulings and what was missed. It floats over the foot of the panels, so that nothing has to move. */
export function News() {
  const { canControl, leagueId } = useRoom();
  return (
    <View style={styles.layer}>
      <View style={styles.stack}>
        <View style={styles.passing}>
          <LatestReport />
        </View>
        {/* A mock waits for its owner, and jumps ahead only when asked to. */}
        {leagueId && <Absence />}
        {canControl && <AutoOffer />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  stack: { width: '100%', maxWidth: 480, gap: space.xs, pointerEvents: 'box-none' },
  passing: { pointerEvents: 'none' },
});
