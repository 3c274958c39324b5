import { subscribe } from 'node:diagnostics_channel';
import { startDraft } from '@fcl/core/protocol/draftRoom';
import { fillPath } from '@fcl/core/protocol/endpoint';
import { addSeat } from '@fcl/core/protocol/members';
import { startRehearsal } from '@fcl/core/protocol/mocks';
import { makeScreenCode } from '@fcl/server/testing/bigScreen';
import { newLeagueForm, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { startTestServer } from '@fcl/server/testing/testServer';
import { addTournament } from '@fcl/server/testing/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';

// The status for: signed out, a stranger, another league's commissioner, a manager, the commissioner.
const ANYONE = [200, 200, 200, 200, 200];
const USERS = [401, 200, 200, 200, 200];
const MEMBERS = [401, 404, 404, 200, 200];
const COMMISSIONER = [401, 404, 404, 403, 200];
const itsManager = (commissionersStatus) => [401, 404, 404, 200, commissionersStatus];
const nobody = (status) => Array(5).fill(status);

/** Each route: who gets what, its body, and what it acts on (by default, a league before its draft). */
const ROUTES = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  // No session opens these: they take an upgrade, a photo's id, a feed token or a sign-in link.
  'GET /socket': [nobody(404)],
  'GET /screen/socket': [nobody(404)],
  'GET /screen/room': [nobody(404)],
  'GET /photos/:photoId': [nobody(404)],
  'GET /feed/matches': [nobody(401)],
  'PUT /feed/matches/:match': [nobody(401), () => ({ status: 'live', lines: [] })],
  'GET /auth/authorize': [nobody(400)],
  'POST /auth/authorize': [nobody(400)],
  'GET /auth/code': [nobody(400)],
  'POST /auth/code': [nobody(400)],
  'POST /auth/session': [nobody(400), () => ({ code: 'x', codeVerifier: 'x'.repeat(43), redirectUri: 'x:' })],
  'POST /auth/approved-session': [nobody(400), () => ({ approval: 'x' })],
  'POST /auth/sign-out': [ANYONE, () => ({ tokenHash: '0'.repeat(64) })],

  'POST /auth/approval': [USERS],
  'DELETE /auth/session': [USERS],
  'DELETE /auth/other-sessions': [USERS],
  'GET /me': [USERS],
  'PUT /me': [USERS, (_, caller) => ({ displayName: caller.id.slice(0, 20) })],
  'DELETE /me': [USERS],
  'GET /me/attention': [USERS],
  'PUT /me/sign-ins-seen': [USERS, () => ({ until: 0 })],

  'GET /tournaments': [USERS],
  'GET /tournaments/:tournamentId': [USERS],
  'GET /tournaments/:tournamentId/players': [USERS],

  'GET /leagues': [USERS],
  'POST /leagues': [USERS, ({ tournamentId }) => newLeagueForm(server, tournamentId)],
  'POST /leagues/invite': [USERS, ({ inviteCode }) => ({ code: inviteCode })],
  'POST /leagues/join': [
    USERS,
    ({ inviteCode }, caller) => ({ code: inviteCode, teamName: caller.displayName }),
  ],
  'GET /leagues/:leagueId': [MEMBERS],
  'DELETE /leagues/:leagueId': [COMMISSIONER],
  'GET /leagues/:leagueId/activity': [MEMBERS],
  'GET /leagues/:leagueId/calendar': [MEMBERS],
  'PATCH /leagues/:leagueId/settings': [COMMISSIONER, () => ({ seen: {} })],
  'POST /leagues/:leagueId/order/roll': [COMMISSIONER, ({ teams }) => ({ seen: teams.map(({ id }) => id) })],
  'POST /leagues/:leagueId/invite-code': [COMMISSIONER],
  'PUT /leagues/:leagueId/commissioner': [COMMISSIONER, ({ teamId }) => ({ teamId })],
  'POST /leagues/:leagueId/leave': [itsManager(409)],
  'PUT /leagues/:leagueId/team-name': [MEMBERS, (_, caller) => ({ teamName: caller.displayName })],
  'POST /leagues/:leagueId/teams': [COMMISSIONER, () => ({ teamName: 'Nana XI' })],
  'POST /leagues/:leagueId/teams/:teamId/seat-code': [COMMISSIONER, null, openSeat],
  'PUT /leagues/:leagueId/teams/:teamId/name': [COMMISSIONER, () => ({ teamName: 'Nani XI' }), openSeat],
  'PUT /leagues/:leagueId/teams/:teamId/care': [itsManager(409), () => ({ on: true }), managersTeam],
  'DELETE /leagues/:leagueId/teams/:teamId': [COMMISSIONER],
  'PUT /leagues/:leagueId/teams/:teamId/loyalty': [COMMISSIONER, () => ({ realTeamId: null, seen: null })],

  'GET /leagues/:leagueId/big-screen': [COMMISSIONER],
  'POST /leagues/:leagueId/big-screen': [COMMISSIONER],
  'PATCH /leagues/:leagueId/big-screen': [COMMISSIONER, () => ({ showsInvite: true }), withBigScreen],
  'DELETE /leagues/:leagueId/big-screen': [COMMISSIONER, null, withBigScreen],

  'GET /drafts/:draftId': [MEMBERS],
  'GET /drafts/:draftId/pool': [MEMBERS],
  'GET /drafts/:draftId/state': [MEMBERS],
  'GET /drafts/:draftId/rulings': [MEMBERS],
  'GET /drafts/:draftId/results': [MEMBERS],
  'GET /drafts/:draftId/instructions': [MEMBERS],
  'PUT /drafts/:draftId/instructions': [MEMBERS, () => ({ queue: [], ceilings: [], matchLimits: [] })],
  'POST /drafts/:draftId/picks': [
    COMMISSIONER,
    ({ commissioner: { teamId }, playerId }) => ({ turn: 2, sales: [{ teamId, playerId }] }),
    calledDraft,
  ],
  'POST /drafts/:draftId/finish': [COMMISSIONER, () => ({ turn: 2 }), calledDraft],
  'POST /drafts/:draftId/start': [COMMISSIONER, () => ({ emptySeats: 'shrink' })],

  'GET /mocks': [USERS],
  'POST /mocks': [
    USERS,
    ({ tournamentId }) => ({ tournamentId, draftType: 'snake', slot: 1, loyalRealTeamId: null }),
  ],
  'POST /leagues/:leagueId/rehearsals': [MEMBERS],
  'POST /mocks/:draftId/skip': [itsManager(404), () => ({ to: 'end' }), managersMock],
  'POST /mocks/:draftId/copy-back': [itsManager(404), null, managersMock],
  'POST /mocks/:draftId/keep': [itsManager(404), null, managersMock],
  'DELETE /mocks/:draftId': [itsManager(404), null, managersMock],

  'GET /leagues/:leagueId/standings': [MEMBERS],
  'GET /leagues/:leagueId/matchups': [MEMBERS],
  'GET /leagues/:leagueId/periods/:periodId/teams/:teamId': [MEMBERS],
  'GET /leagues/:leagueId/periods/:periodId/teams/:teamId/uncounted': [MEMBERS],
  'GET /leagues/:leagueId/matches/:matchId': [MEMBERS],
  'GET /leagues/:leagueId/players': [MEMBERS],
  'GET /leagues/:leagueId/players/:playerId': [MEMBERS],
  'GET /leagues/:leagueId/teams/:teamId/squad': [MEMBERS],
  'PUT /leagues/:leagueId/teams/:teamId/lineup': [
    itsManager(409),
    ({ manager }) => ({ starterIds: manager.playerIds.slice(2) }),
    season,
  ],

  'GET /leagues/:leagueId/market': [MEMBERS],
  'GET /leagues/:leagueId/waivers': [MEMBERS],
  'POST /waivers': [MEMBERS, claimForm, season],
  'DELETE /waivers/:id': [
    itsManager(404),
    null,
    inSeason((league) => league.bid(league.manager, league.freeAgentIds[0], 1)),
  ],
  'GET /leagues/:leagueId/trades': [MEMBERS],
  'POST /trades': [MEMBERS, offerForm, season],
  'POST /trades/:id/accept': [
    itsManager(404),
    () => ({ drops: [] }),
    inSeason(({ offer, third, manager }) => offer(third, manager)),
  ],
  'POST /trades/:id/reject': [
    itsManager(404),
    null,
    inSeason(({ offer, third, manager }) => offer(third, manager)),
  ],
  'POST /trades/:id/cancel': [
    itsManager(404),
    null,
    inSeason(({ offer, third, manager }) => offer(manager, third)),
  ],
  'POST /trades/:id/vote': [MEMBERS, () => ({ veto: false }), inSeason(othersTrade)],
  'POST /trades/:id/override': [
    COMMISSIONER,
    () => ({ verdict: 'veto', reason: 'Lopsided' }),
    inSeason(othersTrade),
  ],
};

