import { AttentionCard } from '@/components/AttentionCard';
import { useRoom } from '@/components/draft/roomContext';
import { useLot, useMyTeam, useRules, useTurn } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import { maximumBid } from '@fcl/core/draft/teams';
import { countOf } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';
import { AmountControls } from './AmountControls';
import { CommandButton } from './DockButton';
import { Hint } from './Hint';

const RAISE = 20;

/** This user's part in a Right to Match: to match as the card's holder, or to raise once as the winner. */
export function RtmPrompt() {
  const { playerName, teamName, playsFor } = useRoom();
  const { rtmStyle } = useRules();
  const turn = useTurn();
  const lot = useLot();
  const team = useMyTeam();
  const [cards, maximum] = [countOf(team?.rtmLeft ?? 0, 'card'), maximumBid(team)];
  if (!lot?.rtm) return null;

  const { stage, price, holderId } = lot.rtm;
  const [player, winner] = [playerName(lot.playerId), teamName(lot.highBid.teamId)];
  const message = {
    match: `Right to Match: take ${player} for ${price}?`,
    raise: `${teamName(holderId)} matched ${price}. Raise once, or let ${player} go.`,
    rematch: `${winner} raised to ${price}. Match that to take ${player}.`,
  }[stage];
  const mayBeRaised = stage === 'match' && rtmStyle === 'finalRaise';
  const decline = <CommandButton label="Decline" hotkey="D" command={{ type: 'decline', turn }} />;

  return (
    <AttentionCard message={message} style={styles.card}>
      {stage !== 'raise' && (
        <Text variant="caption">{`${playsFor ? 'It has' : 'You have'} ${cards}.${mayBeRaised ? ' The winner may then raise once.' : ''}`}</Text>
      )}
      <Hint
        text={
          stage === 'raise' && price + RAISE > maximum
            ? `${playsFor ? 'Its' : 'Your'} maximum is ${maximum}.`
            : null
        }
      />
      {stage === 'raise' ? (
        <AmountControls
          playerId={lot.playerId}
          price={price}
          raises={[RAISE]}
          fieldLabel="Your final raise"
          labelFor={(amount) => `Raise to ${amount}`}
          commandFor={(amount) => ({ type: 'raise', turn, amount })}
          hotkey="B"
        >
          {decline}
        </AmountControls>
      ) : (
        <Row>
          {decline}
          <CommandButton main label={`Match ${price}`} hotkey="M" command={{ type: 'match', turn }} />
        </Row>
      )}
    </AttentionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: space.xs, padding: space.sm, borderWidth: 2 },
});
