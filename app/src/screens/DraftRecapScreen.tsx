import { together } from '@/api/queries';
import { useRoomConnection } from '@/components/draft/useRoomConnection';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useLeaveIfDiscarded } from '@/components/mock/discardedMocks';
import { Recap } from '@/components/recap/Recap';
import { Reopened } from '@/components/recap/Reopened';
import { Screen } from '@/components/Screen';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { draftPoolQuery, draftRoomQuery, draftStateQuery } from '@/services/drafts';
import { createDraftStore } from '@/stores/draft';
import { useMemo } from 'react';
import { useStore } from 'zustand';

export function DraftRecapScreen({ route }: ScreenProps<'DraftRecap'>) {
  const { draftId } = route.params;
  // A finished draft can still be rewound or reset, so its recap follows the room.
  const store = useMemo(() => createDraftStore(draftId), [draftId]);
  const liveState = useStore(store, ({ seq, state }) => (seq === null ? null : state));
  useRoomConnection(draftId, store);
  useLeaveIfDiscarded(draftId);
  const query = together({
    saved: useServerData(draftStateQuery(draftId)),
    room: useServerData(draftRoomQuery(draftId)),
    players: useServerData(draftPoolQuery(draftId)),
  });

  const state = liveState ?? query.data?.saved.state;
  const reopened = query.data && state && state.status !== 'done' && (
    <Reopened room={query.data.room} state={state} />
  );

  return (
    <Screen surface="dark" footer={reopened}>
      <Loaded query={query}>
        {({ room, players }) =>
          state?.picks.length ? (
            <Recap room={room} state={state} players={players} />
          ) : (
            <EmptyState
              icon="hourglass-outline"
              title="No picks yet"
              hint="Come back once the draft is under way."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
