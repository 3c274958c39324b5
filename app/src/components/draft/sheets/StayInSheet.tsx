import { StayInChoices } from '@/components/draft/dock/StayInChoices';
import { useHasFinalRaise } from '@/components/draft/houseRules';
import { useRoom } from '@/components/draft/roomContext';
import { useLot } from '@/components/draft/selectors';
import { useChangeInstructions } from '@/components/draft/useInstructions';
import { Text } from '@/components/Text';
import { withLimit } from '@fcl/core/draft/plan/limits';
import { useEffect, useState } from 'react';
import { LimitField } from './LimitField';
import { RoomSheet } from './RoomSheet';

/** Sets a "bid up to" on the open lot with one tap. */
export function StayInSheet({ playerId }: { playerId: string }) {
  const { playerName, closeSheet } = useRoom();
  const change = useChangeInstructions();
  const lot = useLot();
  const hasFinalRaise = useHasFinalRaise();
  const [chosen, choose] = useState<number>();

  // The field saves what it holds as it goes, so a tapped amount is saved after that.
  useEffect(() => {
    if (chosen) change((current) => withLimit(current, 'ceilings', playerId, chosen));
  }, [chosen, change, playerId]);
  const isOver = chosen !== undefined || lot?.playerId !== playerId || lot.rtm !== null;
  useEffect(() => {
    if (isOver) closeSheet();
  }, [isOver, closeSheet]);
  if (isOver) return null;

  return (
    <RoomSheet title={`Stay in for ${playerName(playerId)}`}>
      <Text variant="detail">
        Bids the least needed to lead, up to your limit. Only you see it.
        {hasFinalRaise &&
          ' If he is then matched, your final raise is the whole limit, unless you set another on his sheet.'}
      </Text>
      <LimitField list="ceilings" playerId={playerId} label="Bid up to" hint="Or tap one below." />
      <StayInChoices playerId={playerId} onChoose={choose} />
    </RoomSheet>
  );
}
