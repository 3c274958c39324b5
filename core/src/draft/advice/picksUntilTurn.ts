import { snakePicksOf } from '@fcl/core/draft/snakeOrder';
import type { DraftState } from '@fcl/core/protocol/draftState';

/** How many picks others make before this team's next one in a snake draft: 0 on its turn, null if it has none left. */
export function picksUntilTurn({ teams, picks, rules }: DraftState, teamId: string): number | null {
  const slot = teams.findIndex(({ id }) => id === teamId) + 1;
  if (slot === 0) return null;
  const next = snakePicksOf(slot, teams.length, rules.rosterSize).find((pickNo) => pickNo > picks.length);
  return next === undefined ? null : next - picks.length - 1;
}
