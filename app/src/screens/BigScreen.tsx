import { type Reception, spectate } from '@/api/spectate';
import { Big, Page } from '@/components/bigScreen/parts';
import { Show } from '@/components/bigScreen/Show';
import { keepAwake } from '@/components/draft/feedback/keepAwake';
import { createDraftStore, DraftStoreContext } from '@/stores/draft';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import { useEffect, useState } from 'react';

const WITHOUT_A_DRAFT: Record<Reception, [title: string, advice: string]> = {
  connecting: ['Tuning in…', ''],
  live: ['Tuning in…', ''],
  lost: ['The server is out of reach', 'This screen keeps trying by itself.'],
  full: ['Too many screens are watching', 'This one joins as soon as there is room.'],
  withdrawn: [
    'This link is not open',
    'It was withdrawn or mistyped. Ask the commissioner for the current one.',
  ],
};

/** The draft room for a television: no sign-in, no controls and nothing private. */
export function BigScreen({ code }: { code: string }) {
  const [store] = useState(() => createDraftStore(''));
  const [room, setRoom] = useState<SpectatorRoom>();
  const [reception, setReception] = useState<Reception>('connecting');

  useEffect(
    () => spectate(code, { onMessage: store.getState().receive, onRoom: setRoom, onReception: setReception }),
    [code, store],
  );
  useEffect(() => keepAwake(() => undefined), []);

  if (room && reception !== 'withdrawn') {
    return (
      <DraftStoreContext value={store}>
        <Show room={room} isLive={reception === 'live'} />
      </DraftStoreContext>
    );
  }
  const [title, advice] = WITHOUT_A_DRAFT[reception];
  return (
    <Page centered>
      <Big size="title" role="heading" center lines={2}>
        {title}
      </Big>
      <Big size="body" tone="muted" center lines={3}>
        {advice}
      </Big>
    </Page>
  );
}
