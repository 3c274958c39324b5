import { BAD_CODE, BAD_SEAT_CODE, joiningRefusal, REMOVED } from '@fcl/core/league/membership';
import { drawInviteCode, isSeatCode } from '@fcl/core/protocol/inviteCode';
import { LEAGUE_ENDED } from '@fcl/core/refusal';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { findInvite } from '@fcl/server/leagues/findInvite';
import {
  changeLeague,
  type League,
  loadDraftId,
  loadLeague,
  loadTeams,
  type Team,
  updateLeague,
} from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { secureRandom } from '@fcl/server/leagues/secureRandom';
import { enforce, Refused } from '@fcl/server/refused';
import { limitGuesses } from '@fcl/server/sessions/guesses';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import { addTeam, takeSeat } from './seats';

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = drawInviteCode(secureRandom);
  return (await findInvite(db, code)) ? unusedInviteCode(db) : code;
}

const badCode = (code: string) => new Refused(400, isSeatCode(code) ? BAD_SEAT_CODE : BAD_CODE);

async function redeem(context: Context, userId: string, code: string): Promise<string> {
  const invite = await limitGuesses(context, 'inviteCode', userId, () => findInvite(context.db, code));
  if (!invite) throw badCode(code);
  return invite.leagueId;
}

/** Refuses a newcomer whom the code does not admit. Gives the team that it hands over, if it is a seat's. */
async function requireWelcome(db: Db, league: League, teams: Team[], userId: string, code: string) {
  const seat = teams.find(({ seatCode }) => seatCode === code);
  if (seat) {
    enforce(league.phase === 'ended' ? LEAGUE_ENDED : null);
    return seat;
  }
  if (league.inviteCode !== code) throw badCode(code);
  const removal = await db
    .selectFrom('formerTeams')
    .select('id')
    .where((eb) => eb.and({ leagueId: league.id, userId, barredCode: code }))
    .executeTakeFirst();
  enforce(removal ? REMOVED : joiningRefusal(league, teams.length));
  return undefined;
}

export async function describeInvite(context: Context, userId: string, code: string) {
  const { db } = context;
  const league = await loadLeague(db, await redeem(context, userId, code));
  const teams = await loadTeams(db, league.id);
  const isMember = teams.some((team) => team.userId === userId);
  const seat = isMember ? undefined : await requireWelcome(db, league, teams, userId, code);
  const liveDraftId = league.phase === 'drafting' ? await loadDraftId(db, league.id) : null;
  return {
    name: league.name,
    rules: league.rules,
    tournament: await loadTournament(db, league.tournamentId),
    teamsJoined: teams.length,
    joinedLeagueId: isMember ? league.id : null,
    seat: seat ? { teamName: seat.name, liveDraftId } : null,
  };
}

export async function acceptInvite(context: Context, userId: string, code: string, name: string) {
  const leagueId = await redeem(context, userId, code);
  const now = context.clock.now();
  const hasTakenSeat = await changeLeague(context, leagueId, async (tx, league) => {
    const teams = await loadTeams(tx, leagueId);
    if (teams.some((team) => team.userId === userId)) return false;
    const seat = await requireWelcome(tx, league, teams, userId, code);
    await (seat ? takeSeat(tx, seat, userId, name, now) : addTeam(tx, league, { userId, name }, now));
    return seat !== undefined;
  });
  return { leagueId, hasTakenSeat };
}

export async function renewInviteCode(tx: Db, leagueId: string, now: number): Promise<void> {
  await updateLeague(tx, leagueId, { inviteCode: await unusedInviteCode(tx) });
  await recordMemberActivity(tx, leagueId, now, { kind: 'inviteReplaced' });
}
