import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import {
  type CricsheetMatch,
  type MatchHeading,
  peekAtCricsheet,
  readCricsheet,
} from '@fcl/core/scorecard/cricsheet';
import { editionOrder } from '@fcl/core/scorecard/judgeReport';
import { listOf } from '@fcl/core/text/phrases';
import { at, Faults } from '@fcl/server/errorMessages';
import { type Unzipped, unzipSync } from 'fflate';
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
export const MAX_ZIP_BYTES = 50 * MB;
const MAX_UNPACKED_BYTES = 500 * MB;
export const MAX_FILES = 5000;
const FILES_A_PART = 10;
const MAX_PARTS = 100;

// Zips made on a Mac hold a hidden twin of each file.
const isMatchFile = (path: string) => /^[^.].*\.json$/i.test(basename(path));

interface Choice {
  seasons?: string[];
  isWanted?(heading: MatchHeading): boolean;
  onProgress?: OnProgress;
}

/** The matches in Cricsheet files, folders and zips, in order of play, each at its latest revision. */
export async function readMatchFiles(
  paths: string[],
  { seasons, isWanted, onProgress }: Choice = {},
): Promise<MatchFile[]> {
  const entries = (await Promise.all(paths.map(listEntries))).flat();
  if (entries.length > MAX_FILES)
    throw new Error(`That is ${entries.length} match files, and the limit is ${MAX_FILES}.`);
  const headings: MatchHeading[] = [];
  function isChosen(heading: MatchHeading): boolean {
    headings.push(heading);
    return (!seasons || seasons.includes(heading.season)) && (!isWanted || isWanted(heading));
  }
  const matches: MatchFile[] = [];
  const faults = new Faults();
  for (const [index, { path, read }] of entries.entries()) {
    const bytes = await read();
    const match = faults.at(path, () => parseMatchFile(path, bytes, isChosen));
    if (match) matches.push(match);
    onProgress?.(index + 1, entries.length);
    // The server reads followed sources, and its drafts must go on meanwhile.
    await setImmediate();
  }
  faults.throwIfAny();
  if (seasons && matches.length === 0)
    throw new Error(`No match is from that season. The files hold ${seasonsOf(headings)}.`);
  return latestEditions(matches);
}

/** Each match once, in order of play. */
export function latestEditions(matches: MatchFile[]): MatchFile[] {
  const latest = new Map<string | MatchFile, MatchFile>();
  for (const match of matches) {
    const other = latest.get(match.sourceId ?? match);
    if (!other || other.status === 'live' || editionOrder(match, other) > 0)
      latest.set(match.sourceId ?? match, match);
  }
  return [...latest.values()].sort((a, b) => a.startAt - b.startAt || a.name.localeCompare(b.name, 'en'));
}

export const seasonsOf = (matches: MatchHeading[]) =>
  listOf([...new Set(matches.map(({ season }) => season))].sort());

function parseMatchFile(
  path: string,
  bytes: Uint8Array,
  isChosen: (heading: MatchHeading) => boolean,
): MatchFile | null {
  const name = basename(path).replace(/\.json$/i, '');
  const text = decodeText(bytes);
  const json: unknown = at('Not complete, valid JSON', () => JSON.parse(text));
  const heading = peekAtCricsheet(json);
  if (heading && !isChosen(heading)) return null;
  return { ...readCricsheet(json), name, sourceId: /^([a-z]{2,3}_)?\d{5,}/.exec(name)?.[0] ?? null };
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
  // A part at a time, so that a large zip is never all in memory, nor unpacked in one long step.
  const partSize = Math.max(FILES_A_PART, Math.ceil(listed.length / MAX_PARTS));
  let part: Unzipped = {};
  return listed.map(({ name }, index) => ({
    path: join(path, name),
    async read() {
      if (!part[name]) {
        const names = new Set(listed.slice(index, index + partSize).map((entry) => entry.name));
        part = at(path, () => unzipSync(zip, { filter: (entry) => names.has(entry.name) }));
      }
      return part[name] ?? new Uint8Array();
    },
  }));
}
