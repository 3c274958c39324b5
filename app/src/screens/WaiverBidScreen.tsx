import { together } from '@/api/queries';
import { Loaded } from '@/components/Loaded';
import { ClaimCard } from '@/components/market/ClaimCard';
import { ClaimForm } from '@/components/market/ClaimForm';
import { WaiverSummary } from '@/components/market/WaiverSummary';
import { WhileOpen } from '@/components/market/WhileOpen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { marketQuery } from '@/services/market';
import { claimsQuery } from '@/services/waivers';
import { marketClosedRefusal } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Claim } from '@fcl/core/protocol/waivers';

interface ClaimsProps {
  title: string;
  hint?: string;
  claims: Claim[];
  market: MarketView;
}

const RUN_ORDER =
  'Tried from the top. Give a second choice the same drop, and it counts only if the first fails.';

export function WaiverBidScreen({ route }: ScreenProps<'WaiverBid'>) {
  const { leagueId, ...chosenPlayers } = route.params;
  const query = together({
    market: useServerData(marketQuery(leagueId)),
    claims: useServerData(claimsQuery(leagueId)),
  });

  return (
    <Screen surface="light">
      <Loaded query={query}>
        {({ market, claims: { pending, results } }) => (
          <>
            <WhileOpen closed={marketClosedRefusal(market)}>
              <WaiverSummary market={market} />
              <ClaimForm market={market} pending={pending} {...chosenPlayers} />
            </WhileOpen>
            <Claims title="Pending bids" hint={RUN_ORDER} claims={pending} market={market} />
            <Claims title="Results" claims={results} market={market} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Claims({ claims, market, ...heading }: ClaimsProps) {
  if (claims.length === 0) return null;
  return (
    <Section {...heading}>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} market={market} />
      ))}
    </Section>
  );
}
