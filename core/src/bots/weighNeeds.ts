import { meanOf, sumOf } from '@fcl/core/statistics';
import type { Outlook } from './survey';

// How uncertain one roster spot is, as a variance in units of strength: a player may not repeat
// his record, and for an open spot it is not even known who he will be.
const FILLED_SPOT_VARIANCE = 0.5;
const OPEN_SPOT_VARIANCE = 1;

const varianceOf = ({ squad, openSpots }: Outlook) =>
  squad.length * FILLED_SPOT_VARIANCE + openSpots * OPEN_SPOT_VARIANCE;

/**
 * How much each category matters to a team, averaging 1. Rank points come from passing rivals, so a category
 * matters by how many rivals are close in it: little if the team is far ahead, and, as far as it is
 * resigned to that, little if it is far behind.
 */
export function weighNeeds(own: Outlook, rivals: readonly Outlook[], resignation: number): number[] {
  const closeness = own.strengths.map((strength, category) =>
    sumOf(
      rivals.map((rival) => {
        const variance = varianceOf(own) + varianceOf(rival);
        const lead = strength - (rival.strengths[category] ?? 0);
        const gap = lead < 0 ? lead * resignation : lead;
        return Math.exp(-(gap ** 2) / (2 * variance)) / Math.sqrt(variance);
      }),
    ),
  );
  const mean = meanOf(closeness);
  return closeness.map((value) => (mean > 0 ? value / mean : 1));
}
