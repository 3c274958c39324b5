import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { PlayerRow } from '../PlayerRow';
import { useLeagueView } from './leagueView';
import { useMarketMove } from './useMarketMove';

interface Props {
  player: LeaguePlayer;
  note?: string;
  /** Stands before the button that signs, drops or trades for the player. */
  children: ReactNode;
}

export function LeaguePlayerRow({ player, note, children }: Props) {
  const { league, leagueId, franchiseCode } = useLeagueView();
  const navigation = useNavigation();
  const move = useMarketMove(player);
  return (
    <PlayerRow
      player={player}
      franchise={franchiseCode(player.realTeamId)}
      note={note}
      onPress={() => navigation.navigate('PlayerDetail', { leagueId, playerId: player.id })}
      trailing={
        <Row gap={0} style={!move && league.phase === 'season' && styles.withoutMove}>
          {children}
          {move && <IconButton bare icon={move.icon} label={move.spoken} onPress={move.onPress} />}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ withoutMove: { paddingRight: TOUCH_TARGET } });
