import { StyleSheet } from 'react-native';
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
import { Headline, HeroRow } from './HeroRows';
import { Purse } from './Purse';
import { RtmLineUp } from './RtmLineUp';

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
      <RtmLineUp key={playerId} />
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

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  price: { flexShrink: 0, minWidth: 40, textAlign: 'center' },
});
