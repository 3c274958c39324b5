import { BAD_CODE, joiningRefusal, REMOVED, teamNameRefusal } from '@fcl/core/league/membership';
import { drawInviteCode } from '@fcl/core/protocol/inviteCode';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import {
  changeLeague,
  type League,
  loadLeague,
  loadTeams,
  type Team,
  updateLeague,
} from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { recordRuleActivity } from '@fcl/server/leagues/ruleActivity';
import { secureRandom } from '@fcl/server/leagues/secureRandom';
import { enforce, Refused } from '@fcl/server/refused';
import { limitGuesses } from '@fcl/server/sessions/guesses';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import { seatManager } from './seats';

const findByCode = (db: Db, code: string) =>
  db.selectFrom('leagues').select('id').where('inviteCode', '=', code).executeTakeFirst();

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = drawInviteCode(secureRandom);
  return (await findByCode(db, code)) ? unusedInviteCode(db) : code;
}

async function redeem(context: Context, userId: string, code: string): Promise<string> {
  const league = await limitGuesses(context, 'inviteCode', userId, () => findByCode(context.db, code));
  if (!league) throw new Refused(400, BAD_CODE);
  return league.id;
}

async function requireWelcome(db: Db, league: League, teams: Team[], userId: string): Promise<void> {
  const removal = await db
    .selectFrom('formerTeams')
    .select('id')
    .where((eb) => eb.and({ leagueId: league.id, userId, barredCode: league.inviteCode }))
    .executeTakeFirst();
  enforce(removal ? REMOVED : joiningRefusal(league, teams.length));
}

export async function describeInvite(context: Context, userId: string, code: string) {
  const { db } = context;
  const league = await loadLeague(db, await redeem(context, userId, code));
  const teams = await loadTeams(db, league.id);
  const isMember = teams.some((team) => team.userId === userId);
  if (!isMember) await requireWelcome(db, league, teams, userId);
  return {
    name: league.name,
    rules: league.rules,
    tournament: await loadTournament(db, league.tournamentId),
    teamsJoined: teams.length,
    joinedLeagueId: isMember ? league.id : null,
  };
}

export async function acceptInvite(context: Context, userId: string, code: string, name: string) {
  const leagueId = await redeem(context, userId, code);
  const now = context.clock.now();
  await changeLeague(context, leagueId, async (tx, league) => {
    if (league.inviteCode !== code) throw new Refused(400, BAD_CODE);
    const teams = await loadTeams(tx, leagueId);
    if (teams.some((team) => team.userId === userId)) return;
    await requireWelcome(tx, league, teams, userId);
    enforce(teamNameRefusal(name, teams));
    // Seniority decides who succeeds a commissioner, so no two teams share a joining time.
    const joinedAt = Math.max(now, ...teams.map((team) => team.joinedAt + 1));
    const teamId = await seatManager(tx, { leagueId, userId, name, draftSlot: teams.length + 1, joinedAt });
    await recordMemberActivity(tx, leagueId, now, { kind: 'joined', teamId });
    if (league.orderSource === 'rolled') {
      await updateLeague(tx, leagueId, { orderSource: 'pending' });
      await recordRuleActivity(tx, leagueId, now, { kind: 'rollLapsed', teamId });
    }
  });
  return leagueId;
}

export async function renewInviteCode(tx: Db, leagueId: string, now: number): Promise<void> {
  await updateLeague(tx, leagueId, { inviteCode: await unusedInviteCode(tx) });
  await recordMemberActivity(tx, leagueId, now, { kind: 'inviteReplaced' });
}