let server, tournament;
const served = [];

beforeAll(async () => {
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook(
      'onRoute',
      ({ method, url }) => void served.push(...[method].flat().map((verb) => `${verb} ${url}`)),
    ),
  );
  server = await startTestServer();
  tournament = await addTournament(server);
});
afterAll(() => server.close());

function withIds(league) {
  const [, manager, third, fourth] = league.managers;
  const [[period], [match], [player]] = [league.periods, tournament.matches, tournament.players];
  const ids = { teamId: third.teamId, periodId: period.id, matchId: match.id, playerId: player.id };
  return { ...league, ...ids, manager, third, fourth, match: '1', photoId: '0'.repeat(32) };
}

async function lobby() {
  const rules = { teamCount: 6, rosterSize: 3, starters: 2 };
  return withIds(await setUpLeague(server, { tournamentId: tournament.id, rules }));
}

async function calledDraft() {
  const league = await lobby();
  const body = { emptySeats: 'shrink', isCalled: true };
  await league.commissioner.call(startDraft, { params: { draftId: league.draftId }, body });
  return league;
}

async function openSeat() {
  const league = await lobby();
  const body = { teamName: 'Nana XI' };
  return { ...league, ...(await league.commissioner.call(addSeat, { params: league.params, body })) };
}

async function managersTeam() {
  const league = await lobby();
  return { ...league, teamId: league.manager.teamId };
}

