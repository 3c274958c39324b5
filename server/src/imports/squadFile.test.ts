import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { workbook } from '@fcl/server/testing/workbook';
import { expect, test } from 'vitest';
import { readSquadFile } from './squadFile';

const read = (content, name = 'squads.csv') => readSquadFile(scratchFile(name, content));
const CLEAN = [
  { name: 'Zoë Rao', team: 'Hawks', role: 'wk' },
  { name: 'Meg Stone', team: 'Stars', role: null },
];

test.each([
  ['plain', 'Name,Team,Role\nZoë Rao,Hawks,wk\nMeg Stone,Stars,\n'],
  [
    'semicolons under a title',
    '\ufeffHarbour Cup, all squads\r\n\r\nFRANCHISE;Player Name;Playing role\r\nHawks;Zoë Rao;Keeper\r\n;;\r\nStars; Meg  Stone ;-\r\n',
  ],
  [
    'tabs and split names',
    'First name\tSurname\tCountry\tType\nZoë\tRao\tHawks\tWK-Batter\nMeg\tStone\tStars\tn/a',
  ],
  [
    'marked names and no roles',
    'Team,Player,Country\nHawks,Zoë Rao (c & wk),India\nStars,Meg Stone*,Wales\n',
  ],
  [
    'a repeated header, a total and a footnote',
    'Name,Team,Role\nZoë Rao,Hawks,wk\nName,Team,Role\nMeg Stone,Stars,\nTotal,2,\n\nCorrect on 1 May\n',
  ],
])('a list saved as %s gives the same players', async (_, content) => {
  expect((await read(content)).rows).toMatchObject(CLEAN);
});

test('a workbook gives the same players', async () => {
  const rows = [['Squads'], ['Name', 'Team', 'Role'], ['Zoë Rao', 'Hawks', 'wk'], ['Meg Stone', 'Stars']];
  expect((await read(workbook(rows), 'squads.xlsx')).rows).toMatchObject(CLEAN);
});

test('rank, source id and photo are read, but a bare id is not', async () => {
  const { rows } = await read(
    'ID,Name,Team,Rank,Cricsheet ID,Photo URL\n7,Zoë Rao,Hawks,#3,01e23456,zoe.png',
  );
  expect(rows).toMatchObject([{ rank: 3, sourceId: '01e23456', photo: 'zoe.png' }]);
});

const origins = async (heading, values, homeCountry) => {
  const content = [`Name,Team,${heading}`, ...values.map((value, row) => `Player ${row},Hawks,${value}`)];
  const { rows } = await readSquadFile(scratchFile('squads.csv', content.join('\n')), { homeCountry });
  return rows.map(({ origin }) => origin);
};

test.each([
  ['Overseas', ['Y', 'n']],
  ['Overseas?', ['✈️', '']],
  ['Is Overseas', ['TRUE', 'FALSE']],
  ['Indian/Overseas', ['Overseas', 'Indian']],
  ['Nationality', ['Overseas', 'Indian']],
  ['Nationality', ['West Indian', 'Indian'], ['India']],
  ['Country', ['Indian', 'Welsh'], ['England']],
  ['Country', ['AUS', 'NZ'], ['New Zealand']],
  ['Country', ['Canada', 'Guyana'], ['Jamaica', 'Guyana']],
])('under %s, %s are from overseas and from home', async (heading, values, homeCountry) => {
  expect(await origins(heading, values, homeCountry)).toEqual(['overseas', 'home']);
});

test('nationalities say nothing without a home country, and a misspelt one is refused', async () => {
  expect(await origins('Nationality', ['Australian', 'Indian'])).toEqual([undefined, undefined]);
  expect(await origins('Overseas', ['Y', 'N', ''])).toEqual(['overseas', 'home', undefined]);
  await expect(origins('Nationality', ['India'], ['Inida'])).rejects.toThrow(
    'Nobody in the list is from Inida',
  );
});

test('an unknown role and a name in two teams stop nothing, and are remarked on', async () => {
  const { rows, notes } = await read('Name,Team,Role\nZoë Rao,Hawks,Captain\nZoë Rao,Stars,bat');
  expect(rows).toHaveLength(2);
  expect(notes).toEqual([
    expect.stringContaining('Row 2: "Captain"'),
    expect.stringContaining('Hawks (row 2) and Stars (row 3)'),
  ]);
});

