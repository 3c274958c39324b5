import { CategoryTiles } from '@/components/draft/CategoryTiles';
import { useRoom } from '@/components/draft/roomContext';
import { useIsWide } from '@/hooks/useIsWide';
import { memo } from 'react';

/** A wide screen has room for a player's figures beside the buttons; on a phone they are a tap away. */
export const PastFigures = memo(function PastFigures({ playerId }: { playerId: string }) {
  const past = useRoom().pool.byId.get(playerId)?.past;
  if (!useIsWide() || !past) return null;
  return <CategoryTiles past={past} />;
});
