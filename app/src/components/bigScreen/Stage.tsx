import { Avatar } from '@/components/Avatar';
import { describeRtmWindow } from '@/components/draft/feedback/describeEvent';
import { describePast } from '@/components/draft/wording';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { Surface } from '@/theme/surface';
import { colors } from '@/theme/tokens';
import { rtmHolders } from '@fcl/core/draft/hammer';
import { turnsOf } from '@fcl/core/draft/snakeOrder';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftPick, Lot } from '@fcl/core/protocol/draftState';
import { listOf } from '@fcl/core/text/phrases';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { BigClock } from './BigClock';
import { Big, Box, useCanvas, useIsMotionReduced } from './parts';
import { useShow } from './showContext';
import { useRecentEvent } from './useRecentEvent';

const HEIGHT = 440;
const SALE_SHOWN_MS = 5000;
const UPCOMING = 3;

const isPick = ({ type }: DraftEvent) => type === 'pick';

/** What is happening now: a lot, a sale that has just been made, or whose turn it is. */
export function Stage() {
  const { unit, isUpright } = useCanvas();
  const lot = useDraft(({ state }) => state.lot);
  const lastPick = useDraft(({ state }) => state.picks.at(-1));
  const made = useRecentEvent(isPick, SALE_SHOWN_MS);
  const sale = !lot && made?.type === 'pick' && made.playerId === lastPick?.playerId ? lastPick : undefined;
  const isLit = Boolean(sale ?? lot?.rtm);
  return (
    <Surface value={isLit ? 'light' : 'dark'}>
      <Box
        role="region"
        aria-label="Now"
        row="wide"
        gap={40}
        pad={32}
        fill={sale ? colors.brightGold : isLit ? colors.cream : colors.plumCard}
        style={isUpright ? { minHeight: 2 * HEIGHT * unit } : { height: HEIGHT * unit }}
      >
        {sale ? <Sale key={sale.playerId} {...sale} /> : lot ? <OpenLot {...lot} /> : <Turn />}
        {!sale && <BigClock />}
      </Box>
    </Surface>
  );
}

function Player({ playerId, children }: { playerId: string; children: ReactNode }) {
  const { pool, franchise } = useShow();
  const { unit, isUpright } = useCanvas();
  const player = pool.byId.get(playerId);
  if (!player) return <Box grow>{children}</Box>;
  return (
    <Box grow gap={24}>
      <Box row gap={28}>
        <Avatar player={player} size={Math.round((isUpright ? 120 : 190) * unit)} />
        <Box grow>
          <Big size={isUpright ? 'heading' : 'title'} lines={2}>
            {player.name}
          </Big>
          <Big size="body" lines={isUpright ? 2 : 1}>
            {dotted(roleLabel(player.role), franchise(player.realTeamId), describePast(player, null))}
          </Big>
        </Box>
      </Box>
      {children}
    </Box>
  );
}

function OpenLot(lot: Lot) {
  const show = useShow();
  const { unit, isUpright } = useCanvas();
  const teams = useDraft(({ state }) => state.teams);
  const { playerId, highBid, rtm } = lot;
  const holders = rtmHolders(teams, lot).map(({ teamId }) => show.teamName(teamId));
  return (
    <>
      <Player playerId={playerId}>
        <Big size={rtm ? 'name' : 'body'} tone="accent" lines={2}>
          {rtm
            ? `Right to Match · ${describeRtmWindow(rtm, show)}`
            : holders.length > 0 && `Right to Match: ${listOf(holders)}`}
        </Big>
      </Player>
      <Box style={!isUpright && { width: 440 * unit }}>
        <Big size="figure" tone="accent" center>
          {rtm?.price ?? highBid.amount}
        </Big>
        <Big size="name" center lines={2} style={{ minHeight: 110 * unit }}>
          {show.teamName(highBid.teamId)}
        </Big>
      </Box>
    </>
  );
}

function Sale({ playerId, teamId, price, viaRtm }: DraftPick) {
  const { teamName } = useShow();
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced !== false) return;
    scale.setValue(1.4);
    Animated.timing(scale, { toValue: 1, duration: 220, useNativeDriver: false }).start();
  }, [isMotionReduced, scale]);
  return (
    <>
      <Player playerId={playerId}>
        <Big size="heading" lines={2}>{`To ${teamName(teamId)}${viaRtm ? ', by Right to Match' : ''}`}</Big>
      </Player>
      <Animated.View style={{ transform: [{ rotate: '-4deg' }, { scale }] }}>
        <Box pad={40} fill={colors.plum} style={styles.stamp}>
          <Big size="title" color={colors.brightGold}>
            {price === null ? 'PICKED' : 'SOLD'}
          </Big>
          <Big size="figure" color={colors.white}>
            {price}
          </Big>
        </Box>
      </Animated.View>
    </>
  );
}

function Turn() {
  const { teamName } = useShow();
  const state = useDraft((draft) => draft.state);
  const isSnake = state.rules.draftType === 'snake';
  const [turn, ...later] = isSnake ? turnsOf(state).slice(state.picks.length) : [];
  const isAuctioneersTurn = state.isCalled && !isSnake;
  return (
    <Box grow gap={12}>
      <Big size="name" tone="accent">
        {turn ? `On the clock · Round ${turn.round}` : 'Choosing the next player'}
      </Big>
      <Big size="title" lines={2}>
        {isAuctioneersTurn ? 'Over to the auctioneer' : teamName(state.turnTeamId)}
      </Big>
      <Big size="body" tone="muted" lines={2}>
        {later.length > 0 &&
          `Next: ${dotted(...later.slice(0, UPCOMING).map(({ teamId }) => teamName(teamId)))}`}
      </Big>
    </Box>
  );
}

const styles = StyleSheet.create({ stamp: { alignItems: 'center' } });
