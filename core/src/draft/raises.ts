import type { DraftRules, DraftTeam } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { maximumBid } from './teams';

type Pace = Pick<DraftRules, 'raises'>;

const STEPS = [
  { below: 20, step: 1 },
  { below: 50, step: 2 },
  { below: 100, step: 5 },
];
const TOP_STEP = 10;

export const STEPS_IN_WORDS = `${STEPS.map(({ below, step }) => `${step} below ${below}`).join(', ')}, then ${TOP_STEP}`;

export const smallestRaise = ({ raises }: Pace, price: number) =>
  raises === 'byOne' ? 1 : (STEPS.find(({ below }) => price < below)?.step ?? TOP_STEP);

/** The least that a team may bid over a price. Its whole maximum will always do, if that beats the price. */
export const leastBid = (pace: Pace, price: number, team: DraftTeam | undefined) =>
  Math.max(price + 1, Math.min(price + smallestRaise(pace, price), maximumBid(team)));

export function tooLowRefusal(pace: Pace, price: number, team: DraftTeam, amount: number): Refusal | null {
  const least = leastBid(pace, price, team);
  if (amount >= least) return null;
  return { code: 'bidTooLow', message: `The high bid is already ${price}. Bid ${least} or more.` };
}
