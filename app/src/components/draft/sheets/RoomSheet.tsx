import { Hint } from '@/components/draft/dock/Hint';
import { RtmPrompt } from '@/components/draft/dock/RtmPrompt';
import { LatestReport } from '@/components/draft/feedback/LatestReport';
import { Ticker } from '@/components/draft/hero/Ticker';
import { useRoom } from '@/components/draft/roomContext';
import { useHasLot, useIsLive, useIsMyTurn, useSend } from '@/components/draft/selectors';
import { Sheet } from '@/components/Sheet';
import { useDraftStore } from '@/stores/draft';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { type ReactNode, useLayoutEffect } from 'react';

interface Props {
  title: string;
  children: ReactNode;
  /** It should hold a `Hint`, which is where a refusal shows. */
  footer?: ReactNode;
}

/** A sheet covers the room, so it carries the running clock and the news, and a Right to Match can be answered in it. */
export function RoomSheet({ title, children, footer }: Props) {
  const { closeSheet } = useRoom();
  const isLive = useIsLive();
  const hasLot = useHasLot();
  const isMyRtm = useIsMyTurn() && isLive && hasLot;
  const store = useDraftStore();
  // An earlier refusal would read as if it were about this sheet.
  useLayoutEffect(() => store.setState({ refusal: null }), [store]);
  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      overlay={<LatestReport />}
      header={isLive && <Ticker />}
      footer={isMyRtm ? <RtmPrompt /> : footer || <Hint />}
    >
      {children}
    </Sheet>
  );
}

/** Sends a command, and closes the sheet once it is accepted. */
export function useSendAndClose(): (command: DraftCommand) => Promise<void> {
  const { closeSheet } = useRoom();
  const send = useSend();
  return async (command) => {
    if (await send(command)) closeSheet();
  };
}
