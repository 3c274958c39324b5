import { FlatList } from 'react-native';
import { useDraft } from '../../../stores/draft';
import { EmptyState } from '../../EmptyState';
import { IconButton } from '../../IconButton';
import { PickRow } from '../PickRow';
import { useRoom } from '../roomContext';
import { refusalOf, usePicks } from '../selectors';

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
      renderItem={({ item: { pick, pickNo } }) => (
        <PickRow pick={pick} note={`Pick ${pickNo} · ${room.teamOrYou(pick.teamId)}`}>
          {canRewind && (
            <IconButton
              bare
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
