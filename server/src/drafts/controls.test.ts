import { deleteMe } from '@fcl/core/protocol/accounts';
import { getDraftRoom } from '@fcl/core/protocol/draftRoom';
import { handOverLeague } from '@fcl/core/protocol/members';
import { DAY, SECOND } from '@fcl/core/time';
import { changeLeague, loadLeague, updateLeague } from '@fcl/server/leagues/league';
import { movePlayers } from '@fcl/server/rosters/movePlayers';
import { loadOwners } from '@fcl/server/rosters/rosters';
import { setUpDraft, setUpLot } from '@fcl/server/testing/drafts';
import { readActivity } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { joinRoom } from '@fcl/server/testing/sockets';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

async function finishDraft(server) {
  const { id: tournamentId } = await addTournament(server);
  const draft = await setUpDraft(server, { tournamentId, rules: { rosterSize: 3, starters: 2 } });
  await draft.pickBest(12);
  const season = async () => [
    (await loadLeague(server.db, draft.league.id)).phase,
    (await loadOwners(server.db, draft.league.id)).size,
  ];
  return { ...draft, season };
}

test('acceptance check 5: a reverted player is back in the pool, with the same team on the clock', async ({
  server,
}) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(2);
  await draft.act(1, { type: 'pause' });
  await draft.act(1, { type: 'revert' });
  expect(draft.bestAvailable()).toEqual(draft.pool.players[1]);
  expect([draft.state().status, draft.slotOnTurn()]).toEqual(['paused', 2]);
});

test('the draft goes on without its commissioner, whose controls work from a second device', async ({
  server,
}) => {
  const draft = await setUpDraft(server);
  await draft.socket(1).close();
  await draft.expire();
  await draft.pickBest();
  const secondDevice = await joinRoom(server, draft.manager(1), draft.draftId);
  await secondDevice.command({ type: 'pause' });
  expect(secondDevice.state).toMatchObject({ status: 'paused', picks: { length: 2 } });
});

test('a repeated control applies once, and is logged once', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.act(1, { type: 'pause' });
  await Promise.all([1, 2, 3].map(() => draft.act(1, { type: 'addTime', seconds: 30, id: 'more' })));
  expect(draft.state().pause.remainingMs).toBe(90 * SECOND);
  expect((await readActivity(draft.league)).filter((line) => line.includes('added 30 s'))).toHaveLength(1);
});

test('every act of the commissioner goes into Activity', async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rtmCards: 0 } });
  await draft.expire();
  await draft.socket(2).close();
  await draft.socket(1).until(({ presentTeamIds }) => presentTeamIds.length === 3);
  const commands = [
    { type: 'actFor' },
    { type: 'pause' },
    { type: 'voidBid' },
    { type: 'revert' },
    { type: 'setClocks', clocks: { pickSeconds: 45, bidSeconds: 20, rtmSeconds: 8 } },
    { type: 'setAuto', teamId: draft.teamId(2), on: true },
    { type: 'resume' },
  ];
  for (const command of commands) await draft.act(1, command);

  expect((await readActivity(draft.league)).slice(0, 8).reverse()).toEqual([
    'The commissioner started the draft.',
    'The commissioner made the clock’s choice for Night Watchmen, whose manager was disconnected.',
    'The commissioner paused the draft.',
    'The commissioner voided a bid of 1 by Night Watchmen for Player 2.',
    'The commissioner undid pick 1 (Player 1, Cover Drives).',
    'The commissioner set the clocks to 45 s to nominate, 20 s to bid and 8 s to match.',
    'The commissioner switched on auto mode for Night Watchmen, whose manager was disconnected.',
    'The commissioner resumed the draft.',
  ]);
});

test('a change of commissioner takes effect in the room at once', async ({ server }) => {
  const draft = await setUpDraft(server);
  await expect(draft.act(2, { type: 'pause' })).rejects.toMatchObject({ code: 'commissionerOnly' });
  const told = draft.socket(2).next('roomChanged');
  await draft
    .manager(1)
    .call(handOverLeague, { params: draft.league.params, body: { teamId: draft.teamId(2) } });

  await expect(draft.act(1, { type: 'pause' })).rejects.toMatchObject({ code: 'commissionerOnly' });
  await draft.act(2, { type: 'pause' });
  await told;
  expect(await draft.manager(2).call(getDraftRoom, { params: draft.params })).toMatchObject({
    canControl: true,
  });
});

test('a former commissioner is refused even before the room has heard of the change', async ({ server }) => {
  const draft = await setUpDraft(server);
  await updateLeague(server.db, draft.league.id, { commissionerId: draft.manager(2).id });
  await expect(draft.act(1, { type: 'pause' })).rejects.toMatchObject({ code: 'commissionerOnly' });
});

test("a deleted account's team drafts by itself", async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.manager(2).call(deleteMe);
  await draft.socket(2).closed;
  await draft.socket(1).until(({ state }) => state.teams[1].isBot);
  await draft.pickBest();
  await draft.waitOut(3 * SECOND);
  expect(draft.state().picks[1]).toMatchObject({ teamId: draft.teamId(2) });
});

test('reverting the last pick of a finished draft empties the rosters until it ends again', async ({
  server,
}) => {
  const draft = await finishDraft(server);
  expect(await draft.season()).toEqual(['season', 12]);
  await draft.act(1, { type: 'revert' });
  expect(await draft.season()).toEqual(['drafting', 0]);
  expect((await readActivity(draft.league))[0]).toContain('Lineups will start afresh');
  await draft.act(1, { type: 'resume' });
  await draft.pickBest();
  expect(await draft.season()).toEqual(['season', 12]);
});

test('a reset returns the league to its set-up, ready to start again', async ({ server }) => {
  const draft = await finishDraft(server);
  await draft.act(1, { type: 'reset' });
  expect(await draft.season()).toEqual(['setup', 0]);
  await draft.start();
  expect(draft.state()).toMatchObject({ status: 'live', picks: [] });
});

test.for(['revert', 'reset'])('%s is refused once a counted match has started', async (type, { server }) => {
  const draft = await finishDraft(server);
  await server.advance(DAY);
  await expect(draft.act(1, { type })).rejects.toThrow('a match that counts has started');
  expect([draft.state().status, await draft.season()]).toEqual(['done', ['season', 12]]);
  const { reopenRefusal } = await draft.manager(1).call(getDraftRoom, { params: draft.params });
  expect(reopenRefusal).toMatchObject({ code: 'draftIsFinal' });
});

test('a revert is refused once a roster has changed', async ({ server }) => {
  const draft = await finishDraft(server);
  const [{ playerId, teamId }] = draft.state().picks;
  await changeLeague(server.context, draft.league.id, (tx, league) =>
    movePlayers(tx, league, [{ playerId, fromTeamId: teamId, toTeamId: null }], server.clock.now() + 1),
  );
  await expect(draft.act(1, { type: 'revert' })).rejects.toThrow('a roster has changed');
  await draft.reconnect(2);
  expect(draft.socket(2).state.status).toBe('done');
});
