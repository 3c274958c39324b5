import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState, DraftTeam, Lot, RtmWindow } from '@fcl/core/protocol/draftState';
import { accept, type Decision, refuse } from './decision';
import { overMaximumRefusal } from './eligibility';
import { hammer, sellToWinner } from './hammer';
import { leastBid, tooLowRefusal } from './raises';
import { outOfTurnRefusal } from './refusals';
import { findTeam, maximumBid } from './teams';

type Answer = CommandOf<'match' | 'raise' | 'decline'>;

export function answerRtm(state: DraftState, team: DraftTeam, answer: Answer, at: number): Decision {
  const { lot } = state;
  if (!lot?.rtm) return refuse({ code: 'noRtmWindow', message: 'No Right to Match window is open.' });
  const answerOf = lot.rtm.stage === 'raise' ? winnerAnswers : holderAnswers;
  return refuse(outOfTurnRefusal(state, team.id)) ?? answerOf(state, { ...lot, rtm: lot.rtm }, answer, at);
}

/** A winner who is matched has one raise, so it goes straight to their limit, if the rules let it. */
export function finalRaise({ rules, lot, turn }: DraftState, winner: DraftTeam, limit: number): Answer {
  const amount = Math.min(limit, maximumBid(winner));
  return amount >= leastBid(rules, lot?.rtm?.price ?? 0, winner)
    ? { type: 'raise', turn, amount }
    : { type: 'decline', turn };
}

type HammeredLot = Lot & { rtm: RtmWindow };

const sellToHolder = ({ playerId, rtm }: HammeredLot, at: number): DraftEvent => ({
  type: 'pick',
  at,
  teamId: rtm.holderId,
  playerId,
  price: rtm.price,
  viaRtm: true,
});

function holderAnswers(state: DraftState, lot: HammeredLot, answer: Answer, at: number): Decision {
  const { rtm } = lot;
  if (answer.type === 'raise')
    return refuse({ code: 'wrongRtmAnswer', message: 'Match the price or decline.' });
  if (answer.type === 'decline') {
    return accept(rtm.stage === 'rematch' ? sellToWinner(lot, rtm.price, at) : hammer(state, lot, at));
  }
  const winnerMayRaise =
    state.rules.rtmStyle === 'finalRaise' &&
    rtm.stage === 'match' &&
    maximumBid(findTeam(state, lot.highBid.teamId)) > rtm.price;
  return accept(winnerMayRaise ? { type: 'rtmOpen', at, ...rtm, stage: 'raise' } : sellToHolder(lot, at));
}

function winnerAnswers(state: DraftState, lot: HammeredLot, answer: Answer, at: number): Decision {
  const { holderId, price } = lot.rtm;
  const winner = findTeam(state, lot.highBid.teamId);
  if (answer.type === 'match') return refuse({ code: 'wrongRtmAnswer', message: 'Raise once or decline.' });
  if (answer.type === 'decline' || !winner) return accept(sellToHolder(lot, at));
  const { amount } = answer;
  const holderCanMatch = maximumBid(findTeam(state, holderId)) >= amount;
  return (
    refuse(tooLowRefusal(state.rules, price, winner, amount) ?? overMaximumRefusal(winner, amount)) ??
    accept(
      holderCanMatch
        ? { type: 'rtmOpen', at, stage: 'rematch', holderId, price: amount }
        : sellToWinner(lot, amount, at),
    )
  );
}
