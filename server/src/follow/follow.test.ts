import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { DAY, HOUR, MINUTE, SECOND } from '@fcl/core/time';
import { commandLine, SLOW } from '@fcl/server/testing/commandLine';
import { cupOn, emptyCup, SQUADS_CSV } from '@fcl/server/testing/operatorFiles';
import { startPublisher } from '@fcl/server/testing/publisher';
import { scratchFile, scratchFolder } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished } from 'vitest';
import { checkDueSources } from './checkSources';
import { addSource, selectSources } from './sources';

const FIXTURES = 'Date (UTC),Home,Away\n2027-03-02 12:00,NH,SS\n2027-03-09 12:00,SS,NH\n';
const match = (options) =>
  JSON.stringify(
    cricsheetJson({ date: '2027-03-02', ...options, info: { gender: 'female', ...options?.info } }),
  );
const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([id, json]) => [`${id}.json`, strToU8(json)])));
const RESULT = { 'Asha Rao': 10, 'Cara Stone': 1 };

/** A tournament that starts a day from now, and a site that it follows. */
async function followedCup(server, path = '/cup_json.zip') {
  const cup = await emptyCup(server, 'The Harbour');
  await cup.importSquads(scratchFile('squads.csv', SQUADS_CSV));
  await cup.importFixtures(scratchFile('fixtures.csv', FIXTURES));
  const site = await startPublisher();
  onTestFinished(site.close);
  if (path) await addSource(server.context, cup.id, site.url + path);
  return { ...cup, site, source: () => selectSources(server.db).executeTakeFirst() };
}

/** Only the checks, so that a test can take many small steps quickly. */
async function pass(server, ms, stepMs = ms) {
  for (let passed = 0; passed < ms; passed += stepMs) {
    server.clock.advance(stepMs);
    await checkDueSources(server.context, () => true, new AbortController().signal);
  }
}

test("a mixed zip gives only the tournament's matches, and later its corrections", async ({ server }) => {
  const cup = await followedCup(server);
  const others = {
    100002: match({
      info: { gender: 'male' },
      sides: [
        ['O Finch', 'R Dale'],
        ['K Moss', 'J Pike'],
      ],
    }),
    100003: match({ date: '2026-03-02' }),
    100004: match({ date: '2027-03-04', info: { event: { name: 'Shield' }, match_type: 'ODI' } }),
    100005: match({ teams: ['Owls', 'Foxes'], innings: [[{ out: 'in a way that we do not know' }]] }),
  };
  cup.site.publish(zip({ ...others, 100001: match() }));
  await server.advance(2 * DAY);
  expect(await cup.matches()).toMatchObject([
    { status: 'done', sourceId: '100001' },
    { status: 'scheduled' },
  ]);
  expect(await cup.runs()).toEqual(RESULT);
  expect(server.printed).toContain('The Harbour: Recorded match 1.');

  cup.site.publish(zip({ 100001: match({ revision: 2, innings: [[{ runs: 4 }]] }) }));
  await server.advance(3 * HOUR);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 4 });
  expect(await cup.source()).toMatchObject({ succeededAt: server.clock.now(), failures: 0, error: null });
});

test('a source given long after the last match is followed all the same', async ({ server }) => {
  const cup = await followedCup(server, null);
  server.clock.advance(90 * DAY);
  await addSource(server.context, cup.id, cup.site.url);
  cup.site.publish(zip({ 100001: match() }));
  await pass(server, DAY);
  expect(await cup.runs()).toEqual(RESULT);
});

test('a first match that was put off is still known by its teams', async ({ server }) => {
  const cup = await followedCup(server, '/100001.json');
  cup.site.publish(match({ date: '2027-03-04' }));
  await server.advance(4 * DAY);
  expect(await cup.matches()).toMatchObject([
    { status: 'done', sourceId: '100001' },
    { status: 'scheduled' },
  ]);
});

