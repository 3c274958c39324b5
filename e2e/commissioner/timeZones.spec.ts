import { setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '../support/journey';
import { sees } from '../support/page';

test('a draft at 20:30 in India is shown rightly in London and New York as their clocks change', async ({
  server,
  open,
}) => {
  const manager = await server.addUser();
  const london = await open(manager, '/', { timezoneId: 'Europe/London' });
  const newYork = await open(manager, '/', { timezoneId: 'America/New_York' });
  for (const [date, day, ...times] of [
    ['2027-03-13', 'Sat 13 Mar', '15:00', '10:00'],
    ['2027-03-20', 'Sat 20 Mar', '15:00', '11:00'],
    ['2027-04-03', 'Sat 3 Apr', '16:00', '11:00'],
  ]) {
    const rules = { timeZone: 'Asia/Kolkata', draftAt: Date.parse(`${date}T20:30+05:30`) };
    const league = await setUpLeague(server, { managers: [manager], rules });
    for (const [index, page] of [london, newYork].entries()) {
      await page.goto(`/league/${league.id}`);
      await sees(page, `${day}, ${times[index]} (20:30 league time)`);
    }
  }
});
