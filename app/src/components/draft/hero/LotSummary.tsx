import { Avatar } from '@/components/Avatar';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useLot, useRules, useSuggestedPrices } from '@/components/draft/selectors';
import { Column, Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useColumnWidth, useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Clock } from './Clock';
import { BigFigure, Headline, HeroRow } from './HeroRows';
import { MyNeeds } from './MyNeeds';
import { PlayerLines } from './PlayerLines';
import { Purse } from './Purse';
import { Purses } from './Purses';
import { RtmLineUp } from './RtmLineUp';
import { useTeamTag } from './useTeamTag';

const EARLIER_BIDS_SHOWN = 3;
const PHOTO_FROM_WIDTH = 360;

/** All that a bid turns on: the player, the price so far, and what every rival has left. */
export function LotSummary({ playerId }: { playerId: string }) {
  const { pool, franchise, openSheet } = useRoom();
  const isWide = useIsWide();
  const { rtmCards } = useRules();
  const hasRoomForPhoto = useColumnWidth() >= PHOTO_FROM_WIDTH;
  const suggested = useSuggestedPrices()?.get(playerId);
  const player = pool.byId.get(playerId);
  if (!player) return null;
  return (
    <>
      <HeroRow>
        <Tappable
          means={playerId}
          onPress={() => openSheet({ name: 'player', playerId })}
          style={styles.player}
        >
          {hasRoomForPhoto && <Avatar player={player} size={isWide ? 56 : 40} />}
          <Headline
            title={player.name}
            subline={dotted(`Suggested ${suggested}`, franchise(player.realTeamId), roleLabel(player.role))}
          />
        </Tappable>
        <Clock />
      </HeroRow>
      <PlayerLines player={player} />
      <HeroRow slim>
        <Price />
        <Purse />
      </HeroRow>
      <Purses />
      {rtmCards > 0 ? <RtmLineUp /> : <MyNeeds />}
    </>
  );
}

function Price() {
  const { myTeamId, teamOrYou } = useRoom();
  const lot = useLot();
  const tagOf = useTeamTag(useIsWide() ? 16 : 0);
  if (!lot) return null;
  const { highBid, earlierBids, rtm } = lot;
  const earlier = earlierBids
    .slice(0, EARLIER_BIDS_SHOWN)
    .map(({ teamId, amount }) => `${tagOf(teamId)} ${amount}`);
  const isMine = highBid.teamId === myTeamId;
  return (
    <Row accessible grow>
      <BigFigure tone={isMine ? 'good' : 'accent'}>{rtm?.price ?? highBid.amount}</BigFigure>
      <Column gap={0} grow>
        <Line variant="label" tone={isMine ? 'good' : 'heading'}>
          {teamOrYou(highBid.teamId)}
        </Line>
        <Line variant="caption">
          {!rtm
            ? dotted(...earlier) || 'Opening bid'
            : rtm.stage === 'rematch'
              ? 'Final raise'
              : 'Winning bid'}
        </Line>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
