import type { Scorecard } from '@fcl/core/protocol/feed';
import type { Context } from '../context';
import { lockTournament, refreshStatus } from '../tournaments/changeTournament';

/** The one way in for figures: replaces a match's lines with its scorecard so far. */
export async function recordScorecard({ db, bus, clock }: Context, matchId: string, scorecard: Scorecard) {
  const { status } = scorecard;
  const { tournamentId } = await db
    .selectFrom('matches')
    .select('tournamentId')
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
  const lines = scorecard.lines.flatMap(({ playerId, sourceId, name, team, ...figures }) =>
    playerId && status !== 'abandoned' ? { ...figures, playerId, matchId } : [],
  );
  await db.transaction().execute(async (tx) => {
    await lockTournament(tx, tournamentId, 'matchesVersion');
    await tx.deleteFrom('lines').where('matchId', '=', matchId).execute();
    if (lines.length > 0) await tx.insertInto('lines').values(lines).execute();
    await tx
      .updateTable('matches')
      .set((eb) => ({
        status,
        resultAt: status === 'live' ? null : clock.now(),
        version: eb('version', '+', 1),
      }))
      .where('id', '=', matchId)
      .execute();
    await refreshStatus(tx, tournamentId, clock.now());
  });
  bus.publish('scoreChanged', { tournamentId, matchId });
}
