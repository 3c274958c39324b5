import { setCare } from '@fcl/core/protocol/members';
import { clientMessageSchema, CLOSE_CODES } from '@fcl/core/protocol/socket';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { joinRoom, openSocket } from '@fcl/server/testing/sockets';
import { startTestServer } from '@fcl/server/testing/testServer';
import { addTournament } from '@fcl/server/testing/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';

// The answer for: a stranger, another league's commissioner in their own room, a manager, the commissioner.
const USERS = ['ok', 'ok', 'ok', 'ok'];
const MEMBERS = ['notFound', 'notFound', 'ok', 'ok'];
const COMMISSIONER = ['notJoined', 'notJoined', 'commissionerOnly', 'ok'];
const itsManager = (commissionersAnswer) => ['notJoined', 'notJoined', 'ok', commissionersAnswer];

const ANSWERS = ['accepted', 'refused', 'state', 'watching', 'pong'];
const [COMMISSIONERS_SLOT, MANAGERS_SLOT] = [1, 2];

/** Each message: who gets what, and the draft that it is sent to. */
const MESSAGES = {
  ping: [USERS, snake],
  join: [MEMBERS, snake],
  leave: [USERS, snake],
  watch: [MEMBERS, snake],
  unwatch: [USERS, snake],

  pick: [itsManager('notYourTurn'), snake],
  setAuto: [itsManager('managerPresent'), snake],
  nominate: [itsManager('notYourTurn'), managerToNominate],
  bid: [itsManager('alreadyLeading'), commissionerLeading],
  pass: [itsManager('alreadyLeading'), commissionerLeading],
  match: [itsManager('notYourTurn'), managerToMatch],
  decline: [itsManager('notYourTurn'), managerToMatch],
  raise: [['notJoined', 'notJoined', 'notYourTurn', 'ok'], commissionerToRaise],

  pause: [COMMISSIONER, snake],
  hold: [['notJoined', 'notJoined', 'commissionerOnly', 'nothingToHold'], paused(snake)],
  resume: [COMMISSIONER, paused(snake)],
  revert: [COMMISSIONER, paused(snake)],
  reset: [COMMISSIONER, paused(snake)],
  setClocks: [COMMISSIONER, paused(snake)],
  addTime: [COMMISSIONER, paused(snake)],
  voidBid: [COMMISSIONER, paused(othersBidding)],
  actFor: [COMMISSIONER, absenteeToPick],
  playFor: [COMMISSIONER, managerInCare],
  call: [COMMISSIONER, paused(snake)],
  record: [COMMISSIONER, called],
  correct: [COMMISSIONER, paused(managerHasPicked)],
};

let server, tournament;
beforeAll(async () => {
  server = await startTestServer();
  tournament = await addTournament(server);
});
afterAll(() => server.close());

const begin = (rules) =>
  setUpDraft(server, {
    tournamentId: tournament.id,
    rules,
    loyalties: [null, tournament.players[0].realTeamId],
  });

async function afterMoves(setUp, ...moves) {
  const draft = await setUp;
  for (const [slot, command] of moves)
    await draft.act(slot, { playerId: draft.bestAvailable().id, amount: 1, ...command });
  return draft;
}

function snake() {
  return afterMoves(begin(), [COMMISSIONERS_SLOT, { type: 'pick' }]);
}

async function absenteeToPick() {
  const draft = await managerHasPicked();
  await draft.socket(3).close();
  await draft.socket(1).until(({ presentTeamIds }) => !presentTeamIds.includes(draft.teamId(3)));
  return draft;
}

function managerHasPicked() {
  return afterMoves(snake(), [MANAGERS_SLOT, { type: 'pick' }]);
}

async function managerInCare() {
  const draft = await snake();
  const params = { ...draft.league.params, teamId: draft.teamId(MANAGERS_SLOT) };
  await draft.manager(MANAGERS_SLOT).call(setCare, { params, body: { on: true } });
  await draft.socket(COMMISSIONERS_SLOT).until(({ state }) => state.teams[1].isInCare);
  return draft;
}

function called() {
  return afterMoves(paused(snake)(), [COMMISSIONERS_SLOT, { type: 'call' }]);
}

function commissionerLeading() {
  return afterMoves(begin({ draftType: 'auction', rtmStyle: 'finalRaise' }), [
    COMMISSIONERS_SLOT,
    { type: 'nominate' },
  ]);
}

function managerToMatch() {
  return afterMoves(commissionerLeading(), ...[2, 3, 4].map((slot) => [slot, { type: 'pass' }]));
}

function commissionerToRaise() {
  return afterMoves(managerToMatch(), [MANAGERS_SLOT, { type: 'match' }]);
}

function managerToNominate() {
  return afterMoves(managerToMatch(), [MANAGERS_SLOT, { type: 'decline' }]);
}

function othersBidding() {
  return afterMoves(
    managerToNominate(),
    [MANAGERS_SLOT, { type: 'nominate' }],
    [3, { type: 'bid', amount: 2 }],
  );
}

function paused(setUp) {
  return () => afterMoves(setUp(), [COMMISSIONERS_SLOT, { type: 'pause' }]);
}

/** Every field that any message needs: each type's schema drops the rest. */
const messageFor = (type, draft) => ({
  type,
  id: 'the-message',
  draftId: draft.draftId,
  leagueId: draft.league.leagueId,
  turn: draft.state().turn,
  playerId: draft.bestAvailable().id,
  teamId: draft.teamId(MANAGERS_SLOT),
  amount: 5,
  on: true,
  seconds: 10,
  play: { type: 'pick', turn: draft.state().turn, playerId: draft.bestAvailable().id },
  sale: { teamId: draft.teamId(MANAGERS_SLOT), playerId: draft.bestAvailable().id },
  ...(type === 'correct' && { pickNo: 2 }),
  clocks: { pickSeconds: 90, bidSeconds: 20, rtmSeconds: 20 },
});

async function answerTo(socket, message) {
  const answersSoFar = () => socket.messages.filter(({ type }) => ANSWERS.includes(type));
  const { length } = answersSoFar();
  socket.send(message);
  // These two have no answer of their own unless they are refused.
  if (['leave', 'unwatch'].includes(message.type)) socket.send({ type: 'ping', id: 'after' });
  const answer = await socket.until(() => answersSoFar()[length]);
  return answer.code ?? 'ok';
}

test('every message has a row in this table', () => {
  const types = clientMessageSchema.options.map(({ shape }) => shape.type.value);
  expect(Object.keys(MESSAGES).sort()).toEqual(types.sort());
});

test.for(Object.keys(MESSAGES))('%s', async (type) => {
  const [expected, setUp] = MESSAGES[type];
  const draft = await setUp();
  const message = messageFor(type, draft);

  const signedOut = await openSocket(server);
  signedOut.send(message);
  expect(await signedOut.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  expect(signedOut.messages).toEqual([]);

  const other = await setUpLeague(server, { managers: 1, tournamentId: tournament.id });
  const sockets = [
    await openSocket(server, await server.addUser()),
    await joinRoom(server, other.commissioner, other.draftId),
    draft.socket(MANAGERS_SLOT),
    draft.socket(COMMISSIONERS_SLOT),
  ];
  const answers = [];
  // Whoever is allowed goes last, so that the others meet the same draft.
  for (const role of [...sockets.keys()].sort((a, b) => (expected[a] === 'ok') - (expected[b] === 'ok')))
    answers[role] = await answerTo(sockets[role], message);
  expect(answers).toEqual(expected);
});
