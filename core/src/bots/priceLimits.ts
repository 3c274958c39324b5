import { priceScale, spareMoney } from '@fcl/core/draft/advice/suggestedPrices';
import { maximumBid, totalOpenSpots } from '@fcl/core/draft/teams';
import { sumOf } from '@fcl/core/statistics';
import { appraise, shortlist } from './appraise';
import { oncePerBotAndPick } from './bot';

/** A squad bought at exactly its worth is only average, so a bot holds out for a discount. */
const USUAL_SHARE = 0.9;
/** A bot expects to win about one in this many of the players that it chases. */
const CHASES_PER_WIN = 3;

/** The most that a bot would now bid for any player. */
export const priceLimits = oncePerBotAndPick((bot) => {
  const { state, team, temperament } = bot;
  const appraisals = appraise(bot);
  const worths = appraisals.map(({ worth }) => worth);
  const priceOf = priceScale(state.teams, worths);
  const spots = totalOpenSpots(state.teams);
  const averagePrice = 1 + sumOf(state.teams.map(spareMoney)) / spots;

  // Money left at the end is lost, so a bot with more than its remaining targets should cost pays over the odds.
  const step = Math.min(CHASES_PER_WIN, spots / team.openSpots);
  const allowed = shortlist(bot, team.openSpots * step);
  const targets = Array.from(
    { length: team.openSpots },
    (_, spot) => allowed[Math.floor(spot * step)]?.worth ?? 0,
  );
  const urgency = Math.max(USUAL_SHARE, (spareMoney(team) + team.openSpots) / sumOf(targets.map(priceOf)));

  return (playerId: string): number => {
    const fairPrice = priceOf(appraisals.find(({ player }) => player.id === playerId)?.worth ?? -Infinity);
    const taste = temperament.boldness * (fairPrice / averagePrice) ** temperament.starBias;
    return Math.min(maximumBid(team), Math.max(1, Math.round(fairPrice * urgency * taste)));
  };
});
