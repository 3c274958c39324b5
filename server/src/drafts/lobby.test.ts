import { getDraftPool, getDraftRoom, getDraftState, startDraft } from '@fcl/core/protocol/draftRoom';
import { deleteLeague, joinLeague } from '@fcl/core/protocol/leagues';
import { HOUR, SECOND } from '@fcl/core/time';
import { loadLeague } from '@fcl/server/leagues/league';
import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { eventually } from '@fcl/server/testing/eventually';
import { test } from '@fcl/server/testing/serverTest';
import { joinRoom, openSocket } from '@fcl/server/testing/sockets';
import { addTournament } from '@fcl/server/testing/tournaments';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { expect } from 'vitest';

test('the lobby shows who is here, counting a manager until their last device leaves', async ({ server }) => {
  const lobby = await setUpLobby(server);
  const secondDevice = await joinRoom(server, lobby.manager(2), lobby.draftId);
  await lobby.socket(2).close();
  expect((await secondDevice.join(lobby.draftId)).presentTeamIds).toHaveLength(4);

  secondDevice.send({ type: 'leave', draftId: lobby.draftId });
  await eventually(() => lobby.socket(1).presentTeamIds.sort()).toEqual([1, 3, 4].map(lobby.teamId).sort());
});

test('the lobby follows the league as a manager joins it', async ({ server }) => {
  const lobby = await setUpLobby(server, { rules: { teamCount: 6 } });
  const guest = await server.addUser('Meera');
  await guest.call(joinLeague, { body: { code: lobby.league.inviteCode, teamName: 'Late Cuts' } });
  await lobby.socket(3).until((socket) => socket.received('roomChanged').length > 0);

  expect(lobby.socket(3).state.teams).toHaveLength(5);
  const room = await guest.call(getDraftRoom, { params: lobby.params });
  expect(room).toMatchObject({ teamCount: 6, canControl: false, commissionerTeamId: lobby.teamId(1) });
  expect(room.teams[4]).toEqual({ id: room.myTeamId, name: 'Late Cuts', managerName: 'Meera', isBot: false });
});

test('only the commissioner starts the draft, and only once', async ({ server }) => {
  const lobby = await setUpLobby(server);
  const start = (slot) =>
    lobby.manager(slot).call(startDraft, { params: lobby.params, body: { emptySeats: 'shrink' } });
  await expect(start(2)).rejects.toMatchObject({ status: 403 });
  const starts = await Promise.allSettled([start(1), start(1)]);
  expect(starts.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 409 } }]);
  expect(await lobby.manager(2).call(getDraftState, { params: lobby.params })).toMatchObject({
    seq: 1,
    state: { status: 'live' },
  });
});

test('starting with empty seats can shrink the league', async ({ server }) => {
  const lobby = await setUpLobby(server, { rules: { teamCount: 6 } });
  await lobby.start('shrink');
  expect(lobby.state().teams).toHaveLength(4);
  expect(await loadLeague(server.db, lobby.league.id)).toMatchObject({
    phase: 'drafting',
    rules: { teamCount: 4 },
  });
});

test('bots in the empty seats and a manager in auto mode finish a draft by themselves', async ({
  server,
}) => {
  const lobby = await setUpLobby(server, { managers: 1, rules: { rosterSize: 3, starters: 2 } });
  await lobby.act(1, { type: 'setAuto', teamId: lobby.teamId(1), on: true });
  await lobby.start('bots');
  for (let pick = 1; pick <= 12; pick++) await lobby.waitOut(3 * SECOND);
  expect(lobby.state()).toMatchObject({ status: 'done', picks: { length: 12 } });
});

test('the ranking follows the tournament in the lobby, and is frozen at the start', async ({ server }) => {
  const { id: tournamentId, players } = await addTournament(server);
  const [started, waiting] = [
    await setUpDraft(server, { tournamentId }),
    await setUpLobby(server, { tournamentId }),
  ];
  const told = waiting.socket(1).next('roomChanged');
  await changeTournament(server.context, tournamentId, (tx) =>
    tx.updateTable('players').set({ operatorRank: 999 }).where('id', '=', players[0].id).execute(),
  );
  await told;
  const best = async (draft) => (await draft.manager(1).call(getDraftPool, { params: draft.params }))[0].name;
  expect([await best(started), await best(waiting)]).toEqual(['Player 1', 'Player 2']);
});

test('drafts on the same ranking share it, and a ranking that none uses is dropped', async ({ server }) => {
  const drafts = [await setUpDraft(server), await setUpDraft(server)];
  const pools = await Promise.all(
    drafts.map((draft) =>
      server.app.rooms.visit(draft.draftId, draft.manager(1).id, (room) => room.facts.pool),
    ),
  );
  const storedPools = () => server.db.selectFrom('draftPools').select('id').execute();
  expect(pools[0]).toBe(pools[1]);
  expect(await storedPools()).toHaveLength(1);

  for (const { league } of drafts) await league.commissioner.call(deleteLeague, { params: league.params });
  await server.advance(HOUR);
  await setUpDraft(server, { rules: { enabledCategories: ['runs'] } });
  expect(await storedPools()).toHaveLength(1);
});

test('a deleted league puts everyone out of its room', async ({ server }) => {
  const draft = await setUpDraft(server);
  const told = draft.socket(2).next('refused');
  await draft.manager(1).call(deleteLeague, { params: draft.league.params });
  expect(await told).toMatchObject({ draftId: draft.draftId, code: 'notFound' });
});

test('to an outsider the room does not exist', async ({ server }) => {
  const draft = await setUpDraft(server);
  const outsider = await openSocket(server, await server.addUser());
  await expect(outsider.join(draft.draftId)).rejects.toMatchObject({
    code: 'notFound',
    draftId: draft.draftId,
  });
  await expect(outsider.command({ type: 'pause', draftId: draft.draftId })).rejects.toMatchObject({
    code: 'notJoined',
  });
  await draft.pickBest();
  await outsider.ping();
  expect(outsider.messages.map(({ type }) => type)).toEqual(['refused', 'refused', 'pong']);
});

test('idle and finished rooms leave memory, and come back as they were', async ({ server }) => {
  const rules = { rosterSize: 3, starters: 2 };
  const [lobby, paused, finished, running] = [
    await setUpLobby(server),
    await setUpDraft(server),
    await setUpDraft(server, { rules }),
    await setUpDraft(server),
  ];
  await paused.act(1, { type: 'pause' });
  await finished.pickBest(12);
  const states = [lobby, paused, finished].map((draft) => draft.state());
  await Promise.all(
    [lobby, paused, finished, running].flatMap(({ sockets }) => sockets.map((socket) => socket.close())),
  );

  await eventually(() => server.advance(0).then(() => server.app.rooms.count)).toBe(1);
  for (const draft of [lobby, paused, finished]) await draft.reconnect(1);
  expect([lobby, paused, finished].map((draft) => draft.state())).toEqual(states);
});
