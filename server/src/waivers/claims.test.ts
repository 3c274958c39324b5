import { listActivity } from '@fcl/core/protocol/activity';
import { cancelClaim } from '@fcl/core/protocol/waivers';
import { DAY } from '@fcl/core/time';
import { loadLeague } from '@fcl/server/leagues/league';
import { removePlayer } from '@fcl/server/operator/removePlayer';
import { setUpMarket } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

test('bidding again for the same add and drop changes the bid', async ({ server }) => {
  const {
    managers: [me],
    freeAgentIds: [first, second],
    bid,
    claimsOf,
  } = await setUpMarket(server);
  await bid(me, first, 5);
  await bid(me, second, 7);
  await bid(me, first, 9);
  expect((await claimsOf(me)).pending).toMatchObject([
    { addPlayerId: first, bid: 9 },
    { addPlayerId: second, bid: 7 },
  ]);
});

test('a bad bid is refused at its field', async ({ server }) => {
  const {
    managers: [me, rival],
    freeAgentIds: [player],
    bid,
  } = await setUpMarket(server);
  await expect(bid(me, player, 101)).rejects.toMatchObject({
    status: 400,
    fields: { bid: 'A bid must be from 0 to 100, the budget left.' },
  });
  await expect(bid(me, rival.playerIds[0], 1)).rejects.toMatchObject({ code: 'notFreeAgent' });
  await expect(bid(me, player, 1, null)).rejects.toMatchObject({ code: 'rosterFull' });
});

test('a player of an excluded franchise or another tournament cannot be claimed', async ({ server }) => {
  const [tournament, other] = [await addTournament(server), await addTournament(server)];
  const excluded = tournament.players[0];
  const rules = { excludedRealTeamIds: [excluded.realTeamId] };
  const { commissioner, bid } = await setUpMarket(server, { tournament, rules });
  await expect(bid(commissioner, excluded.id, 1)).rejects.toMatchObject({ status: 404 });
  await expect(bid(commissioner, other.players[0].id, 1)).rejects.toMatchObject({ status: 404 });
});

test('a claim goes with a player whom the operator removes', async ({ server }) => {
  const { commissioner, tournamentId, freeAgentIds, bid, claimsOf } = await setUpMarket(server);
  await bid(commissioner, freeAgentIds[0], 1);
  await removePlayer(server.context, { id: freeAgentIds[0], tournamentId });
  await server.advance(DAY / 2);
  expect(await claimsOf(commissioner)).toEqual({ pending: [], results: [] });
});

test('only its bidder can cancel a claim, and only before the run', async ({ server }) => {
  const {
    managers: [commissioner, me],
    freeAgentIds,
    bid,
    claimsOf,
  } = await setUpMarket(server);
  const cancelled = await bid(me, freeAgentIds[0], 9);
  const kept = await bid(me, freeAgentIds[1], 5);
  await expect(commissioner.call(cancelClaim, { params: cancelled })).rejects.toMatchObject({ status: 404 });
  await me.call(cancelClaim, { params: cancelled });
  await server.advance(DAY / 2);
  expect((await claimsOf(me)).results.map(({ state }) => state)).toEqual(['won', 'cancelled']);
  await expect(me.call(cancelClaim, { params: kept })).rejects.toMatchObject({ code: 'claimDecided' });
});

test('no page, signal or version shows anyone else that a claim was placed or cancelled', async ({
  server,
}) => {
  const league = await setUpMarket(server);
  const {
    leagueId,
    draftId,
    tournamentId,
    managers: [commissioner, me, rival],
    freeAgentIds: [playerId],
  } = league;
  const ids = {
    leagueId,
    draftId,
    tournamentId,
    playerId,
    teamId: me.teamId,
    matchId: league.tournament.matches[0].id,
    periodId: league.periods[0].id,
  };
  const paths = Object.entries(server.app.swagger().paths)
    .filter(([, operations]) => operations.get)
    .map(([path]) => path.replace(/{(\w+)}/g, (_, name) => ids[name]));
  const signals = [];
  server.context.bus.subscribe('leagueChanged', (signal) => signals.push(signal));

  async function allThatOthersSee() {
    const pages = [];
    for (const { token } of [commissioner, rival])
      for (const url of paths)
        pages.push((await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } })).body);
    return { pages, signals: [...signals], league: await loadLeague(server.db, leagueId) };
  }

  const before = await allThatOthersSee();
  expect(paths).toContain(listActivity.path.replace(':leagueId', leagueId));
  const claim = await league.bid(me, playerId, 37);
  expect(await allThatOthersSee()).toEqual(before);
  await me.call(cancelClaim, { params: claim });
  expect(await allThatOthersSee()).toEqual(before);
  await server.advance(DAY / 2);
  expect(signals).toEqual([]);
});
