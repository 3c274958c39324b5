import { isCounted } from '@fcl/core/scoring/season';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeCalendar, moveTime } from '@fcl/server/fixtures/moveTime';
import { updateTournament } from '@fcl/server/tournaments/changeTournament';
import { clearResults } from '@fcl/server/tournaments/matchEdits';
import { loadMatches, type StoredMatch } from '@fcl/server/tournaments/tournament';

const dayOf = (instant: number) => Math.floor(instant / DAY);

/** Makes a tournament a replay that opens on a given UTC date. Matches keep their time of day. */
export function shiftTournament(context: Context, tournamentId: string, opensOn: number): Promise<void> {
  return changeCalendar(context, tournamentId, async (tx) => {
    const matches = await loadMatches(tx, tournamentId);
    const [first] = matches;
    if (!first) throw new Error('This tournament has no matches yet. Run "fcl import matches" first.');
    const byMs = (dayOf(opensOn) - dayOf(first.startAt)) * DAY;
    if (first.startAt + byMs <= context.clock.now())
      throw new Error('The first match would already have begun. Choose a later --start.');
    await requireUnscored(tx, tournamentId, matches);

    const replayed = matches.filter((match) => !match.isAbandonedByOperator).map(({ id }) => id);
    await holdResults(tx, tournamentId);
    await clearResults(tx, replayed);
    await moveTime(tx, tournamentId, { after: 0, byMs });
    await updateTournament(tx, tournamentId, { kind: 'replay', isEndedByOperator: 0 });
  });
}

async function requireUnscored(tx: Db, tournamentId: string, matches: StoredMatch[]): Promise<void> {
  const lastPlayed = matches.findLast(isCounted);
  const league = await tx
    .selectFrom('leagues')
    .select('name')
    .where('tournamentId', '=', tournamentId)
    .where('draftEndedAt', '<', lastPlayed?.startAt ?? 0)
    .executeTakeFirst();
  if (!league) return;
  throw new Error(
    `The league "${league.name}" has scored these matches, and shifting would erase its standings. ` +
      'Run "fcl tournament create", import the same files into the new tournament, and shift that.',
  );
}

async function holdResults(tx: Db, tournamentId: string): Promise<void> {
  const results = tx
    .selectFrom('scorecards')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['matchId', 'report'])
    .where('tournamentId', '=', tournamentId)
    .where('status', '!=', 'live');
  await tx
    .insertInto('recordings')
    .columns(['matchId', 'heldReport'])
    .expression(results)
    .onConflict((conflict) =>
      conflict.column('matchId').doUpdateSet((eb) => ({ heldReport: eb.ref('excluded.heldReport') })),
    )
    .execute();
}
