import { expect, test } from 'vitest';
import { searchPlayers } from './searchPlayers';

const FRANCHISES = [
  { id: 'c', name: 'Chennai Super Kings', shortCode: 'CSK' },
  { id: 'm', name: 'Mumbai Indians', shortCode: 'MI' },
  { id: 'r', name: 'Rajasthan Royals', shortCode: 'RR' },
];
const PLAYERS = Object.entries({
  'Jasprit Bumrah': 'm',
  'Quinton de Kock': 'm',
  'MS Dhoni': 'c',
  'Ruturaj Gaikwad': 'c',
  'Anrich Nortjé': 'r',
  'Rajat Kumar Patidar': 'c',
  'विराट कोहली': 'r',
}).map(([name, realTeamId]) => ({ id: name, name, realTeamId }));

test.each([
  ['bumra', ['Jasprit Bumrah']],
  ['bumrha', ['Jasprit Bumrah']],
  ['giakwad', ['Ruturaj Gaikwad']],
  ['bum rah', ['Jasprit Bumrah']],
  ['dekock', ['Quinton de Kock']],
  ['M.S. Dhoni', ['MS Dhoni']],
  ['j bumrah', ['Jasprit Bumrah']],
  ['RK Patidar', ['Rajat Kumar Patidar']],
  ['NORTJE an', ['Anrich Nortjé']],
  ['कोहली', ['विराट कोहली']],
  ['CSK', ['MS Dhoni', 'Ruturaj Gaikwad', 'Rajat Kumar Patidar']],
  ['csk gaik', ['Ruturaj Gaikwad']],
  ['mumbai', ['Jasprit Bumrah', 'Quinton de Kock']],
  ['raj', ['Rajat Kumar Patidar']],
  ['zzzz', []],
])('"%s" finds %j', (search, names) => {
  expect(searchPlayers(PLAYERS, FRANCHISES, search).map(({ name }) => name)).toEqual(names);
});
