import type { DraftState, DraftTeam, Sale } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { countOf } from '@fcl/core/text/phrases';
import { overMaximumRefusal, takeRefusal } from './eligibility';
import { rtmAskingOrder } from './hammer';
import { NO_SUCH_TEAM } from './refusals';
import type { DraftPool } from './room';
import { findTeam, maximumBid } from './teams';

// The usual checks on a pick that the commissioner writes down or corrects, worded for someone else's team.

function rtmRefusal(team: DraftTeam, realTeamId = ''): Refusal | null {
  if (rtmAskingOrder([team], realTeamId).length === 0)
    return {
      code: 'noRightToMatch',
      message: 'That team is not loyal to his franchise, so it cannot match.',
    };
  return team.rtmLeft > 0 ? null : { code: 'noRightToMatch', message: 'That team has 0 RTM cards left.' };
}

export function termsRefusal(state: DraftState, pool: DraftPool, sale: Sale): Refusal | null {
  const { price, viaRtm } = sale;
  const team = findTeam(state, sale.teamId);
  if (!team) return NO_SUCH_TEAM;
  if (state.rules.draftType === 'snake')
    return price === null && !viaRtm
      ? null
      : { code: 'wrongDraftType', message: 'A snake draft has no prices and no Right to Match.' };
  if (price === null) return { code: 'wrongDraftType', message: 'In an auction, give the price.' };
  const tooDear = overMaximumRefusal(team, price);
  if (!tooDear) return viaRtm ? rtmRefusal(team, pool.byId.get(sale.playerId)?.realTeamId) : null;
  const means = `it has ${team.budget} left and ${countOf(team.openSpots, 'spot')} to fill`;
  return { ...tooDear, message: `That team can pay at most ${maximumBid(team)}, not ${price}: ${means}.` };
}

export function saleRefusal(state: DraftState, pool: DraftPool, sale: Sale): Refusal | null {
  const team = findTeam(state, sale.teamId);
  if (!team) return NO_SUCH_TEAM;
  const barred = takeRefusal(state, pool, team, sale.playerId);
  if (barred?.code !== 'rosterFull') return barred ?? termsRefusal(state, pool, sale);
  return { ...barred, message: `That team already has all ${state.rules.rosterSize} of its players.` };
}
