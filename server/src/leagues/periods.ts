import { hash, randomUUID } from 'node:crypto';
import type { Period, Span } from '@fcl/core/protocol/schedule';
import type { Fixture } from '@fcl/core/tournament/periods';
import type { Db } from '@fcl/server/db/database';
import type { League } from './league';

export function loadPeriods(db: Db, leagueId: string): Promise<Period[]> {
  return db
    .selectFrom('periods')
    .select(['id', 'startAt', 'endAt'])
    .where('leagueId', '=', leagueId)
    .orderBy('startAt')
    .execute();
}

/** The nth period keeps its id, so that a screen that shows it is not left pointing at nothing. */
export async function savePeriods(tx: Db, leagueId: string, spans: readonly Span[]): Promise<void> {
  const before = await loadPeriods(tx, leagueId);
  const rows = spans.map(({ startAt, endAt }, index) => ({
    id: before[index]?.id ?? randomUUID(),
    leagueId,
    startAt,
    endAt,
  }));
  await tx.deleteFrom('periods').where('leagueId', '=', leagueId).execute();
  if (rows.length > 0) await tx.insertInto('periods').values(rows).execute();
}

/** Changes when a match is added, removed or moved, and not when one is played. */
export function fixturesKeyOf(matches: readonly Fixture[]): string {
  const fixtures = matches.map(({ startAt, isPlayoff }) => `${startAt}${isPlayoff}`);
  return hash('sha256', fixtures.sort().join()).slice(0, 16);
}

/** When the first match that scores starts, or started. Null until the draft has ended. */
export async function firstCountedMatchAt(db: Db, league: League): Promise<number | null> {
  if (league.draftEndedAt === null) return null;
  const match = await db
    .selectFrom('matches')
    .innerJoin('periods', (join) =>
      join.onRef('periods.startAt', '<=', 'matches.startAt').onRef('periods.endAt', '>', 'matches.startAt'),
    )
    .select('matches.startAt')
    .where('periods.leagueId', '=', league.id)
    .where('matches.tournamentId', '=', league.tournamentId)
    .where('matches.startAt', '>', league.draftEndedAt)
    .where('matches.status', '!=', 'abandoned')
    .orderBy('matches.startAt')
    .limit(1)
    .executeTakeFirst();
  return match?.startAt ?? null;
}
