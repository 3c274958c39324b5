import { fileURLToPath } from 'node:url';
import { mergePlayers } from '@fcl/server/operator/mergePlayers';
import { commandLine, SLOW } from '@fcl/server/testing/commandLine';
import { emptyCup, matchFile } from '@fcl/server/testing/operatorFiles';
import { scratchFolder } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { describe, expect } from 'vitest';
import { readFixtureFile } from './fixtureFile';
import { importFixtures } from './importFixtures';
import { ownHistory } from './importHistory';
import { readMatchFiles } from './matchFiles';
import { importScorecardFile } from './scorecards/importScorecards';
import { readScorecardFile } from './scorecards/scorecardFile';
import { readSquadFile } from './squadFile';
import { tournamentOfFiles } from './tournamentOfFiles';

const awkward = (name) => fileURLToPath(new URL(`../testing/awkward/${name}`, import.meta.url));
const [MEN, WOMEN] = ['two-competitions/9000001.json', 'two-competitions/9000002.json'].map(awkward);

async function coastCup(server, { name = 'Coast Cup', hasSquads = true, fixtures = 'fixtures.csv' } = {}) {
  const cup = await emptyCup(server, name);
  const list = async (file) =>
    importFixtures(server.context, cup.id, (await readFixtureFile(awkward(file), { zone: 'UTC' })).rows);
  if (hasSquads) await cup.importSquads(awkward('squads.csv'));
  if (fixtures) await list(fixtures);
  return { ...cup, list };
}

describe("a men's and a women's competition", () => {
  async function sortOut({ context }, paths, choice) {
    const { tournament, files } = await tournamentOfFiles(context, await readMatchFiles(paths), choice);
    return [tournament.name, ...files.map(({ sourceId }) => sourceId)];
  }

  test('are never merged: the import asks which, and each gets its own tournament', async ({ server }) => {
    await expect(sortOut(server, [MEN, WOMEN])).rejects.toThrow(
      `--competition "Coast Cup Women's Competition (women)"`,
    );
    expect(await sortOut(server, [MEN, WOMEN], { competition: ['men'] })).toEqual([
      "Coast Cup Men's Competition",
      '9000001',
    ]);
    expect(await sortOut(server, [WOMEN])).toEqual(["Coast Cup Women's Competition", '9000002']);
    await expect(sortOut(server, [MEN, WOMEN], { competition: ['coast'] })).rejects.toThrow('Say which');
  });

  test.for([
    ['its name', { name: "Coast Cup Women's Competition", hasSquads: false }],
    ['its squads', {}],
  ])('are told apart for a tournament by %s', async ([, options], { server }) => {
    const cup = await coastCup(server, options);
    expect((await sortOut(server, [MEN, WOMEN])).slice(1)).toEqual(['9000002']);
    await expect(sortOut(server, [MEN], { tournament: cup.id })).rejects.toThrow(
      /played by men|Hardly anyone/,
    );
    const history = await ownHistory(server.db, await cup.tournament(), await readMatchFiles([MEN, WOMEN]));
    expect(history).toMatchObject([{ sourceId: '9000002' }]);
  });

  test('ask which when nothing tells them apart', async ({ server }) => {
    const cup = await coastCup(server, { hasSquads: false });
    await expect(sortOut(server, [MEN, WOMEN])).rejects.toThrow('Say which');
    await expect(
      ownHistory(server.db, await cup.tournament(), await readMatchFiles([MEN, WOMEN])),
    ).rejects.toThrow('both men and women');
  });

  test('of one name stay apart when they are imported one after the other', async ({ server }) => {
    await (await emptyCup(server)).importMatches(matchFile({ info: { gender: 'male' } }));
    expect(await sortOut(server, [matchFile({ info: { gender: 'female' } }, '100002.json')])).toEqual([
      'Harbour Cup Women',
      '100002',
    ]);
  });

  test(
    "give a women's fixture the women's result, and the command says what it passed over",
    SLOW,
    async () => {
      const storage = await newStorage();
      const cup = await coastCup(await serverWith(storage), { name: "Coast Cup Women's Competition" });
      expect(await commandLine(storage)('import', 'matches', awkward('two-competitions'))).toContain(
        "Passed over 1 match of Coast Cup Men's Competition (men).",
      );
      expect(await cup.matches()).toMatchObject([{ sourceId: '9000002', status: 'done' }]);
    },
  );
});

