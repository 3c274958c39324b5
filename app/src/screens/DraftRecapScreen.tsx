import { together } from '@/api/queries';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Recap } from '@/components/recap/Recap';
import { Screen } from '@/components/Screen';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { draftPoolQuery, draftRoomQuery, draftStateQuery } from '@/services/drafts';

export function DraftRecapScreen({ route }: ScreenProps<'DraftRecap'>) {
  const { draftId } = route.params;
  const query = together({
    draft: useServerData(draftStateQuery(draftId)),
    room: useServerData(draftRoomQuery(draftId)),
    players: useServerData(draftPoolQuery(draftId)),
  });

  return (
    <Screen surface="dark">
      <Loaded query={query}>
        {({ draft: { state }, room, players }) =>
          state.picks.length === 0 ? (
            <EmptyState
              icon="hourglass-outline"
              title="No picks yet"
              hint="Come back once the draft is under way."
            />
          ) : (
            <Recap room={room} state={state} players={players} />
          )
        }
      </Loaded>
    </Screen>
  );
}
