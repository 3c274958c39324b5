import { performance } from 'node:perf_hooks';
import { countOf } from '@fcl/core/text/phrases';
import { giveWay, WORK_BETWEEN_RESTS_MS } from '@fcl/server/giveWay';

/** Works through leagues one at a time. Drafts come first, and one league's failure holds up no other. */
export async function forEachLeague(
  leagueIds: readonly string[],
  work: (leagueId: string) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let restedAt = performance.now();
  for (const leagueId of new Set(leagueIds)) {
    await work(leagueId).catch((failure: unknown) => failures.push(failure));
    if (performance.now() - restedAt < WORK_BETWEEN_RESTS_MS) continue;
    await giveWay();
    restedAt = performance.now();
  }
  if (failures.length > 0)
    throw new Error(`${countOf(failures.length, 'league')} failed: ${String(failures[0])}`, {
      cause: failures[0],
    });
}
