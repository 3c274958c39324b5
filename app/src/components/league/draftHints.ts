import { formatDateTime } from '@/format/time';
import { STEPS_IN_WORDS } from '@fcl/core/draft/raises';
import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';

export const DRAFT_TYPE_HINTS = {
  snake: 'Teams pick in turn, reversing each round.',
  auction: `Each team bids from a budget of ${AUCTION_BUDGET}, with Right to Match for the franchise that it backs.`,
};

export const PICK_TIMER_HINTS = {
  snake: "When it runs out, the team's queue or the ranking picks.",
  auction: 'The time to nominate. Bidding then has a shorter clock.',
};

export const RAISE_HINTS = {
  byOne: 'Any higher bid will do.',
  stepped: `The smallest raise is ${STEPS_IN_WORDS}.`,
};

export function yourTimeHint(draftAt: number, leagueZone: string): string {
  const leagueTime = formatDateTime(draftAt, leagueZone);
  const zones =
    leagueTime === formatDateTime(draftAt) ? '' : `In your time; that is ${leagueTime} league time. `;
  return `${zones}The draft starts only when you start it.`;
}
