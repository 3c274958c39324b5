import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { overrideTrade } from '@/services/trades';
import { space } from '@/theme/tokens';
import type { MarketView } from '@fcl/core/protocol/market';
import { overrideSchema, type Ruling, type Trade } from '@fcl/core/protocol/trades';
import { isParty } from '@fcl/core/trades/terms';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  trade: Trade;
  market: MarketView;
  verdicts: Ruling['verdict'][];
}

const LABELS = { approve: 'Approve', veto: 'Veto' };

export function OverrideButton({ trade, market, verdicts }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives its sheet, so closing that loses no typed reason.
  const form = useForm({
    initial: { verdict: verdicts[0] ?? 'approve', reason: '' },
    schema: overrideSchema,
    send: (ruling) => overrideTrade(trade.id, ruling),
    onDone: () => setIsOpen(false),
  });
  const { verdict } = form.values;

  const footer = (
    <>
      <Notice message={form.message} />
      <Button
        online
        kind={verdict === 'veto' ? 'danger' : 'primary'}
        label={`${LABELS[verdict]} the trade`}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <>
      <Button
        online
        compact
        kind="secondary"
        icon="shield-outline"
        label="Override the vote"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Override the vote" onClose={() => setIsOpen(false)} footer={footer}>
          {isParty(trade, market.myTeamId) ? (
            <Notice
              mood="attention"
              message="This is your own trade. Your ruling will be flagged, and acts only when the review ends."
            />
          ) : (
            <Text>Your ruling acts at once, whatever the votes.</Text>
          )}
          {verdicts.some((other) => other !== verdict) && (
            <Chips
              label="Ruling"
              choices={verdicts.map((value) => ({ value, label: LABELS[value] }))}
              {...form.field('verdict')}
            />
          )}
          <TextField
            label="Reason"
            hint="The whole league will read it."
            multiline
            style={styles.reason}
            {...form.text('reason')}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: 72, paddingVertical: space.md, textAlignVertical: 'top' },
});
