import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { AUCTION_BUDGET, BID_SECONDS, RTM_SECONDS } from '@fcl/core/protocol/constants';
import type { DraftSetup, DraftState } from '@fcl/core/protocol/draftState';

/** The state before any event. Its rules mean nothing until `withSetup` or the start replaces them. */
export const NEW_DRAFT: DraftState = {
  status: 'pending',
  isMock: false,
  rules: {
    draftType: 'snake',
    rosterSize: 15,
    rtmCards: 0,
    rtmStyle: 'match',
    enabledCategories: [...CATEGORY_IDS],
    pickSeconds: 60,
    bidSeconds: BID_SECONDS,
    rtmSeconds: RTM_SECONDS,
  },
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

/** A draft that has not started, under the given rules and with the given teams seated. */
export function withSetup(
  state: DraftState,
  { rules, seats, isMock = state.isMock }: DraftSetup,
): DraftState {
  const { draftType, rosterSize, rtmCards, rtmStyle, enabledCategories, pickSeconds } = rules;
  return {
    ...NEW_DRAFT,
    isMock,
    turn: state.turn,
    picks: [],
    rules: {
      ...NEW_DRAFT.rules,
      draftType,
      rosterSize,
      rtmCards,
      rtmStyle,
      enabledCategories,
      pickSeconds,
    },
    teams: seats.map(({ id, isBot, loyalRealTeamId }) => ({
      id,
      isBot,
      loyalRealTeamId,
      budget: AUCTION_BUDGET,
      openSpots: rosterSize,
      rtmLeft: draftType === 'auction' ? rtmCards : 0,
      missedTurns: 0,
    })),
    autoTeamIds: state.autoTeamIds.filter((teamId) => seats.some(({ id }) => id === teamId)),
  };
}