test('a site is asked more often while a match is live or overdue, only for changes, and not for ever', async ({
  server,
}) => {
  const { site } = await followedCup(server);
  site.publish(zip({ 100003: match({ date: '2026-03-02' }) }));
  async function asked(ms, stepMs) {
    await pass(server, ms, stepMs);
    return site.statuses.splice(0);
  }
  expect(await asked(7 * HOUR, 30 * MINUTE)).toEqual([200, 304, 304]);
  await asked(17 * HOUR);
  expect(await asked(10 * MINUTE, 30 * SECOND)).toHaveLength(10);
  await asked(DAY);
  expect(await asked(HOUR, MINUTE)).toHaveLength(4);
  expect(await asked(60 * DAY)).toEqual([]);
});

test('a failing site is asked less and less, the host is told once, and all is well when it is back', async ({
  server,
}) => {
  const cup = await followedCup(server);
  await pass(server, DAY);
  await pass(server, 31 * MINUTE, MINUTE);
  expect(cup.site.statuses).toHaveLength(5);
  expect(server.printed).toEqual([expect.stringContaining('Its server answered 404.')]);

  cup.site.publish(zip({ 100001: match() }));
  await pass(server, HOUR);
  expect(await cup.runs()).toEqual(RESULT);
  expect(await cup.source()).toMatchObject({ failures: 0, error: 'Its server answered 404.' });
});

const SECOND_MATCH = match({ date: '2027-03-09' });

test.for([
  ['a web page', (_, answer) => answer.end('<!doctype html><p>Sign in'), 'That is a web page'],
  ['nothing', (_, answer) => answer.end(), 'download.csv is empty'],
  ['half a zip', (_, answer) => answer.end(zip({ 100002: SECOND_MATCH }).slice(0, 300)), 'not a whole zip'],
  [
    'a zip with a broken file',
    (_, answer) => answer.end(zip({ 100002: SECOND_MATCH, 100003: '{"meta' })),
    '100003.json: Not complete',
  ],
  [
    'a dropped connection',
    (_, answer) => answer.writeHead(200).write('Match,Player,Runs\n2,Asha Rao,5\n', () => answer.destroy()),
    'The download failed',
  ],
  ['too much', (_, answer) => answer.writeHead(200, { 'content-length': 6e7 }).write('PK'), 'limit of 50 MB'],
  [
    'too much, unannounced',
    (_, answer) => answer.writeHead(200).write(Buffer.alloc(6e7)),
    'larger than 50 MB',
  ],
  [
    'a sheet with one bad row',
    (_, answer) => answer.end('Match,Player,Runs\n2,Asha Rao,5\n3,Asha Rao,5\n'),
    'There is no match 3',
  ],
])('%s changes nothing, and is shown as the last error', async ([, misbehaviour, cause], { server }) => {
  const cup = await followedCup(server, '/results');
  cup.site.publish(zip({ 100001: match() }));
  await pass(server, 9 * DAY);
  const before = await cup.matches();
  cup.site.answerWith(misbehaviour);
  await pass(server, HOUR);
  expect([await cup.matches(), await cup.runs()]).toEqual([before, RESULT]);
  expect(await cup.source()).toMatchObject({ failures: 1, error: expect.stringContaining(cause) });
});

test('a published spreadsheet scores a match live, and gives way to Cricsheet', async ({ server }) => {
  const cup = await followedCup(server, '/d/e/2PACX/pub?output=csv');
  const sheet = (runs, status) =>
    `Match,Player,Runs,Balls,Status\n1,Asha Rao,${runs},3,${status}\n2,Asha Rao,,,\n`;
  cup.site.publish(sheet(4, 'live'));
  await pass(server, DAY + HOUR);
  expect(await cup.matches()).toMatchObject([{ status: 'live' }, { status: 'scheduled' }]);
  cup.site.publish(sheet(6, 'live'));
  await pass(server, MINUTE);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 6 });

  await cup.importMatches(scratchFile('100001.json', match()));
  cup.site.publish(sheet(99, 'done'));
  await pass(server, DAY);
  expect(await cup.runs()).toEqual(RESULT);
});

