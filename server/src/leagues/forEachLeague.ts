import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import { countOf } from '@fcl/core/text/phrases';

const WORK_BETWEEN_RESTS_MS = 10;
const LONGEST_REST_MS = 20;
/** An event loop busier than this over a rest had other work to do. */
const BUSY_SHARE = 0.4;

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

/** Rests until whatever queued up meanwhile has been served. One turn of the event loop is too few for a bid. */
async function giveWay(): Promise<void> {
  const until = performance.now() + LONGEST_REST_MS;
  while (performance.now() < until) {
    const before = performance.eventLoopUtilization();
    await setTimeout(1);
    if (performance.eventLoopUtilization(before).utilization < BUSY_SHARE) return;
  }
}
