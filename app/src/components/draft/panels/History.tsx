import { describeEvent } from '@/components/draft/feedback/describeEvent';
import { PickRow } from '@/components/draft/PickRow';
import { useRoom } from '@/components/draft/roomContext';
import { refusalOf, usePicks } from '@/components/draft/selectors';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatTime } from '@/format/time';
import { rulingsQuery } from '@/services/drafts';
import { useDraft } from '@/stores/draft';
import { colors, space } from '@/theme/tokens';
import { historyOf } from '@fcl/core/draft/rulings';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import { useQuery } from '@tanstack/react-query';
import { FlatList, StyleSheet } from 'react-native';

/** Every pick and every ruling, latest first. */
export function History() {
  const room = useRoom();
  const picks = usePicks();
  const rulings = useQuery(rulingsQuery(room.id));
  const canRewind = useDraft(
    (draft) => refusalOf(draft, room, { type: 'revert', turn: draft.state.turn }) === null,
  );

  function renderPick(pickNo: number, place: number) {
    const pick = picks[pickNo - 1];
    if (!pick) return null;
    const means = `${place} ${pickNo}`;
    return (
      <PickRow pick={pick} means={means} note={`Pick ${pickNo} · ${room.teamOrYou(pick.teamId)}`}>
        {canRewind && (
          <IconButton
            bare
            means={means}
            icon="arrow-undo-outline"
            label={`Rewind to pick ${pickNo}`}
            onPress={() => room.openSheet({ name: 'rewind', pickNo })}
          />
        )}
      </PickRow>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={historyOf(picks.length, rulings.data ?? [])}
      keyExtractor={(entry) => ('pickNo' in entry ? `pick ${entry.pickNo}` : `ruling ${entry.rulingNo}`)}
      windowSize={3}
      renderItem={({ item, index }) =>
        'pickNo' in item ? renderPick(item.pickNo, index) : <RulingRow event={item.event} />
      }
      ListHeaderComponent={
        <Notice message={!rulings.data && rulings.error ? 'The rulings could not be loaded.' : null} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title="No picks yet"
          hint="Every pick and ruling appears here, latest first."
        />
      }
    />
  );
}

function RulingRow({ event }: { event: DraftEvent }) {
  const report = describeEvent(event, useRoom());
  if (!report) return null;
  return (
    <Row accessible gap="md" style={styles.ruling}>
      <Icon name="megaphone-outline" tone="accent" />
      <Text variant="detail" grow>
        {report.message}
      </Text>
      <Text variant="caption" figures>
        {formatTime(event.at)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  ruling: { padding: space.sm, borderBottomWidth: 1, borderColor: colors.plumBorder },
});
