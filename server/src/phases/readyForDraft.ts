import { randomUUID } from 'node:crypto';
import { botTeams } from '@fcl/core/league/botTeams';
import { resize } from '@fcl/core/league/newLeague';
import { differences } from '@fcl/core/league/settings';
import { poolSize } from '@fcl/core/league/sizes';
import { squadsRefusal } from '@fcl/core/league/squadsProblem';
import { type EmptySeats, scorelessLeagueRefusal, startRefusal } from '@fcl/core/league/startRefusal';
import type { CountedRealTeam } from '@fcl/core/protocol/tournaments';
import type { Db } from '@fcl/server/db/database';
import { rollOrder } from '@fcl/server/leagues/draftOrder';
import { type League, loadLeague, loadTeams, type Team, updateLeague } from '@fcl/server/leagues/league';
import { recordMemberActivity } from '@fcl/server/leagues/memberActivity';
import { loadPeriods } from '@fcl/server/leagues/periods';
import { recordRuleActivity } from '@fcl/server/leagues/ruleActivity';
import { secureRandom } from '@fcl/server/leagues/secureRandom';
import { enforce } from '@fcl/server/refused';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { loadMatches, loadRealTeams } from '@fcl/server/tournaments/tournament';

async function shrink(tx: Db, { id, rules }: League, teamCount: number, now: number): Promise<void> {
  const resized = resize(rules, teamCount);
  await updateLeague(tx, id, { rules: JSON.stringify({ ...rules, ...resized }) });
  await recordRuleActivity(tx, id, now, { kind: 'changed', ...differences(rules, resized), teamCount });
}

async function seatBots(tx: Db, league: League, teams: Team[], realTeams: CountedRealTeam[], now: number) {
  const bots = botTeams(league.rules, teams, realTeams, secureRandom).map((bot) => ({
    ...bot,
    id: randomUUID(),
    leagueId: league.id,
    joinedAt: now,
  }));
  await tx.insertInto('teams').values(bots).execute();
  await recordMemberActivity(tx, league.id, now, { kind: 'botsSeated', teamIds: bots.map((bot) => bot.id) });
}

/** Settles the seats and the order, and locks the draft's rules. Gives the league and its teams as they then stand. */
export async function readyLeagueForDraft(tx: Db, league: League, emptySeats: EmptySeats, now: number) {
  const teams = await loadTeams(tx, league.id);
  const realTeams = await loadRealTeams(tx, league.tournamentId);
  const pool = poolSize(realTeams, league.rules.excludedRealTeamIds);
  enforce(startRefusal(league, { teamsJoined: teams.length, pool, emptySeats }));
  const teamCount = emptySeats === 'shrink' ? teams.length : league.rules.teamCount;
  const players = await loadPlayers(tx, league.tournamentId);
  enforce(squadsRefusal({ ...league.rules, teamCount }, { teams, players }));
  const matches = await loadMatches(tx, league.tournamentId);
  enforce(scorelessLeagueRefusal(await loadPeriods(tx, league.id), matches, now));

  if (teams.length < league.rules.teamCount) {
    if (emptySeats === 'shrink') await shrink(tx, league, teams.length, now);
    else await seatBots(tx, league, teams, realTeams, now);
  }
  if (league.orderSource === 'pending') await rollOrder(tx, league.id, now, { atStart: true });
  await updateLeague(tx, league.id, { phase: 'drafting' });
  return { league: await loadLeague(tx, league.id), teams: await loadTeams(tx, league.id) };
}
