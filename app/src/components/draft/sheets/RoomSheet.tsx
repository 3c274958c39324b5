import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDraft } from '../../../stores/draft';
import { colors, space } from '../../../theme/tokens';
import { Row } from '../../Layout';
import { Sheet } from '../../Sheet';
import { Hint } from '../dock/Hint';
import { RtmPrompt } from '../dock/RtmPrompt';
import { useSecondsUntil } from '../hero/Clock';
import { Line } from '../Line';
import { useRoom } from '../roomContext';
import { useIsMyTurn } from '../selectors';
import { formatCountdown } from '../wording';

interface Props {
  title: string;
  children: ReactNode;
  /** It should hold a `Hint`, which is where a refusal shows. */
  footer?: ReactNode;
}

/** A sheet covers the room, so it carries the running clock, and a Right to Match can be answered in it. */
export function RoomSheet({ title, children, footer }: Props) {
  const { closeSheet } = useRoom();
  const isLive = useDraft(({ state }) => state.status === 'live');
  const hasLot = useDraft(({ state }) => state.lot !== null);
  const isMyRtm = useIsMyTurn() && isLive && hasLot;
  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      header={isLive && <Ticker />}
      footer={isMyRtm ? <RtmPrompt /> : footer || <Hint />}
    >
      {children}
    </Sheet>
  );
}

function Ticker() {
  const { playerName, teamOrYou, teamName } = useRoom();
  const { lot, turnTeamId, clock } = useDraft(({ state }) => state);
  const isMyTurn = useIsMyTurn();
  const seconds = useSecondsUntil(clock?.deadlineAt ?? 0);
  const turn = isMyTurn ? 'Your turn' : `${teamName(turnTeamId)} is on the clock`;
  const color = isMyTurn ? colors.brightGold : colors.white;
  return (
    <Row style={styles.ticker}>
      <Line variant="caption" color={color} grow>
        {lot
          ? `${playerName(lot.playerId)} · ${lot.rtm?.price ?? lot.highBid.amount} · ${teamOrYou(lot.highBid.teamId)}`
          : turn}
      </Line>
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
    backgroundColor: colors.plum,
  },
});
