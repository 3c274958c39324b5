import { oncePerPick } from '@fcl/core/draft/advice/oncePerPick';
import type { DraftPool } from '@fcl/core/draft/room';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import type { Temperament } from './temperament';

/** All that a bot knows: its own mind, and what any manager sees on the screen. */
export interface Bot {
  state: DraftState;
  pool: DraftPool;
  team: DraftTeam;
  temperament: Temperament;
}

/** Remembers a bot's thinking until the next pick, since no bid changes it. */
export function oncePerBotAndPick<Result>(think: (bot: Bot) => Result): (bot: Bot) => Result {
  const resultsByTeam = oncePerPick(() => new Map<string, Result>());
  return (bot) => {
    const known = resultsByTeam(bot.state, bot.pool);
    const result = known.get(bot.team.id) ?? think(bot);
    known.set(bot.team.id, result);
    return result;
  };
}
