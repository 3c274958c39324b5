import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import type { Db } from '@fcl/server/db/database';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { MB, readLimited } from './files';

const MAX_PHOTO_BYTES = MB;
const DOWNLOAD_TIMEOUT_MS = 15_000;
/** By their first bytes. SVG is left out because it can hold scripts. */
const PHOTO_TYPES = {
  'image/png': /^89504e47/,
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

/** Copies a picture from a URL or a file into the database, and gives the path at which we serve it. */
export async function copyPhoto(db: Db, source: string, folder: string): Promise<string> {
  const picture = await readLimited(
    'It',
    /^https?:\/\//i.test(source) ? await download(source) : createReadStream(resolve(folder, source)),
    MAX_PHOTO_BYTES,
  );
  const opening = picture.toString('hex', 0, 12);
  const contentType = Object.entries(PHOTO_TYPES).find(([, signature]) => signature.test(opening))?.[0];
  if (!contentType) throw new Error('It is not a PNG, JPEG or WebP picture.');
  const id = hash('sha256', picture).slice(0, 32);
  await saveRows(db, 'photos', [{ id, contentType, base64: picture.toString('base64') }]);
  return `/photos/${id}`;
}

async function download(url: string): Promise<AsyncIterable<Uint8Array>> {
  const { ok, status, body } = await fetch(url, {
    headers: { accept: Object.keys(PHOTO_TYPES).join() },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (ok && body) return body;
  await body?.cancel();
  throw new Error(`Its server answered ${status}.`);
}
