import { useMyBars } from '@/components/draft/houseRules';
import { useRoom } from '@/components/draft/roomContext';
import { useIsMyTurn, useMyTeam } from '@/components/draft/selectors';
import { useChoices } from '@/components/draft/useChoices';
import { setQueued, useChangeInstructions } from '@/components/draft/useInstructions';
import { Row } from '@/components/Layout';
import { DockButton } from './DockButton';
import { Hint } from './Hint';
import { TakePlayer } from './TakePlayer';

/** On this user's turn, offers the first player in their queue or else the best left. Until then, grows the queue. */
export function TurnActions() {
  const { playerName, playsFor, teamName } = useRoom();
  const isMyTurn = useIsMyTurn();
  const isFull = useMyTeam()?.openSpots === 0;
  const change = useChangeInstructions();
  const { queued, first, unqueued } = useChoices();
  const { haveLapsed } = useMyBars();
  const playerId = (isMyTurn ? first : unqueued)?.id;
  if (playsFor && !isMyTurn)
    return (
      <Hint
        text={
          isFull ? `${teamName(playsFor)} has a full roster.` : `It is not the turn of ${teamName(playsFor)}.`
        }
      />
    );
  if (isFull) return <Hint text="Your roster is full. The recap opens when the others finish." />;
  if (!playerId) return <Hint text="Everyone left is in your queue." />;

  if (isMyTurn) {
    const hint = `${queued ? 'First in your queue' : 'Best available'} · Or tap any player`;
    return (
      <TakePlayer
        playerId={playerId}
        hint={haveLapsed ? 'Nobody left fits the squad rules, so take anyone' : hint}
      />
    );
  }
  return (
    <>
      <Hint text={queued ? `First in your queue: ${queued.name}` : 'Not your turn yet. Plan ahead:'} />
      <Row>
        <DockButton
          grow
          label={`Add ${playerName(playerId)} to queue`}
          onPress={() => change(setQueued(playerId, true))}
        />
      </Row>
    </>
  );
}
