import { teamOf } from '@fcl/core/market/market';
import { getMarket } from '@fcl/core/protocol/market';
import {
  acceptTrade,
  listTrades,
  overrideTrade,
  proposeTrade,
  voteOnTrade,
  type Offer,
  type Ruling,
} from '@fcl/core/protocol/trades';
import { listClaims, placeClaim } from '@fcl/core/protocol/waivers';
import { HOUR } from '@fcl/core/time';
import { setUpSeason, type TestSeason } from './seasons';

/** From the start of a test, in a league that keeps UTC. */
export const TO_MIDNIGHT = 12 * HOUR;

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
      return accept(to, await offer(from, to, terms), drops);
    },
    bid: (manager: Manager, addPlayerId: string, bid: number, dropPlayerId = manager.playerIds[0] ?? null) =>
      manager.call(placeClaim, { body: { leagueId, addPlayerId, dropPlayerId, bid } }),
    claimsOf: (manager: Manager) => manager.call(listClaims, { params }),
    teamOf: async ({ teamId }: Manager) => teamOf(await commissioner.call(getMarket, { params }), teamId),
    readTrade: async (trade: { id: string }, reader = commissioner) =>
      (await reader.call(listTrades, { params })).find(({ id }) => id === trade.id),
  };
}

export const accept = (manager: Manager, params: { id: string }, drops: string[] = []) =>
  manager.call(acceptTrade, { params, body: { drops } });

export const vote = (manager: Manager, params: { id: string }, veto = true) =>
  manager.call(voteOnTrade, { params, body: { veto } });

export const override = (
  manager: Manager,
  params: { id: string },
  verdict: Ruling['verdict'],
  reason = 'Both asked me',
) => manager.call(overrideTrade, { params, body: { verdict, reason } });
