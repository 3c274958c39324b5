import type { createDraftView, DraftView } from '@/stores/draftView';
import type { DraftPool } from '@fcl/core/draft/room';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** A spectator has no team and no say. */
interface Cast extends Pick<DraftRoom, 'realTeams'>, Partial<Pick<DraftRoom, 'myTeamId' | 'canControl'>> {
  teams: { id: string; name: string }[];
}

export function namesIn({ teams, realTeams, myTeamId, canControl }: Cast, pool: DraftPool) {
  const teamName = (teamId: string | null) => teams.find(({ id }) => id === teamId)?.name ?? 'A team';
  return {
    commissioner: canControl ? 'You' : 'The commissioner',
    teamName,
    /** Never true of a team in care, even while the commissioner plays for it. */
    isOwnTeam: (teamId: string | null) => teamId === myTeamId,
    teamOrYou: (teamId: string | null, you = 'You') => (teamId === myTeamId ? you : teamName(teamId)),
    playerName: (playerId: string) => pool.byId.get(playerId)?.name ?? 'A player',
    franchise: (realTeamId: string | null) => realTeams.find(({ id }) => id === realTeamId)?.shortCode,
  };
}

export type RoomNames = ReturnType<typeof namesIn>;

/** What stays the same from bid to bid. All that moves is in the draft store. */
export type RoomSetting = DraftRoom &
  RoomNames &
  ReturnType<typeof createDraftView> & {
    pool: DraftPool;
    /** The team in their care that the commissioner has switched to. It stands in for `myTeamId` too. */
    playsFor?: string;
  };

export const RoomContext = createContext<RoomSetting | null>(null);

export function useRoom(): RoomSetting {
  const room = use(RoomContext);
  if (!room) throw new Error('This part belongs inside the draft room.');
  return room;
}

export const useView = <Selected>(select: (view: DraftView) => Selected) => useStore(useRoom().view, select);
