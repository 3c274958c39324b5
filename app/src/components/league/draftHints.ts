import { formatDateTime } from '@/format/time';
import { AUCTION_BUDGET, BID_SECONDS } from '@fcl/core/protocol/constants';

export const DRAFT_TYPE_HINTS = {
  snake: 'Teams pick in turn, reversing each round.',
  auction: `Each team bids from a budget of ${AUCTION_BUDGET}, with Right to Match for the franchise that it backs.`,
};

export const PICK_TIMER_HINTS = {
  snake: "When it runs out, the team's queue or the ranking picks.",
  auction: `The time to nominate. Each bid then restarts a ${BID_SECONDS} s clock.`,
};

export function yourTimeHint(draftAt: number, leagueZone: string): string {
  const leagueTime = formatDateTime(draftAt, leagueZone);
  const zones =
    leagueTime === formatDateTime(draftAt) ? '' : `In your time; that is ${leagueTime} league time. `;
  return `${zones}The draft starts only when you start it.`;
}
