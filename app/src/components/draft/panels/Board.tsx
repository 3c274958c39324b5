import { useRoom } from '@/components/draft/roomContext';
import { usePicks, useRules } from '@/components/draft/selectors';
import { useDraft } from '@/stores/draft';
import { snakePicksOf } from '@fcl/core/draft/snakeOrder';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { BoardCell, BoardHeading, CELL_HEIGHT } from './BoardCell';
import { EvenList } from './EvenList';

const COLUMNS_THAT_FIT = 4;
/** Leaves half a column showing on a phone, as a sign that there are more. */
const COLUMN_WIDTH = 98;

/** A column a team, a row a round. In an auction, a column fills in the order that its team buys. */
export function Board() {
  const { myTeamId } = useRoom();
  const scroller = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const { rosterSize, draftType } = useRules();
  const picks = usePicks();
  const teamIds = useDraft(useShallow(({ state }) => state.teams.map(({ id }) => id)));
  const awaitedPickNo = useDraft(({ state }) => state.turnTeamId && state.picks.length + 1);
  const isSnake = draftType === 'snake';
  const [firstRound] = useState(isSnake ? Math.max(0, Math.floor(picks.length / teamIds.length) - 2) : 0);

  const width = teamIds.length > COLUMNS_THAT_FIT ? teamIds.length * COLUMN_WIDTH : '100%';
  const showMyColumn = () => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    scroller.current?.scrollTo({ x: (teamIds.indexOf(myTeamId) - 1) * COLUMN_WIDTH, animated: false });
  };

  const rounds = useMemo(() => {
    const columns = teamIds.map((teamId, index) => ({
      squad: picks.filter((pick) => pick.teamId === teamId),
      pickNos: isSnake ? snakePicksOf(index + 1, teamIds.length, rosterSize) : [],
    }));
    return Array.from({ length: rosterSize }, (_, round) =>
      columns.map(({ squad, pickNos }) => ({ pick: squad[round], pickNo: pickNos[round] })),
    );
  }, [teamIds, picks, isSnake, rosterSize]);

  return (
    <ScrollView
      horizontal
      ref={scroller}
      onLayout={showMyColumn}
      contentContainerStyle={[styles.board, { width }]}
    >
      <View style={styles.fill}>
        <View style={styles.row}>
          {teamIds.map((teamId) => (
            <BoardHeading key={teamId} teamId={teamId} />
          ))}
        </View>
        <EvenList
          items={rounds}
          rowHeight={CELL_HEIGHT}
          firstRow={firstRound}
          renderRow={(cells) => (
            <View style={styles.row}>
              {cells.map(({ pick, pickNo }, column) => (
                <BoardCell key={column} pick={pick} pickNo={pickNo} isAwaited={pickNo === awaitedPickNo} />
              ))}
            </View>
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
