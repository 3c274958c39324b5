import { countOf } from '@fcl/core/text/phrases';
import { isActive } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import { findMissingResults } from '@fcl/server/feed/missingResults';
import { loadTournaments } from '@fcl/server/tournaments/tournament';
import { type Finding, ok, warning } from './finding';

export async function checkResults({ db, clock }: Context): Promise<Finding> {
  const gaps: { text: string; command: string }[] = [];
  for (const { id, slug } of (await loadTournaments(db)).filter(isActive)) {
    const missing = await findMissingResults(db, id, clock.now());
    const overdue = missing.filter(({ isOverdue }) => isOverdue).length;
    const unlinked = missing.filter((match) => match.unlinked.length > 0).length;
    const matches = (count: number) => countOf(count, 'match', 'matches');
    if (overdue > 0)
      gaps.push({
        text: `${slug} has ${matches(overdue)} overdue.`,
        command: `fcl match overdue -t ${slug}`,
      });
    if (unlinked > 0)
      gaps.push({
        text: `${slug} has figures waiting on a name in ${matches(unlinked)}.`,
        command: `fcl link -t ${slug}`,
      });
  }
  if (gaps.length === 0) return ok('None is overdue, and no figures wait on a name.');
  return warning(
    gaps.map(({ text }) => text).join(' '),
    `Run ${gaps.map(({ command }) => `"${command}"`).join(' and ')}.`,
  );
}
