import { turnsOf } from '@fcl/core/draft/snakeOrder';
import type { DraftState } from '@fcl/core/protocol/draftState';

/** How many picks others make before this team's next one in a snake draft: 0 on its turn, null if it has none left. */
export function picksUntilTurn(state: DraftState, teamId: string): number | null {
  const wait = turnsOf(state)
    .slice(state.picks.length)
    .findIndex((turn) => turn.teamId === teamId);
  return wait === -1 ? null : wait;
}
