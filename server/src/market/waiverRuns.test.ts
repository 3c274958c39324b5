import { saveSettings } from '@fcl/core/protocol/leagueSettings';
import { getMarket } from '@fcl/core/protocol/market';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { setUpMarket } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament } from '@fcl/server/testing/tournaments';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { updateMatch } from '@fcl/server/tournaments/matchEdits';
import { expect } from 'vitest';

/** A league whose matches start this many hours after noon UTC, with one manager who has room to keep bidding. */
async function setUp(server, rules, hours = [200]) {
  const tournament = await addTournament(server, {
    matches: hours.map((after) => ({ startAt: TEST_START + after * HOUR })),
  });
  const league = await setUpMarket(server, { tournament, rules });
  const me = league.commissioner;
  return {
    ...league,
    claim: () => league.bid(me, league.freeAgentIds.pop(), 1, me.playerIds.pop()),
    nextRunAt: async () => (await me.call(getMarket, { params: league.params })).nextRunAt,
    async isDecidedAfter(ms) {
      await server.advance(ms);
      return (await league.claimsOf(me)).pending.length === 0;
    },
    changeFirstMatch: (changes) =>
      changeTournament(server.context, tournament.id, (tx) =>
        updateMatch(tx, tournament.matches[0].id, changes),
      ),
  };
}

test("waivers run at the league's midnight, once a date", async ({ server }) => {
  const { claim, nextRunAt, isDecidedAfter } = await setUp(server, { timeZone: 'Asia/Kolkata' });
  await claim();
  expect(await nextRunAt()).toBe(Date.parse('2027-03-02T00:00+05:30'));
  expect([await isDecidedAfter(6.5 * HOUR - 1), await isDecidedAfter(1)]).toEqual([false, true]);
  await claim();
  expect([await isDecidedAfter(DAY - 1), await isDecidedAfter(1)]).toEqual([false, true]);
});

test('a claim placed on waking is too late for the runs missed in downtime', async ({ server }) => {
  const { claim, isDecidedAfter, claimsOf, commissioner } = await setUp(server);
  await claim();
  server.clock.advance(3 * DAY);
  const late = await claim();
  expect((await claimsOf(commissioner)).pending).toMatchObject([{ id: late.id }]);
  expect([await isDecidedAfter(12 * HOUR - 1), await isDecidedAfter(1)]).toEqual([false, true]);
});

test('a server clock set back across midnight repeats no run', async ({ server }) => {
  const { claim, isDecidedAfter } = await setUp(server);
  await claim();
  expect(await isDecidedAfter(12 * HOUR)).toBe(true);
  server.clock.advance(-10 * MINUTE);
  await claim();
  expect([await isDecidedAfter(HOUR), await isDecidedAfter(DAY)]).toEqual([false, true]);
});

test('waivers run 60 minutes before each distinct match start', async ({ server }) => {
  const { claim, nextRunAt, isDecidedAfter } = await setUp(server, { waiverMode: 'preMatch' }, [20, 20, 24]);
  await claim();
  expect(await nextRunAt()).toBe(TEST_START + 19 * HOUR);
  expect([await isDecidedAfter(19 * HOUR - 1), await isDecidedAfter(1)]).toEqual([false, true]);
  await claim();
  expect([await isDecidedAfter(4 * HOUR - 1), await isDecidedAfter(1)]).toEqual([false, true]);
  expect(await nextRunAt()).toBeNull();
});

test('a claim placed within the hour before a match waits for the next one', async ({ server }) => {
  const { claim, isDecidedAfter } = await setUp(server, { waiverMode: 'preMatch' }, [0.5, 24]);
  await claim();
  expect([await isDecidedAfter(HOUR), await isDecidedAfter(22 * HOUR)]).toEqual([false, true]);
});

test('a run follows its match when that is put back or brought forward', async ({ server }) => {
  const { claim, isDecidedAfter, changeFirstMatch } = await setUp(
    server,
    { waiverMode: 'preMatch' },
    [5, 50],
  );
  await claim();
  await changeFirstMatch({ startAt: TEST_START + 30 * HOUR });
  expect(await isDecidedAfter(10 * HOUR)).toBe(false);
  await changeFirstMatch({ startAt: server.clock.now() + 10 * MINUTE });
  expect(await isDecidedAfter(0)).toBe(true);
});

test('a match that is called off has no run', async ({ server }) => {
  const { claim, isDecidedAfter, changeFirstMatch } = await setUp(
    server,
    { waiverMode: 'preMatch' },
    [5, 50],
  );
  await claim();
  await changeFirstMatch({ status: 'abandoned' });
  expect([await isDecidedAfter(48 * HOUR), await isDecidedAfter(HOUR)]).toEqual([false, true]);
});

test("a booked run follows the commissioner's change of waiver mode", async ({ server }) => {
  const { commissioner, params, claim, isDecidedAfter } = await setUp(server, {}, [5]);
  await claim();
  await commissioner.call(saveSettings, {
    params,
    body: { waiverMode: 'preMatch', seen: { waiverMode: 'midnight' } },
  });
  expect(await isDecidedAfter(4 * HOUR)).toBe(true);
});
