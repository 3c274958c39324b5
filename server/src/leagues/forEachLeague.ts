import { countOf } from '@fcl/core/text/phrases';
import { withRests } from '@fcl/server/giveWay';

/** Works through leagues one at a time. Drafts come first, and one league's failure holds up no other. */
export async function forEachLeague(
  leagueIds: readonly string[],
  work: (leagueId: string) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for await (const leagueId of withRests(new Set(leagueIds)))
    await work(leagueId).catch((failure: unknown) => failures.push(failure));
  if (failures.length > 0)
    throw new Error(`${countOf(failures.length, 'league')} failed: ${String(failures[0])}`, {
      cause: failures[0],
    });
}
