import { namesIn } from '@/components/draft/roomContext';
import { describeAttendance } from '@/components/draft/wording';
import { dotted } from '@/format/dotted';
import { type LiveDraft, useDraft } from '@/stores/draft';
import { colors } from '@/theme/tokens';
import { indexPool } from '@fcl/core/draft/room';
import { totalOpenSpots } from '@fcl/core/draft/teams';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import { useMemo } from 'react';
import { DraftOrder } from './DraftOrder';
import { Lobby } from './Lobby';
import { NewsLine } from './NewsLine';
import { Big, Box, Page } from './parts';
import { ShowContext } from './showContext';
import { Stage } from './Stage';
import { TeamColumns } from './TeamColumns';

const ROWS_UNDER_THE_STAGE = 4;

function describeProgress(draft: LiveDraft): string {
  const { status, rules, picks, teams } = draft.state;
  if (status === 'done') return 'Draft complete';
  const total = picks.length + totalOpenSpots(teams);
  const step = `${rules.draftType === 'auction' ? 'Lot' : 'Pick'} ${picks.length + 1} of ${total}`;
  return dotted(status !== 'pending' && step, describeAttendance(draft));
}

export function Show({ room, isLive }: { room: SpectatorRoom; isLive: boolean }) {
  const setting = useMemo(() => {
    const pool = indexPool(room.players);
    return { ...room, ...namesIn(room, pool), pool };
  }, [room]);
  const progress = useDraft(describeProgress);
  return (
    <ShowContext value={setting}>
      <Page>
        <Box row="wide" gap={16}>
          <Box grow>
            <Big size="body" role="heading" tone="accent">
              {room.name}
            </Big>
          </Box>
          <Big size="body" role="status" tone={isLive ? 'muted' : 'bad'}>
            {isLive ? progress : 'Reconnecting…'}
          </Big>
        </Box>
        <Scene />
      </Page>
    </ShowContext>
  );
}

function Scene() {
  const status = useDraft(({ state }) => state.status);
  const rosterSize = useDraft(({ state }) => state.rules.rosterSize);
  const hasPlayBegun = useDraft(({ state }) => state.lot !== null || state.picks.length > 0);
  if (status === 'pending') return <Lobby />;
  if (status === 'done') return <TeamColumns rows={rosterSize} />;
  return (
    <>
      <Stage />
      {hasPlayBegun ? (
        <>
          <NewsLine />
          <TeamColumns rows={Math.min(rosterSize, ROWS_UNDER_THE_STAGE)} />
        </>
      ) : (
        <Box grow pad={24} fill={colors.plumCard}>
          <DraftOrder columns={3} />
        </Box>
      )}
    </>
  );
}
