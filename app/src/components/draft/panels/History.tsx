import { PickRow } from '@/components/draft/PickRow';
import { useRoom } from '@/components/draft/roomContext';
import { refusalOf, usePicks } from '@/components/draft/selectors';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { useDraft } from '@/stores/draft';
import { FlatList } from 'react-native';

export function History() {
  const room = useRoom();
  const canRewind = useDraft(
    (draft) => refusalOf(draft, room, { type: 'revert', turn: draft.state.turn }) === null,
  );
  const latestFirst = usePicks()
    .map((pick, index) => ({ pick, pickNo: index + 1 }))
    .reverse();

  return (
    <FlatList
      data={latestFirst}
      keyExtractor={({ pickNo }) => String(pickNo)}
      windowSize={3}
      renderItem={({ item: { pick, pickNo }, index }) => (
        <PickRow
          pick={pick}
          means={`${index} ${pickNo}`}
          note={`Pick ${pickNo} · ${room.teamOrYou(pick.teamId)}`}
        >
          {canRewind && (
            <IconButton
              bare
              means={`${index} ${pickNo}`}
              icon="arrow-undo-outline"
              label={`Rewind to pick ${pickNo}`}
              onPress={() => room.openSheet({ name: 'rewind', pickNo })}
            />
          )}
        </PickRow>
      )}
      ListEmptyComponent={
        <EmptyState icon="time-outline" title="No picks yet" hint="Every pick appears here, latest first." />
      }
    />
  );
}
