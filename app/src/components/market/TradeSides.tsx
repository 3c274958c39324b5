import { Column } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Text } from '@/components/Text';
import { teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Trade } from '@fcl/core/protocol/trades';
import { sidesOf } from '@fcl/core/trades/terms';
import { useNavigation } from '@react-navigation/native';
import { playersOf } from './players';
import { describeForm } from './wording';

const OPEN = { get: 'get', drop: 'drop' };
const CALLED_OFF = { get: 'would have got', drop: 'would have dropped' };
const VERBS: Record<Trade['state'], typeof OPEN> = {
  proposed: OPEN,
  inReview: OPEN,
  accepted: OPEN,
  done: { get: 'got', drop: 'dropped' },
  vetoed: CALLED_OFF,
  rejected: CALLED_OFF,
  cancelled: CALLED_OFF,
};

/** What each team gets and drops, my own first. */
export function TradeSides({ trade, market }: { trade: Trade; market: MarketView }) {
  const { leagueId, myTeamId } = market;
  const navigation = useNavigation();
  const verbs = VERBS[trade.state];
  const sides = trade.toTeamId === myTeamId ? sidesOf(trade).reverse() : sidesOf(trade);
  const groups = sides.flatMap(({ teamId, receives, drops }) => {
    const heading = (verb: string) =>
      teamId === myTeamId ? `You ${verb}` : `${teamOf(market, teamId).name} ${verb}`;
    return [
      { heading: heading(verbs.get), players: playersOf(market, receives) },
      { heading: heading(verbs.drop), players: playersOf(market, drops) },
    ];
  });

  return groups
    .filter(({ players }) => players.length > 0)
    .map(({ heading, players }) => (
      <Column key={heading} gap={0}>
        <Text variant="caption">{heading}</Text>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            franchise={player.franchise}
            footnote={verbs === OPEN ? describeForm(player) : undefined}
            onPress={() => navigation.navigate('PlayerDetail', { leagueId, playerId: player.id })}
          />
        ))}
      </Column>
    ));
}
