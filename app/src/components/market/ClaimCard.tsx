import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/time';
import { useAction } from '@/hooks/useAction';
import { cancelClaim } from '@/services/waivers';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Claim } from '@fcl/core/protocol/waivers';
import { claimRefusal } from '@fcl/core/waivers/claim';
import { playersOf } from './players';

const MOODS = { won: 'good', lost: 'bad', invalid: 'bad', cancelled: 'neutral' } as const;

function describeResult({ state, bid, reason, movedAt }: Claim): string {
  if (state !== 'won') return `${reason ?? 'You cancelled this bid.'} You paid nothing.`;
  return movedAt === null ? `You paid ${bid}. The move waits for a live match to end.` : `You paid ${bid}.`;
}

export function ClaimCard({ claim, market }: { claim: Claim; market: MarketView }) {
  const cancel = useAction(() => cancelClaim(claim.id));
  const [added] = playersOf(market, [claim.addPlayerId]);
  const [dropped] = playersOf(market, [claim.dropPlayerId]);
  const name = added?.name ?? 'A player no longer in the pool';
  const obstacle = claim.state === 'pending' ? claimRefusal(market, market.myTeamId, claim, []) : null;

  const cancelButton = (
    <ConfirmButton
      online
      compact
      kind="secondary"
      label="Cancel"
      spoken={`Cancel bid for ${name}`}
      busy={cancel.isBusy}
      onPress={cancel.run}
      question={{
        title: 'Cancel this bid?',
        message: `Your bid of ${claim.bid} for ${name} will be left out of the next run.`,
        confirmLabel: 'Cancel bid',
        cancelLabel: 'Keep it',
        destructive: true,
      }}
    />
  );
  return (
    <ListCard
      title={name}
      subline={`Bid ${claim.bid}\n${dropped ? `Drop ${dropped.name}` : 'No drop'}`}
      leading={added && <Avatar player={added} />}
      trailing={
        claim.state === 'pending' ? cancelButton : <Badge label={claim.state} mood={MOODS[claim.state]} />
      }
    >
      {claim.decidedAt !== null && (
        <>
          <Text variant="detail" tone="text">
            {describeResult(claim)}
          </Text>
          <Text variant="caption">{formatDateTime(claim.decidedAt)}</Text>
        </>
      )}
      <Notice
        mood="attention"
        message={obstacle && `As things stand, this bid cannot win. ${obstacle.message}`}
      />
      <Notice message={cancel.error?.message} />
    </ListCard>
  );
}
