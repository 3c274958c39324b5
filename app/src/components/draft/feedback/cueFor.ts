import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';

export type Cue = 'turn' | 'outbid' | 'match';

/** What in a change calls for this manager's attention. It reads states, so a snapshot can cue as an event does. */
export function cueFor(before: DraftState, after: DraftState, myTeamId: string): Cue | null {
  if (after.status !== 'live') return null;
  if (teamOnClock(after) === myTeamId) {
    const isNew = after.turn !== before.turn || before.status !== 'live';
    return isNew ? (after.lot ? 'match' : 'turn') : null;
  }
  const wasLeading = after.turn === before.turn && before.lot?.highBid.teamId === myTeamId;
  return wasLeading && after.lot?.highBid.teamId !== myTeamId ? 'outbid' : null;
}
