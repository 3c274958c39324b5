import { useRoom } from '@/components/draft/roomContext';
import { usePicks, useRules } from '@/components/draft/selectors';
import { distinctNames } from '@/format/distinctNames';
import { useDraft } from '@/stores/draft';
import { boardOf } from '@fcl/core/draft/board';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { BoardCell, BoardHeading, CELL_HEIGHT } from './BoardCell';

/** The narrowest column that holds a surname. */
export const LEAST_COLUMN_WIDTH = 74;
/** Leaves half a column showing on a phone, as a sign that there are more. */
const COLUMN_WIDTH = 98;
const LETTER_WIDTH = 8;
/** For the headings, the current round and two to come. Earlier rounds fill the rest of the height. */
const ROWS_KEPT_FREE = 4;

/** A column a team, a row a round. */
export function Board() {
  const { myTeamId, teamName } = useRoom();
  const scroller = useRef<ScrollView>(null);
  const list = useRef<FlashListRef<(typeof rounds)[number]>>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const rules = useRules();
  const picks = usePicks();
  const teamIds = useDraft(useShallow(({ state }) => state.teams.map(({ id }) => id)));
  const awaitedPickNo = useDraft(({ state }) => state.turnTeamId && state.picks.length + 1);
  const fits = teamIds.length * LEAST_COLUMN_WIDTH <= room.width;
  const width = fits ? room.width : teamIds.length * COLUMN_WIDTH;
  const headings = distinctNames(teamIds.map(teamName), Math.floor(width / teamIds.length / LETTER_WIDTH));
  const earlierRounds = Math.max(1, Math.floor(room.height / CELL_HEIGHT) - ROWS_KEPT_FREE);
  const topRound = Math.max(0, Math.floor(picks.length / teamIds.length) - earlierRounds);
  const showTopRound = () => list.current?.scrollToOffset({ offset: topRound * CELL_HEIGHT });
  useEffect(showTopRound, [topRound]);
  const myColumn = teamIds.indexOf(myTeamId);
  useEffect(
    () => scroller.current?.scrollTo({ x: (myColumn - 1) * COLUMN_WIDTH, animated: false }),
    [myColumn, fits],
  );

  const rounds = useMemo(() => boardOf(teamIds, { picks, rules }), [teamIds, picks, rules]);

  return (
    <ScrollView
      horizontal
      ref={scroller}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      contentContainerStyle={[styles.board, { width }]}
    >
      <View style={styles.fill}>
        <View style={styles.row}>
          {teamIds.map((teamId, column) => (
            <BoardHeading key={teamId} teamId={teamId} name={headings[column]} />
          ))}
        </View>
        <FlashList
          ref={list}
          tabIndex={0}
          data={rounds}
          onLoad={showTopRound}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: cells }) => (
            <View style={styles.row}>
              {cells.map(({ holding, pickNo }, column) => (
                <BoardCell
                  key={column}
                  holding={holding}
                  pickNo={pickNo}
                  isAwaited={pickNo === awaitedPickNo}
                />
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
