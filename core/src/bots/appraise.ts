import { isBarred } from '@fcl/core/draft/eligibility';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { weightOf } from '@fcl/core/protocol/rules/scoringRules';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { type Bot, oncePerBotAndPick } from './bot';
import { survey } from './survey';
import { weighNeeds } from './weighNeeds';

interface Appraisal {
  player: PoolPlayer;
  worth: number;
}

const FAVOURITE_BONUS = 0.1;
/** Too small to outweigh figures; it balances a squad when the pool has none. */
const COST_OF_REPEATING_A_ROLE = 0.02;

/** The players left, most useful to this bot first: their value, tilted towards what its squad needs. */
export const appraise = oncePerBotAndPick(({ state, pool, team, temperament }): Appraisal[] => {
  const { available, outlooks } = survey(state, pool);
  const own = outlooks.find(({ teamId }) => teamId === team.id);
  if (!own) return [];
  const needs = weighNeeds(
    own,
    outlooks.filter((rival) => rival !== own),
    temperament.resignation,
  );
  const tilts = state.rules.enabledCategories.map(
    (category, index) =>
      weightOf(state.rules.categoryWeights, category) *
      ((needs[index] ?? 1) - 1 + (temperament.favourites.includes(category) ? FAVOURITE_BONUS : 0)),
  );
  const { roles } = tally(own.squad.map(({ player }) => player));
  return available
    .map(({ player, value, strengths }) => ({
      player,
      worth:
        tilts.reduce((worth, tilt, category) => worth + tilt * (strengths[category] ?? 0), value) -
        (player.role ? roles[player.role] * COST_OF_REPEATING_A_ROLE : 0),
    }))
    .sort((a, b) => b.worth - a.worth);
});

/** The first `count` of them that are wanted, and whom the squad rules let this bot take. */
export function shortlist(
  bot: Bot,
  count: number,
  isWanted: (player: PoolPlayer) => boolean = () => true,
): Appraisal[] {
  const allowed: Appraisal[] = [];
  for (const appraisal of appraise(bot)) {
    if (allowed.length >= count) break;
    const { player } = appraisal;
    if (isWanted(player) && !isBarred(bot.state, bot.pool, bot.team.id, player.id)) allowed.push(appraisal);
  }
  return allowed;
}
