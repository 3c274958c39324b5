import { getLeaguePlayers, putLineup } from '@fcl/core/protocol/rosters';
import { getMatchups } from '@fcl/core/protocol/scoring';
import { DAY, HOUR } from '@fcl/core/time';
import { changeLeague, loadLeague } from '@fcl/server/leagues/league';
import { clearRosters } from '@fcl/server/phases/fillRosters';
import { batted, makeMoves, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import fc from 'fast-check';
import { expect } from 'vitest';
import { loadStarterIds } from './lineups';
import { hasRosterChanged, loadOwners } from './rosters';

test('moves that would give a player two owners, or take one from the wrong team, change nothing', async ({
  server,
}) => {
  const season = await setUpSeason(server);
  const [me, rival] = season.managers;
  const drop = { playerId: me.playerIds[0], fromTeamId: me.teamId, toTeamId: null };
  const poach = { playerId: rival.playerIds[0], fromTeamId: null, toTeamId: me.teamId };

  await expect(makeMoves(server, season, [drop, poach])).rejects.toThrow(/unique/i);
  await expect(makeMoves(server, season, [drop, drop])).rejects.toThrow('is not on team');
  expect(await hasRosterChanged(server.db, season.id)).toBe(false);
  await makeMoves(server, season, [drop]);
  expect(await hasRosterChanged(server.db, season.id)).toBe(true);
});

test('reopening a draft empties the rosters and lineups', async ({ server }) => {
  const { id, commissioner } = await setUpSeason(server);
  await changeLeague(server.context, id, (tx) => clearRosters(tx, id, server.clock.now()));

  expect(await loadOwners(server.db, id)).toEqual(new Map());
  expect(await loadStarterIds(server.db, commissioner.teamId)).toEqual([]);
  expect(await loadLeague(server.db, id)).toMatchObject({ phase: 'drafting', draftEndedAt: null });
});

const change = fc.record({
  kind: fc.constantFrom('lineup', 'waiver', 'trade'),
  team: fc.nat(3),
  mine: fc.nat(4),
  other: fc.nat(14),
});

async function makeChange(server, season, { kind, team, mine, other }) {
  const { call, teamId } = season.managers[team];
  const pool = await call(getLeaguePlayers, { params: season.params });
  const squad = pool.filter((player) => player.teamId === teamId).map(({ id }) => id);
  if (kind === 'lineup')
    return call(putLineup, {
      params: { ...season.params, teamId },
      body: { starterIds: squad.slice(mine, mine + 3) },
    });
  const wanted = pool.filter((player) => player.teamId !== teamId && !player.teamId === (kind === 'waiver'))[
    other
  ];
  await makeMoves(server, season, [
    { playerId: squad[mine], fromTeamId: teamId, toTeamId: wanted.teamId },
    { playerId: wanted.id, fromTeamId: wanted.teamId, toTeamId: teamId },
  ]);
}

test('through any moves, a period scores the lineups of its day, and past periods never change', async ({
  server,
}) => {
  const threeDays = fc.array(fc.array(change, { maxLength: 4 }), { minLength: 3, maxLength: 3 });
  const holds = fc.asyncProperty(threeDays, async (days) => {
    const tournament = await addTournament(server, { teams: 2 });
    const periods = tournament.matches.map(({ startAt }) => ({ startAt, endAt: startAt + DAY }));
    const season = await setUpSeason(server, { tournament, periods });
    const {
      commissioner: { call },
      params,
    } = season;
    const tableOf = async (day) =>
      (await call(getMatchups, { params, query: { periodId: season.periods[day].id } })).table;
    const firstSeen = [];

    for (const [day, changes] of days.entries()) {
      await server.advance(DAY + HOUR);
      await playMatch(
        server,
        tournament.matches[day].id,
        tournament.players.map(({ id, rank }) => batted(id, rank)),
      );
      const pool = await call(getLeaguePlayers, { params });
      firstSeen.push(await tableOf(day));
      expect(firstSeen[day].rows).toHaveLength(4);
      for (const {
        teamId,
        results: [runs],
      } of firstSeen[day].rows) {
        const starters = pool.filter((player) => player.teamId === teamId && player.isStarting);
        expect(starters.length).toBeLessThanOrEqual(3);
        expect(runs.value).toBe(starters.reduce((sum, { rank }) => sum + rank, 0));
      }
      for (const next of changes) await makeChange(server, season, next);
    }
    expect(await Promise.all(days.map((_, day) => tableOf(day)))).toEqual(firstSeen);
  });
  await fc.assert(holds, { seed: 1, numRuns: 10 });
});
