import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { turnCommand } from '@fcl/core/draft/expire';
import { useMemo } from 'react';
import { useDraft } from '../../../stores/draft';
import { Row } from '../../Layout';
import { useRoom } from '../roomContext';
import { refusalOf, useIsAuction, useIsMyTurn, useMyTeam, usePicks, useTurn } from '../selectors';
import { toggleQueued, useChangeInstructions, useInstructions } from '../useInstructions';
import { AmountControls } from './AmountControls';
import { CommandButton, DockButton } from './DockButton';
import { Hint } from './Hint';
import { PastFigures } from './PastFigures';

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
              onPress={() => change(toggleQueued(playerId))}
            />
          </Row>
        </>
      )}
    </>
  );
}

interface Props {
  playerId: string;
  hint?: string;
  onAccepted?: () => void;
}

/** Drafts a player or, in an auction, nominates him. */
export function TakePlayer({ playerId, hint, onAccepted }: Props) {
  const room = useRoom();
  const turn = useTurn();
  const isAuction = useIsAuction();
  const refusal = useDraft((draft) => refusalOf(draft, room, turnCommand(draft.state, playerId)));
  const name = room.playerName(playerId);
  return (
    <>
      <Hint text={refusal ?? hint} />
      {isAuction ? (
        <AmountControls
          key={turn}
          playerId={playerId}
          price={0}
          fieldLabel="Opening bid"
          labelFor={(amount) => `Nominate at ${amount}`}
          caption={name}
          commandFor={(amount) => ({ type: 'nominate', turn, playerId, amount })}
          hotkey="N"
          onAccepted={onAccepted}
        />
      ) : (
        <Row>
          <CommandButton
            main
            label={`Draft ${name}`}
            command={{ type: 'pick', turn, playerId }}
            onAccepted={onAccepted}
          />
        </Row>
      )}
    </>
  );
}
