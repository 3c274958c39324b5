import { expect, test } from 'vitest';
import { EVERY_PLAYER, findPlayers } from './findPlayers';
import { totals } from './testing/examples';

const PLAYERS = [
  { name: 'Zoë', role: 'bat', realTeamId: 'x', teamId: 'A', season: totals() },
  {
    name: 'Yash',
    role: 'bowl',
    realTeamId: 'x',
    teamId: null,
    season: totals({ ballsBowled: 6, runsConceded: 1 }),
  },
  {
    name: 'Will',
    role: 'bowl',
    realTeamId: 'y',
    teamId: null,
    season: totals({ ballsBowled: 24, runsConceded: 40 }),
  },
  {
    name: 'Vik',
    role: 'bowl',
    realTeamId: 'y',
    teamId: 'B',
    season: totals({ ballsBowled: 24, runsConceded: 20 }),
  },
].map((player) => ({ ...player, id: player.name }));
const namesFound = (filter) =>
  findPlayers(PLAYERS, [], { ...EVERY_PLAYER, ...filter }).map(({ name }) => name);

test('filters narrow the pool together', () => {
  expect(namesFound({ search: 'ZOE' })).toEqual(['Zoë']);
  expect(namesFound({ role: 'bowl', realTeamId: 'x' })).toEqual(['Yash']);
  expect(namesFound({ freeAgentsOnly: true, realTeamId: 'y' })).toEqual(['Will']);
});

test('sorting by a rate puts the best first, and those with few balls last', () => {
  expect(namesFound({ sortBy: 'economy' })).toEqual(['Vik', 'Will', 'Zoë', 'Yash']);
});
