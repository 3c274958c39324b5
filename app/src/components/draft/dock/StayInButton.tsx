import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam } from '@/components/draft/selectors';
import { useInstructions } from '@/components/draft/useInstructions';
import { useDraft } from '@/stores/draft';
import { mostFor } from '@fcl/core/draft/eligibility';
import { limitOn } from '@fcl/core/draft/instructions';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

export const STAY_IN_WIDTH = 104;

/** The first of two touches that set a limit on the open lot. It shows the limit once there is one. */
export const StayInButton = memo(function StayInButton() {
  const { openSheet, playsFor } = useRoom();
  const playerId = useDraft(({ state }) => state.lot?.playerId);
  const team = useMyTeam();
  const canStayIn = useDraft(
    ({ state: { lot } }) => team && lot && !lot.rtm && mostFor(team, lot) > lot.highBid.amount,
  );
  const { ceilings } = useInstructions();
  if (!playerId || playsFor) return null;
  const limit = limitOn(ceilings, playerId)?.amount;
  return (
    <Button
      compact
      online
      kind="secondary"
      label={limit ? `In up to ${limit}` : 'Stay in…'}
      means={playerId}
      disabled={!canStayIn}
      onPress={() => openSheet({ name: 'stayIn', playerId })}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({ button: { width: STAY_IN_WIDTH, paddingHorizontal: 0 } });
