import { useRoom } from '@/components/draft/roomContext';
import { useIsMyTurn, useMyTeam, usePicks } from '@/components/draft/selectors';
import { setQueued, useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { Row } from '@/components/Layout';
import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { useMemo } from 'react';
import { DockButton } from './DockButton';
import { Hint } from './Hint';
import { PastFigures } from './PastFigures';
import { TakePlayer } from './TakePlayer';

/** On this user's turn, offers the first player in their queue or else the best left. Until then, grows the queue. */
export function TurnActions() {
  const { pool, playerName } = useRoom();
  const picks = usePicks();
  const isMyTurn = useIsMyTurn();
  const isFull = useMyTeam()?.openSpots === 0;
  const { queue } = useInstructions();
  const change = useChangeInstructions();
  const availableIds = useMemo(() => availablePlayers({ picks }, pool).map(({ id }) => id), [picks, pool]);
  const queuedId = queue.find((playerId) => availableIds.includes(playerId));
  const playerId = isMyTurn ? (queuedId ?? availableIds[0]) : availableIds.find((id) => !queue.includes(id));
  if (isFull) return <Hint text="Your roster is full. The recap opens when the others finish." />;
  if (!playerId) return <Hint text="Everyone left is in your queue." />;

  return (
    <>
      <PastFigures playerId={playerId} />
      {isMyTurn ? (
        <TakePlayer
          playerId={playerId}
          hint={`${queuedId ? 'First in your queue' : 'Best available'} · Or tap any player`}
        />
      ) : (
        <>
          <Hint
            text={
              queuedId ? `First in your queue: ${playerName(queuedId)}` : 'Not your turn yet. Plan ahead:'
            }
          />
          <Row>
            <DockButton
              grow
              label={`Add ${playerName(playerId)} to queue`}
              onPress={() => change(setQueued(playerId, true))}
            />
          </Row>
        </>
      )}
    </>
  );
}
