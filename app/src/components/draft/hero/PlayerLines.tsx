import { Deferred } from '@/components/Deferred';
import { useMyBars } from '@/components/draft/houseRules';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam, usePicks, useRules } from '@/components/draft/selectors';
import { describeKeyFigures } from '@/components/draft/wording';
import { dotted } from '@/format/dotted';
import { useColumnWidth } from '@/hooks/useIsWide';
import { useDraftStore } from '@/stores/draft';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { signingGain } from '@fcl/core/draft/advice/signingGain';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { ordinal } from '@fcl/core/text/phrases';
import { memo } from 'react';
import { View } from 'react-native';
import { useHasSpaceFor } from './heroSpace';

const MARGINS = 44;
const LETTER_WIDTH = 6;
/** Keeps a line's height, which a plain space does not. */
const BLANK = '\u00A0';

/** A figure cut short would read as another number, so it is left out. */
function asManyAsFit(opening: string, figures: string[], letters: number): string {
  const line = dotted(opening, ...figures);
  return line.length > letters && figures.length > 1
    ? asManyAsFit(opening, figures.slice(0, -1), letters)
    : line;
}

/** Two lines on a player: the figures that matter for his role, and what he would do for this user's team. */
export const PlayerLines = memo(function PlayerLines({
  player,
  lead,
}: {
  player?: PoolPlayer;
  lead?: string;
}) {
  const { enabledCategories } = useRules();
  const letters = (useColumnWidth() - MARGINS) / LETTER_WIDTH;
  if (!useHasSpaceFor('playerLines')) return null;
  return (
    <View accessible>
      <Line variant="caption" tone="heading">
        {player
          ? asManyAsFit(
              dotted(lead, player.origin === 'overseas' && 'Overseas'),
              describeKeyFigures(player, enabledCategories),
              letters,
            )
          : BLANK}
      </Line>
      {/* It projects every squad twice, which the price and the buttons should not wait for. */}
      <Deferred meanwhile={<Line variant="caption">{BLANK}</Line>}>
        <Gain player={player} />
      </Deferred>
    </View>
  );
});

function Gain({ player }: { player?: PoolPlayer }) {
  const { text, isLift } = useGain(player);
  return (
    <Line variant="caption" tone={isLift ? 'good' : 'muted'}>
      {text}
    </Line>
  );
}

function useGain(player: PoolPlayer | undefined): { text: string; isLift?: boolean } {
  const { pool, myTeamId, teamOrYou } = useRoom();
  const whom = teamOrYou(myTeamId, 'you');
  const store = useDraftStore();
  const isFull = !useMyTeam()?.openSpots;
  const bars = useMyBars();
  // Only a pick changes the answer, so a bid does not work it out again.
  usePicks();
  if (!player || isFull) return { text: BLANK };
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
