import { Column } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Text } from '@/components/Text';
import { teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import type { Trade } from '@fcl/core/protocol/trades';
import { sidesOf } from '@fcl/core/trades/terms';
import { useNavigation } from '@react-navigation/native';
import { playersOf } from './players';

/** What each team gets and drops, my own first. */
export function TradeSides({ trade, market }: { trade: Trade; market: MarketView }) {
  const { leagueId, myTeamId } = market;
  const navigation = useNavigation();
  const sides = trade.toTeamId === myTeamId ? sidesOf(trade).reverse() : sidesOf(trade);
  const groups = sides.flatMap(({ teamId, receives, drops }) => {
    const heading = (verb: string) =>
      teamId === myTeamId ? `You ${verb}` : `${teamOf(market, teamId).name} ${verb}`;
    return [
      { heading: heading('get'), players: playersOf(market, receives) },
      { heading: heading('drop'), players: playersOf(market, drops) },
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
            onPress={() => navigation.navigate('PlayerDetail', { leagueId, playerId: player.id })}
          />
        ))}
      </Column>
    ));
}
