import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { expect, test } from 'vitest';
import { readScorecardFile } from './scorecardFile';

/** Each line as its innings, its name and the figures that are not zero. */
async function read(content, options) {
  const { scorecards, ...said } = await readScorecardFile(scratchFile('match-1.csv', content), options);
  const { lines, status } = scorecards.get('1');
  const describe = (line) =>
    [
      line.innings,
      line.name,
      ...FIGURE_NAMES.flatMap((name) => (line[name] ? `${name}=${line[name]}` : [])),
    ].join(' ');
  return { lines: lines.map(describe), status, ...said };
}

const MATCH = [
  '1 Asha Rao runs=41 ballsFaced=28 fours=5 sixes=1',
  '1 Meg Stone runs=3 ballsFaced=4',
  '1 Tara Quill wickets=1 ballsBowled=22 runsConceded=22 dotBalls=11',
  '2 Ela de Novak runs=9 ballsFaced=7 fours=1',
  '2 Meg Stone wickets=1 ballsBowled=24 runsConceded=9 dotBalls=17',
  '1 Ela de Novak catches=1',
  '1 Tara Quill runOuts=1',
  '2 Meg Stone catches=1',
];

test("Cricinfo's cards are read by innings, with the fielders from the dismissals", async () => {
  const { lines, readings } = await read(`Harbour Hawks (20 ovs maximum)
BATTING,,R,B,M,4s,6s,SR
Asha Rao (c),c †de Novak b Quill,41,28,50,5,1,146.42
"12.3 A top edge, and an easy catch"
Meg Stone †,run out (Quill),3,4,9,0,0,75.00
Extras,"(lb 1, w 2)",3,,,,,
TOTAL,20 Ov (RR: 2.35),47/2,,,,,
"Did not bat: Ida Lark, Nina Brook"
Fall of wickets: 1-44 (Asha Rao)
BOWLING,O,M,R,W,ECON,0s,4s,6s,WD,NB
Tara Quill,3.4,0,22,1,6.00,11,3,1,2,0

Valley Vipers (T: 48 runs from 20 ovs)
BATTING,,R,B,M,4s,6s,SR
Ela de Novak †,c & b Stone,9,7,-,1,0,128.57
BOWLING,O,M,R,W,ECON,0s,4s,6s,WD,NB
Meg Stone,4,1,9,1,2.25,17,1,0,0,0

Super Over
BATTING,,R,B,M,4s,6s,SR
Asha Rao,not out,6,1,1,0,1,600
BOWLING,O,M,R,W,ECON,0s,4s,6s,WD,NB
Tara Quill,0.1,0,6,0,36,0,0,1,0,0`);
  expect(lines).toEqual(MATCH);
  expect(readings[1]).toContain('"R" as runs conceded');
  expect(readings[1]).toContain('Ignored "M", "ECON", "4s", "6s", "WD" and "NB".');
});

test("CricClubs' export gives the same match, and its first line the result", async () => {
  const { lines, status } = await read(`Coast Cup:  Harbour Hawks won by 38 Runs (08/05/2026)
\t\tHarbour Hawks Vs Valley Vipers

,,,Harbour Hawks Batting

\tBatsMan, How Out, Fielder, Bowler, Runs, Balls, Fours,Sixers
\tAsha Rao,ctw,Ela N,Tara Q,41,28,5,1
\tMeg Stone,ro,Tara Q,,3,4,0,0

\tByes: 0 , Leg Byes: 1, Wickets : 2

,,,Valley Vipers Bowling

\tBowler,Overs,Maidens,Runs,Wickets,Wides,No Balls,Hattricks,Dot Balls
\tTara Quill,3.4,0,22,1,2,0,0,11

\tTotal, 3.4 ,0,22,1,2,0,0,11

\tFall of Wickets
\tAsha, 1-44, Over 3.1
,,,Valley Vipers Batting
\tBatsMan, How Out, Fielder, Bowler, Runs, Balls, Fours,Sixers
\tEla de Novak,ct,Meg S,Meg S,9,7,1,0
,,,Harbour Hawks Bowling
\tBowler,Overs,Maidens,Runs,Wickets,Wides,No Balls,Hattricks,Dot Balls
\tMeg Stone,4.0,1,9,1,0,0,0,17
`);
  expect([status, ...lines]).toEqual(['done', ...MATCH]);
});

