import { formatCategory } from '@fcl/core/scoring/categoryValue';
import { memo } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { CategoryTiles } from '@/components/draft/CategoryTiles';
import { useRoom } from '@/components/draft/roomContext';

/** A wide screen has room for a player's figures beside the buttons; on a phone they are a tap away. */
export const PastFigures = memo(function PastFigures({ playerId }: { playerId: string }) {
  const past = useRoom().pool.byId.get(playerId)?.past;
  if (!useIsWide() || !past) return null;
  return <CategoryTiles oneRow figureFor={(category) => formatCategory(category, past)} />;
});
