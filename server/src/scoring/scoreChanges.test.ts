import { putLineup } from '@fcl/core/protocol/rosters';
import { getMatchups, getScorecard, getStandings } from '@fcl/core/protocol/scoring';
import { seededRandom } from '@fcl/core/random';
import { scoreAfter, scorecardAfter } from '@fcl/core/scoring/applyScoreChange';
import { HOUR, MINUTE } from '@fcl/core/time';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { openSocket } from '@fcl/server/testing/sockets';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const BALLS = 40;

/** Keeps a league's score and one scorecard from the socket, as the app does. */
async function follow(server, season, matchId) {
  const socket = await openSocket(server, season.commissioner);
  await socket.ask({ type: 'watch', leagueId: season.id, changes: true }, 'watching');
  const readScorecard = () =>
    season.commissioner.call(getScorecard, { params: { ...season.params, matchId } });
  const seen = { changes: 0, scorecard: await readScorecard(), score: null };
  let heard = 0;
  return async () => {
    await socket.ping();
    const messages = socket.messages.slice(heard);
    heard += messages.length;
    for (const message of messages) {
      if (message.type === 'score') Object.assign(seen, { score: message, scorecard: await readScorecard() });
      if (message.type !== 'scoreChange') continue;
      seen.changes += 1;
      seen.score = scoreAfter(seen.score, message);
      if (message.match.id === matchId) seen.scorecard = scorecardAfter(seen.scorecard, message);
    }
    return { ...seen, freshScorecard: await readScorecard() };
  };
}

test('after every ball, a score built from changes is the one that requests would give', async ({
  server,
}) => {
  const random = seededRandom(3);
  const anyOf = (items) => items[Math.floor(random() * items.length)];
  const fixtures = [{ startAt: TEST_START + MINUTE }, { startAt: TEST_START + MINUTE, home: 2, away: 3 }];
  const tournament = await addTournament(server, { matches: fixtures, playersPerTeam: 8 });
  const season = await setUpSeason(server, {
    tournament,
    rules: { categoryWeights: { runs: 3 }, excludedRealTeamIds: [tournament.realTeams[1].id] },
    periods: [0, 1].map((hours) => ({
      startAt: TEST_START + hours * HOUR,
      endAt: TEST_START + (hours + 1) * HOUR,
    })),
  });
  const { commissioner, params } = season;
  const followers = [await follow(server, season, tournament.matches[0].id)];
  const wholeScores = await openSocket(server, commissioner);
  await wholeScores.watch(season.id);
  const cards = new Map(tournament.matches.map((match) => [match, new Map()]));

  for (let ball = 1; ball <= BALLS; ball++) {
    server.clock.advance(2 * MINUTE);
    const match = anyOf(tournament.matches);
    const lines = cards.get(match);
    const { id } = anyOf(
      tournament.players.filter(({ realTeamId }) => [match.homeId, match.awayId].includes(realTeamId)),
    );
    const { runs = 0, ballsFaced = 0 } = lines.get(id) ?? {};
    lines.set(id, { playerId: id, runs: runs + anyOf([0, 4, 36]), ballsFaced: ballsFaced + 12 });
    await playMatch(server, match.id, [...lines.values()].reverse(), ball === BALLS ? 'done' : 'live');
    await server.advance(0);

    const standings = await commissioner.call(getStandings, { params });
    const { table } = await commissioner.call(getMatchups, { params, query: {} });
    for (const catchUp of followers) {
      const { score, scorecard, freshScorecard } = await catchUp();
      expect([score.standings, score.table, scorecard]).toEqual([standings, table, freshScorecard]);
    }
    if (ball === 10) followers.push(await follow(server, season, tournament.matches[1].id));
    if (ball === 20) {
      const { teamId, playerIds } = commissioner;
      await commissioner.call(putLineup, {
        params: { ...params, teamId },
        body: { starterIds: playerIds.slice(0, 3) },
      });
    }
  }

  expect((await followers[0]()).changes).toBeGreaterThan(BALLS - 8);
  await wholeScores.ping();
  expect([wholeScores.received('score').length >= BALLS, wholeScores.received('scoreChange')]).toEqual([
    true,
    [],
  ]);
});

test.for([
  ['within its period', 30 * MINUTE, 1],
  ['after its period, which it settles', 2 * HOUR, 0],
])(
  'a match that ends %s leaves the score that requests would give',
  async ([, length, changes], { server }) => {
    const fixtures = [1, 2].map((minutes) => ({ startAt: TEST_START + minutes * MINUTE }));
    const tournament = await addTournament(server, { matches: fixtures });
    const periods = [0, 3].map((hours) => ({
      startAt: TEST_START + hours * HOUR,
      endAt: TEST_START + (hours + 1) * HOUR,
    }));
    const season = await setUpSeason(server, { tournament, periods });
    const { commissioner, params } = season;
    const [first, second] = tournament.matches;
    const catchUp = await follow(server, season, second.id);
    const { id: playerId } = tournament.players.find(({ realTeamId }) => realTeamId === second.homeId);
    async function play(match, runs, status) {
      await playMatch(server, match.id, [{ playerId, runs, ballsFaced: 20 }], status);
      await server.advance(0);
      const { score, scorecard, freshScorecard } = await catchUp();
      expect([score.standings, { table: score.table }, scorecard]).toEqual([
        await commissioner.call(getStandings, { params }),
        await commissioner.call(getMatchups, { params, query: {} }),
        freshScorecard,
      ]);
    }

    server.clock.advance(3 * MINUTE);
    await play(first, 10, 'done');
    await play(second, 20, 'live');
    server.clock.advance(length);
    await play(second, 30, 'live');
    const before = (await catchUp()).changes;
    await play(second, 45, 'done');

    expect((await catchUp()).changes - before).toBe(changes);
  },
);
