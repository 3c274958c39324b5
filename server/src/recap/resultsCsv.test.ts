import { getDraftResults } from '@fcl/core/protocol/draftResults';
import { changeLeague, updateTeam } from '@fcl/server/leagues/league';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import Papa from 'papaparse';
import { expect } from 'vitest';

async function download(draft) {
  const { fileName, csv } = await draft.manager(2).call(getDraftResults, { params: draft.params });
  return { fileName, csv, rows: Papa.parse(csv, { header: true }).data };
}

test('names stay text in a spreadsheet, in any script', async ({ server }) => {
  const draft = await setUpDraft(server, { name: '../रविवार League!' });
  const names = ['=1+1', '@SUM(A1)', 'Say "hi", all', 'சென்னை'];
  await changeLeague(server.context, draft.league.id, async (tx) => {
    for (const [index, name] of names.entries()) await updateTeam(tx, draft.teamId(index + 1), { name });
  });
  await draft.pickBest(5);
  const { fileName, csv, rows } = await download(draft);
  expect(rows.map(({ Team }) => Team)).toEqual(["'=1+1", "'@SUM(A1)", 'Say "hi", all', 'சென்னை', 'சென்னை']);
  expect(rows[4]).toMatchObject({ Pick: '5', Round: '2', Rank: '5', Player: draft.pool.players[4].name });
  for (const { Role } of rows) expect(Role).toBeOneOf(['batter', 'bowler', 'all-rounder', 'keeper']);
  expect([fileName, csv[0]]).toEqual(['रविवार-league-draft.csv', '\uFEFF']);
});

test("an auction's results have prices", async ({ server }) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 77 });
  await draft.expire();
  expect((await download(draft)).rows).toMatchObject([
    { Team: 'Cover Drives', Price: '77', 'Right to Match': 'no' },
  ]);
});
