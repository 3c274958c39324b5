import { useIsMyTurn, useStatus } from '@/components/draft/selectors';
import { Column } from '@/components/Layout';
import { useHeightWithoutKeyboard } from '@/hooks/useIsKeyboardOpen';
import { useDraft } from '@/stores/draft';
import { colors, radius, space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { TimeBar } from './Clock';
import { LobbySummary } from './LobbySummary';
import { LotSummary } from './LotSummary';
import { TurnSummary } from './TurnSummary';

/** Below this the rows touch, to leave the pool four of its own. */
const ROOMY_HEIGHT = 660;

/** What is happening now. A lot and a turn have rows of the same heights, so the panels below never jump. */
export function Hero({ grow }: { grow?: boolean }) {
  const status = useStatus();
  const isTall = useHeightWithoutKeyboard() >= ROOMY_HEIGHT;
  const isMyTurn = useIsMyTurn();
  const lotPlayerId = useDraft(({ state }) => state.lot?.playerId);
  return (
    <Column
      role="region"
      aria-label="Now"
      gap={isTall ? 'xs' : 0}
      style={[styles.hero, grow && styles.roomy, isMyTurn && styles.myTurn]}
      grow={grow}
    >
      {status === 'pending' ? (
        <LobbySummary />
      ) : lotPlayerId ? (
        <LotSummary playerId={lotPlayerId} />
      ) : (
        <TurnSummary />
      )}
      <TimeBar />
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    paddingTop: 2,
    paddingBottom: 5,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.plumBorder,
    backgroundColor: colors.plumCard,
    overflow: 'hidden',
  },
  roomy: { paddingTop: space.xs + 2, paddingBottom: space.sm },
  myTurn: { borderColor: colors.brightGold },
});
