import { spawnSync } from 'node:child_process';
import { MINUTE, SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import { fault, type Finding, ok, warning } from './finding';

const SET_IT = 'Have the system set its time automatically; on Debian, run "timedatectl set-ntp true".';
/** Processes that share a database must agree on deadlines. */
const MOST_SKEW_MS = 2 * SECOND;

/** Asks no time server: it compares the clock with our own data, and with what the system says of itself. */
export async function checkClock({ db, clock, settings }: Context): Promise<Finding> {
  const newest = await db
    .selectFrom('sessions')
    .select((eb) => eb.fn.max('signInsSeenAt').as('at'))
    .executeTakeFirst();
  // Our own clock never goes back, so it may be ahead of the system's too.
  const behindMs = Math.max(newest?.at ?? 0, clock.now()) - Date.now();
  if (behindMs > MINUTE)
    return fault(`It is ${formatDistanceStrict(0, behindMs)} behind times that are already stored.`, SET_IT);

  if (settings.databaseUrl) {
    const { rows } = await sql<{ at: Date }>`select clock_timestamp() as at`.execute(db);
    const skewMs = Math.abs(Number(rows[0]?.at) - Date.now());
    if (skewMs > MOST_SKEW_MS)
      return warning(`It is ${formatDistanceStrict(0, skewMs)} from PostgreSQL's.`, SET_IT);
  }

  const text = `It reads ${new Date().toUTCString()}`;
  const { stdout } = spawnSync('timedatectl', ['show', '--value', '--property=NTPSynchronized'], {
    timeout: 5 * SECOND,
  });
  const isSynchronized = String(stdout).trim();
  if (isSynchronized === 'no') return warning(`${text}, but no time server is setting it.`, SET_IT);
  return ok(`${text}${isSynchronized === 'yes' ? ', by a time server' : '; compare it with your phone'}.`);
}
