import { subscribe } from '@/api/socket';
import { applyScore } from '@/services/scoring';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Keeps a league's screens current. Any news but a score reloads them, as does each reconnection. */
export function useLeagueUpdates(leagueId: string): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      subscribe({ leagueId }, (message) => {
        if (message.type === 'score') applyScore(message);
        else void queryClient.invalidateQueries({ queryKey: [leagueId] });
      }),
    [leagueId, queryClient],
  );
}
