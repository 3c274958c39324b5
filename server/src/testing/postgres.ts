import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

const idOf = (kind: string) => Number(execFileSync('id', [kind, 'nobody']));
/** PostgreSQL and PgBouncer refuse to run as root. */
export const UNPRIVILEGED = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;

export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).map((version) => join(DEBIAN_ROOT, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debian].find((dir) =>
    existsSync(join(dir, 'initdb')),
  );
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback, from the installed binaries. */
export async function startPostgres({ durable = false } = {}) {
  const binaries = findPostgres();
  if (!binaries) throw new Error('PostgreSQL is not installed (no initdb was found).');
  const dir = mkdtempSync(join(tmpdir(), 'fcl-postgres-'));
  if (UNPRIVILEGED) chownSync(dir, UNPRIVILEGED.uid, UNPRIVILEGED.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(binaries, program), ['-D', dir, ...args], {
      ...UNPRIVILEGED,
      cwd: dir,
      stdio: 'pipe',
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(dir, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '-U', 'fcl', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://fcl@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on that server. Dropping it promptly keeps a run from writing gigabytes. */
export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `fcl_${randomBytes(8).toString('hex')}`;
  await administer(serverUrl, `create database ${name}`);
  return new URL(name, serverUrl).href;
}

export function dropPostgresDatabase(url: string): Promise<void> {
  return administer(
    new URL('postgres', url).href,
    `drop database if exists ${new URL(url).pathname.slice(1)} with (force)`,
  );
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
}
