import { partOf, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('substitutions')
    .addColumn('teamId', 'text', partOf('teams'))
    .addColumn('at', 'bigint', required)
    .addColumn('starterIds', 'text', required)
    .addPrimaryKeyConstraint('substitutionsKey', ['teamId', 'at'])
    .execute();
}
