import {
  getDraftPool,
  getDraftRoom,
  getDraftState,
  getInstructions,
  putInstructions,
} from '@fcl/core/protocol/draftRoom';
import { getLeague, listLeagues } from '@fcl/core/protocol/leagues';
import {
  copyInstructionsBack,
  discardMock,
  keepMock,
  listMocks,
  skipMock,
  startMock,
  startRehearsal,
} from '@fcl/core/protocol/mocks';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { readActivity, setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { joinRoom } from '@fcl/server/testing/sockets';
import { addTournament } from '@fcl/server/testing/tournaments';
import { describe, expect } from 'vitest';

/** A pool of 40 makes mocks of ten teams of three. */
async function practicer(server, playersPerTeam = 10) {
  const tournament = await addTournament(server, { teams: 4, playersPerTeam });
  const user = await server.addUser();
  const defaults = { tournamentId: tournament.id, draftType: 'snake', slot: 1, loyalRealTeamId: null };
  return { user, tournament, start: (form = {}) => user.call(startMock, { body: { ...defaults, ...form } }) };
}

const stateOf = async (user, params) => (await user.call(getDraftState, { params })).state;
const finish = (user, params) => user.call(skipMock, { params, body: { to: 'end' } });

describe('a mock', () => {
  test('starts at once against nine bots, with my slot and loyalty and no league', async ({ server }) => {
    const { user, tournament, start } = await practicer(server);
    const loyalRealTeamId = tournament.realTeams[2].id;
    const params = await start({ draftType: 'auction', slot: 7, loyalRealTeamId });
    const { status, teams } = await stateOf(user, params);
    const { myTeamId } = await user.call(getDraftRoom, { params });
    expect(status).toBe('live');
    expect(teams[6]).toMatchObject({ id: myTeamId, isBot: false, loyalRealTeamId, rtmLeft: 2 });
    expect(teams.filter(({ isBot }) => isBot)).toHaveLength(9);
    expect(await user.call(listLeagues)).toEqual([]);
  });

  test('is refused on too small a pool, or with a franchise from elsewhere', async ({ server }) => {
    const { start } = await practicer(server, 7);
    await expect(start({ loyalRealTeamId: 'elsewhere' })).rejects.toMatchObject({
      fields: {
        tournamentId: '10 teams of 3 need 30 players, but the pool has 28.',
        loyalRealTeamId: 'Choose a franchise from this tournament.',
      },
    });
  });

  test('has bots that pick by themselves, skips to my turn, and waits while I am away', async ({
    server,
  }) => {
    const { user, start } = await practicer(server);
    const params = await start({ slot: 6 });
    const socket = await joinRoom(server, user, params.draftId);
    server.clock.advance(1500);
    await socket.until(({ state }) => state.picks.length === 1);
    await user.call(skipMock, { params, body: { to: 'myTurn' } });
    await socket.until(({ state }) => state.picks.length === 5);
    await socket.close();
    server.clock.advance(6000);
    await expect.poll(async () => (await stateOf(user, params)).status, { timeout: 20_000 }).toBe('paused');
    expect(await user.call(listMocks)).toMatchObject([{ ...params, picksMade: 5, picksLeft: 25 }]);
  });

  test.for(['snake', 'auction'])(
    'of type %s finishes on request, and is kept or discarded',
    async (draftType, { server }) => {
      const { user, start } = await practicer(server);
      const params = await start({ draftType, slot: null });
      const socket = await joinRoom(server, user, params.draftId);
      await finish(user, params);
      await socket.until(({ state }) => state.status === 'done');
      expect(socket.state).toEqual(await stateOf(user, params));
      await user.call(keepMock, { params });
      expect(await user.call(listMocks)).toMatchObject([
        { draftType, picksMade: 30, picksLeft: 0, isKept: true },
      ]);
      await user.call(discardMock, { params });
      expect(await user.call(listMocks)).toEqual([]);
      expect(await server.db.selectFrom('draftLog').select('seq').execute()).toEqual([]);
    },
  );

  test('finishes even though its bots keep moving meanwhile', async ({ server }) => {
    const { user, start } = await practicer(server);
    const params = await start({ draftType: 'auction', slot: 10 });
    const ticking = setInterval(() => server.clock.advance(500), 1);
    await finish(user, params).finally(() => clearInterval(ticking));
    const { picks } = await stateOf(user, params);
    expect(new Set(picks.map(({ playerId }) => playerId)).size).toBe(30);
  });

  test("is its owner's alone, and a league's draft cannot be treated as one", async ({ server }) => {
    const { start } = await practicer(server);
    const { commissioner, draftId } = await setUpLeague(server);
    for (const params of [await start(), { draftId }]) {
      await expect(finish(commissioner, params)).rejects.toMatchObject({ status: 404 });
      for (const endpoint of [keepMock, discardMock, copyInstructionsBack]) {
        await expect(commissioner.call(endpoint, { params })).rejects.toMatchObject({ status: 404 });
      }
    }
  });

  test('past the limit replaces only a finished mock that was not kept', async ({ server }) => {
    const { user, start } = await practicer(server);
    const attempts = await Promise.allSettled(Array.from({ length: 12 }, () => start()));
    expect(attempts.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['tooManyMocks', 'tooManyMocks']);
    const [kept, spare] = attempts.flatMap(({ value }) => value ?? []);
    for (const params of [kept, spare]) await finish(user, params);
    await user.call(keepMock, { params: kept });
    await start();
    const draftIds = (await user.call(listMocks)).map(({ draftId }) => draftId);
    expect([draftIds.length, draftIds.includes(kept.draftId), draftIds.includes(spare.draftId)]).toEqual([
      10,
      true,
      false,
    ]);
    await expect(start()).rejects.toMatchObject({ code: 'tooManyMocks' });
  });
});

describe('a rehearsal', () => {
  async function rehearsal(server) {
    const { id: tournamentId, realTeams } = await addTournament(server, { teams: 4, playersPerTeam: 10 });
    const league = await setUpLeague(server, {
      tournamentId,
      managers: 3,
      loyalties: [realTeams[1].id, realTeams[2].id],
      rules: {
        teamCount: 5,
        draftType: 'auction',
        rosterSize: 4,
        starters: 3,
        rtmStyle: 'finalRaise',
        excludedRealTeamIds: [realTeams[0].id],
      },
    });
    const [me, real] = [league.managers[1], { draftId: league.draftId }];
    const pool = await me.call(getDraftPool, { params: real });
    const plan = { queue: [pool[5].id], ceilings: [{ playerId: pool[0].id, amount: 300 }], matchLimits: [] };
    await me.call(putInstructions, { params: real, body: plan });
    return { league, me, real, pool, plan, mock: await me.call(startRehearsal, { params: league.params }) };
  }

  test("uses the league's rules, pool, order and loyalties, and leaves the league untouched", async ({
    server,
  }) => {
    const { league, me, real, pool, mock } = await rehearsal(server);
    const leagueAsItStands = () =>
      Promise.all([me.call(getLeague, league), readActivity(league), stateOf(me, real)]);
    const before = await leagueAsItStands();
    await finish(me, mock);
    const { rules, teams } = await stateOf(me, mock);
    expect(rules).toMatchObject({ draftType: 'auction', rosterSize: 4, rtmStyle: 'finalRaise' });
    expect(teams.map(({ isBot }) => isBot)).toEqual([true, false, true, true, true]);
    expect(teams.slice(0, 3)).toMatchObject(league.teams.map(({ loyalRealTeamId }) => ({ loyalRealTeamId })));
    expect(await me.call(getDraftPool, { params: mock })).toEqual(pool);
    expect(await leagueAsItStands()).toEqual(before);
  });

  test("starts with a copy of my instructions and nobody else's, which go back only when I ask", async ({
    server,
  }) => {
    const { league, me, real, pool, plan, mock } = await rehearsal(server);
    expect(await me.call(getInstructions, { params: mock })).toEqual(plan);
    const rivals = await league.commissioner.call(startRehearsal, league);
    const stored = await server.db
      .selectFrom('draftInstructions')
      .selectAll()
      .where('draftId', '=', rivals.draftId)
      .execute();
    expect(JSON.stringify(stored)).not.toContain(pool[0].id);

    const better = { ...plan, queue: [pool[9].id] };
    await me.call(putInstructions, { params: mock, body: better });
    expect(await me.call(getInstructions, { params: real })).toEqual(plan);
    await me.call(copyInstructionsBack, { params: mock });
    expect(await me.call(getInstructions, { params: real })).toEqual(better);
  });

  test('cannot be copied back once the real draft is over', async ({ server }) => {
    const draft = await setUpDraft(server, { rules: { rosterSize: 3, starters: 2 } });
    const params = await draft.manager(2).call(startRehearsal, { params: { leagueId: draft.league.id } });
    await draft.pickBest(12);
    await expect(draft.manager(2).call(copyInstructionsBack, { params })).rejects.toMatchObject({
      code: 'draftDone',
    });
  });
});
