import { hash, randomUUID } from 'node:crypto';
import type { Period, Span } from '@fcl/core/protocol/schedule';
import { firstCountedMatchAt } from '@fcl/core/scoring/periods';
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

export async function loadFirstCountedMatchAt(db: Db, { id, tournamentId, draftEndedAt }: League) {
  const matches = await db
    .selectFrom('matches')
    .select(['startAt', 'status'])
    .where('tournamentId', '=', tournamentId)
    .execute();
  return firstCountedMatchAt({ draftEndedAt, periods: await loadPeriods(db, id) }, matches);
}
