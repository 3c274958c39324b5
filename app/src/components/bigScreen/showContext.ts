import type { RoomNames } from '@/components/draft/roomContext';
import type { DraftPool } from '@fcl/core/draft/room';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import { createContext, use } from 'react';

export type ShowSetting = SpectatorRoom & RoomNames & { pool: DraftPool };

export const ShowContext = createContext<ShowSetting | null>(null);

export function useShow(): ShowSetting {
  const show = use(ShowContext);
  if (!show) throw new Error('This part belongs inside the big screen.');
  return show;
}
