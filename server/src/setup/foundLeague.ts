import { randomUUID } from 'node:crypto';
import { defaultRules, newLeagueRefusal } from '@fcl/core/league/newLeague';
import { DEFAULT_PLAN, planPeriods } from '@fcl/core/league/planPeriods';
import type { NewLeague } from '@fcl/core/protocol/leagues';
import type { Context } from '@fcl/server/context';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { fixturesKeyOf, savePeriods } from '@fcl/server/leagues/periods';
import { enforce } from '@fcl/server/refused';
import { loadMatches, loadRealTeams, loadTournament } from '@fcl/server/tournaments/tournament';
import { unusedInviteCode } from './invites';
import { seatTeam } from './seats';

export async function foundLeague({ db, clock }: Context, userId: string, form: NewLeague): Promise<string> {
  const { tournamentId, name, teamName, timeZone } = form;
  const now = clock.now();
  const tournament = await loadTournament(db, tournamentId);
  const realTeams = await loadRealTeams(db, tournamentId);
  const matches = await loadMatches(db, tournamentId);
  const rules = defaultRules(form, realTeams);
  enforce(newLeagueRefusal(rules, { tournament, realTeams }, now));

  const leagueId = randomUUID();
  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('leagues')
      .values({
        id: leagueId,
        tournamentId,
        commissionerId: userId,
        name,
        inviteCode: await unusedInviteCode(tx),
        rules: JSON.stringify(rules),
        phase: 'setup',
        schedulePlan: JSON.stringify(DEFAULT_PLAN),
        fixturesKey: fixturesKeyOf(matches),
        createdAt: now,
      })
      .execute();
    await tx.insertInto('drafts').values({ id: randomUUID(), leagueId, createdAt: now }).execute();
    await savePeriods(tx, leagueId, planPeriods(DEFAULT_PLAN, [], { matches, timeZone, now }));
    const teamId = await seatTeam(tx, { leagueId, userId, name: teamName, draftSlot: 1, joinedAt: now });
    await recordMemberActivity(tx, leagueId, now, { kind: 'created', teamId });
  });
  return leagueId;
}
