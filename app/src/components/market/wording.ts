import type { Market } from '@fcl/core/protocol/market';
import { countOf } from '@fcl/core/text/phrases';
import { HOUR, MINUTE } from '@fcl/core/time';
import { describeThreshold } from '@fcl/core/trades/veto';

export const describeReview = ({ rules: { tradeReviewHours, vetoThreshold, teamCount } }: Market) =>
  `An accepted trade is reviewed for ${countOf(tradeReviewHours, 'hour')}, ` +
  `and goes through unless ${describeThreshold(vetoThreshold, teamCount)} veto it.`;

export function describeTimeLeft(ms: number): string {
  const roundedUp = Math.ceil(ms / MINUTE) * MINUTE;
  const [hours, minutes] = [Math.floor(roundedUp / HOUR), (roundedUp % HOUR) / MINUTE];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'left'].filter(Boolean).join(' ');
}
