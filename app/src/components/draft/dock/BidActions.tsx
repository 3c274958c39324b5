import { describeRtmWindow } from '@/components/draft/feedback/describeEvent';
import { useTeamsInCare } from '@/components/draft/night/PlayingFor';
import { useRoom } from '@/components/draft/roomContext';
import { useIsLive, useLot, useMyTeam, useRefusalOf, useRules, useTurn } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { Column, Row } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { isContending } from '@fcl/core/draft/hammer';
import { limitOn } from '@fcl/core/draft/instructions';
import { withLimit } from '@fcl/core/draft/plan/limits';
import { leastBid, smallestRaise } from '@fcl/core/draft/raises';
import { maximumBid } from '@fcl/core/draft/teams';
import type { DraftRules, Lot } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountControls } from './AmountControls';
import { CommandButton } from './DockButton';
import { Hint } from './Hint';
import { StayInButton } from './StayInButton';
import { StayInChoices } from './StayInChoices';

/** The two larger one-tap raises, which grow with the least one. */
function raisesOver(rules: DraftRules, price: number): [number, number] {
  const step = smallestRaise(rules, price);
  return [Math.max(20, 5 * step), Math.max(5, 2 * step)];
}

export function BidActions() {
  const { myTeamId, playsFor } = useRoom();
  const turn = useTurn();
  const lot = useLot();
  const rules = useRules();
  const isWide = useIsWide();
  // The dock then has Stay in beside it.
  const hasSwitcher = useTeamsInCare().length > 0;
  const change = useChangeInstructions();
  if (!lot) return null;
  const stayIn = (amount: number) =>
    change((current) => withLimit(current, 'ceilings', lot.playerId, amount));
  return (
    <>
      {isWide && !playsFor && (
        <View style={styles.limits}>
          <StayInChoices oneRow key={lot.playerId} playerId={lot.playerId} onChoose={stayIn} />
        </View>
      )}
      {hasSwitcher ? (
        <BidHint lot={lot} turn={turn} />
      ) : (
        <Row style={styles.hintRow}>
          <Column grow>
            <BidHint lot={lot} turn={turn} />
          </Column>
          <StayInButton />
        </Row>
      )}
      <AmountControls
        key={turn}
        playerId={lot.playerId}
        price={lot.highBid.amount}
        raises={raisesOver(rules, lot.highBid.amount)}
        fieldLabel="Your bid"
        labelFor={(amount) => `Bid ${amount}`}
        commandFor={(amount) => ({ type: 'bid', turn, amount })}
        hotkey="B"
      >
        <PassButton turn={turn} hasPassed={lot.passedIds.includes(myTeamId)} />
      </AmountControls>
    </>
  );
}

const PassButton = memo(function PassButton({ turn, hasPassed }: { turn: number; hasPassed: boolean }) {
  return (
    <CommandButton square label="Pass" hotkey="P" command={{ type: 'pass', turn }} disabled={hasPassed} />
  );
});

function BidHint({ lot, turn }: { lot: Lot; turn: number }) {
  const room = useRoom();
  const isLive = useIsLive();
  const rivals = useDraft(
    ({ state }) =>
      state.teams.filter(
        (each) => each.id !== room.myTeamId && (isContending(each, lot) || each.id === lot.highBid.teamId),
      ).length,
  );
  const [rules, team, price] = [useRules(), useMyTeam(), lot.highBid.amount];
  const least = leastBid(rules, price, team);
  const refusal = useRefusalOf({ type: 'bid', turn, amount: least });
  const { ceilings, matchLimits } = useInstructions();
  const [ceiling, matchLimit] = [limitOn(ceilings, lot.playerId), limitOn(matchLimits, lot.playerId)];
  const stillIn = `${countOf(rivals, 'rival')} still in`;
  const matching = matchLimit && `Match up to ${matchLimit.amount}`;

  if (isLive && lot.rtm) return <Hint text={describeRtmWindow(lot.rtm, room)} />;
  if (isLive && lot.highBid.teamId === room.myTeamId)
    return (
      <Hint text={dotted(room.playsFor ? `${room.teamName(room.playsFor)} leads` : 'You lead', stillIn)} />
    );
  if (refusal) return <Hint text={refusal} />;
  if (lot.passedIds.includes(room.myTeamId))
    return (
      <Hint text={`${room.playsFor ? room.teamName(room.playsFor) : 'You'} passed. Bid to come back in.`} />
    );
  if (ceiling && ceiling.amount < least) return <Hint text="The price has reached your limit." />;
  if (price + raisesOver(rules, price)[0] > maximumBid(team))
    return (
      <Hint
        text={`Greyed raises are past ${room.playsFor ? 'its' : 'your'} maximum of ${maximumBid(team)}`}
      />
    );
  return <Hint text={dotted(stillIn, matching)} />;
}

const styles = StyleSheet.create({ limits: { flexGrow: 1 }, hintRow: { marginVertical: -3 } });
