import { LAG_MS } from '@fcl/core/protocol/constants';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { COMMISSIONER_ONLY, type Refusal } from '@fcl/core/refusal';
import type { Actor } from './room';
import { teamOnClock } from './teams';

const BECAUSE_OF_STATUS: Record<DraftState['status'], Refusal> = {
  pending: { code: 'draftNotStarted', message: 'The draft has not started.' },
  live: { code: 'draftNotPaused', message: 'The draft is running. Pause it first.' },
  paused: { code: 'draftPaused', message: 'The draft is paused.' },
  done: { code: 'draftDone', message: 'The draft has finished.' },
};

export const statusRefusal = ({ status }: DraftState, ...allowed: DraftState['status'][]): Refusal | null =>
  allowed.includes(status) ? null : BECAUSE_OF_STATUS[status];

export const staleRefusal = (state: DraftState, turn: number): Refusal | null =>
  turn === state.turn ? null : { code: 'staleTurn', message: 'Too late: the draft has moved on.' };

/** A server that is running behind still makes the moves that it owes to bots and instructions. */
export const lateRefusal = ({ clock }: DraftState, actor: Actor, now: number): Refusal | null =>
  clock && actor.role !== 'server' && now > clock.deadlineAt + LAG_MS
    ? { code: 'clockExpired', message: 'Too late: the clock ran out.' }
    : null;

export const outOfTurnRefusal = (state: DraftState, teamId: string): Refusal | null =>
  teamOnClock(state) === teamId ? null : { code: 'notYourTurn', message: 'It is not your turn.' };

export const commissionerOnlyRefusal = ({ role }: Actor): Refusal | null =>
  role === 'manager' ? COMMISSIONER_ONLY : null;

export const NO_SUCH_TEAM: Refusal = { code: 'noSuchTeam', message: 'That team is not in this draft.' };
export const NO_SUCH_PICK: Refusal = { code: 'noSuchPick', message: 'That pick has not been made.' };
export const BIDDING_CLOSED: Refusal = { code: 'biddingClosed', message: 'No player is open for bids.' };
export const MANAGER_PRESENT: Refusal = {
  code: 'managerPresent',
  message: 'That manager is in the room and can act for themselves.',
};
