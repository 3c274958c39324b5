import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { turnCommand } from '@fcl/core/draft/expire';
import { useMemo } from 'react';
import { useDraft } from '../../../stores/draft';
import { Row } from '../../Layout';
import { useRoom } from '../roomContext';
import { refusalOf, useIsAuction, usePicks, useTurn } from '../selectors';
import { useInstructions } from '../useInstructions';
import { AmountControls } from './AmountControls';
import { CommandButton } from './DockButton';
import { Hint } from './Hint';
import { PastFigures } from './PastFigures';

/** Offers the first player left in the queue, or else the best available. */
export function TurnActions() {
  const { pool } = useRoom();
  const picks = usePicks();
  const { queue } = useInstructions();
  const availableIds = useMemo(() => availablePlayers({ picks }, pool).map(({ id }) => id), [picks, pool]);
  const queuedId = queue.find((playerId) => availableIds.includes(playerId));
  const playerId = queuedId ?? availableIds[0];
  if (!playerId) return null;
  return (
    <>
      <PastFigures playerId={playerId} />
      <TakePlayer
        playerId={playerId}
        hint={`${queuedId ? 'First in your queue' : 'Best available'} · Or tap any player`}
      />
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
