import { countOf } from '@fcl/core/text/phrases';

/** Every team but the two that trade. An unmanaged team counts, and its silence is consent. */
export const voterCount = (teamCount: number) => teamCount - 2;

/** The fewest vetoes that reach the threshold: always at least one. */
export function vetoesNeeded(threshold: number, teamCount: number): number {
  const voters = voterCount(teamCount);
  let vetoes = 1;
  // Dividing, as the rule does, spares the rounding error of threshold × voters.
  while (vetoes < voters && vetoes / voters < threshold) vetoes += 1;
  return vetoes;
}

export const describeVetoes = (vetoes: number, teamCount: number) =>
  `${vetoes} of ${countOf(voterCount(teamCount), 'vote')}`;

/** A threshold as people count it: "2 of 4 votes". */
export const describeThreshold = (threshold: number, teamCount: number) =>
  describeVetoes(vetoesNeeded(threshold, teamCount), teamCount);
