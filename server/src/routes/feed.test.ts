import { listFeedMatches, putScorecard } from '@fcl/core/protocol/feed';
import { listTournaments } from '@fcl/core/protocol/tournaments';
import { SECOND } from '@fcl/core/time';
import { issueFeedToken, revokeFeedToken } from '@fcl/server/feed/tokens';
import { linkByHand, listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { harbourCup } from '@fcl/server/testing/operatorFiles';
import { batted, pointsBySlot, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { apiCaller } from '@fcl/server/testing/testServer';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { abandonMatch, voidMatch } from '@fcl/server/tournaments/matchEdits';
import { expect } from 'vitest';

async function feedFor(server, tournamentId) {
  const call = apiCaller(server.url, await issueFeedToken(server.db, tournamentId));
  return { call, send: (body, match = '1') => call(putScorecard, { params: { match }, body }) };
}
const line = (name, runs, ballsFaced = runs) => ({ innings: 1, name, runs, ballsFaced });
const live = (...lines) => ({ status: 'live', lines });
const done = (...lines) => ({ status: 'done', lines });

test("the feed is open only to its tournament's latest token, which opens nothing else", async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const earlier = await feedFor(server, cup.id);
  const feed = await feedFor(server, cup.id);
  expect(await feed.call(listFeedMatches)).toMatchObject([
    { number: 1, home: 'Southern Stars' },
    { number: 2, home: null },
  ]);

  await expect(earlier.send(live())).rejects.toMatchObject({ status: 401 });
  await expect(feed.call(listTournaments)).rejects.toMatchObject({ status: 401 });
  await expect(feed.send(live(), (await practiceCup(server)).matches[0].id)).rejects.toMatchObject({
    status: 404,
  });
  await revokeFeedToken(server.db, cup.id);
  await expect(feed.send(live())).rejects.toMatchObject({ status: 401 });
});

test('repeated, late, half-written and corrected input never double-counts or erases', async ({ server }) => {
  const cup = await harbourCup(server);
  const { send } = await feedFor(server, cup.id);
  const result = done(line('Asha Rao', 30), line('B Patel', 9));
  const steps = [
    [live(line('Asha Rao', 20)), 'recorded', 20],
    [live(line('Asha Rao', 20), line('Asha Rao', 20)), 'repeated', 20],
    [live(line('Asha Rao', 12)), 'late', 20],
    [result, 'recorded', 30],
    [live(line('Asha Rao', 25)), 'late', 30],
    [done(line('B Patel', 9)), 'incomplete', 30],
    [done(line('Asha Rao', 29, 30), line('B Patel', 9)), 'recorded', 29],
    [result, 'late', 29],
  ];
  for (const [scorecard, verdict, runs] of steps)
    expect([(await send(scorecard)).verdict, (await cup.runs())['Asha Rao']]).toEqual([verdict, runs]);
});

test('of updates that race, the highest revision stands', async ({ server }) => {
  const cup = await harbourCup(server);
  const { send } = await feedFor(server, cup.id);
  await Promise.all(
    [3, 8, 1, 6, 2, 7].map((revision) => send({ ...live(line('Asha Rao', revision, 10)), revision })),
  );
  expect(await cup.runs()).toEqual({ 'Asha Rao': 8 });
});

test('a name that cannot be linked is reported, and counts from its link onwards', async ({ server }) => {
  const cup = await harbourCup(server);
  const { send } = await feedFor(server, cup.id);
  expect(await send(live(line('Rao', 5)))).toEqual({ verdict: 'recorded', unlinked: ['Rao'] });
  const [doubtful] = await listDoubtfulLinks(server.db, cup.id);
  await linkByHand(server.context, doubtful, doubtful.candidates[0]);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 5 });
  expect(await send(live(line('Rao', 6)))).toEqual({ verdict: 'recorded', unlinked: [] });
});

test('a play-off takes its teams from its scorecard', async ({ server }) => {
  const cup = await harbourCup(server);
  const { call, send } = await feedFor(server, cup.id);
  await send(live({ ...line('Asha Rao', 5), team: 'NH' }, { ...line('Cara Stone', 1), team: 'SS' }), '2');
  expect((await call(listFeedMatches))[1]).toMatchObject({
    home: 'Northern Hawks',
    away: 'Southern Stars',
    status: 'live',
  });
});

test('a faulty scorecard is refused whole', async ({ server }) => {
  const cup = await harbourCup(server);
  const { send } = await feedFor(server, cup.id);
  const faults = [
    { balls: 3 },
    { runs: -1 },
    { sixes: 2 },
    { team: 'Western Kings' },
    { playerId: 'nobody' },
    { name: 'Bina Patel' },
  ];
  for (const fault of faults)
    await expect(
      send(live(line('Bina Patel', 1), { ...line('Asha Rao', 5), ...fault })),
    ).rejects.toMatchObject({ status: 400 });
  await expect(send(live(line('Asha Rao', 5)), '2')).rejects.toThrow('teams are not yet known');
  expect(await cup.runs()).toEqual({});
});

test('an abandoned match stays so until it is voided, and a voided one starts afresh', async ({ server }) => {
  const cup = await harbourCup(server);
  const { send } = await feedFor(server, cup.id);
  const [match] = await cup.matches();
  await send(done(line('Asha Rao', 50)));
  await abandonMatch(server.context, match);
  expect([(await send(done(line('Asha Rao', 51)))).verdict, await cup.runs()]).toEqual(['closed', {}]);
  await voidMatch(server.context, match);
  expect([(await send(live(line('Asha Rao', 2)))).verdict, await cup.runs()]).toEqual([
    'recorded',
    { 'Asha Rao': 2 },
  ]);
});

test('figures for a match still ahead start it now, and a league scores them', async ({ server }) => {
  const season = await setUpSeason(server, { rules: { enabledCategories: ['runs'] } });
  const { call, send } = await feedFor(server, season.tournament.id);
  await send(live({ innings: 1, ...batted(season.managers[1].playerIds[0], 30) }));
  await server.advance(SECOND);
  expect((await call(listFeedMatches))[0].startAt).toBeLessThan(server.clock.now());
  expect(await pointsBySlot(season)).toEqual([2, 4, 2, 2]);
});
