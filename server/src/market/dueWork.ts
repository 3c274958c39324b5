import { setTimeout } from 'node:timers/promises';
import { involvesAny } from '@fcl/core/market/market';
import type { Deal } from '@fcl/core/protocol/market';
import { countOf } from '@fcl/core/text/phrases';
import type { Context } from '../context';
import { lockedPlayerIds } from '../rosters/locks';

interface WaitingDeal {
  leagueId: string;
  tournamentId: string;
  deal: Deal;
}

/** Works through leagues one at a time. Drafts get a turn in between, and one league's failure holds up no other. */
export async function forEachLeague(
  leagueIds: readonly string[],
  work: (leagueId: string) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const leagueId of new Set(leagueIds)) {
    await work(leagueId).catch((failure: unknown) => failures.push(failure));
    // A bid takes several turns of the event loop, so yielding just one would leave it waiting for more leagues.
    await setTimeout(1);
  }
  if (failures.length > 0)
    throw new Error(`${countOf(failures.length, 'league')} failed: ${String(failures[0])}`, {
      cause: failures[0],
    });
}

/** The leagues in which a deal no longer has a player in a live match. */
export async function leaguesFreeToMove(
  { db, clock }: Context,
  waiting: readonly WaitingDeal[],
): Promise<string[]> {
  const locksByTournament = new Map<string, Set<string>>();
  const leagueIds: string[] = [];
  for (const { leagueId, tournamentId, deal } of waiting) {
    const locked =
      locksByTournament.get(tournamentId) ?? (await lockedPlayerIds(db, tournamentId, clock.now()));
    locksByTournament.set(tournamentId, locked);
    if (!involvesAny(deal, locked)) leagueIds.push(leagueId);
  }
  return leagueIds;
}
