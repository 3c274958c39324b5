import type { Part } from '@/components/bigScreen/scene';
import { Big, Box, useCanvas } from './parts';

const LARGE_LETTERS_ACROSS = 85;

/** A ruling or other notice while it is fresh, and otherwise the latest sales. */
export function NewsLine({ notice, recent }: Part<'news'>) {
  const { isUpright } = useCanvas();
  const isLong = (notice?.length ?? 0) > LARGE_LETTERS_ACROSS;
  return (
    <Box role="log" aria-label="Latest" row="wide" gap={isUpright ? 4 : 32}>
      {notice || recent.length === 0 ? (
        <Big size={isLong ? 'small' : 'body'} tone={notice ? 'accent' : 'muted'} lines={isUpright ? 4 : 2}>
          {notice ?? 'Nobody has been sold yet'}
        </Big>
      ) : (
        recent.map(({ player, team, price }, index) => (
          <Box key={index} grow>
            <Big size="body">
              {player}
              <Big size="body" tone="accent">
                {price !== null && ` ${price}`}
              </Big>
              <Big size="small" tone="muted">{` to ${team}`}</Big>
            </Big>
          </Box>
        ))
      )}
    </Box>
  );
}
