import { readFileSync } from 'node:fs';
import { playerInnings } from '@fcl/server/cli/commands/scorecard';
import { listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { emptyCup } from '@fcl/server/testing/operatorFiles';
import { test } from '@fcl/server/testing/serverTest';
import { hasSharedData, sharedData } from '@fcl/server/testing/sharedData';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { readFixtureFile } from './fixtureFile';
import { importHistory } from './importHistory';
import { readMatchFiles } from './matchFiles';
import { readSquadFile } from './squadFile';

const archive = (name) => sharedData(`cricsheet/${name}.zip`);
const published = (name) => sharedData(`operator-files/${name}`);
const expected = (name) =>
  Papa.parse(readFileSync(sharedData(`expected/${name}.csv`), 'utf8'), { header: true, skipEmptyLines: true })
    .data;
const asText = (rows) => rows.map((row) => Object.entries(row).join()).sort();

describe.skipIf(!hasSharedData)('real files', () => {
  test.for([
    'hundred-women-2025',
    'ipl-2025',
    'ipl-2026',
    'odd-matches',
    'odi-ind-eng-2025',
    't20i-ind-eng-2025',
    't20wc-2026',
    'test-eng-ind-2025',
  ])('the figures of %s equal those of a separate program', async (name) => {
    const matches = await readMatchFiles([archive(name)]);
    expect(asText(matches.flatMap(playerInnings))).toEqual(asText(expected(`${name}-lines`)));
  });

  test.for(['odd-matches', 'hundred-women-2025'])(
    'a tournament built from %s stores every line of its results',
    async (name, { server }) => {
      const cup = await emptyCup(server);
      await cup.importMatches(archive(name));
      const results = (await cup.matches()).filter(({ status }) => status === 'done');
      const sourceIds = new Map(
        [...results, ...(await cup.players())].map(({ id, sourceId }) => [id, sourceId]),
      );
      const lines = await server.db.selectFrom('lines').selectAll().execute();
      const stored = lines.map(({ matchId, innings, playerId, position, ...figures }) => ({
        matchSourceId: sourceIds.get(matchId),
        innings,
        playerSourceId: sourceIds.get(playerId),
        ...figures,
      }));
      const counts = (line) => results.some(({ sourceId }) => sourceId === line.matchSourceId);
      expect(asText(stored)).toEqual(asText(expected(`${name}-lines`).filter(counts)));
    },
  );

  test.for([
    ['ipl-2025-squads.csv', 229, 229],
    ['ipl-2025-squads-no-roles.csv', 206, 0],
    ['ipl-2026-squads.csv', 263, 263],
    ['ipl-2026-squads.xlsx', 249, 249],
  ])('%s holds %i players, %i with roles', async ([name, players, roles]) => {
    const { rows } = await readSquadFile(published(name));
    expect([rows.length, rows.filter(({ role }) => role).length]).toEqual([players, roles]);
    expect(new Set(rows.map(({ team }) => team)).size).toBe(10);
  });

  test.for([
    ['ipl-2025-fixtures-utc-before-rescheduling.csv', '2025-03-22', 4],
    ['ipl-2026-fixtures-ist.csv', '2026-03-28', 4],
    ['ipl-2026-fixtures-ist.xlsx', '2026-03-28', 0],
    ['ipl-2026-fixtures-utc.csv', '2026-03-28', 0],
    ['ipl-2026-fixtures-utc-resaved.csv', '2026-03-28', 0],
  ])('%s opens on %s, with %i play-offs', async ([name, date, playoffs]) => {
    const { rows } = await readFixtureFile(published(name));
    expect(rows[0].startAt).toBe(Date.parse(`${date}T14:00Z`));
    expect(rows.map(({ isPlayoff }) => isPlayoff)).toEqual([
      ...Array(70).fill(false),
      ...Array(playoffs).fill(true),
    ]);
  });

  test('IPL 2026 links at least 190 of 202 players unaided, none wrongly, and suggests the rest', async ({
    server,
  }) => {
    const cup = await emptyCup(server);
    await cup.importSquads(published('ipl-2026-squads.csv'));
    await cup.importMatches(archive('ipl-2026'));
    const linked = new Map((await cup.players()).map(({ sourceId, name }) => [sourceId, name]));
    const doubtful = await listDoubtfulLinks(server.db, cup.id);
    const suggested = new Map(doubtful.map(({ sourceId, candidates }) => [sourceId, candidates[0].name]));
    const links = expected('ipl-2026-player-links');

    expect(links.filter(({ sourceId }) => linked.has(sourceId)).length).toBeGreaterThanOrEqual(190);
    expect(links.map(({ sourceId }) => linked.get(sourceId) ?? suggested.get(sourceId))).toEqual(
      links.map(({ squadName }) => squadName),
    );
  });

  test('every change of team suggested from IPL 2025 agrees with who played in 2026', async ({ server }) => {
    const cup = await emptyCup(server);
    await cup.importSquads(published('ipl-2026-squads.csv'));
    await importHistory(server.context, cup.id, await readMatchFiles([archive('ipl-2025')]));
    const moved = (await listDoubtfulLinks(server.db, cup.id)).filter(({ hasMoved }) => hasMoved);
    const suggested = new Map(moved.map(({ sourceId, candidates }) => [candidates[0].name, sourceId]));
    const links = expected('ipl-2026-player-links').filter(({ squadName }) => suggested.has(squadName));

    expect(links.length).toBeGreaterThanOrEqual(15);
    expect(links.filter(({ squadName, sourceId }) => suggested.get(squadName) !== sourceId)).toEqual([]);
  });

  test("IPL 2025's results find the fixtures from before it was rescheduled", async ({ server }) => {
    const cup = await emptyCup(server);
    await cup.importFixtures(published('ipl-2025-fixtures-utc-before-rescheduling.csv'));
    await cup.importMatches(archive('ipl-2025'));
    const matches = await cup.matches();
    // One match was stopped and played again, and one was washed out without a ball.
    expect(matches).toHaveLength(75);
    expect(matches.filter(({ status }) => status === 'scheduled')).toMatchObject([{ number: 68 }]);
    expect(matches.slice(-4).map(({ number }) => number)).toEqual([71, 72, 73, 74]);
  });
});
