import { readFile, stat } from 'node:fs/promises';
import { sumOf } from '@fcl/core/statistics';
import { at } from '@fcl/server/errorMessages';
import { unzipSync, type UnzipFileInfo } from 'fflate';

export const MB = 1024 * 1024;

export async function statOf(path: string) {
  return stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${path} does not exist.`) : error;
  });
}

export function requireSize(name: string, bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new Error(`${name} is larger than the limit of ${maxBytes / MB} MB.`);
}

export async function readBytes(path: string, maxBytes: number): Promise<Buffer> {
  const stats = await statOf(path);
  if (stats.isDirectory()) throw new Error(`${path} is a folder. Name a file in it.`);
  requireSize(path, stats.size, maxBytes);
  return readFile(path);
}

export async function readLimited(
  name: string,
  stream: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`${name} is larger than ${maxBytes / MB} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export const decodeText = (bytes: Uint8Array) =>
  at('Save it as UTF-8 text', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));

/** What a zip holds, without unpacking any of it. */
export function zipEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

export const unpackedSize = (entries: UnzipFileInfo[]) => sumOf(entries.map((entry) => entry.originalSize));
