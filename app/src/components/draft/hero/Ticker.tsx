import { useFlash } from '@/components/draft/feedback/CueFlash';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useIsMyTurn, useMyTeam } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { formatCountdown } from '@/format/duration';
import { useDraft } from '@/stores/draft';
import { colors, space } from '@/theme/tokens';
import { maximumBid } from '@fcl/core/draft/teams';
import { StyleSheet } from 'react-native';
import { useSecondsLeft } from './useSecondsLeft';

/** The hero in one line, for when a sheet or the keyboard leaves no room for it. */
export function Ticker() {
  const { playerName, teamOrYou, teamName, isOwnTeam } = useRoom();
  const { lot, turnTeamId } = useDraft(({ state }) => state);
  const maximum = maximumBid(useMyTeam());
  const isMyTurn = useIsMyTurn();
  const seconds = useSecondsLeft();
  const { look } = useFlash();
  if (seconds === null) return null;

  const turn = isOwnTeam(turnTeamId) ? 'Your turn' : `${teamName(turnTeamId)} is on the clock`;
  const color = isMyTurn ? colors.brightGold : colors.white;
  return (
    <Row style={styles.ticker}>
      {/* A sheet hides the room's own flash. */}
      {look && (
        <Line variant="label" color={look.color} aria-hidden>
          {look.word}
        </Line>
      )}
      <Line variant="caption" color={color} grow>
        {lot
          ? dotted(
              `${lot.rtm?.price ?? lot.highBid.amount} for ${playerName(lot.playerId)}`,
              teamOrYou(lot.highBid.teamId),
            )
          : turn}
      </Line>
      {lot && <Line variant="caption" color={colors.silver}>{`Max ${maximum}`}</Line>}
      <Line variant="label" color={color} figures>
        {formatCountdown(seconds)}
      </Line>
    </Row>
  );
}

const styles = StyleSheet.create({
  ticker: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: space.sm,
    backgroundColor: colors.bar,
  },
});
