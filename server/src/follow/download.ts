import { SECOND } from '@fcl/core/time';
import type { Clock } from '@fcl/server/clock';
import { at, messageOf } from '@fcl/server/errorMessages';
import { readLimited, requireSize, zipEntries } from '@fcl/server/imports/files';
import { MAX_ZIP_BYTES } from '@fcl/server/imports/matchFiles';
import type { Seen } from './sources';

export const DOWNLOAD_MS = 120 * SECOND;

type Validators = Pick<Seen, 'etag' | 'lastModified'>;
export type Download = Validators & { name: string; bytes: Buffer };

/** Fetches an address, unless its server says that it has not changed. */
export async function download(
  address: string,
  known: Validators,
  clock: Clock,
  stopping?: AbortSignal,
): Promise<Download | null> {
  // Not `AbortSignal.any`, in which Node 20 lets a timeout be collected as garbage before it fires.
  const controller = new AbortController();
  const stop = () => controller.abort();
  stopping?.addEventListener('abort', stop);
  const cancelLimit = clock.after(DOWNLOAD_MS, () =>
    controller.abort(new Error(`The download took longer than the limit of ${DOWNLOAD_MS / SECOND} s.`)),
  );
  try {
    stopping?.throwIfAborted();
    return await fetchIfChanged(address, known, controller.signal);
  } finally {
    cancelLimit();
    stopping?.removeEventListener('abort', stop);
  }
}

async function fetchIfChanged(
  address: string,
  { etag, lastModified }: Validators,
  signal: AbortSignal,
): Promise<Download | null> {
  const response = await fetch(address, {
    headers: {
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
    signal,
  }).catch(explain);
  const { status, headers, body } = response;
  try {
    if (status === 304) return null;
    if (status !== 200 || !body) throw new Error(`Its server answered ${status}.`);
    requireSize('The download', Number(headers.get('content-length')), MAX_ZIP_BYTES);
    const bytes = await readLimited('The download', body, MAX_ZIP_BYTES).catch(explain);
    return {
      bytes,
      name: `${stemOf(address)}.${endingOf(bytes)}`,
      etag: headers.get('etag') ?? undefined,
      lastModified: headers.get('last-modified') ?? undefined,
    };
  } finally {
    if (!response.bodyUsed) await body?.cancel();
  }
}

function explain(error: Error): never {
  throw error.cause ? new Error(`The download failed: ${messageOf(error.cause) || error.message}.`) : error;
}

/** A file's name can say which match it is, as match-12.csv and 1473438.json do. */
const stemOf = (address: string) =>
  /\/([\w-]{1,80})\.\w+$/.exec(new URL(address).pathname)?.[1] ?? 'download';

/** By its first bytes, since a published spreadsheet's address has no ending. */
function endingOf(bytes: Buffer): string {
  const opening = bytes.toString('utf8', 0, 200).trimStart();
  if (opening.startsWith('<'))
    throw new Error(
      'That is a web page. Give the address of the file itself, or of the spreadsheet published as CSV.',
    );
  if (!opening.startsWith('PK')) return opening.startsWith('{') ? 'json' : 'csv';
  const entries = at('The download is not a whole zip', () => zipEntries(bytes));
  return entries.some(({ name }) => name === 'xl/workbook.xml') ? 'xlsx' : 'zip';
}
