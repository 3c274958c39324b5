import { squadRules } from '@fcl/core/rosters/testing/squads';
import { DAY, HOUR } from '@fcl/core/time';
import { markOverseas } from '@fcl/server/testing/origins';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { addTournament } from '@fcl/server/testing/tournaments';
import { capture } from '../support/capture';
import { expect, test } from '../support/journey';
import { choose, openTab, sees, sheet, tap } from '../support/page';

test('in season a lineup keeps to the overseas limit and waits for the next period, and a claim keeps to the rules', async ({
  server,
  open,
}) => {
  const tournament = await addTournament(server);
  await markOverseas(server, tournament, ({ rank }) => rank <= 8 || rank === 21);
  const now = server.clock.now();
  const season = await setUpSeason(server, {
    tournament,
    rules: { lineupLock: 'period', squadRules: squadRules({ mostOverseas: 2, mostOverseasStarters: 1 }) },
    periods: [
      { startAt: now, endAt: now + 7 * DAY },
      { startAt: now + 7 * DAY, endAt: now + 20 * DAY },
    ],
  });
  await server.advance(DAY + HOUR);
  const page = await open(season.commissioner, `/league/${season.id}`);
  await openTab(page, 'My Team');
  await sees(page, /^This period’s lineup is locked\. Changes take effect on/);

  await tap(page, 'Start Player 5');
  await expect(sheet(page).getByRole('radio')).toHaveText([/^Player 1Batter/]);
  await sheet(page).getByRole('radio').click();
  await sees(page, /Starts next period$/);
  await sees(page, /Scores this period$/);
  await capture(page, 'locked-lineup');

  await tap(page, 'Waivers');
  await choose(page, 'Add', 'Player 21');
  await choose(page, 'Drop, if you win', 'Player 9');
  await tap(page, 'Place bid');
  await sees(page, 'That would break the squad rules: at most 2 from overseas.');
  await capture(page, 'claim-refused');
});
