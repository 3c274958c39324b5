import fc from 'fast-check';
import { expect, test } from 'vitest';
import { candidateFinder, likelyMoves, linkNames } from './linkNames';

const person = (name) => ({ name, realTeamIds: ['hawks'] });
const player = (name, realTeamId = 'hawks') => ({ name, realTeamId });

function link(people, players) {
  const links = linkNames(
    people.map(person),
    players.map((name) => player(name)),
  );
  return Object.fromEntries([...links].map(([from, to]) => [from.name, to.name]));
}

test.each([
  ['ZOE MULLER', 'Zoë Müller'],
  ['AK Rao', 'Asha Rao'],
  ['AK Rao', 'A. K. Rao'],
  ['AK Rao', 'ASHA RAO'],
  ['P van der Berg', 'Pieter van der Berg'],
  ['Mohammed Farid', 'Mohd. Farid'],
  ['R Hari Prasad', 'Hari Prasad'],
  ['Senthilkumar Arun', 'Arun Senthilkumar'],
  ['S Arun', 'Arun Senthilkumar'],
  ['Ravikumar Joshi', 'Ravi Kumar Joshi'],
  ['विराट शर्मा', 'विराट शर्मा'],
])('%s is %s', (inFile, listed) => {
  expect(link([inFile], [listed, 'Meg Stone'])).toEqual({ [inFile]: listed });
});

test.each([
  ['KA Rao', 'Asha Rao'],
  ['AK Rao', 'AM Rao'],
  ['Anil Rao', 'Asha Rao'],
  ['B Patel', 'Bina Patil'],
  ['Rohan Ahmed', 'Rehan Ahmed'],
  ['Rao', 'Asha Rao'],
])('%s is not taken for %s', (inFile, listed) => {
  expect(link([inFile], [listed])).toEqual({});
});

test('a name never links to another team, however exact', () => {
  expect(linkNames([person('Asha Rao')], [player('Asha Rao', 'stars')]).size).toBe(0);
});

test('two players for one name, or two names for one player, are left in doubt', () => {
  expect(link(['AK Rao'], ['Asha Rao', 'Anil Rao'])).toEqual({});
  expect(link(['AK Rao', 'AM Rao'], ['Asha Rao'])).toEqual({});
});

test('a surer link clears a doubt, in whatever order the names come', () => {
  const anyOrder = (names) => fc.shuffledSubarray(names, { minLength: names.length });
  fc.assert(
    fc.property(
      anyOrder(['AK Rao', 'Anil Rao', 'B Rao']),
      anyOrder(['Asha Rao', 'Anil Rao']),
      (people, players) => {
        expect(link(people, players)).toEqual({ 'Anil Rao': 'Anil Rao', 'AK Rao': 'Asha Rao' });
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('candidates are a like name in any team, then a faint one in the same team', () => {
  const players = [
    player('Bina Rao'),
    player('Anu Kaur'),
    player('Meg Stone'),
    player('Asha Rao', 'stars'),
    player('Dev Rao', 'stars'),
  ];
  expect(candidateFinder(players)(person('AK Rao')).map(({ name }) => name)).toEqual([
    'Asha Rao',
    'Bina Rao',
    'Anu Kaur',
  ]);
});

test('a move is suggested only where a person and a player of another team fit nobody else', () => {
  const people = ['AK Rao', 'M Stone', 'D Naidoo', 'DK Naidoo', 'B Patel', 'EN Clarke'].map(person);
  const elsewhere = ['Asha Rao', 'Meg Stone', 'Mia Stone', 'Devi Naidoo', 'Ela Novak'];
  const moves = likelyMoves(people, [
    ...elsewhere.map((name) => player(name, 'stars')),
    player('Bina Patel'),
  ]);
  expect([...moves]).toEqual([[person('AK Rao'), player('Asha Rao', 'stars')]]);
});
