import { putLineup } from '@fcl/core/protocol/rosters';
import { getMatchups, getStandings } from '@fcl/core/protocol/scoring';
import { DAY } from '@fcl/core/time';
import { log } from '@fcl/server/log';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { openSocket } from '@fcl/server/testing/sockets';
import { apiCaller } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect, vi } from 'vitest';

async function watchSeason(server, options) {
  const season = await setUpSeason(server, options);
  const socket = await openSocket(server, season.commissioner);
  await socket.watch(season.id);
  const leadingRuns = () => socket.received('score').at(-1)?.table.rows[0]?.results[0].value;
  return { ...season, socket, hearsOf: (runs) => socket.until(() => leadingRuns() === runs), leadingRuns };
}

const score = (server, { matches, players }, runs) =>
  playMatch(server, matches[0].id, [batted(players[0].id, runs)], 'live');

test('a ball brings watchers the tables that a request would give, and other tournaments nothing', async ({
  server,
}) => {
  const { socket, commissioner, params, tournament, hearsOf } = await watchSeason(server);
  const elsewhere = await watchSeason(server);
  await server.advance(DAY);
  await score(server, tournament, 4);
  await hearsOf(4);

  expect(socket.received('score').at(-1)).toEqual({
    type: 'score',
    ...params,
    standings: await commissioner.call(getStandings, { params }),
    ...(await commissioner.call(getMatchups, { params, query: {} })),
  });
  await elsewhere.socket.ping();
  expect(elsewhere.leadingRuns()).toBeUndefined();
});

test('after a burst of balls, every league of several batches holds the last', async ({ server }) => {
  const tournament = await addTournament(server);
  const seasons = await Promise.all(
    Array.from({ length: 21 }, () => watchSeason(server, { tournament, managers: 1 })),
  );
  await server.advance(DAY);
  for (let runs = 1; runs <= 6; runs++) await score(server, tournament, runs);

  await Promise.all(seasons.map(({ hearsOf }) => hearsOf(6)));
  await server.advance(0);
  await Promise.all(seasons.map(({ socket }) => socket.ping()));
  expect(seasons.map(({ leadingRuns }) => leadingRuns())).toEqual(Array(21).fill(6));
});

test('watchers hear when a result falls overdue', async ({ server }) => {
  const { socket } = await watchSeason(server);
  await server.advance(1.5 * DAY);
  await socket.ping();
  expect(socket.received('score').at(-1).standings.missing.matchNumbers).toEqual([1]);
});

test('a round that fails is sent again', async ({ server }) => {
  const { tournament, hearsOf } = await watchSeason(server);
  await server.advance(DAY);
  const logged = vi.spyOn(log, 'error').mockImplementationOnce(() => undefined);
  vi.spyOn(server.app.watchers, 'send').mockImplementationOnce(() => {
    throw new Error('Lost');
  });
  await score(server, tournament, 4);
  await vi.waitFor(() => expect(logged).toHaveBeenCalledOnce(), 30_000);

  await server.advance(0);
  await hearsOf(4);
});

test(
  'a watcher follows lineups and balls that another process recorded',
  ON_POSTGRES,
  async ({ startServer }) => {
    const [watched, other] = [await startServer(), await startServer()];
    const { commissioner, params, tournament, hearsOf } = await watchSeason(watched);
    const { token, teamId, playerIds } = commissioner;
    await commissioner.call(getStandings, { params });

    await apiCaller(other.url, token)(putLineup, {
      params: { ...params, teamId },
      body: { starterIds: [playerIds[4]] },
    });
    await other.advance(DAY);
    await playMatch(other, tournament.matches[0].id, [batted(playerIds[0], 50), batted(playerIds[4], 7)]);
    expect(await hearsOf(7)).toBe(true);
  },
);
