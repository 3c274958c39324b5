import type { ReactNode } from 'react';
import { useDraft } from '../../../stores/draft';
import { Sheet } from '../../Sheet';
import { Hint } from '../dock/Hint';
import { RtmPrompt } from '../dock/RtmPrompt';
import { Ticker } from '../hero/Ticker';
import { useRoom } from '../roomContext';
import { useIsMyTurn } from '../selectors';

interface Props {
  title: string;
  children: ReactNode;
  /** It should hold a `Hint`, which is where a refusal shows. */
  footer?: ReactNode;
}

/** A sheet covers the room, so it carries the running clock, and a Right to Match can be answered in it. */
export function RoomSheet({ title, children, footer }: Props) {
  const { closeSheet } = useRoom();
  const isLive = useDraft(({ state }) => state.status === 'live');
  const hasLot = useDraft(({ state }) => state.lot !== null);
  const isMyRtm = useIsMyTurn() && isLive && hasLot;
  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      header={isLive && <Ticker />}
      footer={isMyRtm ? <RtmPrompt /> : footer || <Hint />}
    >
      {children}
    </Sheet>
  );
}
