import { useRoom } from '@/components/draft/roomContext';
import { Notice } from '@/components/Notice';
import { space } from '@/theme/tokens';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutoOffer } from './AutoOffer';
import { describeAbsence, describeEvent, type Report } from './describeEvent';
import { SoldBanner } from './SoldBanner';
import { useDraftChange } from './useDraftChange';

const SHOWN_MS = { sale: 3000, notice: 5000, spoken: 0 };

/** Sales, rulings and what was missed. It floats over the foot of the panels, so that nothing has to move. */
export function News() {
  const room = useRoom();
  const [report, setReport] = useState<Report | null>(null);
  const [absence, setAbsence] = useState<string | null>(null);

  useDraftChange(({ state, lastEvent }, before) => {
    const latest = lastEvent && describeEvent(lastEvent, room);
    if (latest && latest.kind !== 'spoken') setReport(latest);
    const missed = !lastEvent && describeAbsence(before.state, state, room);
    if (missed) setAbsence(missed);
  });

  useEffect(() => {
    if (!report) return;
    const timer = setTimeout(() => setReport(null), SHOWN_MS[report.kind]);
    return () => clearTimeout(timer);
  }, [report]);

  return (
    <View style={styles.layer}>
      <View style={styles.stack}>
        {report && (
          <View style={styles.passing}>
            {report.kind === 'sale' ? (
              <SoldBanner key={report.message} message={report.message} />
            ) : (
              <Notice mood="neutral" icon="megaphone-outline" message={report.message} />
            )}
          </View>
        )}
        <Notice
          mood="neutral"
          icon="time-outline"
          message={absence}
          action={{ label: 'Got it', onPress: () => setAbsence(null) }}
        />
        {room.canControl && <AutoOffer />}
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
