import { dirname } from 'node:path';
import type { Context } from '@fcl/server/context';
import { messageOf } from '@fcl/server/errorMessages';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import type { OnProgress } from './matchFiles';
import { copyPhoto } from './photos';

export interface WantedPhoto {
  row: number;
  playerId: string;
  source: string;
}

const PHOTOS_AT_ONCE = 8;

/** Copies the photos that a squad list names, and gives a sentence for each that failed. */
export async function importPhotos(
  context: Context,
  tournamentId: string,
  { photos, listPath, onProgress }: { photos: WantedPhoto[]; listPath: string; onProgress?: OnProgress },
): Promise<string[]> {
  const copied = new Map<string, string>();
  const failures: string[] = [];
  const queue = photos.values();
  async function copyFromQueue() {
    for (const { row, playerId, source } of queue) {
      try {
        copied.set(playerId, await copyPhoto(context.db, source, dirname(listPath)));
      } catch (error) {
        failures.push(`Row ${row}: the photo ${source} was not copied. ${messageOf(error)}`);
      }
      onProgress?.(copied.size + failures.length, photos.length);
    }
  }
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, copyFromQueue));
  if (copied.size === 0) return failures;
  await changeTournament(context, tournamentId, async (tx) => {
    for (const [id, photoUrl] of copied)
      await tx.updateTable('players').set({ photoUrl }).where('id', '=', id).execute();
  });
  return failures;
}