test('in a folder, a faulty file or an unknown team holds up no other, and is taken once mended', async ({
  server,
}) => {
  const cup = await followedCup(server, null);
  const folder = scratchFolder();
  await addSource(server.context, cup.id, folder);
  scratchFile('100001.json', match(), folder);
  scratchFile('100002.json', SECOND_MATCH.slice(0, 200), folder);
  scratchFile('100003.json', match({ date: '2027-03-05', teams: ['Northern Hawks', 'Marsh Owls'] }), folder);
  await server.advance(9 * DAY);
  expect(await cup.runs()).toEqual(RESULT);
  expect((await cup.source()).error).toMatch(
    /100002.json: Not complete.*Marsh Owls wait for "fcl team add"/s,
  );

  scratchFile('100002.json', SECOND_MATCH, folder);
  await server.advance(10 * SECOND);
  expect(await cup.matches()).toMatchObject([{ status: 'done' }, { status: 'done' }]);
});

test('of several processes one asks, and another takes over from one that died', async () => {
  const storage = await newStorage();
  const servers = [await serverWith(storage), await serverWith(storage)];
  const cup = await followedCup(servers[0]);
  cup.site.publish(zip({ 100001: match() }));
  await Promise.all(servers.map((server) => pass(server, 2 * DAY)));
  expect(cup.site.statuses).toEqual([200]);

  const [, survivor] = servers;
  await survivor.db
    .updateTable('sources')
    .set({ checkedAt: 0, busyUntil: survivor.clock.now() + 5 * MINUTE })
    .execute();
  await pass(survivor, 4 * MINUTE);
  expect(cup.site.statuses).toEqual([200]);
  await pass(survivor, MINUTE);
  expect(cup.site.statuses).toEqual([200, 304]);
});

test.for([
  ['never answers', () => undefined],
  ['sends a file without end', (response) => response.writeHead(200).write('PK')],
])('a site that %s is given up after two minutes', async ([, answer], { server }) => {
  const cup = await followedCup(server);
  const asked = new Promise((resolve) => cup.site.answerWith((_, response) => resolve(answer(response))));
  const checking = pass(server, SECOND);
  await asked;
  server.clock.advance(2 * MINUTE);
  await checking;
  expect(await cup.source()).toMatchObject({ error: 'The download took longer than the limit of 120 s.' });
});

test('a site that never answers does not keep the server from stopping, and is asked again after', async () => {
  const storage = await newStorage();
  const server = await serverWith(storage);
  const cup = await followedCup(server);
  const asked = new Promise((resolve) => cup.site.answerWith(resolve));
  server.app.chores.start();
  await asked;
  await server.close();

  const restarted = await serverWith(storage);
  cup.site.publish(zip({ 100001: match() }));
  await restarted.advance(SECOND);
  expect(await cupOn(restarted, cup.id).runs()).toEqual(RESULT);
});

test('the command stores a source, reads it at once, shows how it went, and stops', SLOW, async () => {
  const storage = await newStorage();
  const server = await serverWith(storage);
  const cup = await followedCup(server, null);
  const fcl = commandLine({ ...storage, PORT: new URL(server.url).port });
  cup.site.publish(zip({ 100001: match() }));
  await expect(fcl('follow', 'ftp://127.0.0.1/cup.zip')).rejects.toThrow('starts with https://');
  expect(await fcl('follow', cup.site.url)).toContain('Recorded match 1.');
  cup.site.answerWith((_, answer) => answer.writeHead(503).end());
  await expect(fcl('follow', '--now')).rejects.toThrow('answered 503');
  expect(await fcl('follow', '--status')).toMatch(
    /Last success: \d{4}.*Recorded match 1.*1 in a row. Its server answered 503/s,
  );
  const { stdout } = await fcl('doctor').then(
    (printed) => ({ stdout: printed }),
    (failure) => failure,
  );
  expect(stdout).toMatch(/Sources.*Last success: \w.*answered 503/s);
  await fcl('follow', '--stop');
  expect(await cup.source()).toBeUndefined();
});
