import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam } from '@/components/draft/selectors';
import { useInstructions } from '@/components/draft/useInstructions';
import { useDraft } from '@/stores/draft';
import { mostFor } from '@fcl/core/draft/eligibility';
import { limitOn } from '@fcl/core/draft/instructions';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

/** The first of two touches that set a limit on the open lot. It shows the limit once there is one. */
export const StayInButton = memo(function StayInButton({ playerId }: { playerId: string }) {
  const { openSheet } = useRoom();
  const team = useMyTeam();
  const canStayIn = useDraft(
    ({ state: { lot } }) => team && lot && !lot.rtm && mostFor(team, lot) > lot.highBid.amount,
  );
  const limit = limitOn(useInstructions().ceilings, playerId)?.amount;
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

const styles = StyleSheet.create({ button: { width: 104, paddingHorizontal: 0 } });
