import { DockButton } from '@/components/draft/dock/DockButton';
import { useHasFinalRaise } from '@/components/draft/houseRules';
import { useRoom } from '@/components/draft/roomContext';
import { useLot, useMyTeam, useSuggestedPrices } from '@/components/draft/selectors';
import { useChangeInstructions } from '@/components/draft/useInstructions';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { stayInChoices } from '@fcl/core/draft/advice/stayInChoices';
import { withLimit } from '@fcl/core/draft/plan/limits';
import { maximumBid } from '@fcl/core/draft/teams';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LimitField } from './LimitField';
import { RoomSheet } from './RoomSheet';

/** Sets a "bid up to" on the open lot with one tap. Its amounts stay as they were when it opened. */
export function StayInSheet({ playerId }: { playerId: string }) {
  const { playerName, closeSheet } = useRoom();
  const change = useChangeInstructions();
  const lot = useLot();
  const price = lot?.highBid.amount ?? 0;
  const suggested = useSuggestedPrices()?.get(playerId) ?? 0;
  const maximum = maximumBid(useMyTeam());
  const hasFinalRaise = useHasFinalRaise();
  const [amounts] = useState(() => stayInChoices(price, suggested, maximum));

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
      <LimitField list="ceilings" playerId={playerId} label="Bid up to" hint="Type it, or tap one below." />
      <Row wrap>
        {amounts.map((amount) => (
          <View key={amount} style={styles.choice}>
            <DockButton
              main={amount === suggested}
              grow={false}
              label={`Up to ${amount}`}
              caption={amount === suggested ? 'Suggested' : amount === maximum ? 'Your max' : undefined}
              spoken={`Stay in up to ${amount}`}
              disabled={amount <= price}
              onPress={() => choose(amount)}
            />
          </View>
        ))}
      </Row>
    </RoomSheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '30%' } });
