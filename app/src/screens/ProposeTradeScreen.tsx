import { serverNow } from '@/api/serverClock';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { DropPicker } from '@/components/market/DropPicker';
import { NoMatchesLeft } from '@/components/market/NoMatchesLeft';
import { PlayerPicker } from '@/components/market/PlayerPicker';
import { movablePlayers, namesOf } from '@/components/market/players';
import { WhileOpen } from '@/components/market/WhileOpen';
import { describeMissingChoice } from '@/components/market/wording';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { Text } from '@/components/Text';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { namedChoice } from '@/format/choices';
import { useForm } from '@/hooks/useForm';
import { useServerData } from '@/hooks/useServerData';
import { useServerNow } from '@/hooks/useServerNow';
import type { ScreenProps } from '@/navigation/routes';
import { marketQuery } from '@/services/market';
import { proposeTrade } from '@/services/trades';
import type { MarketView } from '@fcl/core/protocol/market';
import { type Offer, offerSchema } from '@fcl/core/protocol/trades';
import { MINUTE } from '@fcl/core/time';
import { offerRefusal, proposerRefusal, termsOfOffer, tradePartners } from '@fcl/core/trades/offer';
import { sidesOf } from '@fcl/core/trades/terms';

type Props = ScreenProps<'ProposeTrade'>;

export function ProposeTradeScreen(props: Props) {
  const query = useServerData(marketQuery(props.route.params.leagueId));
  const now = useServerNow(MINUTE, query.data?.rules.tradeDeadlineAt ?? 0);
  const whyClosed = (market: MarketView) => proposerRefusal(market, market.myTeamId, now);
  if (query.data && !whyClosed(query.data)) return <OfferForm {...props} market={query.data} />;
  return (
    <Screen surface="light">
      <Loaded query={query}>{(market) => <WhileOpen closed={whyClosed(market)} />}</Loaded>
    </Screen>
  );
}

function OfferForm({ market, navigation, route }: Props & { market: MarketView }) {
  const { leagueId, teamId = '', playerId } = route.params;
  const { myTeamId } = market;
  const partners = tradePartners(market, myTeamId);
  const playersToGet = (partnerId: string) =>
    partners.some(({ id }) => id === partnerId) ? movablePlayers(market, partnerId) : [];
  const wanted = playersToGet(teamId).filter(({ id }) => id === playerId);
  const initial: Offer = { toTeamId: teamId, give: [], get: wanted.map(({ id }) => id), drops: [] };
  const check = (offer: Offer) => offerRefusal(market, termsOfOffer(myTeamId, offer), serverNow());
  const form = useForm({
    initial,
    schema: offerSchema,
    check,
    send: (offer) => proposeTrade(leagueId, offer),
    onDone: () => navigation.popTo('LeagueHome', { leagueId, screen: 'Trades' }),
  });

  const { toTeamId, give, get } = form.values;
  const theirs = playersToGet(toTeamId);
  const [mySide] = sidesOf(termsOfOffer(myTeamId, form.values));
  const missing = describeMissingChoice(market, mySide);
  const obstacle = missing === null ? check(form.values) : null;

  // Another swap may need another number of drops.
  const changeSwap = (changes: Partial<Offer>) => form.set({ ...changes, drops: [] });

  const footer = (
    <>
      <Notice message={obstacle?.message ?? form.message} />
      <NoMatchesLeft market={market} playerIds={get} />
      <Text variant="detail" center numberOfLines={2}>
        {missing ?? `${namesOf(market, give)} for ${namesOf(market, get)}`}
      </Text>
      <Button
        online
        label="Send offer"
        disabled={missing !== null || obstacle !== null}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen surface="light" footer={footer}>
      <SelectField
        label="Trade with"
        placeholder="Choose a team"
        hint={market.deals.length > 0 ? 'Players whose move is already agreed are not listed.' : undefined}
        choices={partners.map(namedChoice)}
        value={toTeamId}
        onChange={(chosen) => changeSwap({ toTeamId: chosen, get: [] })}
      />
      {theirs.length + get.length > 0 && (
        <PlayerPicker
          market={market}
          label="You get"
          players={theirs}
          value={get}
          onChange={(chosen) => changeSwap({ get: chosen })}
        />
      )}
      <PlayerPicker
        market={market}
        label="You give"
        players={movablePlayers(market, myTeamId)}
        value={give}
        onChange={(chosen) => changeSwap({ give: chosen })}
      />
      {give.length > 0 && (
        <DropPicker market={market} side={mySide} onChange={(drops) => form.set({ drops })} />
      )}
      <UnsavedChanges form={form} />
    </Screen>
  );
}
