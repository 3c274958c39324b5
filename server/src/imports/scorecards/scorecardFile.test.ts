import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { expect, test } from 'vitest';
import { readScorecardFile } from './scorecardFile';

const read = async (content, name = 'match-12.csv') =>
  Object.fromEntries((await readScorecardFile(scratchFile(name, content))).scorecards);

test('a scorecard is read as a scorer would type it', async () => {
  const scorecards = await read(`Inns;Player;R;B;4s;Overs;Conceded;W;Status
1;Asha Rao (c);41*;28;5;;;;Final
1;Extras;9;;;;;;
1;Meg Stone;;;;4,3;22;2;`);
  expect(scorecards).toMatchObject({
    12: {
      status: 'done',
      lines: [
        { name: 'Asha Rao', runs: 41, ballsFaced: 28, fours: 5, ballsBowled: 0 },
        { name: 'Meg Stone', runs: 0, ballsBowled: 27, runsConceded: 22, wickets: 2 },
      ],
    },
  });
});

test('one file can hold several matches, each live until it says otherwise', async () => {
  expect(
    await read('Match,Player,Runs,Status\n1,Asha,5,done\n,Meg,6,\n2,Asha,7,', 'scores.csv'),
  ).toMatchObject({
    1: { status: 'done', lines: [{ runs: 5 }, { runs: 6 }] },
    2: { status: 'live', lines: [{ runs: 7 }] },
  });
});

test.each([
  ['Player,Runs,Balls\nAsha,41,28\nMeg,1', 'row 3: The row has fewer cells than the header'],
  ['Player,Runs,6s\nAsha,5,1', 'row 2: The boundaries come to more than the runs.'],
  ['Player,Overs,Conceded\nMeg,3.7,20', 'row 2: "3.7" is not a number of overs'],
  ['Player,R,O,W\nMeg,22,4,2', "has no column for the bowlers' runs"],
  ['Player,Runs,Status\nAsha,5,tea', 'row 2: The status "tea"'],
])('faulty scorecard %# is refused with its cause', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test.for(['Out Method', 'out_string'])('a dismissal headed %s credits its fielder', async (heading) => {
  const { lines } = (await read(`Name,${heading},Runs\nAsha Rao,c Stone b Quill,9`))[12];
  expect(lines).toMatchObject([{ name: 'Asha Rao' }, { name: 'Stone', catches: 1 }]);
});

test("a season's lines with nothing to part its matches are refused with what to add", async () => {
  const rows = Array.from({ length: 201 }, (_, index) => `Player ${index},5`);
  await expect(read(['Player,Runs', ...rows].join('\n'), 'batting.csv')).rejects.toThrow(
    'add a "Match" column',
  );
});
