import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { askAbout, matchNames } from '@fcl/core/draft/pasted/matchNames';
import { readSales } from '@fcl/core/draft/pasted/readSales';
import { finishDraft, recordPicks } from '@fcl/core/protocol/draftNight';
import { getDraftResults } from '@fcl/core/protocol/draftResults';
import {
  getDraftPool,
  getDraftRoom,
  getDraftState,
  getInstructions,
  putInstructions,
  startDraft,
} from '@fcl/core/protocol/draftRoom';
import { joinLeague } from '@fcl/core/protocol/leagues';
import { addSeat, makeSeatCode, removeTeam, setCare } from '@fcl/core/protocol/members';
import { placeClaim } from '@fcl/core/protocol/waivers';
import { DAY, HOUR } from '@fcl/core/time';
import { selectWaitingWins } from '@fcl/server/market/claims';
import { addPlayer } from '@fcl/server/operator/playerEdits';
import { setUpDraft, setUpLobby, setUpLot } from '@fcl/server/testing/drafts';
import { readActivity, readLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { joinRoom } from '@fcl/server/testing/sockets';
import { addTournament } from '@fcl/server/testing/tournaments';
import { runWaiversNow } from '@fcl/server/waivers/runNow';
import { expect, vi } from 'vitest';

const RULES = { draftType: 'auction', rosterSize: 4, starters: 3 };
const readState = async ({ league, params }) =>
  (await league.commissioner.call(getDraftState, { params })).state;
const spots = (server, table) => server.db.selectFrom(table).selectAll().orderBy('id').execute();

async function finish(draft) {
  await draft.act(1, { type: 'pause' });
  await draft.manager(1).call(finishDraft, { params: draft.params, body: { turn: draft.state().turn } });
  await draft.socket(1).until(({ state }) => state.status === 'done');
  return draft;
}

const finished = async (server, rules = RULES, options = {}) =>
  finish(await setUpDraft(server, { rules, ...options }));

test("a friend replaces a manager mid-lot, and the manager's limit neither bids nor reaches them", async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const { params, league, player } = draft;
  const seat = { ...league.params, teamId: draft.teamId(2) };
  await draft.act(1, { type: 'pause' });
  const ceilings = [{ playerId: player.id, amount: 777 }];
  await draft.manager(2).call(putInstructions, { params, body: { queue: [], ceilings, matchLimits: [] } });
  await league.commissioner.call(removeTeam, { params: seat });
  await draft.socket(2).closed;

  const friend = await server.addUser();
  const { code } = await league.commissioner.call(makeSeatCode, { params: seat });
  await friend.call(joinLeague, { body: { code, teamName: 'Late Cuts' } });
  const socket = await joinRoom(server, friend, draft.draftId);
  await draft.act(1, { type: 'resume' });
  await server.advance(5000);
  expect((await readState(draft)).lot.highBid.amount).toBe(50);
  await socket.command({ type: 'bid', amount: 60 });
  expect(socket.state.lot.highBid).toEqual({ teamId: seat.teamId, amount: 60 });
  expect(socket.state.teams[1].isBot).toBe(false);
  expect((await friend.call(getInstructions, { params })).ceilings).toEqual([]);
});

test('a friend who takes a seat in the lobby does not inherit its auto mode', async ({ server }) => {
  const draft = await setUpLobby(server, { managers: 3 });
  const { commissioner, params } = draft.league;
  const { teamId } = await commissioner.call(addSeat, { params, body: { teamName: 'Nana XI' } });
  await draft.act(1, { type: 'setAuto', teamId, on: true });
  const { code } = await commissioner.call(makeSeatCode, { params: { ...params, teamId } });
  await (await server.addUser()).call(joinLeague, { body: { code, teamName: 'Nana XI' } });
  await draft.start();
  expect(draft.state().autoTeamIds).toEqual([]);
});

