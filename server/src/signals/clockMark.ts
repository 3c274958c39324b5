import { statSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND } from '@fcl/core/time';
import type { Clock } from '@fcl/server/clock';

// The server's time is kept as an empty file's date, which changes in one step and needs no room on the disk.
const markIn = (dataDir: string) => join(dataDir, 'clock');
const MARK_EVERY_MS = SECOND / 4;

/** If the system's time has been set back, a restart or an `fcl` command carries on from the server's. */
export function resumeFromMark(clock: Clock, dataDir: string): void {
  const markedAt = statSync(markIn(dataDir), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (markedAt > clock.now()) clock.notBefore(markedAt + MARK_EVERY_MS);
}

/** Gives the function that stops it. A host on PostgreSQL need have no data folder, so failure is not a fault. */
export function keepMarking(clock: Clock, dataDir: string): () => void {
  const file = markIn(dataDir);
  const timer = setInterval(() => {
    const now = new Date(clock.now());
    utimes(file, now, now)
      .catch(() => writeFile(file, ''))
      .catch(() => undefined);
  }, MARK_EVERY_MS);
  return () => clearInterval(timer);
}
