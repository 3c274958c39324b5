import { ceilingBids } from '@fcl/core/draft/bidCeilings';
import { isWithinMatchLimit } from '@fcl/core/draft/expire';
import { isContending } from '@fcl/core/draft/hammer';
import { isReadyToResume } from '@fcl/core/draft/pause';
import { SERVER, type Move, type RoomFacts } from '@fcl/core/draft/room';
import { findTeam, isPlayedByServer, teamOnClock } from '@fcl/core/draft/teams';
import { LAG_MS } from '@fcl/core/protocol/constants';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import { seededRandom, shuffled } from '@fcl/core/random';
import { autoCommand } from './autoCommand';
import { nextShortcut } from './shortcuts';

export interface TimedMove extends Move {
  /** When it falls due; a time that has passed means at once. */
  at: number;
}

// Each wait varies over its range, so that timing does not give an instruction away.
const THINKING_MS = [700, 1400] as const;
/** After a bid, long enough for a person who is still in the lot to read the price and tap. */
const ANSWERING_MS = [1200, 1900] as const;
/** For a pass, and for bidding that no person is part of any more. */
const PROMPT_MS = [200, 400] as const;
/** A mock that has waited this long for an owner who has left pauses, rather than draft without them. */
const EMPTY_MOCK_MS = 5000;

/** The teams that the room is waiting for: the one on the clock, or all that could still bid. */
export function awaitedTeams(state: DraftState): DraftTeam[] {
  const { lot, teams } = state;
  return teams.filter((team) => (lot && !lot.rtm ? isContending(team, lot) : team.id === teamOnClock(state)));
}

/** The same for the same seed at the same point of a draft, whatever the time. */
const randomAt = ({ picks, lot }: DraftState, seed: number) =>
  seededRandom(seed ^ ((picks.length << 20) + ((lot?.highBid.amount ?? 0) << 10)));

/** A ceiling or match limit acts whether or not its team is in auto mode. */
function instructedMove(state: DraftState, room: RoomFacts): Move | null {
  const { lot, turn } = state;
  if (!lot) return null;
  if (!lot.rtm) {
    return ceilingBids(state, lot, room).length > 0
      ? { actor: SERVER, command: { type: 'bidCeilings', turn } }
      : null;
  }
  return isWithinMatchLimit(lot, room)
    ? { actor: { role: 'server', teamId: lot.rtm.holderId }, command: { type: 'match', turn } }
    : null;
}

function automaticMove(state: DraftState, room: RoomFacts): Move | null {
  const automatic = awaitedTeams(state).filter((team) => isPlayedByServer(state, team));
  const [team] = automatic.length > 1 ? shuffled(automatic, randomAt(state, room.seed)) : automatic;
  return team
    ? { actor: { role: 'server', teamId: team.id }, command: autoCommand(state, team, room) }
    : null;
}

/** The next move that the server owes to an instruction, a bot or a team in auto mode. */
export const moveOnBehalf = (state: DraftState, room: RoomFacts): Move | null =>
  instructedMove(state, room) ?? automaticMove(state, room);

/** Whether a person leads the open lot, or could still bid on it. */
const isPersonInLot = (state: DraftState) =>
  [...awaitedTeams(state), findTeam(state, state.lot?.highBid.teamId ?? null)].some(
    (team) => team && !isPlayedByServer(state, team),
  );

function waitMs(state: DraftState, { command }: Move, seed: number): number {
  const isBidding = teamOnClock(state) === null;
  const isPrompt = command.type === 'pass' || (isBidding && !isPersonInLot(state));
  const [least, most] = isPrompt ? PROMPT_MS : isBidding ? ANSWERING_MS : THINKING_MS;
  return Math.round(least + (most - least) * randomAt(state, seed)());
}

/** What the server does next by itself, and when, unless someone acts first. */
export function nextMove(state: DraftState, room: RoomFacts): TimedMove | null {
  const { clock, pause, turn } = state;
  if (pause?.resumeAt) return { at: pause.resumeAt, actor: SERVER, command: { type: 'resume' } };
  if (isReadyToResume(state, room.presentTeamIds)) {
    return { at: 0, actor: SERVER, command: { type: 'scheduleResume' } };
  }
  if (!clock) return null;
  const move = moveOnBehalf(state, room);
  const after = (ms: number) => Math.min(clock.startedAt + ms, clock.deadlineAt);
  if (move) return { ...move, at: after(waitMs(state, move, room.seed)) };
  if (state.isMock && room.presentTeamIds.size === 0) {
    return { at: after(EMPTY_MOCK_MS), actor: SERVER, command: { type: 'pause' } };
  }
  const shortcut = nextShortcut(state, room);
  if (shortcut) return { at: after(shortcut.waitMs), actor: shortcut.actor, command: shortcut.command };
  return { at: clock.deadlineAt + LAG_MS, actor: SERVER, command: { type: 'expire', turn } };
}
