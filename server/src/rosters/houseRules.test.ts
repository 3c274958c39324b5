import { getSquad, putLineup } from '@fcl/core/protocol/rosters';
import { squadRules } from '@fcl/core/rosters/testing/squads';
import { contributionsOf } from '@fcl/core/scoring/scorePeriod';
import { sumOf } from '@fcl/core/statistics';
import { DAY, HOUR } from '@fcl/core/time';
import { loadLeague } from '@fcl/server/leagues/league';
import { loadSeason } from '@fcl/server/scoring/season';
import { editSettings } from '@fcl/server/testing/leagues';
import { setUpMarket, TO_MIDNIGHT } from '@fcl/server/testing/market';
import { markOverseas } from '@fcl/server/testing/origins';
import { batted, makeMoves, pointsBySlot } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { loadResults } from '@fcl/server/tournaments/results';
import { describe, expect } from 'vitest';

const paramsOf = ({ params }, { teamId }) => ({ ...params, teamId });
const squadOf = (season, manager) => manager.call(getSquad, { params: paramsOf(season, manager) });
const start = (season, manager, starterIds) =>
  manager.call(putLineup, { params: paramsOf(season, manager), body: { starterIds } });
const startersOf = async (season, manager) =>
  (await squadOf(season, manager)).players.filter(({ isStarting }) => isStarting).map(({ id }) => id);

/** Every team's best two are from overseas, as are the best four free agents. Its fourth player is its one keeper. */
async function setUpLimited(server, limits) {
  const tournament = await addTournament(server);
  await markOverseas(server, tournament, ({ rank }) => rank <= 8 || (rank > 20 && rank <= 24));
  return setUpMarket(server, { tournament, rules: { squadRules: squadRules(limits) } });
}

describe('under squad rules', () => {
  test('a claim is refused if it breaks one, and is invalid at the run if an earlier win made it so', async ({
    server,
  }) => {
    const season = await setUpLimited(server, { mostOverseas: 3, wk: [1] });
    const { commissioner: me, freeAgentIds } = season;
    await expect(season.bid(me, freeAgentIds[0], 1, me.playerIds[3])).rejects.toMatchObject({
      message: 'That would break the squad rules: at least 1 keeper.',
    });
    await season.bid(me, freeAgentIds[0], 9, me.playerIds[2]);
    await season.bid(me, freeAgentIds[1], 5, me.playerIds[4]);
    await server.advance(TO_MIDNIGHT + 1);
    const claims = (await season.claimsOf(me)).results.sort((a, b) => b.bid - a.bid);
    expect(claims).toMatchObject([
      { state: 'won' },
      { state: 'invalid', reason: 'That would break the squad rules: at most 3 from overseas.' },
    ]);
  });

  test('a trade is refused for either team, counting trades already agreed', async ({ server }) => {
    const season = await setUpLimited(server, { mostOverseas: 3 });
    const [a, b, c] = season.managers;
    const homeForOverseas = (from, to, index) => ({ give: [from.playerIds[index]], get: [to.playerIds[0]] });
    await season.agree(a, b, homeForOverseas(a, b, 2));
    const refusal = {
      message: `That would break the squad rules for ${a.teamName}: at most 3 from overseas.`,
    };
    await expect(season.offer(a, c, homeForOverseas(a, c, 3))).rejects.toMatchObject(refusal);
    await expect(season.offer(c, a, { give: [c.playerIds[0]], get: [a.playerIds[3]] })).rejects.toMatchObject(
      refusal,
    );
  });

  test('no default lineup, chosen lineup or newcomer starts too many from overseas', async ({ server }) => {
    const season = await setUpLimited(server, { mostOverseasStarters: 1 });
    const { commissioner: me, freeAgentIds } = season;
    const [first, second, third, fourth] = me.playerIds;
    expect(await startersOf(season, me)).toEqual([first, third, fourth]);
    await expect(start(season, me, [first, second])).rejects.toMatchObject({
      message: 'Only 1 from overseas can start.',
    });
    await makeMoves(server, season, [
      { playerId: third, fromTeamId: me.teamId, toTeamId: null },
      { playerId: freeAgentIds[0], fromTeamId: null, toTeamId: me.teamId },
    ]);
    expect(await startersOf(season, me)).toEqual([first, fourth]);
  });
});

test('a category’s weight multiplies its rank points', async ({ server }) => {
  const rules = { enabledCategories: ['runs', 'wickets'], categoryWeights: { runs: 3 } };
  const season = await setUpMarket(server, { rules });
  await server.advance(DAY + HOUR);
  await playMatch(server, season.tournament.matches[0].id, [batted(season.commissioner.playerIds[0], 50)]);
  expect(await pointsBySlot(season)).toEqual([14.5, 8.5, 8.5, 8.5]);
});

describe('with lineups locked by period', () => {
  const day = (number) => TEST_START + number * DAY;
  const PERIODS = [
    { startAt: day(0.5), endAt: day(3.5) },
    { startAt: day(3.5), endAt: day(20) },
  ];

  async function setUpLocked(server) {
    const rules = { lineupLock: 'period', enabledCategories: ['runs'] };
    const season = await setUpMarket(server, { rules, periods: PERIODS });
    /** Plays the match of that day, in which only this player scores, and says whether that counted for slot 1. */
    async function scores(number, playerId) {
      await server.advance(day(number) + HOUR - server.clock.now());
      const before = await runsOfSlotOne();
      await playMatch(server, season.tournament.matches[number - 1].id, [batted(playerId, 50)]);
      return (await runsOfSlotOne()) > before;
    }
    async function runsOfSlotOne() {
      const { teams } = await loadSeason(server.db, await loadLeague(server.db, season.id));
      const { matches } = await loadResults(server.db, season.tournament.id);
      return sumOf(contributionsOf(teams[0], matches).map(({ totals }) => totals.runs));
    }
    return { season, me: season.commissioner, scores };
  }

  test('a change waits for the next period, even if that period is then moved', async ({ server }) => {
    const { season, me, scores } = await setUpLocked(server);
    const [first, , , fourth, fifth] = me.playerIds;
    await server.advance(18 * HOUR);
    await start(season, me, [first, fourth]);
    expect(await scores(1, fourth)).toBe(true);

    await start(season, me, [fifth]);
    expect((await squadOf(season, me)).lockedLineup).toEqual({
      starterIds: expect.arrayContaining([first, fourth]),
      nextPeriodAt: day(3.5),
    });
    expect([await scores(2, first), await scores(3, fifth)]).toEqual([true, false]);
    const periods = [PERIODS[0], { ...PERIODS[1], startAt: day(4.5) }];
    await editSettings(season, { schedule: { plan: null, periods } });
    await server.advance(DAY);
    await start(season, me, [fifth, fourth]);
    expect([await scores(5, fifth), await scores(6, fourth), await scores(7, first)]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('an incoming player takes the outgoing one’s locked place at once', async ({ server }) => {
    const { season, me, scores } = await setUpLocked(server);
    const [first, second] = me.playerIds;
    const [newcomer] = season.freeAgentIds;
    expect(await scores(1, first)).toBe(true);
    await start(season, me, [second]);
    await makeMoves(server, season, [
      { playerId: first, fromTeamId: me.teamId, toTeamId: null },
      { playerId: newcomer, fromTeamId: null, toTeamId: me.teamId },
    ]);
    expect([await scores(2, newcomer), await scores(3, first), await scores(4, newcomer)]).toEqual([
      true,
      false,
      false,
    ]);
  });
});
