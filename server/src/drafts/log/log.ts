import { draftEventSchema } from '@fcl/core/protocol/draftEvents';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { DraftTables } from '@fcl/server/db/tables/drafts';
import { z } from 'zod';

export type LogRow = DraftTables['draftLog'];
export type LogPlace = Pick<LogRow, 'draftId' | 'seq'>;

/** The events of one command, and whose command it was unless the server's own. */
const logEntrySchema = z.object({
  teamId: z.string().optional(),
  commandId: z.string().optional(),
  events: z.array(draftEventSchema),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const decodeEntries = decoder('draft events', z.array(logEntrySchema));

export function readLog(db: Db, draftId: string, afterSeq = 0): Promise<LogRow[]> {
  return db
    .selectFrom('draftLog')
    .selectAll()
    .where('draftId', '=', draftId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .execute();
}

/** Gives the drafts whose row was stored. The others' places in the log had been taken by another writer. */
export async function appendToLogs(db: Db, rows: LogRow[]): Promise<Set<string>> {
  const stored = await db
    .insertInto('draftLog')
    // Every process inserts in the same order, so that no two wait for each other.
    .values(rows.sort((a, b) => (a.draftId < b.draftId ? -1 : 1)))
    .onConflict((conflict) => conflict.doNothing())
    .returning('draftId')
    .execute();
  return new Set(stored.map(({ draftId }) => draftId));
}

/** A decision was made on facts that have since changed. Catch up, and decide again. */
export class Overtaken extends Error {}

export async function appendOrThrow(db: Db, row: LogRow): Promise<void> {
  if ((await appendToLogs(db, [row])).size === 0) throw new Overtaken();
}