test.each([
  ['Name,Role\nZoë Rao,bat', 'has no column for the team'],
  ['Name,Team\nZoë Rao,Hawks\nMeg Stone,\nEla Novak,Stars\nIda Lark,', 'named on its first row only'],
  [
    'Name,Team,Rank\n,Hawks,1\nMeg Stone,Stars,x\n,Stars,2',
    /row 2: The name is missing. .And 1 more.*\n.*row 3: The rank/,
  ],
  ['Name,Team\nZoë Rao,Hawks\nzoe rao,HAWKS', 'row 3: zoe rao of HAWKS is also in row 2.'],
  ['Name,Team,Rank\nZoë Rao,Hawks,first', 'row 2: The rank "first" is not valid.'],
  ['Name,Team\n"Zoë Rao,Hawks\nMeg Stone,Stars\n', 'row 2: A quotation mark is never closed.'],
  ['Name,Team\n', 'has no players'],
  ['', 'is empty'],
  [Buffer.from('Name,Team\nZoë Rao,Hawks', 'latin1'), 'Save it as UTF-8'],
])('faulty list %# is refused with its cause', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('a list past a limit is refused', async () => {
  await expect(read(`Name,Team\n${'a,b\n'.repeat(10_000)}`)).rejects.toThrow('limit of 10000 rows');
  await expect(read(workbook([...Array(9999).fill([]), ['Stray']]), 'squads.xlsx')).rejects.toThrow(
    'cell A10000',
  );
  await expect(read(Buffer.alloc(6e6))).rejects.toThrow('limit of 5 MB');
});

test("a year's team is the team, but beside a country or another year's the import asks which", async () => {
  expect((await read('Name,Team 2027\nMeg Stone,Stars')).rows).toMatchObject([{ team: 'Stars' }]);
  for (const rival of ['Country', '2026 Team'])
    await expect(read(`Name,${rival},2027 Team\nMeg Stone,Northland,Stars`)).rejects.toThrow(
      `"${rival}" and "2027 Team" could each be the team. Say which with --column team=HEADING`,
    );
});

test("a year's role is the role", async () => {
  expect((await read('player,team_2027,role_2027\nMeg Stone,Stars,Bowler')).rows).toMatchObject([
    { role: 'bowl' },
  ]);
});

test("an auction's (RTM) is no part of a name", async () => {
  expect((await read('Name,Team\nMeg Stone (RTM),Stars')).rows).toMatchObject([{ name: 'Meg Stone' }]);
});

const SQUADS = [
  { name: 'Zoë Rao', team: 'Hawks', role: 'wk' },
  { name: 'Ida Lark', team: 'Hawks' },
  { name: 'Tara Quill', team: 'Hawks' },
  { name: 'Meg Stone', team: 'New Zealand' },
  { name: 'Ela Novak', team: 'New Zealand' },
];

test.each([
  ['alone', 'Hawks,New Zealand\nZoë Rao (wk),Meg Stone\nIda Lark,Ela Novak\nTara Quill\n'],
  [
    'numbered, between a title and a footnote',
    'Squads, 2027\n\nNo;Hawks;;New Zealand\n1;Zoë Rao†;;Meg Stone (c)\n2;Ida Lark;;Ela Novak\n3;Tara Quill;;-\nTotal;3;;2\n\nCorrect on 1 May',
  ],
  [
    'beside roles and notes',
    'Hawks,,New Zealand,,Notes\nZoë Rao,Keeper,Meg Stone,bat,First picks\nIda Lark,,Ela Novak,\nTara Quill,bowl,,',
  ],
  [
    'over headings of its own',
    'Hawks,,,New Zealand,,\nPlayer,Role,Price,Player,Role,Price\nZoë Rao,wk,9,Meg Stone,,8\nIda Lark,,7,Ela Novak,,6\nTara Quill,,5,,,',
  ],
  [
    'in sections, beside the unsold',
    'Hawks,New Zealand,Unsold\nBatters,Batters,\nZoë Rao (wk),Meg Stone,Ana Reed\nIda Lark,,\nBowlers,Bowlers,\nTara Quill,Ela Novak,',
  ],
])('a column for each team, %s, gives the same players', async (_, content) => {
  const { rows, reading } = await read(content);
  expect(rows).toMatchObject(SQUADS);
  expect(reading).toContain('Read a column of players for each of Hawks');
});

test('a workbook with a column for each team is read past a cover sheet', async () => {
  const rows = [
    ['Hawks', 'New Zealand'],
    ['Zoë Rao (wk)', 'Meg Stone'],
    ['Ida Lark', 'Ela Novak'],
    ['Tara Quill'],
  ];
  const book = workbook({ Cover: [['Harbour Cup']], Squads: rows });
  expect((await read(book, 'squads.xlsx')).rows).toMatchObject(SQUADS);
});

test.each([
  ['a row for each team', 'Hawks,Zoë Rao,Ida Jones\nStars,Meg Stone,Ela Novak\nOwls,Ana Reed,Tara Quill'],
  ['no header', 'Zoë Rao,Hawks\nMeg Stone,Stars\nIda Lark,Owls'],
  ['headings in another language', 'Joueuse,Équipe\nZoë Rao,Red Star\nMeg Stone,Red Star'],
  ['a column for each role', 'Batters,Bowlers\nZoë Rao,Meg Stone\nIda Lark,Ela Novak'],
  ['names split in two', 'First,Last\nZoë,Rao\nMeg,Stone'],
  ['players under no team', 'Hawks,,Stars\nZoë Rao,Ida Lark,Meg Stone'],
  [
    'a title that holds a comma',
    'Harbour Cup, all squads\nHawks,Stars\nZoë Rao,Meg Stone\nIda Lark,Ela Novak',
  ],
  ['a footnote among the players', 'Hawks,Stars\nZoë Rao,Meg Stone\nIda Lark,Ela Novak\nSource: the club'],
  ['prices beside the names', 'Hawks,Stars\nZoë Rao 12,Meg Stone 9\nIda Lark 3,Ela Novak 4'],
])('a list with %s is not taken for a column for each team', async (_, content) => {
  await expect(read(content)).rejects.toThrow('has no column for');
});

test('columns that may or may not be teams are read on the operator’s word', async () => {
  const path = scratchFile('squads.csv', 'Welsh Fire,London Spirit\nRao,Stone\nLark,');
  await expect(readSquadFile(path)).rejects.toThrow('add --team-columns');
  expect((await readSquadFile(path, { teamColumns: true })).rows).toMatchObject([
    { row: 2, name: 'Rao', team: 'Welsh Fire' },
    { row: 3, name: 'Lark', team: 'Welsh Fire' },
    { row: 2, name: 'Stone', team: 'London Spirit' },
  ]);
});

const HAWKS = ['Zoë Rao (wk)', 'Ida Lark', 'Tara Quill'];
const KIWIS = ['Meg Stone', 'Ela Novak'];
const listed = (names, ...team) => [
  ['Player', ...team.map(() => 'Team')],
  ...names.map((name) => [name, ...team]),
];

test.each([
  ['named for it', { Hawks: listed(HAWKS), 'New Zealand': listed(KIWIS) }],
  [
    'that names it in a column',
    { 'Group 1': listed(HAWKS, 'Hawks'), 'Group 2': listed(KIWIS, 'New Zealand') },
  ],
  [
    'between a cover and the unsold',
    {
      Cover: [['Harbour Cup']],
      Hawks: listed(HAWKS),
      'New Zealand': listed(KIWIS),
      Unsold: listed(['Ana Reed']),
    },
  ],
])('a sheet for each team, %s, gives the same players', async (_, sheets) => {
  const { rows, reading } = await read(workbook(sheets), 'squads.xlsx');
  expect(rows).toMatchObject(SQUADS);
  expect(reading).toContain('Read the teams in the sheets');
});

test.each([
  ['men and women', { Men: listed(HAWKS, 'Hawks'), Women: listed(KIWIS, 'New Zealand') }],
  ['two seasons', { Now: listed(HAWKS, 'Hawks'), Before: listed(KIWIS, 'Hawks') }],
  ['views of one list', { Squads: listed(HAWKS, 'Hawks'), Owners: listed(HAWKS, 'Cover Drives') }],
])('of sheets for %s, the first alone is read', async (_, sheets) => {
  const { rows, notes } = await read(workbook(sheets), 'squads.xlsx');
  expect(rows).toMatchObject(SQUADS.slice(0, 3));
  expect(notes).toEqual([expect.stringContaining('and not')]);
});

test.each([
  ['Batters', 'Bowlers'],
  ['Sheet1', 'Sheet2'],
  ['Set A', 'Set B'],
])('sheets called %s and %s are not taken for teams', async (first, second) => {
  const book = workbook({ [first]: listed(HAWKS), [second]: listed(KIWIS) });
  await expect(read(book, 'squads.xlsx')).rejects.toThrow('has no column for the team');
});

test('a fault in one of several sheets is named with its sheet', async () => {
  const book = workbook({ Hawks: listed(HAWKS), Stars: listed([...KIWIS, 'x'.repeat(200)]) });
  await expect(read(book, 'squads.xlsx')).rejects.toThrow('sheet "Stars", row 4');
});
