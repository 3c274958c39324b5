import { useMyBars } from '@/components/draft/houseRules';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam, usePicks, useRules } from '@/components/draft/selectors';
import { describeKeyFigures } from '@/components/draft/wording';
import { dotted } from '@/format/dotted';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraftStore } from '@/stores/draft';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { signingGain } from '@fcl/core/draft/advice/signingGain';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { ordinal } from '@fcl/core/text/phrases';
import { memo } from 'react';
import { View } from 'react-native';

/** Two lines on a player: the figures that matter for his role, and what he would do for this user's team. */
export const PlayerLines = memo(function PlayerLines({
  player,
  lead,
}: {
  player?: PoolPlayer;
  lead?: string;
}) {
  const { enabledCategories } = useRules();
  const most = useIsWide() || !lead ? 4 : 2;
  const gain = useGain(player);
  return (
    <View accessible>
      <Line variant="caption" tone="heading">
        {player
          ? dotted(
              lead,
              player.origin === 'overseas' && 'Overseas',
              describeKeyFigures(player, enabledCategories, most),
            )
          : ' '}
      </Line>
      <Line variant="caption" tone={gain.isLift ? 'good' : 'muted'}>
        {gain.text}
      </Line>
    </View>
  );
});

function useGain(player: PoolPlayer | undefined): { text: string; isLift?: boolean } {
  const { pool, myTeamId, teamOrYou } = useRoom();
  const whom = teamOrYou(myTeamId, 'you');
  const store = useDraftStore();
  const isFull = !useMyTeam()?.openSpots;
  const bars = useMyBars();
  // Only a pick changes the answer, so a bid does not work it out again.
  usePicks();
  if (!player || isFull) return { text: ' ' };
  const barredBy = bars.rules.get(player.id);
  if (barredBy) return { text: `Not for ${whom}: ${barredBy}` };
  if (!player.past) return { text: 'Nothing to project for your team' };
  const gain = signingGain(store.getState().state, pool, myTeamId, player.id);
  if (!gain) return { text: `For ${whom}: no category would rank higher` };
  const { category, from, to } = gain;
  return {
    text: `For ${whom}: ${CATEGORIES[category].label} ${ordinal(from)} → ${ordinal(to)}`,
    isLift: true,
  };
}
