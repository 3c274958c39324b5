import { countOf, someOf } from '@fcl/core/text/phrases';
import { MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { SourceRow } from '@fcl/server/db/tables/sources';
import { messageOf } from '@fcl/server/errorMessages';
import { DOWNLOAD_MS } from './download';
import { readSource } from './readSource';
import type { Intake } from './recordFiles';
import { nextCheckAt } from './schedule';
import { selectSources, sourceKey } from './sources';

/** After this, a check's process is taken to have died. */
const LONGEST_CHECK_MS = DOWNLOAD_MS + 3 * MINUTE;
const MAX_ERROR_LENGTH = 2000;

export interface Check {
  intake?: Intake;
  news: string | null;
  error: string | null;
}

/** Checks those sources of a kind that are due, and tells the host of results and of new faults. */
export async function checkDueSources(
  context: Context,
  isOfKind: (location: string) => boolean,
  stopping: AbortSignal,
): Promise<void> {
  const { db, clock, print } = context;
  const sources = await selectSources(db).execute();
  const checks = sources
    .filter(({ location }) => isOfKind(location))
    .map(async (source) => {
      if ((await nextCheckAt(db, source, clock.now())) > clock.now()) return;
      const check = await checkSource(context, source, stopping);
      if (check?.news) print(`${source.name}: ${check.news}`);
      if (check?.error && (source.failures === 0 || check.error !== source.error))
        print(`${source.name}: following ${source.location} failed, and will be tried again. ${check.error}`);
    });
  await Promise.all(checks);
}

/** Checks a source now and stores how that went. Gives null if another process has got to it first. */
export async function checkSource(
  context: Context,
  source: SourceRow,
  stopping?: AbortSignal,
): Promise<Check | null> {
  const { db, clock } = context;
  const checkedAt = clock.now();
  const row = db.updateTable('sources').where((eb) => eb.and(sourceKey(source)));
  const { numUpdatedRows } = await row
    .set({ checkedAt, busyUntil: checkedAt + LONGEST_CHECK_MS })
    .where('checkedAt', '=', source.checkedAt)
    .where('busyUntil', '<=', checkedAt)
    .executeTakeFirst();
  if (!numUpdatedRows) return null;

  const { seen, intake, faults } = await readSource(context, source, stopping).then(
    (reading) => ({ ...reading, faults: [...new Set(reading.intake?.faults.values())] }),
    (error: unknown) => ({ seen: undefined, intake: undefined, faults: [messageOf(error)] }),
  );
  if (stopping?.aborted)
    return row
      .set({ checkedAt: source.checkedAt, busyUntil: 0 })
      .execute()
      .then(() => null);

  const now = clock.now();
  const news = intake ? newsOf(intake) : null;
  const error = faults.join('\n').slice(0, MAX_ERROR_LENGTH) || null;
  await row
    .set({ busyUntil: 0, seen: seen && JSON.stringify(seen), ...(news && { news, newsAt: now }) })
    .set(error ? { failures: source.failures + 1, error, failedAt: now } : { failures: 0, succeededAt: now })
    .execute();
  return { intake, news, error };
}

function newsOf({ outcomes }: Intake): string | null {
  const recorded = outcomes.filter(({ verdict }) => verdict === 'recorded' || verdict === 'held');
  if (recorded.length === 0) return null;
  const numbers = [...new Set(recorded.map(({ match }) => String(match.number)))];
  const unlinked = new Set(recorded.flatMap((outcome) => outcome.unlinked)).size;
  const waiting = unlinked > 0 ? ` ${countOf(unlinked, 'name waits', 'names wait')} for "fcl link".` : '';
  return `Recorded ${numbers.length > 1 ? 'matches' : 'match'} ${someOf(numbers)}.${waiting}`;
}
