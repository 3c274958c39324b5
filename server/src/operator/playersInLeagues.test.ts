import { listActivity } from '@fcl/core/protocol/activity';
import { getDraftPool, getInstructions, putInstructions } from '@fcl/core/protocol/draftRoom';
import { getMarket } from '@fcl/core/protocol/market';
import { DAY, HOUR } from '@fcl/core/time';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament } from '@fcl/server/testing/tournaments';
import { findPlayer } from '@fcl/server/tournaments/players';
import { runWaiversNow } from '@fcl/server/waivers/runNow';
import { expect, vi } from 'vitest';
import { mergePlayers } from './mergePlayers';
import { editPlayer } from './playerEdits';
import { removePlayer } from './removePlayer';

const remove = async ({ context, db }, { tournamentId }, playerId) =>
  removePlayer(context, await findPlayer(db, tournamentId, playerId));

const moveToTeamD = async ({ context, db }, { tournamentId }, playerId) =>
  editPlayer(context, await findPlayer(db, tournamentId, playerId), { team: 'TD' });

async function leagueWithoutTeamD(server) {
  const tournament = await addTournament(server);
  return setUpMarket(server, { tournament, rules: { excludedRealTeamIds: [tournament.realTeams[3].id] } });
}

test('a player removed after a draft is not on offer when it is reopened', async ({ server }) => {
  const { id: tournamentId, players } = await addTournament(server);
  const draft = await setUpDraft(server, { tournamentId, rules: { rosterSize: 3, starters: 2 } });
  const [passedOver, taken] = players.slice(11);
  await draft.pickBest(11);
  await draft.act(4, { type: 'pick', playerId: taken.id });
  await remove(server, draft.league, passedOver.id);

  await draft.act(1, { type: 'revert' });
  expect(await draft.manager(1).call(getDraftPool, { params: draft.params })).toHaveLength(79);
  await draft.act(1, { type: 'resume' });
  await draft.expire();
  expect(draft.state().picks.at(-1).playerId).toBe(taken.id);
  expect((await readLeague(draft.league)).phase).toBe('season');
});

test('a player whom a league has retained cannot be removed', async ({ server }) => {
  const { id: tournamentId, players } = await addTournament(server);
  const retentions = [{ teamId: 'any', playerId: players[0].id, price: 100, round: null }];
  const league = await setUpLeague(server, { tournamentId, rules: { retentions } });
  await expect(remove(server, league, players[0].id)).rejects.toThrow('a league has retained them');
});

test('a player who is paid for, and waits for a match to end, cannot be removed', async ({ server }) => {
  const league = await setUpMarket(server);
  const [wanted] = league.freeAgentIds;
  await server.advance(DAY + HOUR);
  await league.bid(league.commissioner, wanted, 40);
  await runWaiversNow(server.context);
  await expect(remove(server, league, wanted)).rejects.toThrow('a team has won them on waivers');
});

test('removing a player tells their bidder, and the league without saying who bid', async ({ server }) => {
  const league = await setUpMarket(server);
  const { commissioner, params, freeAgentIds } = league;
  const { name } = await findPlayer(server.db, league.tournamentId, freeAgentIds[0]);
  await league.bid(commissioner, freeAgentIds[0], 40);
  const notify = vi.spyOn(server.context.notifier, 'notify');
  await remove(server, league, freeAgentIds[0]);

  expect(notify.mock.calls).toEqual([[commissioner.id, 'Bid cancelled', expect.stringContaining(name)]]);
  expect((await league.claimsOf(commissioner)).pending).toEqual([]);
  expect((await commissioner.call(listActivity, { params })).items[0].message).toBe(
    `${name} was taken off the tournament's list of players. Any bids for them are cancelled, at no cost.`,
  );
});

test.for([false, true])(
  'a merged player stays with their owner, whichever name is kept',
  async (isOwnedNewer, { server }) => {
    const league = await setUpMarket(server);
    const { commissioner, params, tournamentId } = league;
    const find = (id) => findPlayer(server.db, tournamentId, id);
    const [owned, free] = [await find(commissioner.playerIds[0]), await find(league.freeAgentIds[0])];
    const [older, newer] = (isOwnedNewer ? [free, owned] : [owned, free]).map((one) => ({
      ...one,
      sourceId: null,
    }));
    await league.bid(commissioner, free.id, 40);
    await mergePlayers(server.context, older, newer);

    const { players } = await commissioner.call(getMarket, { params });
    expect(players.filter(({ id }) => id === owned.id || id === free.id)).toMatchObject([
      { id: owned.id, name: newer.name },
    ]);
    await runWaiversNow(server.context);
    expect((await league.claimsOf(commissioner)).results).toMatchObject([{ state: 'invalid' }]);
    const rival = { ...(await find(commissioner.playerIds[1])), sourceId: null };
    await expect(mergePlayers(server.context, await find(owned.id), rival)).rejects.toThrow(
      'both have been signed',
    );
  },
);

test('a merged player keeps his place and limits in every plan, once', async ({ server }) => {
  const { id: tournamentId, players } = await addTournament(server);
  const { managers, draftId } = await setUpLeague(server, { tournamentId, rules: { draftType: 'auction' } });
  const [params, [kept, gone, other]] = [{ draftId }, players.map(({ id }) => id)];
  const limit = (playerId, amount) => ({ playerId, amount });
  const plans = [
    { queue: [gone, other], ceilings: [limit(gone, 70)], matchLimits: [limit(gone, 90)] },
    { queue: [gone, other, kept], ceilings: [limit(gone, 70), limit(kept, 20)], matchLimits: [] },
  ];
  for (const [index, body] of plans.entries()) await managers[index].call(putInstructions, { params, body });
  const find = async (id) => ({ ...(await findPlayer(server.db, tournamentId, id)), sourceId: null });
  await mergePlayers(server.context, await find(kept), await find(gone));

  expect(
    await Promise.all(managers.slice(0, 2).map(({ call }) => call(getInstructions, { params }))),
  ).toMatchObject([
    { queue: [kept, other], ceilings: [limit(kept, 70)], matchLimits: [limit(kept, 90)] },
    { queue: [kept, other], ceilings: [limit(kept, 20)], matchLimits: [] },
  ]);
});

test('an owned player who moves to an excluded franchise can still be dropped or traded', async ({
  server,
}) => {
  const league = await leagueWithoutTeamD(server);
  const [id] = league.commissioner.playerIds;
  await moveToTeamD(server, league, id);
  const { players } = await league.commissioner.call(getMarket, { params: league.params });
  expect(players.find((player) => player.id === id)).toMatchObject({ franchise: 'TD' });
});

test('a bid for a free agent who then moves to an excluded franchise is invalid', async ({ server }) => {
  const league = await leagueWithoutTeamD(server);
  const { commissioner, freeAgentIds } = league;
  await league.bid(commissioner, freeAgentIds[0], 40);
  await league.bid(commissioner, freeAgentIds[1], 5);
  await moveToTeamD(server, league, freeAgentIds[0]);
  await runWaiversNow(server.context);

  expect((await league.claimsOf(commissioner)).results).toMatchObject([
    { state: 'invalid', reason: 'That player is no longer in this league’s pool.' },
    { state: 'won' },
  ]);
  expect((await league.teamOf(commissioner)).faabLeft).toBe(95);
});