describe('a squad list', () => {
  test.for([
    [
      'role-designation.csv',
      ['Asha Rao Harbour Hawks bat', 'Tara Quill Valley Vipers bowl'],
      '"Designation" as role',
    ],
    [
      'unsold.csv',
      ['Asha Rao Harbour Hawks bat', 'Ela Novak Valley Vipers ar'],
      '2 rows without a team: Nina Brook (row 3) and Ida Lark (row 4)',
    ],
    [
      'two-line-heading.xlsx',
      ['Asha Rao Northland bat', 'Tara Quill Southland bowl'],
      'Ignored "No" and "Base price (thousands)"',
    ],
  ])('such as %s gives its players, and says what it left out', async ([file, players, said]) => {
    const { rows, reading, notes } = await readSquadFile(awkward(file));
    expect(rows.map(({ name, team, role }) => `${name} ${team} ${role}`)).toEqual(players);
    expect([reading, ...notes].join()).toContain(said);
  });

  test('takes the word of --column', SLOW, async () => {
    const fcl = commandLine({ FCL_DATA_DIR: scratchFolder() });
    const columns = ['--column', 'team=designation', '--column', 'player=@B'];
    const read = await fcl('import', 'squads', awkward('role-designation.csv'), '--json', ...columns);
    expect(JSON.parse(read)[0]).toEqual({ name: 'Harbour Hawks', team: 'Batter', role: null });
  });

  test('that respells a name says so, and the two can be merged with their figures', async ({ server }) => {
    const cup = await coastCup(server);
    await cup.importMatches(WOMEN);
    expect((await cup.importSquads(awkward('squads-revised.csv'))).changes).toEqual([
      'Megan Stone (HH) is new. They may be Meg Stone. If so: fcl player merge "Meg Stone" "Megan Stone"',
    ]);
    await mergePlayers(server.context, await cup.player('Meg Stone'), await cup.player('Megan Stone'));
    expect(await cup.importSquads(awkward('squads-revised.csv'))).toMatchObject({ added: 0, unlisted: [] });
    const { id } = await cup.player('Stone');
    expect(
      await server.db.selectFrom('lines').selectAll().where('playerId', '=', id).execute(),
    ).toMatchObject([{ ballsBowled: 1 }]);
  });
});

describe('a scorecard', () => {
  const RAO = { name: 'Asha Rao', runs: 41, ballsFaced: 28, fours: 5, sixes: 1, ballsBowled: 0 };
  const QUILL = {
    name: 'Tara Quill',
    ballsBowled: 24,
    runsConceded: 22,
    wickets: 2,
    dotBalls: 11,
    runs: 0,
    fours: 0,
    sixes: 0,
  };

  test.for([
    ['card-dropped-columns.csv', [{ runs: 41, runOuts: 1 }, QUILL]],
    ['card-batting.csv', [RAO]],
    ['card-bowling.csv', [QUILL]],
    ['card-bowling-renamed.csv', [QUILL]],
    ['blocks/match-1.csv', [RAO, QUILL]],
  ])('such as %s gives its figures', async ([file, lines]) => {
    expect((await readScorecardFile(awkward(file))).scorecards.get('1').lines).toMatchObject(lines);
  });

  test.for([[['card-batting.csv', 'card-bowling.csv']], [['card-bowling.csv', 'card-batting.csv']]])(
    'in two files, %s, keeps both and says which categories each lacks',
    async ([files], { server }) => {
      const cup = await coastCup(server);
      const send = (file, status) => importScorecardFile(server.context, cup.id, awkward(file), { status });
      const sent = [await send(files[0], 'done'), await send(files[1]), await send(files[0])];

      expect(sent.map(({ outcomes }) => outcomes[0].verdict)).toEqual(['recorded', 'recorded', 'repeated']);
      expect(sent[files.indexOf('card-batting.csv')].notes.at(-1)).toContain(
        'Wickets, Dot Balls, Economy, 3-Wicket Hauls and Dismissals',
      );
      expect(await server.db.selectFrom('lines').selectAll().orderBy('runs').execute()).toMatchObject([
        { wickets: 2, runs: 0 },
        { runs: 41 },
      ]);
      expect(await cup.matches()).toMatchObject([{ status: 'done' }]);
    },
  );
});

test('teams that the tournament lacks are named together', async ({ server }) => {
  const cup = await coastCup(server, { fixtures: null });
  await expect(cup.importMatches(awkward('more-teams'))).rejects.toThrow(
    /"Marsh Owls" is not.*\n.*"Ridge Foxes" is not/,
  );
});

test('a list that moves a match names the move, and the whole list puts it back', async ({ server }) => {
  const cup = await coastCup(server, { fixtures: 'fixtures-first.csv' });
  expect((await cup.list('fixtures-rest.csv')).moved).toEqual([
    {
      number: 1,
      pairing: 'HH v VV',
      from: Date.parse('2026-03-28T19:30Z'),
      to: Date.parse('2026-05-30T19:30Z'),
    },
  ]);
  const whole = [];
  for (const file of ['fixtures-first.csv', 'fixtures-rest.csv'])
    whole.push((await readFixtureFile(awkward(file), { zone: 'UTC' })).rows);
  await importFixtures(server.context, cup.id, [whole[0][0], ...whole[1]]);
  expect(await cup.matches()).toHaveLength(4);
});
