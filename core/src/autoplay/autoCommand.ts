import { botCommand } from '@fcl/core/bots/botCommand';
import { temperamentOf } from '@fcl/core/bots/temperament';
import { finalRaise } from '@fcl/core/draft/answerRtm';
import { turnCommand } from '@fcl/core/draft/expire';
import { firstQueuedPlayerId, limitOn, raiseLimitOf } from '@fcl/core/draft/instructions';
import type { RoomFacts } from '@fcl/core/draft/room';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';

/** What the manager's own instructions say, if they cover this moment. */
function instructedCommand(state: DraftState, team: DraftTeam, room: RoomFacts): DraftCommand | undefined {
  const { lot, turn } = state;
  if (!lot) {
    const playerId = firstQueuedPlayerId(state, team.id, room);
    return playerId ? turnCommand(state, playerId) : undefined;
  }
  const own = room.instructions.get(team.id);
  const ceiling = limitOn(own?.ceilings, lot.playerId);
  // Ceilings bid before anything else does, so this one has been beaten.
  if (!lot.rtm) return ceiling && { type: 'pass', turn };

  const { stage, price } = lot.rtm;
  if (stage === 'raise') return ceiling && finalRaise(state, team, raiseLimitOf(ceiling));
  const limit = limitOn(own?.matchLimits, lot.playerId) ?? ceiling;
  return limit && { type: limit.amount >= price ? 'match' : 'decline', turn };
}

/** The move of a bot, or of a team in auto mode, which follows its manager's instructions first. */
export function autoCommand(state: DraftState, team: DraftTeam, room: RoomFacts): DraftCommand {
  const temperament = temperamentOf(room.seed, state.teams.indexOf(team));
  return instructedCommand(state, team, room) ?? botCommand({ state, pool: room.pool, team, temperament });
}
