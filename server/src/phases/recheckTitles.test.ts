import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { readActivity } from '@fcl/server/testing/leagues';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

test('a correction after the end is announced once, and only if it changes the winner', async ({
  server,
}) => {
  const season = await setUpSeason(server, {
    periods: [{ startAt: TEST_START, endAt: TEST_START + DAY + HOUR }],
  });
  const [first, second] = season.managers.map(({ playerIds }) => playerIds[0]);
  async function titlesAfter(firstRuns) {
    await playMatch(server, season.tournament.matches[0].id, [batted(first, firstRuns), batted(second, 20)]);
    for (const wait of [MINUTE, MINUTE]) await server.advance(wait);
    return (await readActivity(season)).filter((message) => message.includes('title'));
  }
  await server.advance(DAY + 2 * HOUR);

  expect(await titlesAfter(10)).toEqual(['Night Watchmen won the title.']);
  expect(await titlesAfter(15)).toHaveLength(1);
  const titles = await titlesAfter(25);
  expect(titles).toHaveLength(2);
  expect(titles).toContain(
    'A result was corrected after the league ended. Cover Drives won the title. It had gone to Night Watchmen.',
  );
});
