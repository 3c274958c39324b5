import { id } from '@fcl/core/protocol/fields';
import type { Span } from '@fcl/core/protocol/schedule';
import { lineupsIn, lockedSpans, type Substitution } from '@fcl/core/rosters/periodLock';
import { holds } from '@fcl/core/tournament/periods';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { League } from '@fcl/server/leagues/league';
import { loadFirstCountedMatchAt, loadPeriods } from '@fcl/server/leagues/periods';
import { z } from 'zod';
import { selectLineupSpots } from './lineups';

const decodeStarterIds = decoder('substitution', z.array(id));

export async function loadLockedSpans(db: Db, league: League): Promise<Span[]> {
  return lockedSpans(await loadPeriods(db, league.id), await loadFirstCountedMatchAt(db, league));
}

export async function loadSubstitutions(db: Db, teamId: string): Promise<Substitution[]> {
  const rows = await db
    .selectFrom('substitutions')
    .selectAll()
    .where('teamId', '=', teamId)
    .orderBy('at')
    .execute();
  return rows.map(({ at, starterIds }) => ({ at, starterIds: decodeStarterIds(starterIds) }));
}

/** Who scores for a team now, and when its chosen lineup takes over. Null unless a period has locked it. */
export async function loadLockedLineup(db: Db, league: League, teamId: string, now: number) {
  if (league.rules.lineupLock !== 'period') return null;
  const spans = await loadLockedSpans(db, league);
  const index = spans.findIndex((span) => holds(span, now));
  const span = spans[index];
  if (!span) return null;
  const chosen = await selectLineupSpots(db, league.id).where('teamId', '=', teamId).execute();
  const lineups = lineupsIn(span, { chosen, substitutions: await loadSubstitutions(db, teamId) });
  return { starterIds: lineups.at(-1)?.starterIds ?? [], nextPeriodAt: spans[index + 1]?.startAt ?? null };
}

export async function writeSubstitution(
  tx: Db,
  teamId: string,
  { at, starterIds }: Substitution,
): Promise<void> {
  const lineup = { starterIds: JSON.stringify(starterIds) };
  await tx
    .insertInto('substitutions')
    .values({ teamId, at, ...lineup })
    .onConflict((conflict) => conflict.columns(['teamId', 'at']).doUpdateSet(lineup))
    .execute();
}
