import { describeRtmWindow } from '@/components/draft/feedback/describeEvent';
import { useRoom } from '@/components/draft/roomContext';
import {
  useIsLive,
  useLot,
  useMyTeam,
  useRefusalOf,
  useSuggestedPrices,
  useTurn,
} from '@/components/draft/selectors';
import { useInstructions } from '@/components/draft/useInstructions';
import { describeLimits } from '@/components/draft/wording';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { isContending } from '@fcl/core/draft/hammer';
import { maximumBid } from '@fcl/core/draft/teams';
import type { Lot } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { AmountControls } from './AmountControls';
import { CommandButton } from './DockButton';
import { Hint } from './Hint';
import { PastFigures } from './PastFigures';

const RAISES = [20, 5];

export function BidActions() {
  const { myTeamId } = useRoom();
  const turn = useTurn();
  const lot = useLot();
  if (!lot) return null;
  return (
    <>
      <PastFigures playerId={lot.playerId} />
      <BidHint lot={lot} turn={turn} />
      <AmountControls
        key={turn}
        playerId={lot.playerId}
        price={lot.highBid.amount}
        raises={RAISES}
        fieldLabel="Your bid"
        labelFor={(amount) => `Bid ${amount}`}
        commandFor={(amount) => ({ type: 'bid', turn, amount })}
        hotkey="B"
      >
        <CommandButton
          square
          label="Pass"
          hotkey="P"
          command={{ type: 'pass', turn }}
          disabled={lot.passedIds.includes(myTeamId)}
        />
      </AmountControls>
    </>
  );
}

function BidHint({ lot, turn }: { lot: Lot; turn: number }) {
  const room = useRoom();
  const isLive = useIsLive();
  const rivals = useDraft(({ state }) => state.teams.filter((team) => isContending(team, lot)).length);
  const refusal = useRefusalOf({ type: 'bid', turn, amount: lot.highBid.amount + 1 });
  const suggested = useSuggestedPrices()?.get(lot.playerId);
  const maximum = maximumBid(useMyTeam());
  const limits = describeLimits(useInstructions(), lot.playerId);

  if (isLive && lot.rtm) return <Hint text={describeRtmWindow(lot.rtm, room)} />;
  if (isLive && lot.highBid.teamId === room.myTeamId)
    return <Hint text={dotted('You lead', `${countOf(rivals, 'rival')} still in`, limits)} />;
  if (refusal) return <Hint text={refusal} />;
  if (lot.passedIds.includes(room.myTeamId)) return <Hint text="You passed. Bid to come back in." />;
  if (lot.highBid.amount + Math.max(...RAISES) > maximum)
    return <Hint text={dotted(`Greyed raises are past your maximum of ${maximum}`, limits)} />;
  return <Hint text={dotted(`Suggested ${suggested}`, limits || 'Tap the player to set a limit')} />;
}
