import { together } from '@/api/queries';
import { Room } from '@/components/draft/Room';
import { useRoomConnection } from '@/components/draft/useRoomConnection';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useLeaveIfDiscarded } from '@/components/mock/discardedMocks';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { draftPoolQuery, draftRoomQuery } from '@/services/drafts';
import { useIsOnline } from '@/stores/connection';
import { createDraftStore } from '@/stores/draft';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

export function DraftRoomScreen({ route, navigation }: ScreenProps<'DraftRoom'>) {
  const { draftId } = route.params;
  const store = useMemo(() => createDraftStore(draftId), [draftId]);
  const hasState = useStore(store, ({ seq }) => seq !== null);
  const shutOutReason = useStore(store, (draft) => draft.shutOutReason);
  const room = useServerData(draftRoomQuery(draftId));
  const pool = useServerData(draftPoolQuery(draftId));
  useRoomConnection(draftId, store);
  useLeaveIfDiscarded(draftId);

  // The room brings a slimmer header of its own, which leaves more of a small phone to the pool.
  const isOpen = hasState && !shutOutReason && room.data !== undefined && pool.data !== undefined;
  useLayoutEffect(() => navigation.setOptions({ headerShown: !isOpen }), [navigation, isOpen]);

  if (isOpen) return <Room key={draftId} info={room.data} players={pool.data} store={store} />;
  return (
    <Screen surface="dark">
      {shutOutReason ? (
        <Notice message={shutOutReason} />
      ) : (
        <Loaded query={together({ room, pool })}>{() => <Joining />}</Loaded>
      )}
    </Screen>
  );
}

function Joining() {
  if (useIsOnline()) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="The room is out of reach"
      hint="Stay on this screen. It opens as soon as you are back online."
    />
  );
}
