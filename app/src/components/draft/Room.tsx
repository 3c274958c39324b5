import { Screen } from '@/components/Screen';
import { ShiftGuard } from '@/components/taps/ShiftGuard';
import { OnMissedTap } from '@/components/taps/useTapGuard';
import { useScreenShape } from '@/hooks/useIsWide';
import { type DraftStore, DraftStoreContext } from '@/stores/draft';
import { createDraftView } from '@/stores/draftView';
import { indexPool } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import { memo, useCallback, useMemo, useState } from 'react';
import { Cues } from './feedback/Cues';
import { MISSED_TAP } from './feedback/describeRefusal';
import { PlayingFor } from './night/PlayingFor';
import { SidewaysLayout, UprightLayout } from './PhoneLayout';
import { namesIn, RoomContext } from './roomContext';
import { OpenSheet } from './sheets/OpenSheet';
import { WideLayout } from './WideLayout';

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
          <PlayingFor>
            <Screen surface="dark" layout="bare">
              <ShiftGuard>
                <Layout />
              </ShiftGuard>
            </Screen>
            <OpenSheet />
          </PlayingFor>
        </OnMissedTap>
        <Cues />
      </RoomContext>
    </DraftStoreContext>
  );
});
