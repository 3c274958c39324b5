import { together } from '@/api/queries';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { TradeCard } from '@/components/market/TradeCard';
import { WaiverSummary } from '@/components/market/WaiverSummary';
import { WhileOpen } from '@/components/market/WhileOpen';
import { describeReview } from '@/components/market/wording';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatWithLeagueTime } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import { useServerNow } from '@/hooks/useServerNow';
import type { LeagueTabProps } from '@/navigation/routes';
import { marketQuery } from '@/services/market';
import { tradesQuery } from '@/services/trades';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Trade, TradeView } from '@fcl/core/protocol/trades';
import { MINUTE } from '@fcl/core/time';
import { proposerRefusal } from '@fcl/core/trades/offer';
import { useNavigation } from '@react-navigation/native';

const SECTIONS: { title: string; states: Trade['state'][] }[] = [
  { title: 'Offers', states: ['proposed'] },
  { title: 'Accepted', states: ['inReview', 'accepted'] },
  { title: 'Closed', states: ['done', 'vetoed', 'rejected', 'cancelled'] },
];

export function TradesScreen({ leagueId }: LeagueTabProps) {
  const query = together({
    market: useServerData(marketQuery(leagueId)),
    trades: useServerData(tradesQuery(leagueId)),
  });
  return (
    <Screen surface="light">
      <Loaded query={query}>{(data) => <Trades {...data} />}</Loaded>
    </Screen>
  );
}

function Trades({ market, trades }: { market: MarketView; trades: TradeView[] }) {
  const { leagueId, myTeamId, timeZone } = market;
  const { tradeDeadlineAt } = market.rules;
  const navigation = useNavigation();
  const now = useServerNow(MINUTE, tradeDeadlineAt ?? 0);
  const hasOfferToAnswer = trades.some(
    ({ state, toTeamId }) => state === 'proposed' && toTeamId === myTeamId,
  );

  return (
    <>
      {market.phase === 'season' && (
        <WaiverSummary market={market} onPress={() => navigation.navigate('WaiverBid', { leagueId })} />
      )}
      <WhileOpen closed={proposerRefusal(market, myTeamId, now)}>
        <Button
          online
          kind={hasOfferToAnswer ? 'secondary' : 'primary'}
          icon="swap-horizontal-outline"
          label="Propose a trade"
          onPress={() => navigation.navigate('ProposeTrade', { leagueId })}
        />
        {tradeDeadlineAt !== null && (
          <Text variant="detail" center>
            Deadline: {formatWithLeagueTime(tradeDeadlineAt, timeZone)}
          </Text>
        )}
      </WhileOpen>
      {trades.length === 0 && (
        <EmptyState icon="swap-horizontal-outline" title="No trades yet" hint={describeReview(market)} />
      )}
      {SECTIONS.map(({ title, states }) => {
        const listed = trades.filter(({ state }) => states.includes(state));
        return (
          listed.length > 0 && (
            <Section key={title} title={title}>
              {listed.map((trade) => (
                <TradeCard key={trade.id} trade={trade} market={market} />
              ))}
            </Section>
          )
        );
      })}
    </>
  );
}
