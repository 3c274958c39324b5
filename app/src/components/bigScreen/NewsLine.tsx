import { describeEvent } from '@/components/draft/feedback/describeEvent';
import { useDraft } from '@/stores/draft';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import { useCallback } from 'react';
import { Big, Box, useCanvas } from './parts';
import { useShow } from './showContext';
import { useRecentEvent } from './useRecentEvent';

const NOTICE_SHOWN_MS = 8000;
const RECENT_PICKS = 3;

/** A ruling or other notice while it is fresh, and otherwise the latest sales. */
export function NewsLine() {
  const show = useShow();
  const { isUpright } = useCanvas();
  const picks = useDraft(({ state }) => state.picks);
  const isNotice = useCallback((event: DraftEvent) => describeEvent(event, show)?.kind === 'notice', [show]);
  const notice = useRecentEvent(isNotice, NOTICE_SHOWN_MS);
  const recent = picks.slice(-RECENT_PICKS).reverse();
  return (
    <Box role="log" aria-label="Latest" row="wide" gap={isUpright ? 4 : 32}>
      {notice || recent.length === 0 ? (
        <Big size="body" tone={notice ? 'accent' : 'muted'} lines={isUpright ? 3 : 1}>
          {notice ? describeEvent(notice, show)?.message : 'Nobody has been sold yet'}
        </Big>
      ) : (
        recent.map(({ playerId, teamId, price }) => (
          <Box key={playerId} grow>
            <Big size="body">
              {show.playerName(playerId)}
              <Big size="body" tone="accent">
                {price !== null && ` ${price}`}
              </Big>
              <Big size="small" tone="muted">{` to ${show.teamName(teamId)}`}</Big>
            </Big>
          </Box>
        ))
      )}
    </Box>
  );
}
