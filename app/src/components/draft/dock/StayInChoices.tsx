import { useLot, useMyTeam, useRules, useSuggestedPrices } from '@/components/draft/selectors';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { stayInChoices } from '@fcl/core/draft/advice/stayInChoices';
import { mostFor } from '@fcl/core/draft/eligibility';
import { leastBid } from '@fcl/core/draft/raises';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DockButton } from './DockButton';

interface Props {
  playerId: string;
  onChoose: (amount: number) => void;
  oneRow?: boolean;
}

/** Limits for the open lot. They stay as they were when first shown, and each is disabled as the price reaches it. */
export function StayInChoices({ playerId, onChoose, oneRow }: Props) {
  const [lot, team, rules] = [useLot(), useMyTeam(), useRules()];
  // With stepped raises, a limit can be above the price and still too low to bid.
  const tooLow = leastBid(rules, lot?.highBid.amount ?? 0, team) - 1;
  const suggested = useSuggestedPrices()?.get(playerId) ?? 0;
  const maximum = lot && team ? mostFor(team, lot) : 0;
  const [amounts] = useState(() => stayInChoices(tooLow, suggested, maximum));
  const noteOn = (amount: number) =>
    amount === suggested ? 'Suggested' : amount === maximum ? 'Your max' : '';
  if (amounts.length === 0) return null;

  return (
    <Column gap="xs">
      <Text variant="label">Stay in up to</Text>
      <Row wrap={!oneRow}>
        {amounts.map((amount) => (
          <View key={amount} style={oneRow ? styles.share : styles.third}>
            <DockButton
              label={String(amount)}
              caption={noteOn(amount)}
              spoken={`Stay in up to ${amount} ${noteOn(amount)}`.trim()}
              disabled={amount <= tooLow || lot?.rtm !== null}
              onPress={() => onChoose(amount)}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, flexShrink: 1 },
  third: { flexGrow: 1, flexBasis: '30%' },
});
