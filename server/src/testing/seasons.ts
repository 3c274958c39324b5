import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { getLeague } from '@fcl/core/protocol/leagues';
import { getStandings } from '@fcl/core/protocol/scoring';
import type { Db } from '@fcl/server/db/database';
import { changeLeague, type League, loadTeams } from '@fcl/server/leagues/league';
import { type DraftedPlayer, fillRosters } from '@fcl/server/phases/fillRosters';
import { movePlayers, type PlayerMove } from '@fcl/server/rosters/movePlayers';
import { loadPool } from '@fcl/server/tournaments/pool';
import { beginDrafting, setUpLeague, type TestLeague } from './leagues';
import type { TestServer } from './testServer';
import { addTournament, type TestTournament } from './tournaments';

/** Deals the best players round the teams in slot order, as if each had taken the best one left. */
export function dealPlayers(
  pool: readonly PoolPlayer[],
  teamIds: string[],
  rosterSize: number,
): DraftedPlayer[] {
  return pool
    .slice(0, teamIds.length * rosterSize)
    .map(({ id, rank }, index) => ({ teamId: teamIds[index % teamIds.length]!, playerId: id, rank }));
}

async function skipDraft(tx: Db, league: League, now: number) {
  const pool = await loadPool(tx, league.tournamentId, league.rules);
  const teamIds = (await loadTeams(tx, league.id)).map(({ id }) => id);
  const picks = dealPlayers(pool, teamIds, league.rules.rosterSize);
  await fillRosters(tx, league, picks, now);
  return { picks, freeAgentIds: pool.slice(picks.length).map(({ id }) => id) };
}

type Options = Omit<NonNullable<Parameters<typeof setUpLeague>[1]>, 'tournamentId'> & {
  tournament?: TestTournament;
};

export type TestSeason = Awaited<ReturnType<typeof setUpSeason>>;

/**
 * A league whose draft ended just now; bots take any empty seats. By default each team has five players, best first,
 * of whom three start. With four teams on `addTournament`'s four, `managers[n]` owns players of franchise n only.
 */
export async function setUpSeason(server: Pick<TestServer, 'context' | 'addUser'>, options: Options = {}) {
  const { context } = server;
  const tournament = options.tournament ?? (await addTournament(server));
  const rules = { rosterSize: 5, starters: 3, ...options.rules };
  const league = await setUpLeague(server, { ...options, rules, tournamentId: tournament.id });
  await beginDrafting(server, league, 'bots');
  const { picks, freeAgentIds } = await changeLeague(context, league.id, (tx, locked) =>
    skipDraft(tx, locked, context.clock.now()),
  );
  const managers = league.managers.map((manager) => ({
    ...manager,
    playerIds: picks.filter(({ teamId }) => teamId === manager.teamId).map(({ playerId }) => playerId),
  }));
  return {
    ...league,
    ...(await league.commissioner.call(getLeague, { params: league.params })),
    tournament,
    managers,
    commissioner: managers[0]!,
    freeAgentIds,
  };
}

/** Moves players at once, with no claim or trade. */
export const makeMoves = (
  { context }: Pick<TestServer, 'context'>,
  { id }: { id: string },
  moves: PlayerMove[],
) => changeLeague(context, id, (tx, league) => movePlayers(tx, league, moves, context.clock.now()));

/** A line for `playMatch`, at a run a ball. */
export const batted = (playerId: string, runs: number) => ({ playerId, runs, ballsFaced: runs });

/** Each team's total in Standings, in draft order. */
export async function pointsBySlot({
  commissioner,
  params,
  teams,
}: Pick<TestLeague, 'commissioner' | 'params' | 'teams'>) {
  const { rows } = await commissioner.call(getStandings, { params });
  return teams.map(({ id }) => rows.find(({ teamId }) => teamId === id)?.points);
}
