import { rtmHolders } from '@fcl/core/draft/hammer';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { roleLabel } from '../../../format/cricket';
import { useDraft } from '../../../stores/draft';
import { space } from '../../../theme/tokens';
import { Avatar } from '../../Avatar';
import { Column, Row } from '../../Layout';
import { Tappable } from '../../Tappable';
import { Line } from '../Line';
import { useRoom } from '../roomContext';
import { dotted } from '../wording';
import { Clock } from './Clock';
import { Headline, HeroRow, Strip, TeamPill } from './HeroRows';
import { Purse } from './Purse';

export function LotSummary({ playerId }: { playerId: string }) {
  const { pool, franchise, openSheet } = useRoom();
  const player = pool.byId.get(playerId);
  if (!player) return null;
  return (
    <>
      <HeroRow>
        <Tappable onPress={() => openSheet({ name: 'player', playerId })} style={styles.player}>
          <Avatar player={player} />
          <Headline
            title={player.name}
            subline={dotted(roleLabel(player.role), franchise(player.realTeamId), `Rank ${player.rank}`)}
          />
        </Tappable>
        <Clock />
      </HeroRow>
      <HeroRow>
        <Price />
        <Purse />
      </HeroRow>
      <RtmLineUp />
    </>
  );
}

function Price() {
  const { myTeamId, teamOrYou } = useRoom();
  const lot = useDraft(({ state }) => state.lot);
  if (!lot) return null;
  const { highBid, rtm } = lot;
  const isMine = highBid.teamId === myTeamId;
  return (
    <Row accessible grow>
      <Line variant="title" figures tone={isMine ? 'good' : 'accent'} style={styles.price}>
        {rtm?.price ?? highBid.amount}
      </Line>
      <Column gap={0} grow>
        <Line variant="label" tone={isMine ? 'good' : 'heading'}>
          {teamOrYou(highBid.teamId)}
        </Line>
        <Line variant="caption">
          {!rtm ? 'High bid' : rtm.stage === 'rematch' ? 'Final raise' : 'Winning bid'}
        </Line>
      </Column>
    </Row>
  );
}

/** Who could take this player from the winner, in the order that they would be asked. */
function RtmLineUp() {
  const { myTeamId, teamOrYou } = useRoom();
  const askedId = useDraft(({ state }) => state.lot?.rtm?.holderId);
  const limits = useDraft(
    useShallow(
      ({ state: { teams, lot } }) =>
        new Map(lot && rtmHolders(teams, lot).map(({ teamId, upTo }) => [teamId, upTo])),
    ),
  );
  return (
    <Strip caption={limits.size > 0 ? 'RTM' : 'Nobody can use Right to Match on this bid'}>
      {[...limits].map(([teamId, upTo], index) => (
        <TeamPill
          key={teamId}
          name={`${index + 1}. ${teamOrYou(teamId)}`}
          note={`up to ${upTo}`}
          isMarked={teamId === (askedId ?? myTeamId)}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  price: { flexShrink: 0, minWidth: 40, textAlign: 'center' },
});
