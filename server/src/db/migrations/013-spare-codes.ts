import { primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('unprovenSignIn', 'text').execute();
  await schema.alterTable('signInCodes').addColumn('usedFor', 'text').execute();
  await schema.createIndex('signInCodesByEmail').on('signInCodes').column('email').execute();
  await schema
    .createTable('spareCodes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
    .addColumn('usedFor', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('spareCodesByHash').on('spareCodes').column('codeHash').execute();
  await schema.createIndex('spareCodesBySession').on('spareCodes').column('sessionId').execute();
}
