import { useSecondsUntil } from '@/components/draft/hero/useSecondsLeft';
import { formatCountdown } from '@/format/duration';
import { formatDateTime } from '@/format/time';
import { useDraft } from '@/stores/draft';
import { colors } from '@/theme/tokens';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { Image, StyleSheet } from 'react-native';
import { DraftOrder } from './DraftOrder';
import { Big, Box, useCanvas } from './parts';
import { useShow } from './showContext';

const QR_SIZE = 440;

export function Lobby() {
  const { draftAt, invite } = useShow();
  const size = QR_SIZE * useCanvas().unit;
  const draftType = useDraft(({ state }) => state.rules.draftType);
  return (
    <Box row="wide" grow gap={16} style={styles.stretched}>
      <Box grow gap={16} pad={24} fill={colors.plumCard} style={styles.centered}>
        <Big size="heading" tone="muted">{`${DRAFT_TYPE_LABELS[draftType]} draft`}</Big>
        <Countdown draftAt={draftAt} isSmall={invite !== null} />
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
            {formatDateTime(draftAt)}
          </Big>
        )}
      </Box>
      <Box grow pad={24} fill={colors.plumCard}>
        <DraftOrder columns={1} />
      </Box>
    </Box>
  );
}

function Countdown({ draftAt, isSmall }: { draftAt: number; isSmall: boolean }) {
  const seconds = useSecondsUntil(draftAt);
  return (
    <Big size={isSmall || seconds === 0 ? 'title' : 'figure'} role="timer">
      {seconds > 0 ? formatCountdown(seconds) : 'It is time'}
    </Big>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
