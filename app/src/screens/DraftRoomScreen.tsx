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

const QUICK_JOIN_MS = 500;

export function DraftRoomScreen({ route, navigation }: ScreenProps<'DraftRoom'>) {
  const { draftId } = route.params;
  const store = useMemo(() => createDraftStore(draftId), [draftId]);
  const hasState = useStore(store, ({ seq }) => seq !== null);
  const shutOutReason = useStore(store, (draft) => draft.shutOutReason);
  const room = useServerData(draftRoomQuery(draftId));
  const pool = useServerData(draftPoolQuery(draftId));
  useRoomConnection(draftId, store);
  useLeaveIfDiscarded(draftId);

  const isOpen = hasState && !shutOutReason && room.data !== undefined && pool.data !== undefined;
  // The room brings a slimmer header of its own, so the stack's is only for someone who is kept waiting.
  useLayoutEffect(() => {
    if (isOpen) return navigation.setOptions({ headerShown: false });
    const timer = setTimeout(() => navigation.setOptions({ headerShown: true }), QUICK_JOIN_MS);
    return () => clearTimeout(timer);
  }, [navigation, isOpen]);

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
