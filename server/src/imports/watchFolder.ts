import { once } from 'node:events';
import { basename } from 'node:path';
import type { Context } from '@fcl/server/context';
import { messageOf } from '@fcl/server/errorMessages';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import { statOf } from './files';
import { importMatches } from './importMatches';
import { readMatchFiles } from './matchFiles';
import { describeOutcome } from './outcomes';
import { importScorecardFile } from './scorecards/importScorecards';
import type { SheetOptions } from './sheets/sheet';
import { loadProfile, objectionTo } from './tournamentProfile';

/** A file is read once it has stopped changing for this long. */
const SETTLE_MS = 150;
/** Editors keep lock files and drafts beside the real one. */
const SCORE_FILE = /^[^.~].*\.(json|csv|xlsx)$/i;

/** Records each match file in a folder now and whenever it changes. Gives a function that stops watching. */
export async function watchFolder(
  context: Context,
  tournamentId: string,
  folder: string,
  options: SheetOptions = {},
): Promise<() => Promise<void>> {
  await statOf(folder);
  const { watch } = await import('chokidar');
  const watcher = watch(folder, {
    depth: 0,
    awaitWriteFinish: { stabilityThreshold: SETTLE_MS, pollInterval: SETTLE_MS / 3 },
  });
  const said = new Set<string>();
  let reading = Promise.resolve();
  const enqueue = (path: string) => {
    if (SCORE_FILE.test(basename(path)))
      reading = reading.then(() => recordFile(context, tournamentId, path, options, said));
  };
  watcher
    .on('add', enqueue)
    .on('change', enqueue)
    .on('error', (error) => context.print(messageOf(error)));
  await once(watcher, 'ready');
  return async () => {
    await watcher.close();
    await reading;
  };
}

async function importMatchFile(context: Context, tournamentId: string, path: string) {
  const tournament = await loadTournament(context.db, tournamentId);
  const files = await readMatchFiles([path]);
  const objection = objectionTo(await loadProfile(context.db, tournament), files);
  if (objection) throw new Error(objection);
  return importMatches(context, tournament, files);
}

async function recordFile(
  context: Context,
  tournamentId: string,
  path: string,
  options: SheetOptions,
  said: Set<string>,
): Promise<void> {
  const { db, print } = context;
  try {
    const { outcomes, notes } = /\.json$/i.test(path)
      ? { outcomes: await importMatchFile(context, tournamentId, path), notes: [] }
      : await importScorecardFile(context, tournamentId, path, options);
    for (const note of notes.filter((one) => !said.has(one))) print(`${basename(path)}: ${note}`);
    for (const note of notes) said.add(note);
    const teams = await TeamDirectory.load(db, tournamentId);
    for (const outcome of outcomes) print(`${basename(path)}: ${describeOutcome(outcome, teams)}`);
  } catch (error) {
    print(`Skipped ${basename(path)} until it changes. ${messageOf(error)}`);
  }
}
