import { groupBy } from '@fcl/core/groupBy';
import { defaultLineup } from '@fcl/core/rosters/lineup';
import type { Db } from '@fcl/server/db/database';
import { type League, updateLeague } from '@fcl/server/leagues/league';
import { closeMarket } from '@fcl/server/market/closeMarket';
import { loadOverseasLimit } from '@fcl/server/rosters/lineups';

export interface DraftedPlayer {
  teamId: string;
  playerId: string;
  /** In the draft's pool; lower is better. */
  rank: number;
}

/** Turns a finished draft into rosters and default lineups, and opens the league's season. */
export async function fillRosters(
  tx: Db,
  league: Pick<League, 'id' | 'rules'>,
  picks: readonly DraftedPlayer[],
  now: number,
): Promise<void> {
  // Ids that share a prefix share an index page, where random ones would each dirty their own.
  const spotOf = (teamId: string, playerId: string) => ({
    id: `${teamId}:${playerId}`,
    teamId,
    playerId,
    fromAt: now,
  });
  const overseas = await loadOverseasLimit(
    tx,
    league.rules,
    picks.map(({ playerId }) => playerId),
  );
  const lineupSpots = [...groupBy(picks, ({ teamId }) => teamId)].flatMap(([teamId, squad]) =>
    defaultLineup(squad, league.rules.starters, overseas).map((playerId) => spotOf(teamId, playerId)),
  );
  await tx
    .insertInto('rosterSpots')
    .values(
      picks.map(({ teamId, playerId }) => ({
        ...spotOf(teamId, playerId),
        leagueId: league.id,
        acquiredVia: 'draft' as const,
      })),
    )
    .execute();
  await tx.insertInto('lineupSpots').values(lineupSpots).execute();
  await updateLeague(tx, league.id, { phase: 'season', draftEndedAt: now });
}

/** Undoes `fillRosters` when a finished draft is reopened. */
export async function clearRosters(tx: Db, leagueId: string, now: number): Promise<void> {
  await closeMarket(tx, leagueId, now);
  const teamIds = tx.selectFrom('teams').select('id').where('leagueId', '=', leagueId);
  await tx.deleteFrom('lineupSpots').where('teamId', 'in', teamIds).execute();
  await tx.deleteFrom('rosterSpots').where('leagueId', '=', leagueId).execute();
  await updateLeague(tx, leagueId, { phase: 'drafting', draftEndedAt: null });
}
