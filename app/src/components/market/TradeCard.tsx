import { Badge, type Mood } from '@/components/Badge';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/time';
import { useServerNow } from '@/hooks/useServerNow';
import { cancelTrade } from '@/services/trades';
import { teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Ruling, Trade, TradeView } from '@fcl/core/protocol/trades';
import { MINUTE } from '@fcl/core/time';
import { openVerdicts } from '@fcl/core/trades/review';
import { AnswerOffer } from './AnswerOffer';
import { OverrideButton } from './OverrideButton';
import { TradeSides } from './TradeSides';
import { TradeVoting } from './TradeVoting';

interface Props {
  trade: TradeView;
  market: MarketView;
}

const BADGES: Record<Trade['state'], { label: string; mood: Mood }> = {
  proposed: { label: 'Proposed', mood: 'attention' },
  inReview: { label: 'In review', mood: 'attention' },
  accepted: { label: 'Waiting', mood: 'attention' },
  done: { label: 'Done', mood: 'good' },
  vetoed: { label: 'Vetoed', mood: 'bad' },
  rejected: { label: 'Rejected', mood: 'neutral' },
  cancelled: { label: 'Cancelled', mood: 'neutral' },
};

function describeParties({ trade: { fromTeamId, toTeamId }, market }: Props): string {
  const [from, to] = [teamOf(market, fromTeamId).name, teamOf(market, toTeamId).name];
  if (market.myTeamId === fromTeamId) return `To ${to}`;
  return market.myTeamId === toTeamId ? `From ${from}` : `${from} and ${to}`;
}

const describeRuling = ({ verdict, reason, isOwnTrade }: Ruling) =>
  `The commissioner ${verdict === 'approve' ? 'approved' : 'vetoed'} ${isOwnTrade ? 'their own' : 'this'} trade: “${reason}”`;

export function TradeCard(props: Props) {
  const { trade, market } = props;
  const { state, ruling } = trade;
  const now = useServerNow(MINUTE, trade.reviewEndsAt ?? market.rules.tradeDeadlineAt ?? 0);
  const verdicts = market.isCommissioner ? openVerdicts(trade, now) : [];
  const awaitsMyAnswer = state === 'proposed' && trade.toTeamId === market.myTeamId;

  return (
    <ListCard
      title={describeParties(props)}
      subline={formatDateTime(trade.updatedAt)}
      trailing={<Badge {...BADGES[state]} />}
      highlighted={awaitsMyAnswer}
    >
      <TradeSides {...props} />
      {(state === 'inReview' || state === 'vetoed') && <TradeVoting {...props} now={now} />}
      {ruling && (
        <Notice mood={ruling.isOwnTrade ? 'attention' : 'neutral'} message={describeRuling(ruling)} />
      )}
      {state === 'accepted' && (
        <Notice
          mood="neutral"
          icon="lock-closed-outline"
          message="It has passed review, and completes when its players' live match ends."
        />
      )}
      {trade.cancelReason && <Text variant="detail">{trade.cancelReason}</Text>}
      {state === 'proposed' &&
        (awaitsMyAnswer ? <AnswerOffer {...props} now={now} /> : <CancelOffer trade={trade} />)}
      {verdicts.length > 0 && <OverrideButton {...props} verdicts={verdicts} />}
    </ListCard>
  );
}

function CancelOffer({ trade }: { trade: Trade }) {
  return (
    <ConfirmedAction
      compact
      kind="secondary"
      label="Cancel offer"
      send={() => cancelTrade(trade.id)}
      question={{
        title: 'Cancel this offer?',
        message: 'The other team will no longer be able to accept it.',
        confirmLabel: 'Cancel offer',
        cancelLabel: 'Keep it',
        destructive: true,
      }}
    />
  );
}
