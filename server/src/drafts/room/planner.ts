import { latePlayersMove, seatMove, stopMove } from '@fcl/core/autoplay/leagueMoves';
import { nextMove, type TimedMove } from '@fcl/core/autoplay/nextMove';
import type { RoomFacts } from '@fcl/core/draft/room';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Seating } from '@fcl/server/drafts/seating';

interface Situation {
  state: DraftState;
  facts: RoomFacts;
  seating: Seating;
}

/** Remembers the server's next move for as long as nothing changes, since a bot's takes some working out. */
export class Planner {
  private state?: DraftState;
  private facts?: RoomFacts;
  private move: TimedMove | null = null;

  next({ state, facts, seating }: Situation): TimedMove | null {
    if (state !== this.state || facts !== this.facts) {
      this.move = seating.hasLeagueEnded
        ? stopMove(state)
        : (seatMove(state, seating.teams) ?? latePlayersMove(state, facts) ?? nextMove(state, facts));
      this.state = state;
      this.facts = facts;
    }
    return this.move;
  }
}