test("Cricbuzz's tables of wickets and powerplays are passed over, and said to be", async () => {
  const { lines, notes } = await read(`Batter,,R,B,4s,6s,SR
Asha Rao,not out,41,28,5,1,146.43
Bowler,O,M,R,W,NB,WD,ECO
Tara Quill,4,0,22,2,0,1,5.50
Fall of Wickets,Score,Over
Meg Stone,12-1,2.3
Powerplays,Overs,Runs
Mandatory,0.1-6,44`);
  expect(lines).toEqual([MATCH[0], '1 Tara Quill wickets=2 ballsBowled=24 runsConceded=22']);
  expect(notes).toEqual(['Passed over rows 5 to 8, under "Fall of Wickets".']);
});

const ALL_ROUNDER = '1 Meg runs=30 ballsFaced=20 fours=2 wickets=1 ballsBowled=24 runsConceded=25';

test.each([
  ['side by side', 'Player,R,B,4s,O,M,R,W,4s\nMeg,30,20,2,4,0,25,1,3', ALL_ROUNDER],
  ['with the bowling first', 'Player,O,R,W,4s,R,B,4s\nMeg,4,25,1,3,30,20,2', ALL_ROUNDER],
  ['under two lines', 'Player,Batting,,,Bowling,,\n,R,B,4s,O,R,W\nMeg,30,20,2,4,25,1', ALL_ROUNDER],
  ['with notes', 'Name,Runs (conceded),Overs,Wkts,Runs (scored),BF,Fours\nMeg,25,4,1,30,20,2', ALL_ROUNDER],
  [
    'in balls',
    'BOWLING,B,0s,R,W,RPB\nMeg,20,8,25,1,1.25',
    '1 Meg wickets=1 ballsBowled=20 runsConceded=25 dotBalls=8',
  ],
  ['with a player called Bowling', 'Player,Runs\nKate Bowling,7', '1 Kate Bowling runs=7'],
  ['with no overs', 'Player,Runs,Wickets\nMeg,30,1', '1 Meg runs=30 wickets=1'],
  ['with dots faced', 'batsmanName,runs,balls,dots\nMeg,30*,20,6', '1 Meg runs=30 ballsFaced=20'],
  [
    'of fielding',
    'Player,Catches,WK Catches,Direct RO,Indirect RO\nMeg,1,2,1,1',
    '1 Meg catches=3 runOuts=2',
  ],
])('a card %s is read by where each heading stands', async (_, content, line) => {
  expect((await read(content)).lines).toEqual([line]);
});

test("titles divide a file into matches, but a lone one does not overrule the file's name", async () => {
  const card = (match) => `Match ${match}: Hawks v Vipers\n\nBatter,R\nMeg,${match}\n\n`;
  const runsByMatch = async (content) =>
    [...(await readScorecardFile(scratchFile('match-7.csv', content))).scorecards].map(
      ([match, { lines }]) => [match, ...lines.map(({ runs }) => runs)],
    );
  expect(await runsByMatch(card(1) + card(2))).toEqual([
    ['1', 1],
    ['2', 2],
  ]);
  expect(await runsByMatch(card(1))).toEqual([['7', 1]]);
});

test('--column settles a heading, and a slip in it is refused', async () => {
  const content = 'Who,Spell,Leaked\nMeg,4,25';
  const column = { player: 'Who', overs: 'Spell', 'runs-conceded': 'Leaked' };
  expect((await read(content, { column })).lines).toEqual(['1 Meg ballsBowled=24 runsConceded=25']);
  await expect(read(content, { column: { ...column, wickets: 'W' } })).rejects.toThrow(
    'no column headed "W"',
  );
  await expect(read(content, { column: { maidens: 'M' } })).rejects.toThrow('not a column of ours');
});
