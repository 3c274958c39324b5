import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { workbook } from '@fcl/server/testing/workbook';
import { expect, test } from 'vitest';
import { readScorecardFile } from './scorecardFile';

/** Each line as its match, innings, name and runs/wickets/catches. */
async function read(sheets, name = 'match-1.xlsx') {
  const rows = Object.entries(sheets).map(([sheet, text]) => [
    sheet,
    text.split('\n').map((row) => row.split(',')),
  ]);
  const { scorecards, notes } = await readScorecardFile(
    scratchFile(name, workbook(Object.fromEntries(rows))),
  );
  const lines = [...scorecards].flatMap(([match, card]) =>
    card.lines.map((one) => `${match}.${one.innings} ${one.name} ${one.runs}/${one.wickets}/${one.catches}`),
  );
  return { lines, notes, status: scorecards.get('1').status };
}

const bats = (name, runs) => `Batter,R,B\n${name},${runs},9\nExtras,3,`;
const bowls = (name, wickets) => `Bowler,O,R,W\n${name},4,20,${wickets}`;
const [FIRST, SECOND] = [`${bats('Asha', 41)}\n${bowls('Tara', 2)}`, `${bats('Ela', 9)}\n${bowls('Meg', 1)}`];

test.each([
  ['innings', { '1st Innings': FIRST, '2nd Innings': SECOND }],
  ['team', { Hawks: FIRST, Vipers: SECOND }],
  ['card', { A: bats('Asha', 41), B: bowls('Tara', 2), C: bats('Ela', 9), D: bowls('Meg', 1) }],
])('a workbook with a sheet for each %s gives the whole match, and not its summary', async (_, sheets) => {
  const { lines, notes } = await read({ ...sheets, Best: bats('Asha', 300), 'Super Over': bats('Ida', 6) });
  expect(lines).toEqual(['1.1 Asha 41/0/0', '1.1 Tara 0/2/0', '1.2 Ela 9/0/0', '1.2 Meg 0/1/0']);
  expect(notes).toEqual([expect.stringContaining('Did not read the sheet "Best" and "Super Over"')]);
});

test("a season's totals, before or after the sheets of its matches, count in none of them", async () => {
  const sheets = {
    Totals: bats('Asha', 50),
    'Match 1': bats('Asha', 41),
    'Match 2': bats('Asha', 9),
    Fielding: 'Player,Catches\nAsha,7',
  };
  expect((await read(sheets, 'scores.xlsx')).lines).toEqual(['1.1 Asha 41/0/0', '2.1 Asha 9/0/0']);
});

test('a result on the last sheet finishes the match', async () => {
  expect((await read({ Hawks: FIRST, Vipers: `${SECOND}\nHawks won by 32 runs` })).status).toBe('done');
});
