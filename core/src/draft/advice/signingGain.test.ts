import { snake } from '@fcl/core/draft/testing/table';
import { expect, test } from 'vitest';
import { projectSquads } from './projectSquads';
import { signingGain } from './signingGain';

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
  expect(gain.category).toBeOneOf(['wickets', 'dotBalls', 'economy', 'threeWicketHauls']);
  expect(Math.floor(placeNow())).toBe(gain.from);
  table.send('A', 'pick', { playerId: bowler.id });
  expect(Math.floor(placeNow())).toBe(gain.to);
  expect(gain.to).toBeLessThan(gain.from);
});

test('a full team gains nothing', () => {
  const { table, pool } = midDraft();
  expect(signingGain(table.playOut(), pool, 'A', 'p80')).toBeNull();
});
