import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { Recap } from '../components/recap/Recap';
import { Screen } from '../components/Screen';
import { useServerData } from '../hooks/useServerData';
import type { ScreenProps } from '../navigation/routes';
import { draftPoolQuery, draftRoomQuery, draftStateQuery } from '../services/drafts';

export function DraftRecapScreen({ route }: ScreenProps<'DraftRecap'>) {
  const { draftId } = route.params;
  const roomQuery = useServerData(draftRoomQuery(draftId));
  const stateQuery = useServerData(draftStateQuery(draftId));
  const poolQuery = useServerData(draftPoolQuery(draftId));

  return (
    <Screen surface="dark">
      <Loaded query={stateQuery}>
        {({ state }) =>
          state.picks.length === 0 ? (
            <EmptyState
              icon="hourglass-outline"
              title="No picks yet"
              hint="Come back once the draft is under way."
            />
          ) : (
            <Loaded query={roomQuery}>
              {(room) => (
                <Loaded query={poolQuery}>
                  {(players) => <Recap room={room} state={state} players={players} />}
                </Loaded>
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Screen>
  );
}
