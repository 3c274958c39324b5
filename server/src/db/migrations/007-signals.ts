import { primaryKey } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('signals').addColumn('signal', 'text', primaryKey).execute();
}
