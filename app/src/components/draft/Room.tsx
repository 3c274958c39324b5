import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { OnMissedTap } from '@/components/taps/useTapGuard';
import { useScreenShape } from '@/hooks/useIsWide';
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
import { DeviceNote } from './feedback/DeviceNote';
import { News } from './feedback/News';
import { Hero } from './hero/Hero';
import { MockControls } from './MockControls';
import { PanelGroup } from './panels/PanelGroup';
import { SidewaysLayout, UprightLayout } from './PhoneLayout';
import { namesIn, RoomContext } from './roomContext';
import { OpenSheet } from './sheets/OpenSheet';
import { TopBar } from './TopBar';

interface Props {
  info: DraftRoom;
  players: PoolPlayer[];
  store: DraftStore;
}

const LAYOUTS = { upright: UprightLayout, sideways: SidewaysLayout, wide: WideLayout };

/** The room's frame. It reads nothing that moves: each part selects its own slice of the draft. */
export const Room = memo(function Room({ info, players, store }: Props) {
  const Layout = LAYOUTS[useScreenShape()];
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
            <Layout />
          </Screen>
          <OpenSheet />
        </OnMissedTap>
        <Cues />
      </RoomContext>
    </DraftStoreContext>
  );
});

function WideLayout() {
  return (
    <>
      <TopBar />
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
        <DeviceNote />
        <News />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { padding: space.md, paddingTop: 0 },
  stretch: { alignItems: 'stretch' },
  dock: { width: '42%' },
  pool: { width: '30%', minWidth: 320 },
  teams: { gap: space.sm, width: '24%', minWidth: 260 },
});
