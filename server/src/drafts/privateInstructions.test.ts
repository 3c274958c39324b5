import { putInstructions } from '@fcl/core/protocol/draftRoom';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const [COMMISSIONER, OWNER, RIVAL] = [1, 2, 3];
const [CEILING, MATCH_LIMIT] = [873, 791];

/** The owner backs the franchise of `matched`, and their queue ends in a player whom nobody will draft. */
async function setUp(server) {
  const {
    id: tournamentId,
    players,
    matches,
  } = await addTournament(server, { teams: 4, playersPerTeam: 10 });
  const [chased, matched, queued, unseen] = [players[0], players[30], players[20], players[39]];
  const draft = await setUpLobby(server, {
    tournamentId,
    rules: { draftType: 'auction', rosterSize: 3, starters: 2 },
    loyalties: [null, matched.realTeamId],
  });
  const body = {
    queue: [queued.id, unseen.id],
    ceilings: [chased, unseen].map(({ id }) => ({ playerId: id, amount: CEILING })),
    matchLimits: [matched, unseen].map(({ id }) => ({ playerId: id, amount: MATCH_LIMIT })),
  };
  const ids = {
    ...draft.params,
    ...draft.league.params,
    tournamentId,
    teamId: draft.teamId(OWNER),
    playerId: unseen.id,
    matchId: matches[0]?.id,
  };
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  /** The answer of every GET route that the server has, now or in future. */
  async function readEverything(slot) {
    const headers = { authorization: `Bearer ${draft.manager(slot).token}` };
    const answers = {};
    for (const path of Object.keys(paths).filter((each) => paths[each].get?.security)) {
      const url = server.url + path.replace(/{(\w+)}/g, (_, name) => ids[name] ?? '0');
      answers[path] = await (await fetch(url, { headers })).json();
    }
    return answers;
  }
  const instruct = () => draft.manager(OWNER).call(putInstructions, { params: draft.params, body });
  return { draft, instruct, readEverything, chased, matched, queued, unseen };
}

const leavesOf = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];
const amountsIn = (value) =>
  leavesOf(value).filter((leaf) => new RegExp(`(^| )(${CEILING}|${MATCH_LIMIT})\\b`).test(leaf));

test('saving instructions changes no response and sends no message to anyone else', async ({ server }) => {
  const { draft, instruct, readEverything } = await setUp(server);
  await draft.start();
  async function allSeenBy(slot) {
    const responses = await readEverything(slot);
    await draft.socket(slot).ping();
    return { responses, messages: draft.socket(slot).messages.filter(({ type }) => type !== 'pong') };
  }
  const others = [COMMISSIONER, RIVAL];
  for (const slot of others) await draft.socket(slot).watch(draft.league.id);

  const before = await Promise.all(others.map(allSeenBy));
  await instruct();
  expect(await Promise.all(others.map(allSeenBy))).toEqual(before);
  expect(amountsIn(await readEverything(OWNER))).toHaveLength(4);
});

test('no message, refusal or response gives an instruction away while it acts', async ({ server }) => {
  const { draft, instruct, readEverything, chased, matched, queued, unseen } = await setUp(server);
  const sockets = [draft.socket(COMMISSIONER), draft.socket(RIVAL)];
  const responses = [];
  async function lookAround() {
    responses.push(await readEverything(COMMISSIONER), await readEverything(RIVAL));
    for (const socket of sockets) await socket.join(draft.draftId);
  }
  async function playUntilPick(count) {
    while (draft.state().picks.length < count) await draft.expire();
  }

  await instruct();
  await draft.start();
  await draft.act(COMMISSIONER, { type: 'nominate', playerId: chased.id, amount: 1 });
  await draft.waitOut(2000);
  for (const amount of [2, 999]) await expect(draft.act(RIVAL, { type: 'bid', amount })).rejects.toThrow();
  await draft.act(RIVAL, { type: 'bid', amount: 40 });
  await draft.waitOut(2000);
  await lookAround();
  await playUntilPick(2);
  await draft.act(RIVAL, { type: 'nominate', playerId: matched.id, amount: 30 });
  await playUntilPick(12);
  expect(draft.state().picks.filter(({ teamId }) => teamId === draft.teamId(OWNER))).toMatchObject([
    { playerId: chased.id, price: 41 },
    { playerId: queued.id, price: 1 },
    { playerId: matched.id, price: 30, viaRtm: true },
  ]);
  await lookAround();
  await draft.act(COMMISSIONER, { type: 'revert', pickNo: 1 });
  await lookAround();

  const messages = sockets.flatMap((socket) => socket.messages);
  expect(amountsIn([messages, responses, server.notices, server.printed])).toEqual([]);
  expect(leavesOf(messages)).not.toContain(unseen.id);
  expect(leavesOf(messages)).not.toContain('instructionsChanged');
});
