import type { LeagueDetail, LeagueSummary } from '@fcl/core/protocol/leagues';
import { winnerIdsOf } from '@fcl/core/scoring/leagueEnd';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { originForFriends } from '@fcl/server/lanAddresses';
import { loadDraftId, loadTeams, parseLeague, schedulePlanOf, type League } from '@fcl/server/leagues/league';
import type { Membership } from '@fcl/server/leagues/membership';
import { loadFirstCountedMatchAt, loadPeriods } from '@fcl/server/leagues/periods';
import { loadStandings } from '@fcl/server/scoring/standings';
import { loadTournament } from '@fcl/server/tournaments/tournament';

async function loadOutcome(db: Db, league: League, myTeamId: string, now: number) {
  if (league.phase !== 'ended') return { winnerNames: [], myPlace: null };
  const standings = await loadStandings(db, league, now);
  const winnerIds = winnerIdsOf(standings);
  const winners = (await loadTeams(db, league.id)).filter(({ id }) => winnerIds.includes(id));
  const mine = winners.length > 0 ? standings.rows.find(({ teamId }) => teamId === myTeamId) : undefined;
  return { winnerNames: winners.map(({ name }) => name), myPlace: mine?.place ?? null };
}

export async function summarizeLeaguesOf(db: Db, userId: string, now: number): Promise<LeagueSummary[]> {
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
  const summaries: LeagueSummary[] = [];
  for (const row of rows) {
    const league = parseLeague(row);
    summaries.push({
      ...row,
      ...league,
      tournament: await loadTournament(db, league.tournamentId),
      isCommissioner: league.commissionerId === userId,
      ...(await loadOutcome(db, league, row.myTeamId, now)),
    });
  }
  return summaries;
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
  return {
    ...league,
    tournament: await loadTournament(db, league.tournamentId),
    draftId: await loadDraftId(db, league.id),
    myTeamId: team.id,
    isCommissioner,
    inviteCode: isCommissioner ? league.inviteCode : null,
    inviteOrigin: isCommissioner ? originForFriends(settings) : null,
    teams: teams.map((row) => ({
      ...row,
      isManaged: row.userId !== null,
      isInCare: row.isInCare === 1,
      seatCode: isCommissioner ? row.seatCode : null,
      isCommissioner: row.userId === league.commissionerId,
    })),
    periods: await loadPeriods(db, league.id),
    schedulePlan: schedulePlanOf(league),
    firstCountedMatchAt: await loadFirstCountedMatchAt(db, league),
    now: clock.now(),
  };
}
