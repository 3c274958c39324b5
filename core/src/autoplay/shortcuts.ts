import { turnCommand } from '@fcl/core/draft/expire';
import { isContending } from '@fcl/core/draft/hammer';
import { firstQueuedPlayerId, isInPlan } from '@fcl/core/draft/instructions';
import type { Move, RoomFacts } from '@fcl/core/draft/room';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import { seededRandom } from '@fcl/core/random';

// As long as a person takes, and different for each team and lot, so that nobody can tell who made the move.
const LEAST_WAIT_MS = 1500;
const MOST_WAIT_MS = 4500;

function shortcutOf(state: DraftState, team: DraftTeam, room: RoomFacts): DraftCommand | null {
  const { lot, turn, turnTeamId } = state;
  const own = room.instructions.get(team.id);
  if (!lot) {
    const playerId =
      own?.nominateFromQueue && team.id === turnTeamId && firstQueuedPlayerId(state, team.id, room);
    return playerId ? turnCommand(state, playerId) : null;
  }
  if (!own?.passOutsidePlan || lot.rtm || !isContending(team, lot)) return null;
  // A bid says that he is wanted after all.
  const isWanted = lot.bidderIds.includes(team.id) || isInPlan(own, lot.playerId);
  return isWanted ? null : { type: 'pass', turn };
}

/** The first pass or nomination that a manager has asked to have made for them, and how long into the clock it comes. */
export function nextShortcut(state: DraftState, room: RoomFacts): (Move & { waitMs: number }) | null {
  if (state.rules.draftType !== 'auction') return null;
  const random = seededRandom(room.seed ^ (state.turn << 12));
  const moves = state.teams.flatMap((team) => {
    const waitMs = Math.round(LEAST_WAIT_MS + random() * (MOST_WAIT_MS - LEAST_WAIT_MS));
    const command = shortcutOf(state, team, room);
    return command ? [{ actor: { role: 'server', teamId: team.id } as const, command, waitMs }] : [];
  });
  return moves.sort((a, b) => a.waitMs - b.waitMs)[0] ?? null;
}
