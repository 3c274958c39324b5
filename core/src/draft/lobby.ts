import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';
import {
  type DraftRules,
  draftRulesSchema,
  type DraftSetup,
  type DraftState,
} from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';

/** The state before any event. Its rules mean nothing until `withSetup` or the start replaces them. */
export const NEW_DRAFT: DraftState = {
  status: 'pending',
  isMock: false,
  rules: draftRulesSchema.parse({ draftType: 'snake', rosterSize: 15, rtmCards: 0, pickSeconds: 60 }),
  teams: [],
  autoTeamIds: [],
  picks: [],
  turn: 0,
  turnTeamId: null,
  lot: null,
  clock: null,
  pause: null,
  finishedAt: null,
  playedMs: 0,
};

/** What a team starts with, once its retentions are paid for. */
export function openingMeans(rules: DraftRules, teamId: string) {
  const retained = rules.retentions.filter((retention) => retention.teamId === teamId);
  const cardsUsed = rules.retentionsUseRtm ? retained.length : 0;
  return {
    budget: AUCTION_BUDGET - sumOf(retained.map(({ price }) => price ?? 0)),
    openSpots: rules.rosterSize - retained.length,
    rtmLeft: rules.draftType === 'auction' ? rules.rtmCards - cardsUsed : 0,
  };
}

/** A draft that has not started, under the given rules and with the given teams seated. */
export function withSetup(
  state: DraftState,
  { rules, seats, isMock = state.isMock }: DraftSetup,
): DraftState {
  const retentions = rules.retentions.filter(({ teamId }) => seats.some(({ id }) => id === teamId));
  return {
    ...NEW_DRAFT,
    isMock,
    turn: state.turn,
    picks: [],
    rules: draftRulesSchema.parse({ ...rules, retentions }),
    teams: seats.map(({ id, isBot, isInCare, loyalRealTeamId }) => ({
      id,
      isBot,
      ...(isInCare && { isInCare }),
      loyalRealTeamId,
      ...openingMeans(rules, id),
      missedTurns: 0,
    })),
    autoTeamIds: state.autoTeamIds.filter((teamId) => seats.some(({ id }) => id === teamId)),
  };
}