test('a manager replaced while nobody is in the room does not hand on their auto mode', async ({
  server,
}) => {
  const draft = await setUpDraft(server);
  const { commissioner, params } = draft.league;
  const seat = { ...params, teamId: draft.teamId(2) };
  await draft.act(2, { type: 'setAuto', teamId: seat.teamId, on: true });
  await draft.act(1, { type: 'pause' });
  await Promise.all(draft.sockets.map((socket) => socket.close()));
  await vi.waitFor(() => {
    server.app.rooms.releaseIdle();
    expect(server.app.rooms.count).toBe(0);
  }, 20_000);

  await commissioner.call(removeTeam, { params: seat });
  const { code } = await commissioner.call(makeSeatCode, { params: seat });
  await (await server.addUser()).call(joinLeague, { body: { code, teamName: 'Late Cuts' } });
  expect((await readState(draft)).autoTeamIds).toEqual([]);
});

test('a manager replaced after the draft does not hand on their auto mode, should it be reopened', async ({
  server,
}) => {
  const draft = await setUpDraft(server, { rules: RULES });
  const { commissioner, params } = draft.league;
  const seat = { ...params, teamId: draft.teamId(2) };
  await draft.act(2, { type: 'setAuto', teamId: seat.teamId, on: true });
  await finish(draft);

  await commissioner.call(removeTeam, { params: seat });
  await draft.socket(2).closed;
  const { code } = await commissioner.call(makeSeatCode, { params: seat });
  await (await server.addUser()).call(joinLeague, { body: { code, teamName: 'Late Cuts' } });
  await draft.act(1, { type: 'revert' });
  expect(await readState(draft)).toMatchObject({ status: 'paused', autoTeamIds: [] });
});

test('playing for a team in care is marked for everyone, and shows none of its instructions', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const teamId = draft.teamId(2);
  const queue = [[...draft.pool.byId.keys()].at(-1)];
  await draft
    .manager(2)
    .call(putInstructions, { params: draft.params, body: { queue, ceilings: [], matchLimits: [] } });
  await draft.manager(2).call(setCare, { params: { ...draft.league.params, teamId }, body: { on: true } });
  await draft.socket(1).until(({ state }) => state.teams[1].isInCare);
  await draft.act(1, {
    type: 'playFor',
    teamId,
    play: { type: 'bid', turn: draft.state().turn, amount: 60 },
  });
  expect(draft.socket(4).messages.findLast(({ type }) => type === 'bid')).toMatchObject({
    teamId,
    playedFor: teamId,
  });
  const seen = [
    draft.socket(1).messages,
    await draft.manager(1).call(getInstructions, { params: draft.params }),
  ];
  expect(JSON.stringify(seen)).not.toContain(queue[0]);
});

test("one league's recap, pasted into a called draft of another, gives the same picks and rosters", async ({
  server,
}) => {
  const original = await finished(server);
  const { csv } = await original.manager(2).call(getDraftResults, { params: original.params });
  const draft = await setUpLobby(server, { rules: RULES });
  const { params, league, pool } = draft;
  await league.commissioner.call(startDraft, { params, body: { emptySeats: 'shrink', isCalled: true } });
  const room = await league.commissioner.call(getDraftRoom, { params });
  const { sales, questions } = matchNames(askAbout(readSales(csv, true).sales, { ...room, pool }), {});
  const { turn } = await readState(draft);
  const paste = (all) => league.commissioner.call(recordPicks, { params, body: { turn, sales: all } });

  await expect(paste([...sales.slice(0, 5), sales[0]])).rejects.toMatchObject({
    message: expect.stringMatching(/^Row 6: /),
  });
  expect([questions, (await readState(draft)).picks]).toEqual([[], []]);
  await paste(sales);
  const terms = ({ picks }) => picks.map(({ playerId, price }) => [playerId, price]);
  expect(terms(await readState(draft))).toEqual(terms(original.state()));
  expect((await readLeague(league)).phase).toBe('season');
  expect(await readActivity(league)).toContain('The commissioner recorded 16 picks made elsewhere.');
});

