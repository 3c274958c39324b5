import { Avatar } from '@/components/Avatar';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useLot } from '@/components/draft/selectors';
import { Column, Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Clock } from './Clock';
import { BigFigure, Headline, HeroRow } from './HeroRows';
import { Purse } from './Purse';
import { RtmLineUp } from './RtmLineUp';

export function LotSummary({ playerId }: { playerId: string }) {
  const { pool, franchise, openSheet } = useRoom();
  const isWide = useIsWide();
  const player = pool.byId.get(playerId);
  if (!player) return null;
  return (
    <>
      <HeroRow>
        <Tappable onPress={() => openSheet({ name: 'player', playerId })} style={styles.player}>
          <Avatar player={player} size={isWide ? 56 : 40} />
          <Headline
            title={player.name}
            subline={dotted(roleLabel(player.role), franchise(player.realTeamId), `Rank ${player.rank}`)}
          />
        </Tappable>
        <Clock />
      </HeroRow>
      <HeroRow>
        <Price />
        {isWide && <EarlierBids />}
        <Purse />
      </HeroRow>
      <RtmLineUp key={playerId} />
    </>
  );
}

function Price() {
  const { myTeamId, teamOrYou } = useRoom();
  const lot = useLot();
  if (!lot) return null;
  const { highBid, rtm } = lot;
  const isMine = highBid.teamId === myTeamId;
  return (
    <Row accessible grow>
      <BigFigure tone={isMine ? 'good' : 'accent'}>{rtm?.price ?? highBid.amount}</BigFigure>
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

function EarlierBids() {
  const { teamOrYou } = useRoom();
  const bids = useDraft(({ state }) => state.lot?.earlierBids);
  return (
    <Column gap={0} grow>
      {bids?.slice(0, 2).map(({ teamId, amount }, index) => (
        <Line key={index} variant="detail">{`${teamOrYou(teamId)} bid ${amount}`}</Line>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
