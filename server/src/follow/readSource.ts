import { hash } from 'node:crypto';
import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, sep } from 'node:path';
import type { Context } from '@fcl/server/context';
import type { SourceRow } from '@fcl/server/db/tables/sources';
import { statOf } from '@fcl/server/imports/files';
import { MAX_FILES } from '@fcl/server/imports/matchFiles';
import { loadProfile } from '@fcl/server/imports/tournamentProfile';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import { type Download, download } from './download';
import { type Intake, recordFiles } from './recordFiles';
import { decodeOptions, decodeSeen, isAddress, type Seen } from './sources';

/** Editors keep lock files and drafts beside the real one. */
const SCORE_FILE = /^[^.~].*\.(json|zip|csv|tsv|xlsx)$/i;

type Recorder = (paths: string[]) => Promise<Intake>;
/** With no intake, nothing had changed. */
type Reading = { seen: Seen; intake?: Intake };

/** Records whatever is new in a source. */
export async function readSource(
  context: Context,
  source: SourceRow,
  stopping?: AbortSignal,
): Promise<Reading> {
  const { db } = context;
  const { tournamentId, location } = source;
  const record: Recorder = async (paths) =>
    recordFiles(
      context,
      await loadProfile(db, await loadTournament(db, tournamentId)),
      paths,
      decodeOptions(source.options),
    );
  const outline = await outlineOf(context, tournamentId);
  const stored = decodeSeen(source.seen);
  const known = stored.outline === outline ? stored : { stamps: {} };
  const { seen, intake } = await (isAddress(location)
    ? readDownload(await download(location, known, context.clock, stopping), known, record)
    : readFolder(location, known, record));
  return { seen: { ...seen, outline: intake ? await outlineOf(context, tournamentId) : outline }, intake };
}

async function outlineOf({ db }: Context, tournamentId: string): Promise<string> {
  const { all } = await TeamDirectory.load(db, tournamentId);
  const fixtures = await db
    .selectFrom('matches')
    .select(['startAt', 'homeId'])
    .where('tournamentId', '=', tournamentId)
    .orderBy('number')
    .execute();
  return hash('sha256', JSON.stringify([all, fixtures]), 'base64url');
}

async function readDownload(fetched: Download | null, known: Seen, record: Recorder): Promise<Reading> {
  if (!fetched) return { seen: known };
  const { name, bytes, ...validators } = fetched;
  const seen = { ...validators, stamps: { [name]: hash('sha256', bytes, 'base64url') } };
  if (seen.stamps[name] === known.stamps[name]) return { seen };

  const folder = await mkdtemp(join(tmpdir(), 'fcl-download-'));
  try {
    await writeFile(join(folder, name), bytes);
    const intake = await record([join(folder, name)]);
    for (const [path, fault] of intake.faults) intake.faults.set(path, fault.replaceAll(folder + sep, ''));
    return { seen: intake.faults.size > 0 ? { stamps: {} } : seen, intake };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function readFolder(location: string, known: Seen, record: Recorder): Promise<Reading> {
  const paths = (await statOf(location)).isDirectory()
    ? (await readdir(location)).filter((name) => SCORE_FILE.test(name)).map((name) => join(location, name))
    : [location];
  if (paths.length > MAX_FILES)
    throw new Error(`That is ${paths.length} files, and the limit is ${MAX_FILES}.`);
  const stamps = new Map<string, string>();
  for (const path of paths.sort()) {
    // A file may be gone again by now.
    const stats = await stat(path).catch(() => null);
    if (stats?.isFile()) stamps.set(path, `${stats.size} ${stats.mtimeMs}`);
  }
  const changed = [...stamps].flatMap(([path, stamp]) =>
    known.stamps[basename(path)] === stamp ? [] : path,
  );
  if (changed.length === 0) return { seen: known };
  const intake = await record(changed);
  const sound = [...stamps].filter(([path]) => !intake.faults.has(path));
  return {
    seen: { stamps: Object.fromEntries(sound.map(([path, stamp]) => [basename(path), stamp])) },
    intake,
  };
}
