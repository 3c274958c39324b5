import { shuffled } from '@fcl/core/random';
import type { Db } from '@fcl/server/db/database';
import { loadTeams, updateLeague, updateTeam } from './league';
import { recordRuleActivity } from './ruleActivity';
import { secureRandom } from './secureRandom';

export async function assignSlots(tx: Db, teamIds: readonly string[]): Promise<void> {
  for (const [index, teamId] of teamIds.entries()) await updateTeam(tx, teamId, { draftSlot: index + 1 });
}

/** Every roll is published, so that nobody can roll quietly until they like the result. */
export async function rollOrder(
  tx: Db,
  leagueId: string,
  now: number,
  { atStart = false } = {},
): Promise<void> {
  const teamIds = shuffled(await loadTeams(tx, leagueId), secureRandom).map((team) => team.id);
  await assignSlots(tx, teamIds);
  await updateLeague(tx, leagueId, { orderSource: 'rolled' });
  await recordRuleActivity(tx, leagueId, now, { kind: 'orderRolled', teamIds, atStart });
}
