import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatSeason } from '@/format/scoring';
import { playerDetailQuery } from '@/services/rosters';
import { useIsOnline } from '@/stores/connection';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLeagueView } from './leagueView';
import { describeNextMatch } from './nextMatch';
import { useMarketMove } from './useMarketMove';

interface Props {
  player: LeaguePlayer;
  note?: string;
  /** In a list where only some rows have the button, keeps its place in the others. */
  keepsButtonSpace?: boolean;
  /** Stands before the button that signs, drops or trades for the player. */
  children: ReactNode;
}

export function LeaguePlayerRow({ player, keepsButtonSpace, children, note }: Props) {
  const view = useLeagueView();
  const { leagueId, franchiseCode } = view;
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const { move, hold } = useMarketMove(player);
  const queryClient = useQueryClient();

  function openPlayer() {
    // Asked first, so that the server answers while the screen is being drawn.
    void queryClient.prefetchQuery(playerDetailQuery(leagueId, player.id));
    navigation.navigate('PlayerDetail', { leagueId, playerId: player.id });
  }

  return (
    <PlayerRow
      player={player}
      franchise={franchiseCode(player.realTeamId)}
      note={hold ?? note}
      facts={[formatSeason(player.season), describeNextMatch(player, view)]}
      onPress={openPlayer}
      trailing={
        <Row gap="xs" style={!move && keepsButtonSpace && styles.withoutMove}>
          {children}
          {move && (
            <Tappable
              aria-label={move.spoken}
              disabled={!isOnline}
              onPress={move.onPress}
              style={styles.move}
            >
              <Icon name={move.icon} size={18} />
              <Text variant="caption" tone="accent">
                {move.label}
              </Text>
            </Tappable>
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  move: { alignItems: 'center' },
  withoutMove: { paddingRight: TOUCH_TARGET + space.xs },
});
