import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam } from '@/components/draft/selectors';
import { useInstructions } from '@/components/draft/useInstructions';
import { mostFor } from '@fcl/core/draft/eligibility';
import { limitOn } from '@fcl/core/draft/instructions';
import type { Lot } from '@fcl/core/protocol/draftState';
import { StyleSheet } from 'react-native';

/** The first of two touches that set a limit on the open lot. It shows the limit once there is one. */
export function StayInButton({ lot }: { lot: Lot }) {
  const { openSheet } = useRoom();
  const { playerId, highBid, rtm } = lot;
  const team = useMyTeam();
  const limit = limitOn(useInstructions().ceilings, playerId)?.amount;
  return (
    <Button
      compact
      online
      kind="secondary"
      label={limit ? `In up to ${limit}` : 'Stay in…'}
      means={playerId}
      disabled={!team || rtm !== null || mostFor(team, lot) <= highBid.amount}
      onPress={() => openSheet({ name: 'stayIn', playerId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: 104, paddingHorizontal: 0 } });
