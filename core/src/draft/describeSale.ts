import type { Correction } from '@fcl/core/protocol/draftEvents';
import type { Sale } from '@fcl/core/protocol/draftState';
import { listOf } from '@fcl/core/text/phrases';

interface Names {
  team(teamId: string): string;
  player(playerId: string): string;
}

export const describeSale = ({ playerId, teamId, price, viaRtm }: Sale, names: Names) =>
  `${names.player(playerId)} to ${names.team(teamId)}${price === null ? '' : ` for ${price}`}${viaRtm ? ', by Right to Match' : ''}`;

/** Follows "The commissioner". */
export const describeCorrections = (changes: readonly Correction[], names: Names) =>
  listOf(
    changes.map(({ pickNo, was, now }) =>
      now
        ? `corrected pick ${pickNo}: ${describeSale(now, names)} (was ${describeSale(was, names)})`
        : `undid pick ${pickNo} alone (${describeSale(was, names)})`,
    ),
  );
