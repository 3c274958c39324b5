import { formatLeagueTime } from '@fcl/core/tournament/leagueTime';
import type { Context } from '@fcl/server/context';
import { nextCheckAt } from '@fcl/server/follow/schedule';
import { selectSources, type Source } from '@fcl/server/follow/sources';
import { type Finding, ok, warning } from './finding';

const when = (instant: number | null) => (instant ? `${formatLeagueTime(instant, 'UTC')} UTC` : 'none');

function describe({ slug, location, succeededAt, failedAt, error }: Source): string {
  const cause = error ? ` ${error.split('\n')[0]}` : '';
  return `${slug} follows ${location}. Last success: ${when(succeededAt)}. Last error: ${when(failedAt)}.${cause}`;
}

export async function checkSources({ db, clock }: Context): Promise<Finding | null> {
  const active: Source[] = [];
  for (const source of await selectSources(db).execute())
    if ((await nextCheckAt(db, source, clock.now())) < Infinity) active.push(source);
  if (active.length === 0) return null;
  const text = active.map(describe).join(' ');
  return active.some(({ failures }) => failures > 0)
    ? warning(
        text,
        'Mend the source, then run "fcl follow --now". "fcl follow --status" shows the whole error.',
      )
    : ok(text);
}
