import { setUpLeague } from '@fcl/server/testing/leagues';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { openSection, save, sectionPath } from './sections';
import { dock, findPlayer, hero, openPlayer, roomPath, startFromLobby, test } from '../draft/room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { addManagers } from '../support/managers';
import { box, choose, sees, select, shown, tap } from '../support/page';

test('the order, Right to Match and exclusions set on screen take effect in an auction', async ({
  server,
  open,
}) => {
  const { players, realTeams } = await practiceCup(server);
  const [outcast] = players;
  const star = players.find((player) => player.realTeamId !== outcast.realTeamId);
  const [excluded, backed] = [outcast, star].map(({ realTeamId }) =>
    realTeams.find(({ id }) => id === realTeamId),
  );
  const managers = await addManagers(server);
  const league = await setUpLeague(server, {
    managers,
    rules: { draftType: 'auction' },
    loyalties: [null, excluded.id],
  });
  const home = `/league/${league.id}`;
  const asha = await open(managers[0], sectionPath(league, 'exclusions'));
  const ben = await open(managers[1], home);

  await test.step('an exclusion warns whom it affects, and tells him', async () => {
    await capture(asha, 'settings-exclusions-top');
    await asha.getByRole('switch', { name: excluded.name }).click();
    await expect(
      shown(
        asha,
        `${players.length - excluded.playerCount} players for 60 spots. Night Watchmen must choose another franchise.`,
      ),
    ).toBeVisible();
    await save(asha, 'settings-exclusions');
    await sees(ben, `None, since ${excluded.name} was excluded`);
    await capture(ben, 'pre-draft-manager');
    await tap(ben, /^Your loyal franchise/);
    await expect(ben.getByRole('radio', { name: backed.name })).toContainText(star.name);
    await expect(ben.getByRole('radio', { name: excluded.name })).toHaveCount(0);
    await capture(ben, 'loyalty');
    await select(ben, backed.name);
  });

  await test.step('the order is rolled, then arranged by hand', async () => {
    await openSection(asha, 'Draft order');
    await tap(asha, 'Randomize now');
    await tap(asha, 'Roll');
    await sees(asha, /^Rolled by the server/);
    await expect(asha.getByRole('button', { name: 'Randomize now' })).toBeEnabled();
    await select(asha, 'Random at the start');
    await save(asha, 'settings-order-random');
    await select(asha, 'Set it now');
    // Each is raised to the top in turn, which leaves Night Watchmen last.
    for (const name of ['Silly Points', 'Cover Drives', 'Googly Eyes']) {
      const up = asha.getByRole('button', { name: `Move ${name} up` });
      while (await up.isEnabled()) await up.click();
    }
    await save(asha, 'settings-order');
  });

  await test.step('teams that share a franchise are asked by that order', async () => {
    await openSection(asha, 'Right to Match');
    await box(asha, 'RTM cards per team').fill('1');
    await select(asha, 'Final raise');
    await save(asha, 'settings-rtm');
    await choose(asha, 'Silly Points', backed.name);
    await shown(asha, 'Night Watchmen, then Silly Points').scrollIntoViewIfNeeded();
    await capture(asha, 'settings-rtm-order');
  });

  await asha.goto(home);
  await sees(asha, 'Ready');
  await capture(asha, 'pre-draft-commissioner');
  await Promise.all([asha, ben].map((page) => tap(page, 'Enter draft room')));
  const [chitra, dev] = await Promise.all(
    managers.slice(2).map((manager) => open(manager, roomPath(league))),
  );
  await startFromLobby(asha);

  await expect(await findPlayer(dev, star)).toBeVisible();
  await expect(await findPlayer(dev, outcast)).toHaveCount(0);
  await tap(await openPlayer(dev, star), /^Nominate at 1/);
  await Promise.all([asha, ben, chitra].map((page) => tap(page, 'Pass')));
  await expect(dock(chitra)).toContainText('Night Watchmen may match');
  await tap(ben, 'Match 1');
  await tap(dev, 'Raise to 21 (+20)');
  await tap(ben, 'Match 21');
  await expect(ben.getByLabel('Budget: 978')).toBeVisible();
  await expect(hero(ben)).toContainText('0 RTM cards');
});
