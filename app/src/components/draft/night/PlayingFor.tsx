import { RoomContext, useRoom, useView } from '@/components/draft/roomContext';
import { useDraft } from '@/stores/draft';
import { type ReactNode, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** The teams that this user can switch to: those in their care, while a draft is being played out on the clock. */
export function useTeamsInCare(): string[] {
  const { canControl } = useRoom();
  return useDraft(
    useShallow(({ state: { status, isCalled, teams } }) =>
      canControl && (status === 'live' || (status === 'paused' && !isCalled))
        ? teams.filter(({ isInCare }) => isInCare).map(({ id }) => id)
        : [],
    ),
  );
}

/** Shows the room as the team that the commissioner has switched to sees it, and sends its moves for that team. */
export function PlayingFor({ children }: { children: ReactNode }) {
  const room = useRoom();
  const chosenId = useView((view) => view.playedTeamId);
  const playsFor = useTeamsInCare().find((id) => id === chosenId);
  const played = useMemo(
    () => (playsFor ? { ...room, myTeamId: playsFor, playsFor } : room),
    [room, playsFor],
  );
  return <RoomContext value={played}>{children}</RoomContext>;
}
