import { useRoom } from '@/components/draft/roomContext';
import { Notice } from '@/components/Notice';
import { draftStateQuery } from '@/services/drafts';
import { useDraftStore } from '@/stores/draft';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeAbsence } from './describeEvent';
import { useDraftChange } from './useDraftChange';

/** What was picked or undone while this device was offline, or had the room or the whole app closed. */
export function Absence() {
  const room = useRoom();
  const store = useDraftStore();
  const queryClient = useQueryClient();
  const [message, setMessage] = useState(() => {
    const lastSeen = queryClient.getQueryData<{ state: DraftState }>(draftStateQuery(room.id).queryKey);
    return lastSeen ? describeAbsence(lastSeen.state, store.getState().state, room) : null;
  });

  useDraftChange(({ state, lastEvent }, before) => {
    const missed = !lastEvent && describeAbsence(before.state, state, room);
    if (missed) setMessage(missed);
  });

  // The cache is saved on the device, so what was seen last outlives the app.
  useEffect(() => {
    const remember = () => {
      const { seq, state } = store.getState();
      queryClient.setQueryData(draftStateQuery(room.id).queryKey, { seq, state });
    };
    remember();
    return store.subscribe(({ state }, before) => state.picks !== before.state.picks && remember());
  }, [store, queryClient, room.id]);

  return (
    <Notice
      mood="neutral"
      icon="time-outline"
      message={message}
      action={{ label: 'Got it', onPress: () => setMessage(null) }}
    />
  );
}
