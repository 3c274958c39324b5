import { readFileSync, writeFileSync } from 'node:fs';
import { inDataDir } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import Sqlite from 'better-sqlite3';
import { z } from 'zod';

const serverSchema = z.object({ pid: z.number(), url: z.string().optional() });
const decodeServer = decoder('note of the running server', serverSchema);

const noteFile = (dataDir: string) => inDataDir(dataDir, 'server.json');

/**
 * Claims a data folder for this server, or says which server has it. The lock is SQLite's on an empty file, so it is the
 * operating system's: it ends with its process, however that ends.
 */
export function lockDataFolder(dataDir: string) {
  const lock = new Sqlite(inDataDir(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new Error(describeHolder(dataDir), { cause: error });
  }
  const announce = (url?: string) =>
    writeFileSync(noteFile(dataDir), JSON.stringify({ pid: process.pid, url }));
  announce();
  return { announce, release: () => void lock.close() };
}

/** The server that last held the folder, which may have ended since. */
export function lastServer(dataDir: string): z.infer<typeof serverSchema> | undefined {
  try {
    return decodeServer(readFileSync(noteFile(dataDir), 'utf8'));
  } catch {
    return undefined;
  }
}

function describeHolder(dataDir: string): string {
  const server = lastServer(dataDir);
  if (!server) return `Another server is starting on ${dataDir}.`;
  const stop = process.platform === 'win32' ? `taskkill /f /pid ${server.pid}` : `kill ${server.pid}`;
  return [
    `A server is already running on ${dataDir}: process ${server.pid}${server.url ? `, at ${server.url}` : ''}.`,
    `Use that one, or stop it with "${stop}" and start again.`,
  ].join('\n');
}