async function withBigScreen() {
  const league = await lobby();
  await makeScreenCode(league);
  return league;
}

async function managersMock() {
  const league = await lobby();
  return { ...league, ...(await league.manager.call(startRehearsal, { params: league.params })) };
}

async function season() {
  const league = withIds(await setUpMarket(server, { tournament }));
  return { ...league, teamId: league.manager.teamId };
}

function inSeason(create) {
  return async () => {
    const league = await season();
    return { ...league, id: (await create(league)).id };
  };
}

function othersTrade({ agree, third, fourth }) {
  return agree(third, fourth);
}

function claimForm({ leagueId, freeAgentIds }, caller) {
  return { leagueId, addPlayerId: freeAgentIds[0], dropPlayerId: caller.playerIds[0], bid: 1 };
}

function offerForm({ leagueId, third }, caller) {
  return { leagueId, toTeamId: third.teamId, give: [caller.playerIds[0]], get: [third.playerIds[0]] };
}

const otherLeague = () => setUpLeague(server, { managers: 1, tournamentId: tournament.id });

async function statusOf(route, subject, caller) {
  const [method, path] = route.split(' ');
  // Outsiders send what the manager might, so that only their access can be at fault.
  const body = ROUTES[route][1]?.(subject, { ...subject.manager, ...caller });
  const headers = caller && { authorization: `Bearer ${caller.token}` };
  return (await server.app.inject({ method, url: fillPath(path, subject), headers, body })).statusCode;
}

test('every route has a row in this table', () => {
  const routes = served.filter((route) => !route.startsWith('HEAD') && route !== 'GET /*');
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());
});

test.for(Object.keys(ROUTES))('%s', async (route) => {
  const [expected, , setUp = lobby] = ROUTES[route];
  const subject = await setUp();
  const outsiders = [undefined, await server.addUser(), (await otherLeague()).commissioner];
  const callers = [...outsiders, subject.manager, subject.commissioner];

  const statuses = [];
  // Those to be refused go first, while there is still something to act on.
  for (const role of [...callers.keys()].sort((a, b) => expected[b] - expected[a]))
    statuses[role] = await statusOf(route, subject, callers[role]);
  expect(statuses).toEqual(expected);
});

const namesATeam = (route) => /:teamId|\/commissioner/.test(route);

test.for(Object.keys(ROUTES).filter(namesATeam))("%s refuses another league's team", async (route) => {
  const [victim, own] = [await lobby(), await (ROUTES[route][2] ?? lobby)()];
  const status = await statusOf(route, { ...own, teamId: victim.teamId }, own.commissioner);
  expect(status).toBeOneOf([404, 409]);
});
