import { expect, test } from 'vitest';
import { readCricsheet } from './cricsheet';
import { cricsheetJson } from './testing/cricsheetJson';

test.each([
  [null, 'live', undefined],
  [{ result: 'no result' }, 'abandoned', 'No result'],
  [{ winner: 'Hawks', by: { wickets: 1 }, method: 'D/L' }, 'done', 'Hawks won by 1 wicket (D/L)'],
  [{ winner: 'Hawks', by: { innings: 1, runs: 40 } }, 'done', 'Hawks won by an innings and 40 runs'],
  [{ result: 'tie', eliminator: 'Hawks' }, 'done', 'Match tied; Hawks won the super over'],
  [{ result: 'draw' }, 'done', 'Match drawn'],
])('the outcome %j makes a match %s', (outcome, status, result) => {
  const match = readCricsheet(cricsheetJson({ outcome }));
  expect([match.status, match.result]).toEqual([status, result]);
});

test.each([
  [{ match_type: 'T20' }, 't20'],
  [{ match_type: 'T20', balls_per_over: 5 }, 'hundred'],
  [{ match_type: 'ODI' }, 'odi'],
  [{ match_type: 'Test' }, 'test'],
  [{ match_type: 'MDM' }, 'test'],
])('%j is the format %s', (info, format) => {
  expect(readCricsheet(cricsheetJson({ info })).format).toBe(format);
});

test('a match known only by its date starts at 00:00 UTC', () => {
  expect(readCricsheet(cricsheetJson({ date: '2026-06-01' })).startAt).toBe(Date.UTC(2026, 5, 1));
});

test('a numeric season, no event, an innings without overs and unknown keys are all accepted', () => {
  const json = cricsheetJson({ info: { season: 2017, event: undefined, novelty: true } });
  delete json.innings[0].overs;
  expect(readCricsheet(json)).toMatchObject({
    season: '2017',
    event: 'Northern Hawks v Southern Stars',
    innings: [{ balls: [] }, { side: 1 }],
  });
});

test('a refusal names the place at fault', () => {
  expect(() => readCricsheet({ ...cricsheetJson(), meta: { data_version: '2.0.0' } })).toThrow(
    'meta.data_version',
  );
  expect(() => readCricsheet(cricsheetJson({ innings: [[{ runs: -1 }]] }))).toThrow(
    'innings.0.overs.0.deliveries.0.runs.batter',
  );
});

test('a dismissal is read in any letter case, and an unknown one is refused', () => {
  const read = (out) => readCricsheet(cricsheetJson({ innings: [[{ out }]] }));
  expect(read('LBW ').innings[0].balls[0].wickets).toEqual([{ kind: 'lbw', fielders: [] }]);
  expect(() => read('bowld')).toThrow('deliveries.0.wickets.0.kind');
});

test('a tie names the winner of its bowl-out', () => {
  const outcome = { result: 'tie', bowl_out: 'Southern Stars' };
  expect(readCricsheet(cricsheetJson({ outcome })).result).toBe(
    'Match tied; Southern Stars won the bowl-out',
  );
});
