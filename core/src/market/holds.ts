import type { Market } from '@fcl/core/protocol/market';
import type { Refusal } from '@fcl/core/refusal';
import { dealFor, teamOf } from './market';

/** Why nobody can bid for, drop or trade a player just now: a move of theirs is already agreed. */
export function holdRefusal(market: Market, playerId: string): Refusal | null {
  const deal = dealFor(market, playerId);
  if (!deal) return null;
  if (deal.kind === 'trade') return { code: 'playerCommitted', message: 'In an accepted trade' };
  const toTeamId = deal.transfers.find((transfer) => transfer.playerId === playerId)?.toTeamId;
  return {
    code: 'playerCommitted',
    message: toTeamId ? `Won on waivers by ${teamOf(market, toTeamId).name}` : 'Being dropped for a signing',
  };
}
