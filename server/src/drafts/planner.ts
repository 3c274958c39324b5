import { nextMove, type TimedMove } from '@fcl/core/draft/nextMove';
import { type RoomFacts, SERVER } from '@fcl/core/draft/room';
import { findTeam } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Seating } from './seating';

export const OUTAGE_PAUSE: TimedMove = { at: 0, actor: SERVER, command: { type: 'outage' } };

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
        : (seatBotMove(state, seating) ?? nextMove(state, facts));
      this.state = state;
      this.facts = facts;
    }
    return this.move;
  }
}

/** A draft whose league ended under it stays paused for good. */
const stopMove = ({ status }: DraftState): TimedMove | null =>
  status === 'live' ? { at: 0, actor: SERVER, command: { type: 'pause' } } : null;

/** Tells the draft of a team whose manager has gone since the start. */
function seatBotMove(state: DraftState, { teams }: Seating): TimedMove | undefined {
  if (state.status === 'done') return undefined;
  const orphan = teams.find(({ id, userId }) => userId === null && findTeam(state, id)?.isBot === false);
  return orphan && { at: 0, actor: SERVER, command: { type: 'seatBot', teamId: orphan.id } };
}
