import { saleOf } from '@fcl/core/draft/correct';
import { decide } from '@fcl/core/draft/decide';
import { eventsOf } from '@fcl/core/draft/decision';
import { evolve } from '@fcl/core/draft/evolve';
import { afterResume } from '@fcl/core/draft/pause';
import type { RoomFacts } from '@fcl/core/draft/room';
import type { DraftState, Sale } from '@fcl/core/protocol/draftState';
import { moveOnBehalf } from './nextMove';

/**
 * The rest of a paused draft, with every team in auto mode. Each step gives the picks that one move led to,
 * so that the reader can break off between steps to serve other rooms.
 */
export function* playOut(paused: DraftState, room: RoomFacts): Generator<Sale[]> {
  let state = { ...afterResume(paused, 0), autoTeamIds: paused.teams.map(({ id }) => id) };
  for (let move = moveOnBehalf(state, room); move; move = moveOnBehalf(state, room)) {
    const events = eventsOf(decide(state, move, 0, room));
    state = events.reduce(evolve, state);
    yield events.flatMap((event) => (event.type === 'pick' ? saleOf(event) : []));
  }
}
