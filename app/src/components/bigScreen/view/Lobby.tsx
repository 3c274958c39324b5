import type { Part } from '@/components/bigScreen/scene';
import { colors } from '@/theme/tokens';
import { Image, StyleSheet } from 'react-native';
import { DraftOrder } from './DraftOrder';
import { Big, Box, useCanvas } from './parts';

const QR_SIZE = 440;

export function Lobby({
  heading,
  date,
  invite,
  order,
  timeToGo,
}: Part<'lobby'> & { order: Part<'order'>; timeToGo: string | null }) {
  const size = QR_SIZE * useCanvas().unit;
  return (
    <Box row="wide" grow gap={16} style={styles.stretched}>
      <Box grow gap={16} pad={24} fill={colors.plumCard} style={styles.centered}>
        <Big size="heading" tone="muted">
          {heading}
        </Big>
        <Big size={invite || !timeToGo ? 'title' : 'figure'} role="timer">
          {timeToGo ?? 'It is time'}
        </Big>
        {invite ? (
          <>
            <Image
              source={{ uri: invite.qrImage }}
              alt="QR code for joining"
              style={{ width: size, height: size }}
            />
            <Big size="heading" tone="accent">{`Scan to join · ${invite.code}`}</Big>
            <Big size="body" tone="muted" lines={2} center>
              {invite.link}
            </Big>
          </>
        ) : (
          <Big size="body" tone="muted">
            {date}
          </Big>
        )}
      </Box>
      <Box grow pad={24} fill={colors.plumCard}>
        <DraftOrder {...order} columns={1} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
