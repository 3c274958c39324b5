import { DEFAULT_PLAN } from '@fcl/core/league/planPeriods';
import { settingsOf } from '@fcl/core/league/settings';
import { deleteLeague } from '@fcl/core/protocol/leagues';
import { leagueSettingsSchema, rollDraftOrder } from '@fcl/core/protocol/leagueSettings';
import {
  handOverLeague,
  leaveLeague,
  removeTeam,
  replaceInviteCode,
  setLoyalty,
} from '@fcl/core/protocol/members';
import { NO_SQUAD_RULES } from '@fcl/core/protocol/rules/squadRules';
import { DAY } from '@fcl/core/time';
import { updateLeague } from '@fcl/server/leagues/league';
import {
  beginDrafting,
  editSettings,
  readActivity,
  readLeague,
  setUpLeague,
} from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const AT_DRAFT_START = [
  'draftAt',
  'draftType',
  'enabledCategories',
  'excludedRealTeamIds',
  'order',
  'pickSeconds',
  'starters',
  'rosterSize',
  'rtmCards',
  'rtmStyle',
  'teamCount',
  'bidSeconds',
  'rtmSeconds',
  'raises',
  'squadRules',
  'retentions',
  'retentionsUseRtm',
  'categoryWeights',
];
const AT_FIRST_MATCH = [
  'lineupLock',
  'faabBudget',
  'timeZone',
  'tradeDeadlineAt',
  'tradeReviewHours',
  'vetoThreshold',
  'waiverMode',
];

/** A valid new value for every setting. */
const changesFor = (league, { realTeams, players }) => ({
  draftAt: TEST_START + 2 * DAY,
  draftType: 'auction',
  enabledCategories: ['runs'],
  excludedRealTeamIds: [realTeams[0].id],
  order: league.teams.map((team) => team.id).reverse(),
  pickSeconds: 90,
  starters: 2,
  rosterSize: 6,
  rtmCards: 4,
  rtmStyle: 'finalRaise',
  teamCount: 5,
  bidSeconds: 8,
  rtmSeconds: 20,
  raises: 'stepped',
  squadRules: { ...NO_SQUAD_RULES, mostOverseas: 3 },
  retentions: [
    {
      teamId: league.teams[0].id,
      playerId: players.find(({ realTeamId }) => realTeamId !== realTeams[0].id).id,
      price: 100,
      round: null,
    },
  ],
  retentionsUseRtm: true,
  categoryWeights: { runs: 2 },
  lineupLock: 'period',
  faabBudget: 250,
  timeZone: 'Asia/Kolkata',
  tradeDeadlineAt: TEST_START + 10 * DAY,
  tradeReviewHours: 6,
  vetoThreshold: 0.25,
  waiverMode: 'preMatch',
  schedule: { plan: { ...DEFAULT_PLAN, cadence: 'whole' }, periods: [] },
  name: 'Monday League',
});

/** Tries each setting in turn, and gives those that were refused. Each refusal must have the code given. */
async function refusedSettings(league, tournament, code, user = league.commissioner) {
  const refused = [];
  for (const [name, value] of Object.entries(changesFor(league, tournament))) {
    await editSettings(league, { [name]: value }, user).catch((refusal) => {
      expect(refusal.code, name).toBe(code);
      refused.push(name);
    });
  }
  return refused;
}

async function setUp(server) {
  const tournament = await addTournament(server);
  return { tournament, league: await setUpLeague(server, { tournamentId: tournament.id }) };
}

function actsOn({ params, teams }, { realTeams }) {
  const third = { ...params, teamId: teams[2].id };
  return [
    [rollDraftOrder, { params, body: { seen: teams.map((team) => team.id) } }],
    [setLoyalty, { params: third, body: { realTeamId: realTeams[0].id, seen: null } }],
    [removeTeam, { params: third }],
  ];
}

test('before the draft the commissioner can change every setting, and each change is in Activity', async ({
  server,
}) => {
  const { league, tournament } = await setUp(server);
  const { schedule, ...changes } = changesFor(league, tournament);
  const names = Object.keys(leagueSettingsSchema.shape);
  expect(Object.keys({ schedule, ...changes }).sort()).toEqual(names.sort());
  const [newestBefore] = await readActivity(league);

  expect(await refusedSettings(league, tournament, 'none')).toEqual([]);
  expect(settingsOf(await readLeague(league))).toMatchObject({
    ...changes,
    schedule: { plan: schedule.plan },
  });
  expect((await readActivity(league)).indexOf(newestBefore)).toBe(names.length);
});

test('every control is refused to a manager', async ({ server }) => {
  const { league, tournament } = await setUp(server);
  const { params } = league;
  const [, manager] = league.managers;
  const before = await readLeague(league);

  expect(await refusedSettings(league, tournament, 'commissionerOnly', manager)).toEqual([
    ...AT_DRAFT_START,
    ...AT_FIRST_MATCH,
    'schedule',
    'name',
  ]);
  for (const [endpoint, request] of [
    ...actsOn(league, tournament),
    [replaceInviteCode, { params }],
    [handOverLeague, { params, body: { teamId: manager.teamId } }],
    [deleteLeague, { params }],
  ])
    await expect(manager.call(endpoint, request), endpoint.path).rejects.toMatchObject({ status: 403 });
  expect(await readLeague(league)).toEqual(before);
});

test("the draft's start locks its rules, the order and loyalties", async ({ server }) => {
  const { league, tournament } = await setUp(server);
  await beginDrafting(server, league);
  expect(await refusedSettings(league, tournament, 'locked')).toEqual(AT_DRAFT_START);
  for (const [endpoint, request] of actsOn(league, tournament).filter(([act]) => act !== removeTeam))
    await expect(league.commissioner.call(endpoint, request), endpoint.path).rejects.toMatchObject({
      code: 'locked',
    });
  await league.managers[1].call(leaveLeague, { params: league.params });
  const params = { ...league.params, teamId: league.managers[1].teamId };
  await expect(league.commissioner.call(removeTeam, { params })).rejects.toMatchObject({ code: 'locked' });
});

test('the first counted match locks waivers, trade rules and league time, and not a moment sooner', async ({
  server,
}) => {
  const open = await setUpSeason(server);
  const { tournament } = open;
  const locked = await setUpSeason(server, { tournament });
  await server.advance(tournament.matches[0].startAt - server.clock.now() - 1);
  expect(await refusedSettings(open, tournament, 'locked')).toEqual(AT_DRAFT_START);
  await server.advance(1);
  expect(await refusedSettings(locked, tournament, 'locked')).toEqual([...AT_DRAFT_START, ...AT_FIRST_MATCH]);
});

test('a match that is abandoned, or in no period, is not the first counted match', async ({ server }) => {
  const league = await setUpSeason(server, {
    periods: [{ startAt: TEST_START + 2 * DAY, endAt: TEST_START + 9 * DAY }],
  });
  const [, second, third] = league.tournament.matches;
  await server.advance(2 * DAY);
  await playMatch(server, second.id, [], 'abandoned');
  expect((await readLeague(league)).firstCountedMatchAt).toBe(third.startAt);
});

test('a league that has ended can only be renamed', async ({ server }) => {
  const league = await setUpSeason(server);
  await updateLeague(server.db, league.id, { phase: 'ended' });
  expect(await refusedSettings(league, league.tournament, 'locked')).toEqual([
    ...AT_DRAFT_START,
    ...AT_FIRST_MATCH,
    'schedule',
  ]);
});
