import { offerSchema } from '@fcl/core/protocol/trades';
import { checkOffer, checkTradingOpen, termsOfOffer, tradePartners } from '@fcl/core/trades/offer';
import { sidesOf } from '@fcl/core/trades/terms';
import { serverNow } from '../api/serverClock';
import { Button } from '../components/Button';
import { Loaded } from '../components/Loaded';
import { DropPicker } from '../components/market/DropPicker';
import { PlayerPicker } from '../components/market/PlayerPicker';
import { movablePlayers, namesOf } from '../components/market/players';
import { WhileOpen } from '../components/market/WhileOpen';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SelectField } from '../components/SelectField';
import { Text } from '../components/Text';
import { UnsavedChanges } from '../components/UnsavedChanges';
import { useForm } from '../hooks/useForm';
import { useServerData } from '../hooks/useServerData';
import type { ScreenProps } from '../navigation/routes';
import { marketQuery } from '../services/market';
import { proposeTrade } from '../services/trades';

const NOBODY: string[] = [];

export function ProposeTradeScreen({ navigation, route }: ScreenProps<'ProposeTrade'>) {
  const { leagueId, teamId = '', playerId } = route.params;
  const marketData = useServerData(marketQuery(leagueId));
  const { data } = marketData;
  const form = useForm({
    initial: { toTeamId: teamId, give: NOBODY, get: playerId ? [playerId] : NOBODY, drops: NOBODY },
    schema: offerSchema,
    check: (offer) => (data ? checkOffer(data, termsOfOffer(data.myTeamId, offer), serverNow()) : null),
    send: (offer) => proposeTrade(leagueId, offer),
    onDone: () => navigation.popTo('LeagueHome', { leagueId, screen: 'Trades' }),
  });

  const { toTeamId, give, get } = form.values;
  const hasBothSides = give.length > 0 && get.length > 0;

  const footer = data && !checkTradingOpen(data, serverNow()) && (
    <>
      <Notice message={form.message} />
      <Text variant="detail" center numberOfLines={2}>
        {hasBothSides
          ? `${namesOf(data, give)} for ${namesOf(data, get)}`
          : 'Choose at least one player from each team.'}
      </Text>
      <Button online label="Send offer" disabled={!hasBothSides} busy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Screen surface="light" footer={footer}>
      <Loaded query={marketData}>
        {(market) => {
          const partners = tradePartners(market, market.myTeamId);
          const [mySide] = sidesOf(termsOfOffer(market.myTeamId, form.values));
          return (
            <WhileOpen closed={checkTradingOpen(market, serverNow())}>
              <SelectField
                label="Trade with"
                placeholder="Choose a team"
                choices={partners.map(({ id, name }) => ({ value: id, label: name }))}
                value={toTeamId}
                onChange={(chosen) => form.set({ toTeamId: chosen, get: NOBODY, drops: NOBODY })}
              />
              {partners.some(({ id }) => id === toTeamId) && (
                <PlayerPicker
                  label="You get"
                  players={movablePlayers(market, toTeamId)}
                  value={get}
                  onChange={(chosen) => form.set({ get: chosen, drops: NOBODY })}
                />
              )}
              <PlayerPicker
                label="You give"
                players={movablePlayers(market, market.myTeamId)}
                value={give}
                onChange={(chosen) => form.set({ give: chosen, drops: NOBODY })}
              />
              {hasBothSides && (
                <DropPicker market={market} side={mySide} onChange={(drops) => form.set({ drops })} />
              )}
            </WhileOpen>
          );
        }}
      </Loaded>
      <UnsavedChanges form={form} />
    </Screen>
  );
}
