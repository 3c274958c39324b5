import { SECOND } from '@fcl/core/time';

export const MIN_TEAMS = 4;
export const MAX_TEAMS = 12;
export const MIN_ROSTER = 3;
export const MAX_ROSTER = 25;

export const AUCTION_BUDGET = 999;
export const BID_SECONDS = 15;
export const RTM_SECONDS = 10;
/** How long after the shown zero a command is still accepted. */
export const LAG_MS = 500;
export const SELF_RESUME_MS = 60 * SECOND;
export const MOST_PASTED_PICKS = 500;
