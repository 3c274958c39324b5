import { removalRefusal } from '@fcl/core/league/membership';
import type { Db } from '@fcl/server/db/database';
import { assignSlots } from '@fcl/server/leagues/draftOrder';
import { keepTeamName } from '@fcl/server/leagues/formerNames';
import { deleteInstructions } from '@fcl/server/leagues/instructions';
import {
  loadLeague,
  loadTeams,
  type League,
  type Team,
  updateLeague,
  updateTeam,
} from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { closeMarket } from '@fcl/server/market/closeMarket';
import { enforce } from '@fcl/server/refused';

type How = 'left' | 'removed';

/** Leaves a team without its manager, and with none of their instructions, bids or offers. */
export async function vacateSeat(tx: Db, team: Team, now: number): Promise<void> {
  await keepTeamName(tx, team);
  await updateTeam(tx, team.id, { userId: null });
  await deleteInstructions(tx, team);
  await closeMarket(tx, team.leagueId, now, team.id);
}

/** Takes a team out before the draft, and closes up the order behind it. */
async function takeOut(tx: Db, league: League, team: Team, how: How, now: number): Promise<void> {
  const { id, leagueId, userId, name } = team;
  const barredCode = how === 'removed' ? league.inviteCode : null;
  // A name that a manager left behind goes with their account, here as in `formerNames`.
  const author = await tx
    .selectFrom('formerNames')
    .select('userId')
    .where((eb) => eb.and({ leagueId, teamId: id, name }))
    .executeTakeFirst();
  await tx
    .insertInto('formerTeams')
    .values({ id, leagueId, userId: userId ?? author?.userId, name, barredCode: userId && barredCode })
    .execute();
  await tx.deleteFrom('teams').where('id', '=', id).execute();
  const { rules } = await loadLeague(tx, leagueId);
  const retentions = rules.retentions.filter(({ teamId }) => teamId !== id);
  await updateLeague(tx, leagueId, { rules: JSON.stringify({ ...rules, retentions }) });
  await assignSlots(
    tx,
    (await loadTeams(tx, leagueId)).map((other) => other.id),
  );
  await recordMemberActivity(tx, leagueId, now, { kind: how, teamId: id });
}

/** A manager leaves or is removed. Once the draft has started, their team stays. */
export async function depart(tx: Db, league: League, team: Team, how: How, now: number): Promise<void> {
  const { userId } = team;
  enforce(
    removalRefusal(league.phase, {
      isCommissioner: userId === league.commissionerId,
      isManaged: userId !== null,
    }),
  );
  if (league.phase === 'setup') return takeOut(tx, league, team, how, now);
  await vacateSeat(tx, team, now);
  await recordMemberActivity(tx, league.id, now, { kind: 'managerGone', teamId: team.id, how });
}
