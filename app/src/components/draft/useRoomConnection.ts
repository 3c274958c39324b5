import { subscribe } from '@/api/socket';
import { draftPoolQuery, draftRoomQuery, instructionsQuery, rulingsQuery } from '@/services/drafts';
import type { DraftStore } from '@/stores/draft';
import { isRuling } from '@fcl/core/draft/rulings';
import { isEventMessage, type ServerMessage } from '@fcl/core/protocol/socket';
import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Is in the room while its screen is in view, and reloads whatever the socket only points to. */
export function useRoomConnection(draftId: string, store: DraftStore): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // A reload in the middle of a save would bring back what the user has just changed.
      const reload = ({ queryKey }: { queryKey: QueryKey }) => {
        if (!queryClient.isMutating({ mutationKey: queryKey }))
          void queryClient.invalidateQueries({ queryKey });
      };
      const hear = (message: ServerMessage) => {
        const mayHaveMissedNews = message.type === 'state' && store.getState().seq !== null;
        store.getState().receive(message);
        if (message.type === 'state' || message.type === 'instructionsChanged')
          reload(instructionsQuery(draftId));
        if (mayHaveMissedNews || (isEventMessage(message) && isRuling(message)))
          reload(rulingsQuery(draftId));
        if (mayHaveMissedNews || message.type === 'roomChanged') {
          reload(draftRoomQuery(draftId));
          reload(draftPoolQuery(draftId));
        }
      };
      return subscribe({ draftId }, hear, () => store.getState().state.status === 'live');
    }, [draftId, store, queryClient]),
  );
}
