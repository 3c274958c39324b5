import { useRoom } from '@/components/draft/roomContext';
import { refusalOf, useIsAuction, useTurn } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { useDraft } from '@/stores/draft';
import { turnCommand } from '@fcl/core/draft/expire';
import { AmountControls } from './AmountControls';
import { CommandButton } from './DockButton';
import { Hint } from './Hint';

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
