import { finishDraft, recordPicks } from '@fcl/core/protocol/draftNight';
import { getDraftRoom } from '@fcl/core/protocol/draftRoom';
import { joinLeague } from '@fcl/core/protocol/leagues';
import { makeSeatCode, removeTeam, setCare } from '@fcl/core/protocol/members';
import { addPlayer } from '@fcl/server/operator/playerEdits';
import { loadOwners } from '@fcl/server/rosters/rosters';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { setUpDraft, setUpLot } from '@fcl/server/testing/drafts';
import { readActivity } from '@fcl/server/testing/leagues';
import { joinRoom } from '@fcl/server/testing/sockets';
import { describe, expect } from 'vitest';

const untilAll = (sockets, holds) => Promise.all(sockets.map((socket) => socket.until(holds)));

describe('draft night on two processes', ON_POSTGRES, () => {
  test('a finish, a rewind, a paste and a correction reach everyone, and leave one set of rosters', async ({
    startServer,
  }) => {
    const processes = [await startServer(), await startServer()];
    const rules = { draftType: 'auction', rosterSize: 15, starters: 11 };
    const draft = await setUpDraft(processes[0], { processes, rules });
    const { params, sockets } = draft;
    const allDone = () => untilAll(sockets, ({ state }) => state.status === 'done');
    await draft.act(1, { type: 'pause' });
    await draft.manager(1).call(finishDraft, { params, body: { turn: draft.state().turn } });
    await allDone();

    const sales = draft.state().picks;
    await draft.reconnect(1, processes[1]);
    await draft.act(1, { type: 'revert', pickNo: 1 });
    await draft.act(1, { type: 'call' });
    await draft.manager(1).call(recordPicks, { params, body: { turn: draft.state().turn, sales } });
    await allDone();
    const sale = { ...sales[0], playerId: draft.bestAvailable().id };
    await draft.act(1, { type: 'correct', pickNo: 1, sale });

    for (const { state } of sockets) expect(state).toEqual(draft.state());
    expect(await loadOwners(processes[0].db, draft.league.id)).toEqual(
      new Map([sale, ...sales.slice(1)].map(({ playerId, teamId }) => [playerId, teamId])),
    );
  });

  test('a late player joins once, and can be picked through either', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpDraft(processes[0], { processes });
    const { realTeams, tournamentId } = await draft.manager(1).call(getDraftRoom, { params: draft.params });
    for (const slot of [1, 2]) {
      await addPlayer(processes[0].context, tournamentId, {
        name: `Late ${'AB'[slot - 1]}`,
        team: realTeams[0].name,
      });
      await untilAll(draft.sockets, (socket) => socket.received('playersAdded').length >= slot);
      const [late] = draft.socket(slot).received('playersAdded').at(-1).players;
      await draft.act(slot, { type: 'pick', playerId: late.id });
    }
    expect(
      (await readActivity(draft.league)).filter((line) => line.includes('joined the draft’s pool')),
    ).toHaveLength(2);
  });

  test('care and a change of manager are each recorded once, and the friend bids through the other', async ({
    startServer,
  }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpLot(processes[0], { processes });
    const { commissioner, params } = draft.league;
    const seat = { ...params, teamId: draft.teamId(2) };
    const untilSeat = (holds) =>
      untilAll([draft.socket(1), draft.socket(4)], ({ state }) => holds(state.teams[1]));
    await draft.manager(2).call(setCare, { params: seat, body: { on: true } });
    await untilSeat(({ isInCare }) => isInCare);
    await commissioner.call(removeTeam, { params: seat });
    await untilSeat(({ isBot }) => isBot);
    await draft.socket(2).closed;

    const friend = await processes[0].addUser();
    const { code } = await commissioner.call(makeSeatCode, { params: seat });
    await friend.call(joinLeague, { body: { code, teamName: 'Late Cuts' } });
    await (await joinRoom(processes[1], friend, draft.draftId)).command({ type: 'bid', amount: 60 });
    await draft.socket(1).until(({ state }) => state.lot.highBid.teamId === seat.teamId);
    expect(draft.socket(1).received('seatChanged')).toMatchObject([
      { isBot: false, isInCare: true },
      { isBot: true, isInCare: true },
      { isBot: false, isInCare: false },
    ]);
  });
});
