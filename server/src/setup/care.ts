import { careRefusal } from '@fcl/core/league/membership';
import { flag } from '@fcl/server/db/columns';
import type { Db } from '@fcl/server/db/database';
import { type League, loadTeam, updateTeam } from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { enforce } from '@fcl/server/refused';

interface Choice {
  userId: string;
  teamId: string;
  on: boolean;
}

export async function chooseCare(tx: Db, league: League, { userId, teamId, on }: Choice, now: number) {
  const team = await loadTeam(tx, league.id, teamId);
  const standing = { isMine: team.userId === userId, isManaged: team.userId !== null };
  enforce(careRefusal(standing, league.commissionerId === userId));
  if (team.isInCare === flag(on)) return;
  await updateTeam(tx, teamId, { isInCare: flag(on) });
  await recordMemberActivity(tx, league.id, now, { kind: 'careChanged', teamId, on });
}
