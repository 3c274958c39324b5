import { priceGuide } from '@fcl/core/draft/advice/suggestedPrices';
import { finalRaise } from '@fcl/core/draft/answerRtm';
import { turnCommand } from '@fcl/core/draft/expire';
import { rtmHolders } from '@fcl/core/draft/hammer';
import { leastBid } from '@fcl/core/draft/raises';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { Lot, RtmWindow } from '@fcl/core/protocol/draftState';
import { shortlist } from './appraise';
import type { Bot } from './bot';
import { choosePlayer } from './choosePlayer';
import { priceLimits } from './priceLimits';

// These keep a bidding war short: the least share of the price, and of the way to its limit, that a bot raises by.
const SMALLEST_RAISE = 0.03;
const SMALLEST_STRIDE = 0.25;
/** A card is kept for one of the best few players that the franchise has left: this many for each card. */
const CANDIDATES_PER_CARD = 3;

function isWorthACard(bot: Bot, { playerId, realTeamId }: Lot): boolean {
  const count = bot.team.rtmLeft * CANDIDATES_PER_CARD;
  const candidates = shortlist(bot, count, (player) => player.realTeamId === realTeamId);
  return candidates.some(({ player }) => player.id === playerId);
}

function bidOrPass(bot: Bot, lot: Lot, limit: number): DraftCommand {
  const { turn, teams, rules } = bot.state;
  const price = lot.highBid.amount;
  const least = leastBid(rules, price, bot.team);
  // Whoever will be asked first to match would only raise its own price by bidding.
  const meansToMatch = rtmHolders(teams, lot)[0]?.teamId === bot.team.id && isWorthACard(bot, lot);
  if (limit < least || meansToMatch) return { type: 'pass', turn };
  // It strides towards the going rate, and past that creeps, so as not to pay its whole limit for nothing.
  const goingRate = Math.min(limit, priceGuide(bot.state, bot.pool)(lot.playerId));
  const raise = Math.max(
    (goingRate - price) * bot.temperament.stride,
    (limit - price) * SMALLEST_STRIDE,
    price * SMALLEST_RAISE,
  );
  return { type: 'bid', turn, amount: Math.min(limit, Math.max(least, price + Math.ceil(raise))) };
}

function answerWindow(bot: Bot, lot: Lot, { stage, price }: RtmWindow, limit: number): DraftCommand {
  const { turn } = bot.state;
  if (stage === 'raise') return finalRaise(bot.state, bot.team, limit);
  const isGoodPrice = price <= limit * bot.temperament.loyalty;
  return { type: isGoodPrice && isWorthACard(bot, lot) ? 'match' : 'decline', turn };
}

/** What a bot does when the room is waiting for it. */
export function botCommand(bot: Bot): DraftCommand {
  const { lot } = bot.state;
  if (!lot) return turnCommand(bot.state, choosePlayer(bot)?.id ?? '');
  const limit = priceLimits(bot)(lot.playerId);
  return lot.rtm ? answerWindow(bot, lot, lot.rtm, limit) : bidOrPass(bot, lot, limit);
}
