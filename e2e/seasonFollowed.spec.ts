import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { addSource } from '@fcl/server/follow/sources';
import { startPublisher } from '@fcl/server/testing/publisher';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { addTournament } from '@fcl/server/testing/tournaments';
import { strToU8, zipSync } from 'fflate';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { addManagers } from './support/managers';
import { button } from './support/page';

test('a followed source moves Standings, with no command typed', async ({ server, open }) => {
  const startAt = server.clock.now() + DAY;
  const tournament = await addTournament(server, { matches: [{ startAt }, { startAt: startAt + 9 * DAY }] });
  const league = await setUpSeason(server, {
    tournament,
    managers: await addManagers(server),
    rules: { enabledCategories: ['runs'] },
  });
  const [sheet, cricsheet] = [await startPublisher(), await startPublisher()];
  await addSource(server.context, tournament.id, `${sheet.url}/pub?output=csv`);
  await addSource(server.context, tournament.id, `${cricsheet.url}/recently_added_json.zip`);
  const page = await open(league.commissioner, `/league/${league.id}`);
  const leader = (team) => expect(button(page, new RegExp(`^Place 1, ${team},.* 4 points`))).toBeVisible();
  await expect(button(page, /Cover Drives, Asha, 0 points/)).toBeVisible();

  await test.step("a friend's published spreadsheet scores the match live", async () => {
    sheet.publish('Match,Player,Runs,Balls\n1,Player 1,12,9\n1,Player 2,8,6\n');
    await server.advance(DAY + HOUR);
    await leader('Cover Drives');
    sheet.publish('Match,Player,Runs,Balls\n1,Player 1,12,9\n1,Player 2,14,7\n');
    await server.advance(MINUTE);
    await leader('Night Watchmen');
  });

  await test.step("Cricsheet's file arrives two days later among other matches, and settles it", async () => {
    await server.advance(2 * DAY);
    const file = (gender, sides) => {
      const date = new Date(startAt).toISOString().slice(0, 10);
      return strToU8(
        JSON.stringify(cricsheetJson({ date, teams: ['Team A', 'Team B'], sides, info: { gender } })),
      );
    };
    cricsheet.publish(
      zipSync({
        '100001.json': file('male', [
          ['O Finch', 'R Dale'],
          ['K Moss', 'J Pike'],
        ]),
        '100002.json': file('female', [
          ['Player 1', 'Player 5'],
          ['Player 2', 'Player 6'],
        ]),
      }),
    );
    await server.advance(HOUR);
    await leader('Cover Drives');
    await capture(page, 'standings-followed');
  });
  for (const site of [sheet, cricsheet]) site.close();
});