test("correcting a finished draft changes that team's roster, and no other's roster or lineup", async ({
  server,
}) => {
  const draft = await finished(server);
  const [was] = draft.state().picks;
  const incoming = draft.bestAvailable();
  const others = async () =>
    [...(await spots(server, 'rosterSpots')), ...(await spots(server, 'lineupSpots'))].filter(
      ({ teamId }) => teamId !== was.teamId,
    );
  const before = await others();
  await server.advance(1000);
  await draft.act(1, { type: 'correct', pickNo: 1, sale: { ...was, playerId: incoming.id } });

  const owned = (await spots(server, 'rosterSpots')).map(({ playerId }) => playerId);
  expect([owned.includes(incoming.id), owned.includes(was.playerId), owned.length]).toEqual([
    true,
    false,
    16,
  ]);
  expect(await others()).toEqual(before);
  expect((await readActivity(draft.league))[0]).toMatch(
    `The commissioner corrected pick 1: ${incoming.name} to `,
  );
});

test('a correction cannot take or release a player whose waiver move waits for a match to end', async ({
  server,
}) => {
  const { id: tournamentId } = await addTournament(server);
  await server.advance(DAY + HOUR);
  const draft = await finished(server, RULES, { tournamentId });
  const { picks } = draft.state();
  const [wanted, other] = availablePlayers(draft.state(), draft.pool);
  const index = picks.findIndex(({ teamId }) => teamId === draft.teamId(1));
  const terms = { addPlayerId: wanted.id, dropPlayerId: picks[index].playerId, bid: 5 };
  await draft.manager(1).call(placeClaim, { body: { leagueId: draft.league.id, ...terms } });
  await runWaiversNow(server.context);
  expect(await selectWaitingWins(server.db).execute()).toHaveLength(1);

  for (const [at, playerId] of [
    [index, other.id],
    [(index + 1) % picks.length, wanted.id],
  ])
    await expect(
      draft.act(1, { type: 'correct', pickNo: at + 1, sale: { ...picks[at], playerId, viaRtm: false } }),
    ).rejects.toMatchObject({ code: 'playerCommitted' });
});

test('a correction has the same cut-off as a revert', async ({ server }) => {
  const draft = await finished(server);
  await server.advance((await readLeague(draft.league)).firstCountedMatchAt - server.clock.now());
  const sale = { ...draft.state().picks[0], playerId: draft.bestAvailable().id };
  await expect(draft.act(1, { type: 'correct', pickNo: 1, sale })).rejects.toMatchObject({
    code: 'draftIsFinal',
  });
});

test('a player added during a lot joins the bottom of the pool once it is sold, and is announced once', async ({
  server,
}) => {
  const draft = await setUpLot(server, { rules: { rtmCards: 0 } });
  const readPool = () => draft.manager(2).call(getDraftPool, { params: draft.params });
  const { realTeams } = await draft.manager(2).call(getDraftRoom, { params: draft.params });
  await addPlayer(server.context, draft.league.tournament.id, {
    name: 'Late Comer',
    team: realTeams[0].name,
    rank: 1,
  });
  await readState(draft);
  expect(await readPool()).toHaveLength(draft.pool.players.length);

  await draft.expire();
  await draft.socket(2).until(({ messages }) => messages.some(({ type }) => type === 'playersAdded'));
  const late = (await readPool()).at(-1);
  expect(late).toMatchObject({ name: 'Late Comer', rank: draft.pool.players.length + 1 });
  await draft.act(2, { type: 'nominate', playerId: late.id, amount: 1 });
  expect(draft.socket(2).messages.filter(({ type }) => type === 'playersAdded')).toMatchObject([
    { players: [{ name: 'Late Comer' }] },
  ]);
});
