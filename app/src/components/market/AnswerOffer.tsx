import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { acceptTrade, rejectTrade } from '@/services/trades';
import type { MarketView } from '@fcl/core/protocol/market';
import { acceptanceSchema, type Trade } from '@fcl/core/protocol/trades';
import { acceptanceRefusal, lapsedOfferRefusal } from '@fcl/core/trades/offer';
import { sidesOf } from '@fcl/core/trades/terms';
import { useState } from 'react';
import { DropPicker } from './DropPicker';
import { NoMatchesLeft } from './NoMatchesLeft';
import { namesOf } from './players';
import { describeMissingChoice, describeReview } from './wording';

interface Props {
  trade: Trade;
  market: MarketView;
  now: number;
}

export function AnswerOffer(props: Props) {
  const { trade, market, now } = props;
  const [isAccepting, setIsAccepting] = useState(false);
  const reject = useAction(() => rejectTrade(trade.id));
  const obstacle = lapsedOfferRefusal(market, trade, now);

  return (
    <>
      <Notice mood="attention" message={obstacle?.message} />
      <Row>
        <ConfirmButton
          online
          compact
          grow
          kind="secondary"
          label="Reject"
          busy={reject.isBusy}
          onPress={reject.run}
          question={{
            title: 'Reject this offer?',
            message: 'The other team will be told. Either of you can make a new offer.',
            confirmLabel: 'Reject offer',
            destructive: true,
          }}
        />
        <Button
          online
          compact
          grow
          label="Accept"
          disabled={obstacle !== null}
          onPress={() => setIsAccepting(true)}
        />
      </Row>
      <Notice message={reject.error?.message} />
      {isAccepting && <AcceptSheet {...props} onClose={() => setIsAccepting(false)} />}
    </>
  );
}

function AcceptSheet({ trade, market, now, onClose }: Props & { onClose: () => void }) {
  const form = useForm({
    initial: { drops: trade.toDrops },
    schema: acceptanceSchema,
    check: ({ drops }) => acceptanceRefusal(market, trade, drops, now),
    send: ({ drops }) => acceptTrade(trade.id, drops),
  });
  const [, mySide] = sidesOf({ ...trade, toDrops: form.values.drops });
  const missing = describeMissingChoice(market, mySide);
  const obstacle =
    missing === null
      ? acceptanceRefusal(market, trade, mySide.drops, now)
      : lapsedOfferRefusal(market, trade, now);

  const footer = (
    <>
      <Notice message={obstacle?.message ?? form.message} />
      <NoMatchesLeft market={market} playerIds={mySide.receives} />
      {missing && (
        <Text variant="detail" center>
          {missing}
        </Text>
      )}
      <Button
        online
        label="Accept trade"
        disabled={missing !== null || obstacle !== null}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet title="Accept this trade?" onClose={onClose} footer={footer}>
      <Text>
        You give {namesOf(market, mySide.sends)} for {namesOf(market, mySide.receives)}, and cannot back out.
      </Text>
      <Text variant="detail">{describeReview(market)}</Text>
      <DropPicker market={market} side={mySide} onChange={(drops) => form.set({ drops })} />
    </Sheet>
  );
}
