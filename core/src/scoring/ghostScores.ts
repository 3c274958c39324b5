import type { GhostScore } from '@fcl/core/protocol/rosters';
import { coversStart, type RosterSpot } from '@fcl/core/rosters/spots';
import { playerRecord } from './playerRecord';
import type { ScoredMatch } from './season';

/**
 * What a player would have given each team that dropped them, until that team signed them again.
 * `history` holds that one player's spots, oldest first.
 */
export function ghostScores(history: readonly RosterSpot[], matches: readonly ScoredMatch[]): GhostScore[] {
  return history.flatMap(({ teamId, playerId, leftVia, toAt: droppedAt }, index) => {
    if (leftVia !== 'drop' || droppedAt === null) return [];
    const signedAgain = history.slice(index + 1).find((later) => later.teamId === teamId);
    const absence = { fromAt: droppedAt, toAt: signedAgain?.fromAt ?? null };
    const missed = matches.filter((match) => coversStart(absence, match.startAt));
    return { teamId, ...absence, record: playerRecord(playerId, missed) };
  });
}
