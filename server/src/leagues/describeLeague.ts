import type { LeagueDetail, LeagueSummary } from '@fcl/core/protocol/leagues';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { originForFriends } from '../lanAddresses';
import { loadTournament, loadTournaments } from '../tournaments/tournament';
import { parseLeague, schedulePlanOf } from './league';
import type { Membership } from './membership';
import { firstCountedMatchAt, loadPeriods } from './periods';

export async function summarizeLeaguesOf(db: Db, userId: string): Promise<LeagueSummary[]> {
  const tournaments = await loadTournaments(db);
  const rows = await db
    .selectFrom('teams as mine')
    .innerJoin('leagues', 'leagues.id', 'mine.leagueId')
    .innerJoin('drafts', 'drafts.leagueId', 'leagues.id')
    .selectAll('leagues')
    .select(['drafts.id as draftId', 'mine.id as myTeamId', 'mine.name as myTeamName'])
    .select((eb) =>
      eb
        .selectFrom('teams')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('teams.leagueId', '=', 'leagues.id')
        .$asScalar()
        .$notNull()
        .as('teamsJoined'),
    )
    .where('mine.userId', '=', userId)
    .orderBy('mine.joinedAt', 'desc')
    .execute();
  return rows.flatMap((row) => {
    const tournament = tournaments.find(({ id }) => id === row.tournamentId);
    if (!tournament) return [];
    return { ...row, ...parseLeague(row), tournament, isCommissioner: row.commissionerId === userId };
  });
}

export async function describeLeague(
  { db, clock, settings }: Context,
  { league, team }: Membership,
): Promise<LeagueDetail> {
  const isCommissioner = team.userId === league.commissionerId;
  const teams = await db
    .selectFrom('teams')
    .leftJoin('users', 'users.id', 'teams.userId')
    .selectAll('teams')
    .select('users.displayName as managerName')
    .where('leagueId', '=', league.id)
    .orderBy('draftSlot')
    .execute();
  const draft = await db
    .selectFrom('drafts')
    .select('id')
    .where('leagueId', '=', league.id)
    .executeTakeFirstOrThrow();
  return {
    ...league,
    tournament: await loadTournament(db, league.tournamentId),
    draftId: draft.id,
    myTeamId: team.id,
    isCommissioner,
    inviteCode: isCommissioner ? league.inviteCode : null,
    inviteOrigin: isCommissioner && league.phase === 'setup' ? originForFriends(settings) : null,
    teams: teams.map((row) => ({
      ...row,
      isManaged: row.userId !== null,
      isCommissioner: row.userId === league.commissionerId,
    })),
    periods: await loadPeriods(db, league.id),
    schedulePlan: schedulePlanOf(league),
    firstCountedMatchAt: await firstCountedMatchAt(db, league),
    now: clock.now(),
  };
}
