import { log } from '@fcl/server/log';
import { cupOn, emptyCup, FIXTURES_CSV, matchFile, SQUADS_CSV } from '@fcl/server/testing/operatorFiles';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { expect, vi } from 'vitest';

/** The server as a process that dies at its nth query sees it. */
function dyingAt(server, nth) {
  let queries = 0;
  const db = server.db.withPlugin({
    transformQuery({ node }) {
      if (++queries >= nth) throw new Error('Killed');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return { ...server, context: { ...server.context, db } };
}

async function stateOf({ db }, cup) {
  const recordings = await db.selectFrom('recordings').select('matchId').execute();
  return {
    runs: await cup.runs(),
    players: (await cup.players()).map(({ name, role, sourceId }) => [name, role, sourceId]),
    matches: (await cup.matches()).map(({ id, status, startAt }) => ({
      status,
      startAt,
      canBeReplayed: recordings.some(({ matchId }) => matchId === id),
    })),
  };
}

// The second match is dated ahead of the clock, so that recording it also starts it early.
const results = () => [matchFile(), matchFile({ date: '2099-06-01' }, '100002.json')];
const squads = () => scratchFile('squads.csv', SQUADS_CSV);

test.for([
  ['matches', (cup) => cup.importSquads(squads()), (cup) => cup.importMatches(...results())],
  ['squads', (cup) => cup.importMatches(...results()), (cup) => cup.importSquads(squads())],
])(
  'an import of %s that is killed at any point is mended by running it again',
  { timeout: 120_000 },
  async ([, prepare, run], { server }) => {
    // A death while leagues catch up is logged.
    vi.spyOn(log, 'error').mockReturnValue();
    async function afterDyingAt(nth) {
      await server.db.deleteFrom('matches').execute();
      await server.db.deleteFrom('tournaments').execute();
      const cup = await emptyCup(server);
      await cup.importFixtures(scratchFile('fixtures.csv', FIXTURES_CSV));
      await prepare(cup);
      const wasKilled = await run(cupOn(dyingAt(server, nth), cup.id)).then(
        () => false,
        ({ message }) => message === 'Killed',
      );
      if (wasKilled) await run(cup);
      return { wasKilled, state: await stateOf(server, cup) };
    }

    const whole = (await afterDyingAt(Infinity)).state;
    expect(whole.runs).toMatchObject({ 'Asha Rao': 20 });
    for (let nth = 1, wasKilled = true; wasKilled; nth += 3) {
      const attempt = await afterDyingAt(nth);
      expect(attempt.state, `killed at query ${nth}`).toEqual(whole);
      ({ wasKilled } = attempt);
    }
  },
);
