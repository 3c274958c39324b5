import { expect, test } from 'vitest';
import { playersNamed } from './playersNamed';

const NAMES = [
  'MS Dhoni',
  'Quinton de Kock',
  'Kuldeep Yadav',
  'Kuldip Yadav',
  'Rohit Sharma',
  'Ishant Sharma',
];
const find = playersNamed(NAMES.map((name) => ({ name })));

test.each([
  ['m.s. dhoni', ['MS Dhoni']],
  ['Dhoni', ['MS Dhoni']],
  ['de Kock', ['Quinton de Kock']],
  ['Sharma, Rohit', ['Rohit Sharma']],
  ['R Sharma', ['Rohit Sharma']],
  ['KULDIP YADAV', ['Kuldip Yadav']],
  ['Sharma', ['Rohit Sharma', 'Ishant Sharma']],
  ['K Yadav', ['Kuldeep Yadav', 'Kuldip Yadav']],
  ['Dhon', []],
  ['Virat Sharma', []],
  ['', []],
])('"%s" fits %j', (typed, names) => {
  expect(find(typed).map(({ name }) => name)).toEqual(names);
});
