import { listAttention } from '@fcl/core/protocol/attention';
import { createLeague, joinLeague } from '@fcl/core/protocol/leagues';
import { DAY, HOUR } from '@fcl/core/time';
import { readFixtureFile } from '@fcl/server/imports/fixtureFile';
import { importFixtures } from '@fcl/server/imports/importFixtures';
import { importMatches } from '@fcl/server/imports/importMatches';
import { readMatchFiles } from '@fcl/server/imports/matchFiles';
import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { editSettings, newLeagueForm, readLeague } from '@fcl/server/testing/leagues';
import { matchFile } from '@fcl/server/testing/operatorFiles';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament } from '@fcl/server/testing/tournaments';
import { endTournament } from '@fcl/server/tournaments/manageTournaments';
import { expect } from 'vitest';

test('once the last match has started, no league is founded and no draft starts', async ({ server }) => {
  const { id } = await addTournament(server, { matches: [{ startAt: TEST_START + HOUR }] });
  await server.advance(HOUR - 1);
  const draft = await setUpLobby(server, { tournamentId: id });
  await server.advance(1);

  await expect(draft.start()).rejects.toThrow('No match is left to play');
  await expect(
    draft.manager(1).call(createLeague, { body: newLeagueForm(server, id) }),
  ).rejects.toMatchObject({
    fields: { tournamentId: 'That tournament has no match left to play.' },
  });
});

test('a draft waits until the schedule holds a match still to come', async ({ server }) => {
  const { id } = await addTournament(server);
  const past = { startAt: TEST_START, endAt: TEST_START + 2 * DAY };
  const draft = await setUpLobby(server, { tournamentId: id, periods: [past] });
  await server.advance(3 * DAY);
  await expect(draft.start()).rejects.toThrow('The schedule holds no match still to come');

  const coming = { startAt: TEST_START + 4 * DAY, endAt: TEST_START + 9 * DAY };
  await editSettings(draft.league, { schedule: { plan: null, periods: [past, coming] } });
  await draft.start();
  expect(draft.state().status).toBe('live');
});

test('a league may draft before its fixtures are known', async ({ server }) => {
  const draft = await setUpLobby(server, { tournamentId: (await addTournament(server, { matches: [] })).id });
  await draft.start();
  expect(draft.state().status).toBe('live');
});

test('results wait for the fixture list, which counts from the draft however late it comes', async ({
  server,
}) => {
  const tournament = await addTournament(server, { matches: [] });
  const draft = await setUpDraft(server, {
    tournamentId: tournament.id,
    rules: { rosterSize: 3, starters: 3 },
  });
  await draft.pickBest(12);
  await server.advance(3 * DAY);

  const files = await readMatchFiles([matchFile({ info: { dates: ['2027-03-02'] } })]);
  await expect(importMatches(server.context, tournament, files)).rejects.toThrow('fcl import fixtures');

  const list = scratchFile('fixtures.csv', 'Date,Home,Away\n2027-03-02,TA,TB\n2027-03-06,TC,TD');
  await importFixtures(server.context, tournament.id, (await readFixtureFile(list)).rows);
  await server.advance(0);
  expect((await readLeague(draft.league)).periods).toMatchObject([
    { startAt: Date.parse('2027-03-02'), endAt: Date.parse('2027-03-07') },
  ]);
});

test('a league that ended without a draft says so, not that its draft has started', async ({ server }) => {
  const { id } = await addTournament(server);
  const { league, start } = await setUpLobby(server, { tournamentId: id });
  await endTournament(server.context, id);
  await server.advance(1);

  const invite = { body: { code: league.inviteCode, teamName: 'Late Cuts' } };
  await expect((await server.addUser()).call(joinLeague, invite)).rejects.toThrow('league has ended');
  await expect(start()).rejects.toThrow('league has ended');
  await expect(editSettings(league, { rtmCards: 1 })).rejects.toThrow('league has ended');
});

test('a draft stops for good when its tournament ends, and no longer awaits anyone', async ({ server }) => {
  const { id } = await addTournament(server);
  const draft = await setUpDraft(server, { tournamentId: id });
  await draft.pickBest();
  await endTournament(server.context, id);
  await server.advance(1);

  expect(await draft.manager(2).call(listAttention)).toEqual([]);
  await draft.socket(1).until(({ state }) => state.status === 'paused');
  for (const type of ['resume', 'revert', 'reset'])
    await expect(draft.act(1, { type })).rejects.toMatchObject({ code: 'leagueEnded' });
  expect((await readLeague(draft.league)).phase).toBe('ended');
});
