import { type Reception, spectate } from '@/api/spectate';
import { Avatar } from '@/components/Avatar';
import { sceneOf, settingOf } from '@/components/bigScreen/scene';
import { useRecentEvent } from '@/components/bigScreen/useRecentEvent';
import { describeEvent } from '@/components/draft/feedback/describeEvent';
import { keepAwake } from '@/components/draft/feedback/keepAwake';
import { useClockReading } from '@/components/draft/hero/useClockReading';
import { useSecondsUntil } from '@/components/draft/hero/useSecondsLeft';
import { loadOnDemand } from '@/components/loadOnDemand';
import { formatCountdown } from '@/format/duration';
import { createDraftStore, DraftStoreContext, useDraft } from '@/stores/draft';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import { useCallback, useEffect, useMemo, useState } from 'react';

const SALE_SHOWN_MS = 5000;
const NOTICE_SHOWN_MS = 8000;

// The view is handed plain data, since any code that it shared with the room would move into everyone's first load.
const loadView = () => import('@/components/bigScreen/view/Show');
const Show = loadOnDemand(loadView, 'Show');
const OffAir = loadOnDemand(loadView, 'OffAir');

const isPick = ({ type }: DraftEvent) => type === 'pick';

/** The draft room for a television: no sign-in, no controls and nothing private. */
export function BigScreen({ code }: { code: string }) {
  const [store] = useState(() => createDraftStore(''));
  const [room, setRoom] = useState<SpectatorRoom>();
  const [reception, setReception] = useState<Reception>('connecting');

  useEffect(
    () => spectate(code, { onMessage: store.getState().receive, onRoom: setRoom, onReception: setReception }),
    [code, store],
  );
  useEffect(() => keepAwake(() => undefined), []);

  if (!room || reception === 'withdrawn') return <OffAir reception={reception} />;
  return (
    <DraftStoreContext value={store}>
      <OnAir room={room} isLive={reception === 'live'} />
    </DraftStoreContext>
  );
}

function OnAir({ room, isLive }: { room: SpectatorRoom; isLive: boolean }) {
  const setting = useMemo(() => settingOf(room), [room]);
  const draft = useDraft((whole) => whole);
  const isNotice = useCallback(
    (event: DraftEvent) => describeEvent(event, setting)?.kind === 'notice',
    [setting],
  );
  const notice = useRecentEvent(isNotice, NOTICE_SHOWN_MS);
  const justPicked = useRecentEvent(isPick, SALE_SHOWN_MS);
  const scene = useMemo(
    () => sceneOf(draft, setting, justPicked, notice ? describeEvent(notice, setting)?.message : undefined),
    [draft, setting, justPicked, notice],
  );
  const reading = useClockReading();
  const secondsToGo = useSecondsUntil(room.draftAt);
  return (
    <Show
      scene={scene}
      clock={reading && { ...reading, time: formatCountdown(reading.seconds) }}
      timeToGo={secondsToGo > 0 ? formatCountdown(secondsToGo) : null}
      isLive={isLive}
      Portrait={Avatar}
    />
  );
}
