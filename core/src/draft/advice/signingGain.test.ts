import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { snake } from '@fcl/core/draft/testing/table';
import { expect, test } from 'vitest';
import { projectSquads } from './projectSquads';
import { signingGain } from './signingGain';

const BOWLING = ['wickets', 'dotBalls', 'economy', 'threeWicketHauls'];

function midDraft() {
  const table = snake();
  const batters = table.room.pool.players.filter(({ role }) => role === 'bat');
  const [bowler, ...bowlers] = table.room.pool.players.filter(({ role }) => role === 'bowl');
  for (let pick = 0; pick < 7; pick++) {
    const teamId = table.state.turnTeamId;
    table.send(teamId, 'pick', { playerId: (teamId === 'A' || pick > 3 ? batters : bowlers).shift().id });
  }
  return { table, pool: table.room.pool, bowler };
}

test('the gain that a signing promises is the projection once it is made', () => {
  const { table, pool, bowler } = midDraft();
  const gain = signingGain(table.state, pool, 'A', bowler.id);
  const placeNow = () =>
    projectSquads(table.state, pool)[0].results[table.state.rules.enabledCategories.indexOf(gain.category)]
      .rank;
  expect(gain.category).toBeOneOf(BOWLING);
  expect(Math.floor(placeNow())).toBe(gain.from);
  table.send('A', 'pick', { playerId: bowler.id });
  expect(Math.floor(placeNow())).toBe(gain.to);
  expect(gain.to).toBeLessThan(gain.from);
});

test('a batter is never said to lift a bowling rate, though he changes who else would be signed', () => {
  const table = snake();
  const { pool } = table.room;
  const promised = new Set();
  while (table.state.status === 'live') {
    const { turnTeamId } = table.state;
    const left = availablePlayers(table.state, pool);
    for (const { id } of left.filter(({ role }) => role === 'bat').slice(0, 30))
      promised.add(signingGain(table.state, pool, turnTeamId, id)?.category);
    table.send(turnTeamId, 'pick', { playerId: left[0].id });
  }
  expect([...promised]).toContain('runs');
  expect([...promised].filter((category) => BOWLING.includes(category))).toEqual([]);
});

test('a full team gains nothing', () => {
  const { table, pool } = midDraft();
  expect(signingGain(table.playOut(), pool, 'A', 'p80')).toBeNull();
});
