import type { Kysely } from 'kysely';
import { primaryKey } from '@fcl/server/db/columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('signals').addColumn('signal', 'text', primaryKey).execute();
}
