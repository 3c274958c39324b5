import { setTimeout } from 'node:timers/promises';
import { tournamentDates, tournamentStatus } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { logFailure } from '@fcl/server/log';

type Version = 'poolVersion' | 'matchesVersion';

/** Updating the tournament's row first makes its transactions take turns, on either database. */
export function lockTournament(tx: Db, tournamentId: string, ...raised: Version[]): Promise<TournamentRow> {
  const step = (version: Version) => Number(raised.includes(version));
  return tx
    .updateTable('tournaments')
    .set((eb) => ({
      poolVersion: eb('poolVersion', '+', step('poolVersion')),
      matchesVersion: eb('matchesVersion', '+', step('matchesVersion')),
    }))
    .where('id', '=', tournamentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateTournament(
  tx: Db,
  tournamentId: string,
  columns: Partial<TournamentRow>,
): Promise<void> {
  await tx.updateTable('tournaments').set(columns).where('id', '=', tournamentId).execute();
}

/** Brings a tournament's dates and status into line with its matches. */
export async function refreshStatus(tx: Db, tournamentId: string, now: number): Promise<void> {
  const { format, isEndedByOperator } = await lockTournament(tx, tournamentId);
  const matches = await tx
    .selectFrom('matches')
    .select(['startAt', 'status', 'resultAt'])
    .where('tournamentId', '=', tournamentId)
    .execute();
  const dates = tournamentDates(matches, format);
  await updateTournament(tx, tournamentId, {
    ...dates,
    status: isEndedByOperator ? 'ended' : tournamentStatus(dates, now),
  });
}

/** What fell due is decided on the fixtures and figures of its time. One league's failure stops no tournament. */
export const catchUpLeagues = (context: Context, tournamentId: string) =>
  context.catchUp({ tournamentId }).catch((error: unknown) => logFailure('Catching up with leagues', error));

/** Runs `change` alone on the tournament, then tells every server. Inside it, query only through `tx`. */
export async function changeTournament<Result>(
  context: Context,
  tournamentId: string,
  change: (tx: Db, tournament: TournamentRow) => Promise<Result>,
): Promise<Result> {
  const { db, bus, clock } = context;
  await catchUpLeagues(context, tournamentId);
  const result = await db.transaction().execute(async (tx) => {
    const changed = await change(tx, await lockTournament(tx, tournamentId, 'poolVersion', 'matchesVersion'));
    await refreshStatus(tx, tournamentId, clock.now());
    return changed;
  });
  bus.publish('tournamentChanged', { tournamentId });
  // Left to a server that is stopped, periods that begin meanwhile would keep their old dates.
  await context
    .followFixtures(tournamentId)
    .catch((error: unknown) => logFailure('Following fixtures', error));
  return result;
}

/** SQLite keeps no queue for its write lock, so long work leaves a gap between transactions for the server's. */
export const letOthersWrite = () => setTimeout(10);
