import { moveOnBehalf } from '@fcl/core/autoplay/nextMove';
import { decide } from '@fcl/core/draft/decide';
import { eventsOf } from '@fcl/core/draft/decision';
import { evolve } from '@fcl/core/draft/evolve';
import { limitOn } from '@fcl/core/draft/instructions';
import type { Actor, Move, RoomFacts } from '@fcl/core/draft/room';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { SkipTarget } from '@fcl/core/protocol/mocks';

export interface Skip {
  /** The mock's one manager. */
  teamId: string;
  to: SkipTarget;
  /** The turn at which they asked, so that a lot that they are skipping does not stop them. */
  fromTurn: number;
}

/** Their pick, nomination or Right to Match window, or a lot from their queue that no ceiling will bid on. */
function needsManager(state: DraftState, { teamId, fromTurn }: Skip, { instructions }: RoomFacts): boolean {
  const { lot, turn } = state;
  if (!lot || teamOnClock(state) === teamId) return true;
  const own = instructions.get(teamId);
  return turn !== fromTurn && !!own?.queue.includes(lot.playerId) && !limitOn(own.ceilings, lot.playerId);
}

function skippingMove(state: DraftState, skip: Skip, room: RoomFacts): Move | null {
  const { teamId, to } = skip;
  const actor: Actor = { role: 'commissioner', teamId };
  if (state.status === 'pending' || state.status === 'done') return null;
  if (state.status === 'paused') return { actor, command: { type: 'resume' } };
  if (to === 'end' && !state.autoTeamIds.includes(teamId)) {
    return { actor, command: { type: 'setAuto', teamId, on: true } };
  }
  return (
    moveOnBehalf(state, room) ??
    (needsManager(state, skip, room) ? null : { actor, command: { type: 'pass', turn: state.turn } })
  );
}

/**
 * Plays a mock without waiting: bots move, and the manager passes or, to reach the end, goes into auto mode.
 * It works only as its events are read, so that the reader can break off to serve other rooms.
 */
export function* fastForward(
  from: DraftState,
  skip: Skip,
  now: number,
  room: RoomFacts,
): Generator<DraftEvent> {
  let state = from;
  for (let move = skippingMove(state, skip, room); move; move = skippingMove(state, skip, room)) {
    const events = eventsOf(decide(state, move, now, room));
    state = events.reduce(evolve, state);
    yield* events;
  }
}
