import { teamOf } from '@fcl/core/market/market';
import { getMarket } from '@fcl/core/protocol/market';
import { acceptTrade, listTrades, type Offer, proposeTrade } from '@fcl/core/protocol/trades';
import { listClaims, placeClaim } from '@fcl/core/protocol/waivers';
import { setUpSeason, type TestSeason } from './seasons';

type Manager = TestSeason['managers'][number];

/** A league in season, with shorthands for its waivers and trades. They part with a team's best player by default. */
export async function setUpMarket(...setUp: Parameters<typeof setUpSeason>) {
  const season = await setUpSeason(...setUp);
  const { leagueId, params, commissioner } = season;

  const offer = (from: Manager, to: Manager, terms: Partial<Offer> = {}) =>
    from.call(proposeTrade, {
      body: {
        leagueId,
        toTeamId: to.teamId,
        give: from.playerIds.slice(0, 1),
        get: to.playerIds.slice(0, 1),
        ...terms,
      },
    });

  return {
    ...season,
    offer,
    async agree(from: Manager, to: Manager, terms?: Partial<Offer>, drops: string[] = []) {
      const { id } = await offer(from, to, terms);
      return to.call(acceptTrade, { params: { id }, body: { drops } });
    },
    bid: (manager: Manager, addPlayerId: string, bid: number, dropPlayerId = manager.playerIds[0] ?? null) =>
      manager.call(placeClaim, { body: { leagueId, addPlayerId, dropPlayerId, bid } }),
    claimsOf: (manager: Manager) => manager.call(listClaims, { params }),
    teamOf: async ({ teamId }: Manager) => teamOf(await commissioner.call(getMarket, { params }), teamId),
    readTrade: async (trade: { id: string }, reader = commissioner) =>
      (await reader.call(listTrades, { params })).find(({ id }) => id === trade.id),
  };
}
