import { withSetup } from '@fcl/core/draft/lobby';
import type { DraftState } from '@fcl/core/protocol/draftState';

const filled = new WeakMap<DraftState, DraftState>();

/** A lobby as it will be once its seats are taken, so that a plan is priced for the draft that will be played. */
export function asIfFull(state: DraftState, teamCount: number): DraftState {
  const { status, rules, teams } = state;
  if (status !== 'pending' || teams.length >= teamCount) return state;
  const known = filled.get(state);
  if (known?.teams.length === teamCount) return known;
  const seats = Array.from(
    { length: teamCount },
    (_, slot) => teams[slot] ?? { id: `empty ${slot}`, isBot: true, loyalRealTeamId: null },
  );
  const full = withSetup(state, { rules, seats });
  filled.set(state, full);
  return full;
}
