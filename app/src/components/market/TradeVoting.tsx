import { Chips } from '@/components/Chips';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatTimeLeft } from '@/format/duration';
import { useAction } from '@/hooks/useAction';
import { voteOnTrade } from '@/services/trades';
import { useIsOnline } from '@/stores/connection';
import type { MarketView } from '@fcl/core/protocol/market';
import type { TradeView } from '@fcl/core/protocol/trades';
import { countOf } from '@fcl/core/text/phrases';
import { isVotedDown, voteRefusal } from '@fcl/core/trades/review';
import { describeVetoes } from '@fcl/core/trades/veto';
import { useState } from 'react';

interface Props {
  trade: TradeView;
  market: MarketView;
  now: number;
}

const VOTES = [
  { value: 'allow', label: 'Allow' },
  { value: 'veto', label: 'Veto' },
] as const;

export function TradeVoting({ trade, market, now }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const vote = useAction((veto: boolean) => voteOnTrade(trade.id, veto));
  const msLeft = trade.state === 'inReview' ? (trade.reviewEndsAt ?? now) - now : 0;

  function choose(choice: TradeView['myVote']) {
    if (choice === trade.myVote) return;
    // Any other vote can be changed, so only the deciding veto is questioned.
    if (choice === 'veto' && isVotedDown(trade, trade.vetoes + 1)) setIsConfirming(true);
    else vote.run(choice === 'veto');
  }

  function castDecidingVeto() {
    setIsConfirming(false);
    vote.run(true);
  }

  return (
    <>
      <Column gap={0}>
        <Row>
          <Text variant="label" grow>
            {countOf(trade.vetoes, 'veto', 'vetoes')}
          </Text>
          {msLeft > 0 && (
            <Text variant="label" tone="accent" figures>
              {formatTimeLeft(msLeft)}
            </Text>
          )}
        </Row>
        <Text variant="detail">
          {trade.ruling
            ? "The commissioner's ruling overrides the vote."
            : `It takes ${describeVetoes(trade.vetoesNeeded, market.rules.teamCount)} to stop it.`}
        </Text>
      </Column>
      {!voteRefusal(trade, market.myTeamId, now) && (
        <Row>
          <Text variant="label" grow>
            Your vote
          </Text>
          <Chips
            label="Your vote"
            choices={VOTES}
            value={trade.myVote}
            disabled={vote.isBusy || !isOnline}
            onChange={choose}
          />
        </Row>
      )}
      <Notice message={vote.error?.message} />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title="Veto this trade?"
          message="Yours is the deciding vote, so it stops the trade at once and cannot be changed."
          confirmLabel="Veto the trade"
          onConfirm={castDecidingVeto}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
