import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { OnMissedTap } from '@/components/taps/useTapGuard';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsWide } from '@/hooks/useIsWide';
import { type DraftStore, DraftStoreContext } from '@/stores/draft';
import { createDraftView } from '@/stores/draftView';
import { space } from '@/theme/tokens';
import { indexPool } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dock } from './dock/Dock';
import { Cues } from './feedback/Cues';
import { MISSED_TAP } from './feedback/describeRefusal';
import { News } from './feedback/News';
import { Hero } from './hero/Hero';
import { Ticker } from './hero/Ticker';
import { MockControls } from './MockControls';
import { PanelGroup } from './panels/PanelGroup';
import { namesIn, RoomContext } from './roomContext';
import { OpenSheet } from './sheets/OpenSheet';
import { TopBar } from './TopBar';

interface Props {
  info: DraftRoom;
  players: PoolPlayer[];
  store: DraftStore;
}

/** The room's frame. It reads nothing that moves: each part selects its own slice of the draft. */
export const Room = memo(function Room({ info, players, store }: Props) {
  const isWide = useIsWide();
  const [view] = useState(createDraftView);
  const pool = useMemo(() => indexPool(players), [players]);
  const room = useMemo(() => ({ ...info, ...namesIn(info, pool), ...view, pool }), [info, pool, view]);
  const reportMissedTap = useCallback(
    () => store.getState().refuse('That had only just changed, so your tap did nothing.', MISSED_TAP),
    [store],
  );

  return (
    <DraftStoreContext value={store}>
      <RoomContext value={room}>
        <OnMissedTap value={reportMissedTap}>
          <Screen surface="dark" layout="bare">
            <TopBar />
            {isWide ? <WideLayout /> : <PhoneLayout />}
          </Screen>
          <OpenSheet />
        </OnMissedTap>
        <Cues />
      </RoomContext>
    </DraftStoreContext>
  );
});

/** A keyboard takes half of a phone, so the hero folds to a line and leaves a search room for its results. */
function PhoneLayout() {
  const isTyping = useIsKeyboardOpen();
  return (
    <>
      <Column grow style={styles.phone}>
        {isTyping ? <Ticker /> : <Hero />}
        {!isTyping && <MockControls />}
        <PanelGroup panels={['Pool', 'Board', 'Teams', 'Queue', 'History']} isBare={isTyping} />
        <News />
      </Column>
      <Dock />
    </>
  );
}

function WideLayout() {
  return (
    <Column grow gap="md" style={styles.wide}>
      <Row gap="md" style={styles.stretch}>
        <Hero grow />
        <View style={styles.dock}>
          <Dock />
        </View>
      </Row>
      <Row grow gap="md" style={styles.stretch}>
        <View style={styles.pool}>
          <PanelGroup panels={['Pool', 'Queue']} />
        </View>
        <PanelGroup panels={['Board', 'History']} />
        <View style={styles.teams}>
          <PanelGroup panels={['Teams', 'Squad']} />
          <MockControls />
        </View>
      </Row>
      <News />
    </Column>
  );
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: space.sm, overflow: 'hidden' },
  wide: { padding: space.md, paddingTop: 0 },
  stretch: { alignItems: 'stretch' },
  dock: { width: '42%' },
  pool: { width: '30%', minWidth: 320 },
  teams: { gap: space.sm, width: '24%', minWidth: 260 },
});
