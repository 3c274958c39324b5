import type { Market } from '@fcl/core/protocol/market';
import { NO_SQUAD_RULES } from '@fcl/core/protocol/rules/squadRules';
import type { Trade } from '@fcl/core/protocol/trades';
import { newOffer, termsOfOffer } from '@fcl/core/trades/offer';

/** Six teams in season, A to F in draft order. Team A owns a1, a2 and a3, which fills its roster. */
export function testMarket(rules: Partial<Market['rules']> = {}): Market {
  return {
    phase: 'season',
    rules: {
      teamCount: 6,
      rosterSize: 3,
      squadRules: NO_SQUAD_RULES,
      waiverMode: 'midnight',
      tradeReviewHours: 24,
      vetoThreshold: 0.5,
      tradeDeadlineAt: null,
      ...rules,
    },
    teams: [...'ABCDEF'].map((id, index) => ({
      id,
      name: `Team ${id}`,
      draftSlot: index + 1,
      isManaged: true,
      faabLeft: 100,
      playerIds: [1, 2, 3].map((number) => `${id.toLowerCase()}${number}`),
    })),
    deals: [],
    players: [],
  };
}

/** A offers a1 for B's b1. */
export function testOffer(changes: Partial<Trade> = {}): Trade {
  const terms = termsOfOffer('A', { toTeamId: 'B', give: ['a1'], get: ['b1'], drops: [] });
  return { ...newOffer('offer', terms, 0), ...changes };
}
