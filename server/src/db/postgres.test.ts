import { chmodSync } from 'node:fs';
import { readSettings } from '@fcl/server/settings';
import { newCertificate } from '@fcl/server/testing/certificate';
import { ON_POSTGRES } from '@fcl/server/testing/cluster';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { freePort, UNPRIVILEGED } from '@fcl/server/testing/postgres';
import { needs, startProgram } from '@fcl/server/testing/programs';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openDatabase } from './database';

/** A real PgBouncer, which offers TLS, in front of an empty database. */
async function startPgBouncer(mode) {
  const url = new URL((await newStorage()).DATABASE_URL);
  const [port, { folder, keyFile, certFile }] = [await freePort(), newCertificate()];
  const settings = `[databases]
* = host=127.0.0.1 port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = ${mode}
default_pool_size = 30
client_tls_sslmode = allow
client_tls_key_file = ${keyFile}
client_tls_cert_file = ${certFile}
`;
  const file = scratchFile('pgbouncer.ini', settings, folder);
  for (const path of [folder, keyFile, certFile, file]) chmodSync(path, 0o755);
  await startProgram(['pgbouncer', file], port, UNPRIVILEGED);
  url.port = port;
  return { url: url.href, certFile };
}

const open = async (DATABASE_URL) => (await openDatabase(readSettings({ DATABASE_URL }))).destroy();

describe('through PgBouncer', { skip: ON_POSTGRES.skip || needs('pgbouncer').skip }, () => {
  test('in session mode, two processes share a draft, and a frozen one would lose its locks', async () => {
    const DATABASE_URL = (await startPgBouncer('session')).url;
    const processes = [await serverWith({ DATABASE_URL }), await serverWith({ DATABASE_URL })];
    const draft = await setUpDraft(processes[0], { processes });
    await draft.pickBest(4);
    expect(draft.sockets.map(({ state }) => state.picks.length)).toEqual([4, 4, 4, 4]);
    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(processes[0].db);
    expect(Object.values(rows[0])).toEqual(['10s']);
  });

  test('transaction mode is refused at the start', async () => {
    await expect(open((await startPgBouncer('transaction')).url)).rejects.toThrow('session mode');
  });

  test('sslmode=require checks the certificate, and says how to name a private authority', async () => {
    const { url, certFile } = await startPgBouncer('session');
    await expect(open(`${url}?sslmode=require`)).rejects.toThrow('sslrootcert=FILE');
    await open(`${url}?sslmode=require&sslrootcert=${certFile}`);
    await open(`${url}?sslmode=no-verify`);
  });
});
