import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { EventOf, MadeBy } from '@fcl/core/protocol/draftEvents';
import type { DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import { pauseOnFullClock, startClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { barredTeamIds, overMaximumRefusal, takeRefusal } from './eligibility';
import { hammerIfUncontested } from './hammer';
import { outOfTurnRefusal } from './refusals';
import type { DraftPool } from './room';
import { turnsOf } from './snakeOrder';
import { changeTeam, chargeFor, findTeam } from './teams';

interface Turn {
  team: DraftTeam;
  command: CommandOf<'pick' | 'nominate'>;
  madeBy: MadeBy;
}

/** A team's turn: a pick in a snake draft, or a nomination, which is the first bid, in an auction. */
export function takeTurn(
  state: DraftState,
  { team, command, madeBy }: Turn,
  at: number,
  pool: DraftPool,
): Decision {
  const isAuction = state.rules.draftType === 'auction';
  if (isAuction !== (command.type === 'nominate')) {
    const message = isAuction ? 'In an auction, nominate a player.' : 'In a snake draft, pick a player.';
    return refuse({ code: 'wrongDraftType', message });
  }
  const refusal = outOfTurnRefusal(state, team.id) ?? takeRefusal(state, pool, team, command.playerId);
  if (refusal) return refuse(refusal);
  const { id: playerId, realTeamId } = pool.byId.get(command.playerId) as PoolPlayer;

  const choice = { at, teamId: team.id, playerId, madeBy };
  if (command.type === 'pick') return accept({ type: 'pick', ...choice, price: null, viaRtm: false });
  const { amount } = command;
  const barredIds = barredTeamIds(state, pool, playerId);
  const nomination = {
    type: 'nominate',
    ...choice,
    realTeamId,
    amount,
    ...(barredIds.length > 0 && { barredIds }),
  } as const;
  return (
    refuse(overMaximumRefusal(team, amount)) ??
    accept(nomination, ...hammerIfUncontested(state, openLot(nomination), at))
  );
}

const openLot = ({ playerId, realTeamId, barredIds, teamId, amount }: EventOf<'nominate'>): Lot => ({
  playerId,
  realTeamId,
  ...(barredIds && { barredIds }),
  highBid: { teamId, amount },
  earlierBids: [],
  bidderIds: [teamId],
  passedIds: [],
  rtm: null,
});

function missedTurnsAfter({ missedTurns }: DraftTeam, madeBy: MadeBy | undefined): number {
  if (!madeBy) return missedTurns;
  return madeBy === 'team' ? 0 : missedTurns + 1;
}

export function afterNomination(state: DraftState, event: EventOf<'nominate'>): DraftState {
  const teams = changeTeam(state.teams, event.teamId, (team) => ({
    missedTurns: missedTurnsAfter(team, event.madeBy),
  }));
  return startClock({ ...state, teams, lot: openLot(event) }, event.at);
}

/** Snake order reverses every round; nomination goes round in slot order, skipping full teams. */
export function nextTurnTeam(state: DraftState): DraftTeam | undefined {
  const { rules, teams, picks, turnTeamId } = state;
  const placeOf = (teamId?: string | null) => teams.findIndex(({ id }) => id === teamId);
  const from =
    rules.draftType === 'snake' ? placeOf(turnsOf(state)[picks.length]?.teamId) : placeOf(turnTeamId) + 1;
  return [...teams.slice(from), ...teams.slice(0, from)].find(({ openSpots }) => openSpots > 0);
}

export function afterPick(state: DraftState, event: EventOf<'pick'>): DraftState {
  const { at, teamId, playerId, price, viaRtm, madeBy } = event;
  const picked = {
    ...state,
    turn: state.turn + 1,
    lot: null,
    picks: [...state.picks, { teamId, playerId, price, viaRtm, turnTeamId: state.turnTeamId ?? teamId }],
    teams: changeTeam(chargeFor(state.teams, event), teamId, (team) => ({
      missedTurns: missedTurnsAfter(team, madeBy),
    })),
  };
  const next = startClock({ ...picked, turnTeamId: nextTurnTeam(picked)?.id ?? null }, at);
  if (!next.turnTeamId) return { ...next, status: 'done', clock: null, pause: null, finishedAt: at };
  // A pick that the commissioner wrote down starts no clock.
  return state.pause ? pauseOnFullClock({ ...next, turn: state.turn, clock: null }) : next;
}

/** A correction may have filled the team whose turn it is, or opened a spot when it was nobody's. */
export const skipFullTeam = (state: DraftState): DraftState =>
  findTeam(state, state.turnTeamId)?.openSpots
    ? state
    : { ...state, turnTeamId: nextTurnTeam(state)?.id ?? null };
