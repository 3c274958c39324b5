import { randomUUID } from 'node:crypto';
import type { Trade } from '@fcl/core/protocol/trades';
import {
  acceptanceRefusal,
  anotherOfferRefusal,
  newOffer,
  offerClosedRefusal,
  offerRefusal,
} from '@fcl/core/trades/offer';
import { openReview } from '@fcl/core/trades/review';
import type { Terms } from '@fcl/core/trades/terms';
import type { Team } from '@fcl/server/leagues/league';
import { loadMarket } from '@fcl/server/market/market';
import { recordTradeActivity } from '@fcl/server/market/tradeActivity';
import { loadTrades } from '@fcl/server/market/trades';
import { enforce, Refused } from '@fcl/server/refused';
import type { TradeChange } from './changeTrades';

export async function propose({ tx, league, now, save }: TradeChange, terms: Terms): Promise<Trade> {
  enforce(offerRefusal(await loadMarket(tx, league), terms, now));
  const offers = await loadTrades(tx, league.id, ['proposed']);
  const ownOffers = offers.filter(({ fromTeamId }) => fromTeamId === terms.fromTeamId);
  enforce(anotherOfferRefusal(ownOffers, terms));
  const offer = newOffer(randomUUID(), terms, now);
  await save(offer, 'proposed');
  return offer;
}

export async function accept(
  { tx, league, now, save }: TradeChange,
  offer: Trade,
  team: Team,
  drops: string[],
): Promise<void> {
  requireReceiver(offer, team);
  const market = await loadMarket(tx, league);
  enforce(acceptanceRefusal(market, offer, drops, now));
  const trade = openReview(market, offer, drops, now);
  await save(trade, 'accepted');
  await recordTradeActivity(tx, league.id, now, { kind: 'accepted', trade });
}

export async function reject({ save }: TradeChange, offer: Trade, team: Team): Promise<void> {
  requireReceiver(offer, team);
  enforce(offerClosedRefusal(offer));
  await save({ ...offer, state: 'rejected' }, 'rejected');
}

export async function withdraw({ save }: TradeChange, offer: Trade, team: Team): Promise<void> {
  if (team.id !== offer.fromTeamId)
    throw new Refused(403, {
      code: 'proposerOnly',
      message: 'Only the team that made an offer can cancel it.',
    });
  enforce(offerClosedRefusal(offer));
  await save({ ...offer, state: 'cancelled', cancelReason: 'The offer was withdrawn.' }, 'withdrawn');
}

function requireReceiver(offer: Trade, team: Team): void {
  if (team.id !== offer.toTeamId)
    throw new Refused(403, {
      code: 'receiverOnly',
      message: 'Only the team that got an offer can answer it.',
    });
}
