import type { DraftPool } from '../draft/room';
import type { DraftState, DraftTeam } from '../protocol/draftState';
import type { Temperament } from './temperament';

/** All that a bot knows: its own mind, and what any manager sees on the screen. */
export interface Bot {
  state: DraftState;
  pool: DraftPool;
  team: DraftTeam;
  temperament: Temperament;
}
