import { subscribe } from '@/api/socket';
import { reloadLeague } from '@/services/leagueTopics';
import { applyScore } from '@/services/scoring';
import type { ScoreMessage } from '@fcl/core/protocol/scoreMessages';
import { scoreAfter } from '@fcl/core/scoring/applyScoreChange';
import { useEffect } from 'react';

/** Keeps a league's screens current. A change reloads those of its topics, and each reconnection all of them. */
export function useLeagueUpdates(leagueId: string): void {
  useEffect(() => {
    let score: ScoreMessage | undefined;
    return subscribe({ leagueId }, (message) => {
      if (message.type === 'score') {
        score = message;
        applyScore(score);
      } else if (message.type === 'scoreChange' && score) {
        score = scoreAfter(score, message);
        applyScore(score, message);
      } else reloadLeague(leagueId, message.type === 'leagueChanged' ? message.topics : undefined);
    });
  }, [leagueId]);
}
