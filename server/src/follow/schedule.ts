import { DAY, HOUR, MINUTE, SECOND } from '@fcl/core/time';
import { isOverdue } from '@fcl/core/tournament/lifecycle';
import type { Db } from '@fcl/server/db/database';
import { isAddress, type Source } from './sources';

/** Someone else's server is asked sparingly. Looking in a folder costs nothing. */
const ADDRESS_PAUSE_MS = { live: MINUTE, overdue: 15 * MINUTE, quiet: 3 * HOUR };
const FOLDER_PAUSE_MS = { live: 2 * SECOND, overdue: 10 * SECOND, quiet: 10 * SECOND };
const LONGEST_BACK_OFF_MS = HOUR;
/** Long enough for a late file, a correction, or a host who was away. */
const FOLLOWED_AFTER_END_MS = 30 * DAY;

/** When a source is due, given whether a match is being played or lacks its result. Infinite once it is all over. */
export async function nextCheckAt(db: Db, source: Source, now: number): Promise<number> {
  const { tournamentId, location, checkedAt, busyUntil, failures, format, endAt, addedAt } = source;
  const isLongOver = Math.max(endAt ?? Infinity, addedAt) + FOLLOWED_AFTER_END_MS < now;
  if (source.isEndedByOperator || isLongOver) return Infinity;
  const latest = await db
    .selectFrom('matches')
    .select(['startAt', 'status'])
    .where('tournamentId', '=', tournamentId)
    .where('status', 'in', ['scheduled', 'live'])
    .where('startAt', '<=', now)
    .orderBy('startAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const pace = latest ? (isOverdue(latest, format, now) ? 'overdue' : 'live') : 'quiet';
  if (!isAddress(location)) return Math.max(busyUntil, checkedAt + FOLDER_PAUSE_MS[pace]);
  const pause = ADDRESS_PAUSE_MS[pace];
  return Math.max(
    busyUntil,
    checkedAt + Math.max(pause, Math.min(pause * 2 ** failures, LONGEST_BACK_OFF_MS)),
  );
}
