import { open, rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';

export const FORMAT = 'fantasy-cricket-league backup';

/** A backup is gzipped lines of JSON: this header, then batches of rows. Gzip's checksum exposes a cut or damaged file. */
const headerSchema = z.object({ format: z.literal(FORMAT), version: z.string(), schema: z.string() });
const batchSchema = z.object({
  table: z.string(),
  rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))).min(1),
});
type Header = z.infer<typeof headerSchema>;
export type Batch = z.infer<typeof batchSchema>;

// JSON leaves Unicode's two line separators as they are, and Node's readline may split at them.
const toLine = (value: Header | Batch) =>
  `${JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

/** The file appears only once it is whole and on disk. */
export async function writeBackupFile(
  file: string,
  header: Header,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  async function* lines() {
    yield toLine(header);
    for await (const batch of batches) yield toLine(batch);
  }
  const unfinished = `${file}.unfinished`;
  const handle = await open(unfinished, 'w', 0o600);
  try {
    await pipeline(lines, createGzip(), handle.createWriteStream({ flush: true }));
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export async function readHeader(file: string): Promise<Header> {
  for await (const line of readLines(file)) {
    if ('format' in line) return line;
    break;
  }
  throw notABackup(file);
}

export async function* readBackupFile(file: string): AsyncGenerator<Batch> {
  let isFirst = true;
  for await (const line of readLines(file)) {
    if ('format' in line !== isFirst) throw notABackup(file);
    isFirst = false;
    if (!('format' in line)) yield line;
  }
}

async function* readLines(file: string): AsyncGenerator<Header | Batch> {
  const source = (await open(file)).createReadStream();
  const input = source.pipe(createGunzip());
  source.on('error', (error) => input.destroy(error));
  const lineSchema = batchSchema.or(headerSchema);
  try {
    for await (const line of createInterface({ input })) yield lineSchema.parse(JSON.parse(line));
  } catch {
    throw notABackup(file);
  } finally {
    source.destroy();
    input.destroy();
  }
}

const notABackup = (file: string) => new Error(`${file} is damaged, or was not made by fcl backup.`);
