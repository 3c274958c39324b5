import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { describe, expect, test } from 'vitest';
import { oversToBalls, scorecardOf } from './countFigures';
import { readCricsheet } from './cricsheet';
import { cricsheetJson } from './testing/cricsheetJson';

const BATTER = 'AK Rao';
const BOWLER = 'D Naidoo';
const FIELDER = 'CM Stone';

/** Each player's figures that are not zero, after these deliveries. */
function figuresAfter(...deliveries) {
  const { lines } = scorecardOf(readCricsheet(cricsheetJson({ innings: [deliveries] })));
  const counted = (line) => FIGURE_NAMES.filter((name) => line[name] > 0).map((name) => [name, line[name]]);
  return Object.fromEntries(lines.map((line) => [line.name, Object.fromEntries(counted(line))]));
}

describe('one delivery', () => {
  const dot = { ballsBowled: 1, dotBalls: 1 };
  test.each([
    ['no run is a dot ball', {}, { ballsFaced: 1 }, dot],
    ['a four', { runs: 4 }, { runs: 4, ballsFaced: 1, fours: 1 }, { ballsBowled: 1, runsConceded: 4 }],
    ['a six', { runs: 6 }, { runs: 6, ballsFaced: 1, sixes: 1 }, { ballsBowled: 1, runsConceded: 6 }],
    [
      'a six that was run is no boundary',
      { runs: 6, wasRun: true },
      { runs: 6, ballsFaced: 1 },
      { ballsBowled: 1, runsConceded: 6 },
    ],
    [
      'a wide is conceded, but neither faced nor bowled',
      { extras: { wides: 5 } },
      undefined,
      { runsConceded: 5 },
    ],
    [
      'a no-ball is faced, but not bowled',
      { runs: 2, extras: { noballs: 1 } },
      { runs: 2, ballsFaced: 1 },
      { runsConceded: 3 },
    ],
    ['byes are a dot and are not conceded', { extras: { byes: 4 } }, { ballsFaced: 1 }, dot],
    ['leg-byes are a dot and are not conceded', { extras: { legbyes: 1 } }, { ballsFaced: 1 }, dot],
    ['penalties are not conceded', { extras: { penalty: 5 } }, { ballsFaced: 1 }, dot],
  ])('%s', (_, delivery, batter, bowler) => {
    expect(figuresAfter(delivery)).toEqual({ [BATTER]: batter, [BOWLER]: bowler });
  });
});

describe('wickets and dismissals', () => {
  test.each(['bowled', 'caught', 'caught and bowled', 'lbw', 'stumped', 'hit wicket'])(
    "%s is the bowler's wicket",
    (out) => {
      expect(figuresAfter({ out })[BOWLER].wickets).toBe(1);
    },
  );

  test.each(['run out', 'retired out', 'retired hurt', 'obstructing the field'])(
    "%s is not the bowler's",
    (out) => {
      expect(figuresAfter({ out })[BOWLER].wickets).toBeUndefined();
    },
  );

  test("caught and bowled is one catch of the bowler's", () => {
    expect(figuresAfter({ out: 'caught and bowled', fielders: [{ name: BOWLER }] })[BOWLER].catches).toBe(1);
  });

  test("a substitute's catch counts, and a nameless fielder's goes to nobody", () => {
    const figures = figuresAfter(
      { out: 'caught', fielders: [{ name: 'E Twelfth', substitute: true }] },
      { out: 'caught', fielders: [{ substitute: true }] },
    );
    expect(figures['E Twelfth']).toEqual({ catches: 1 });
    expect(Object.keys(figures)).toHaveLength(3);
  });

  test('every listed fielder gets a run-out', () => {
    const figures = figuresAfter({ out: 'run out', fielders: [{ name: FIELDER }, { name: BOWLER }] });
    expect([figures[FIELDER].runOuts, figures[BOWLER].runOuts]).toEqual([1, 1]);
  });

  test('a stumping off a wide is a wicket without a ball', () => {
    expect(figuresAfter({ extras: { wides: 1 }, out: 'stumped', fielders: [{ name: FIELDER }] })).toEqual({
      [BOWLER]: { wickets: 1, runsConceded: 1 },
      [FIELDER]: { stumpings: 1 },
    });
  });
});

test('a seven-ball over is seven balls bowled', () => {
  expect(figuresAfter(...Array(7).fill({ runs: 1 }))[BOWLER].ballsBowled).toBe(7);
});

test('super overs are excluded', () => {
  const json = cricsheetJson({ innings: [[{ runs: 1 }], [{ runs: 1 }], [{ runs: 6 }]] });
  json.innings[2].super_over = true;
  const { lines } = scorecardOf(readCricsheet(json));
  expect(lines.filter(({ name }) => name === BATTER)).toMatchObject([{ innings: 1, runs: 1 }]);
});

test("a Test's innings are kept apart", () => {
  const { lines } = scorecardOf(
    readCricsheet(cricsheetJson({ innings: [[{ runs: 4 }], [], [{ runs: 2 }]] })),
  );
  expect(lines.filter(({ name }) => name === BATTER)).toMatchObject([
    { innings: 1, runs: 4 },
    { innings: 3, runs: 2 },
  ]);
});

test("a team's total has its extras, and no wicket for retiring hurt", () => {
  const innings = [
    [{ runs: 4 }, { extras: { wides: 1 } }, { extras: { byes: 2 }, out: 'run out' }, { out: 'retired hurt' }],
  ];
  expect(scorecardOf(readCricsheet(cricsheetJson({ innings }))).totals).toEqual([
    { team: 'Northern Hawks', runs: 7, wickets: 1, balls: 3 },
  ]);
});

test('4.3 overs is 27 balls, and 4.6 is not a number of overs', () => {
  expect(['4.3', '4', '0,5', '4.6', '4.25', 'four'].map(oversToBalls)).toEqual([27, 24, 5, null, null, null]);
});
