import { partOf, primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text')
    .addColumn('nameKey', 'text', (column) => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('signInsSeenAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('byConsole', 'integer', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('grants')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('codeChallenge', 'text', required)
    .addColumn('redirectUri', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('consoleSignIns')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('at', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('subject', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneCountPerKind', ['subject', 'kind'])
    .execute();
  await schema
    .createTable('requests')
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('answer', 'text')
    .addColumn('busyUntil', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneRequestPerKey', ['userId', 'key'])
    .execute();
  for (const table of ['sessions', 'consoleSignIns'])
    await schema.createIndex(`${table}ByUser`).on(table).column('userId').execute();
  for (const table of ['sessions', 'signInCodes', 'grants', 'consoleSignIns', 'attempts', 'requests'])
    await schema.createIndex(`${table}ByExpiry`).on(table).column('expiresAt').execute();
}
