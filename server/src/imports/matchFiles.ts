import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type CricsheetMatch, readCricsheet } from '@fcl/core/scorecard/cricsheet';
import { editionOrder } from '@fcl/core/scorecard/judgeReport';
import { listOf } from '@fcl/core/text/phrases';
import { at } from '@fcl/server/errorMessages';
import { unzipSync } from 'fflate';
import { decodeText, MB, readBytes, requireSize, statOf, unpackedSize, zipEntries } from './files';

export interface MatchFile extends CricsheetMatch {
  /** The file's name without its ending. */
  name: string;
  /** Cricsheet names each file by its match's id; a name such as live.json gives none. */
  sourceId: string | null;
}
export type OnProgress = (done: number, total: number) => void;

interface Entry {
  path: string;
  read(): Promise<Uint8Array>;
}

const MAX_MATCH_BYTES = 5 * MB;
const MAX_ZIP_BYTES = 50 * MB;
const MAX_UNPACKED_BYTES = 500 * MB;
const MAX_FILES = 5000;

// Zips made on a Mac hold a hidden twin of each file.
const isMatchFile = (path: string) => /^[^.].*\.json$/i.test(basename(path));

/** The matches in Cricsheet files, folders and zips, in order of play, each at its latest revision. */
export async function readMatchFiles(
  paths: string[],
  { seasons, onProgress }: { seasons?: string[]; onProgress?: OnProgress } = {},
): Promise<MatchFile[]> {
  const entries = (await Promise.all(paths.map(listEntries))).flat();
  if (entries.length > MAX_FILES)
    throw new Error(`That is ${entries.length} match files, and the limit is ${MAX_FILES}.`);
  const latest = new Map<string, MatchFile>();
  for (const [index, { path, read }] of entries.entries()) {
    const match = parseMatchFile(path, await read());
    const key = match.sourceId ?? path;
    const other = latest.get(key);
    if (!other || other.status === 'live' || editionOrder(match, other) > 0) latest.set(key, match);
    onProgress?.(index + 1, entries.length);
  }
  const matches = [...latest.values()].sort(
    (a, b) => a.startAt - b.startAt || a.name.localeCompare(b.name, 'en'),
  );
  const chosen = matches.filter(({ season }) => !seasons || seasons.includes(season));
  if (chosen.length === 0)
    throw new Error(`No match is from that season. The files hold ${seasonsOf(matches)}.`);
  return chosen;
}

export const seasonsOf = (matches: MatchFile[]) => listOf([...new Set(matches.map(({ season }) => season))]);

function parseMatchFile(path: string, bytes: Uint8Array): MatchFile {
  const name = basename(path).replace(/\.json$/i, '');
  return at(path, () => {
    const text = decodeText(bytes);
    const json: unknown = at('Not complete, valid JSON', () => JSON.parse(text));
    return { ...readCricsheet(json), name, sourceId: /^([a-z]{2,3}_)?\d{5,}/.exec(name)?.[0] ?? null };
  });
}

async function listEntries(path: string): Promise<Entry[]> {
  const fileEntry = (file: string) => ({ path: file, read: () => readBytes(file, MAX_MATCH_BYTES) });
  const isFolder = (await statOf(path)).isDirectory();
  if (!isFolder && !/\.zip$/i.test(path)) return [fileEntry(path)];
  const entries = isFolder
    ? (await readdir(path, { recursive: true }))
        .filter(isMatchFile)
        .map((name) => fileEntry(join(path, name)))
    : unpackMatches(path, await readBytes(path, MAX_ZIP_BYTES));
  if (entries.length === 0)
    throw new Error(`${path} holds no .json files. Download Cricsheet's JSON format.`);
  return entries;
}

function unpackMatches(path: string, zip: Buffer): Entry[] {
  const listed = at(path, () => zipEntries(zip)).filter(({ name }) => isMatchFile(name));
  requireSize(`${path}, unpacked,`, unpackedSize(listed), MAX_UNPACKED_BYTES);
  for (const { name, originalSize } of listed) requireSize(join(path, name), originalSize, MAX_MATCH_BYTES);
  const files = at(path, () => unzipSync(zip, { filter: ({ name }) => isMatchFile(name) }));
  return Object.entries(files).map(([name, bytes]) => ({ path: join(path, name), read: async () => bytes }));
}
