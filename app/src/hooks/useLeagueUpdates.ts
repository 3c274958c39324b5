import { subscribe } from '@/api/socket';
import { reloadLeague } from '@/services/leagueTopics';
import { applyScore } from '@/services/scoring';
import { useEffect } from 'react';

/** Keeps a league's screens current. A change reloads those of its topics, and each reconnection all of them. */
export function useLeagueUpdates(leagueId: string): void {
  useEffect(
    () =>
      subscribe({ leagueId }, (message) => {
        if (message.type === 'score') applyScore(message);
        else reloadLeague(leagueId, message.type === 'leagueChanged' ? message.topics : undefined);
      }),
    [leagueId],
  );
}
