import { DAY, HOUR } from '@fcl/core/time';
import { setUpMarket } from '@fcl/server/testing/market';
import { addTournament, playMatch, practiceCup } from '@fcl/server/testing/tournaments';
import { runWaiversNow } from '@fcl/server/waivers/runNow';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { box, button, choose, openTab, sees, select, sheet, shown, tap } from './support/page';

const confirm = (page, name) => tap(sheet(page), name);
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

// 06:00 UTC is far from midnight in the zones used here, so no run comes by surprise.
test.beforeEach(({ server }) => server.clock.advance(DAY + 6 * HOUR - (server.clock.now() % DAY)));

/** A league in season on the Practice Cup's real players. */
async function setUp(server, open, options) {
  const league = await setUpMarket(server, { tournament: await practiceCup(server), ...options });
  return {
    ...league,
    nameOf: (playerId) => league.tournament.players.find(({ id }) => id === playerId).name,
    visit: (manager, screen = '') => open(manager, `/league/${league.leagueId}${screen}`),
  };
}

test('acceptance check 8: of blind bids of 12, 9 and 0, only 12 signs and pays', async ({ server, open }) => {
  const { managers, freeAgentIds, nameOf, visit } = await setUp(server, open, {
    rules: { timeZone: 'Asia/Kolkata' },
  });
  const [wanted, spare] = freeAgentIds.map(nameOf);

  async function placeBid(page, manager, name, amount) {
    await choose(page, 'Add', name);
    await choose(page, 'Drop, if you win', nameOf(manager.playerIds[4]));
    await box(page, 'Bid').fill(String(amount));
    await tap(page, 'Place bid');
  }

  const pages = [];
  for (const [index, amount] of [12, 9, 0].entries()) {
    const page = await visit(managers[index], '/trades');
    await expect(button(page, /^Waivers.*100 left/)).toBeVisible();
    if (index === 0) await capture(page, 'trades-empty');
    await tap(page, /^Waivers/);
    await placeBid(page, managers[index], wanted, amount);
    await expect(shown(page, /^Bid \d+\sDrop/)).toHaveText([new RegExp(`^Bid ${amount}\\s`)]);
    pages.push(page);
  }
  const [winner, ...losers] = pages;

  await placeBid(winner, managers[0], spare, 101);
  await sees(winner, 'A bid must be from 0 to 100, the budget left.');
  await capture(winner, 'waiver-bid');
  await tap(winner, 'Decrease Bid');
  await tap(winner, 'Place bid');
  await button(winner, `Cancel bid for ${spare}`).scrollIntoViewIfNeeded();
  await capture(winner, 'waiver-pending');
  await tap(winner, `Cancel bid for ${spare}`);
  await confirm(winner, 'Cancel bid');
  await sees(winner, 'You cancelled this bid. You paid nothing.');

  await server.advance(24 * HOUR);
  await sees(winner, 'You paid 12.');
  await sees(winner, '88 left');
  for (const loser of losers) {
    await sees(loser, 'Outbid: the winning bid was 12. You paid nothing.');
    await sees(loser, '100 left');
  }
  await shown(losers[0], /^Outbid/).scrollIntoViewIfNeeded();
  await capture(losers[0], 'waiver-lost');

  const onlooker = await visit(managers[3], '/activity');
  await expect(shown(onlooker, new RegExp(wanted))).toHaveText([
    `Cover Drives signed ${wanted} for 12 and dropped ${nameOf(managers[0].playerIds[4])}.`,
  ]);
});

test('acceptance check 9: 2 of 4 vetoes stop a trade, until the commissioner overrides', async ({
  server,
  open,
}) => {
  const { managers, nameOf, visit } = await setUp(server, open, { managers: 6 });
  const [commissioner, from, to, firstVoter, secondVoter] = managers;
  const [given, thrownIn, got, dropped] = [...from.playerIds.slice(0, 2), ...to.playerIds.slice(0, 2)].map(
    nameOf,
  );

  const receiver = await visit(to);
  const proposer = await visit(from, '/trades');
  await tap(proposer, 'Propose a trade');
  await choose(proposer, 'Trade with', to.teamName);
  for (const name of [given, thrownIn, got]) await tick(proposer, name);
  await capture(proposer, 'trade-propose');
  await tap(proposer, 'Send offer');
  await sees(proposer, 'Proposed');

  await tap(receiver, 'See the offer');
  await button(receiver, 'Accept').scrollIntoViewIfNeeded();
  await capture(receiver, 'trade-offer');
  await tap(receiver, 'Accept');
  await sees(receiver, 'Choose 1 player to drop to make room.');
  await tick(receiver, dropped);
  await capture(receiver, 'trade-accept');
  await confirm(receiver, 'Accept trade');
  await sees(proposer, 'In review');
  await expect(proposer.getByRole('radio')).toHaveCount(0);

  const first = await open(firstVoter, '/');
  await sees(first, 'Sunday League: A trade awaits your vote.');
  await capture(first, 'trade-attention');
  await tap(first, 'Vote');
  await sees(first, 'It takes 2 of 4 votes to stop it.');
  await sees(first, /^(24 h|23 h \d+ min) left$/);
  await select(first, 'Veto');
  await sees(first, '1 veto');
  await capture(first, 'trade-vote');
  const second = await visit(secondVoter, '/trades');
  await select(second, 'Veto');
  await confirm(second, 'Veto the trade');

  await sees(proposer, 'Vetoed');
  await openTab(proposer, 'My Team');
  await expect(button(proposer, `Bench ${given}`)).toBeVisible();
  await expect(button(proposer, `Bench ${got}`)).toHaveCount(0);

  const referee = await visit(commissioner, '/trades');
  await tap(referee, 'Override the vote');
  await box(referee, 'Reason').fill('A fair swap, vetoed by its two nearest rivals');
  await capture(referee, 'trade-override');
  await confirm(referee, 'Approve the trade');
  await sees(referee, 'Done');
  await capture(referee, 'trade-done');
  await expect(button(proposer, `Bench ${got}`)).toBeVisible();
  await openTab(second, 'Activity');
  await sees(second, /Reason: “A fair swap/);
  await capture(second, 'activity');
});

test('offers are cancelled and rejected, and an unopposed trade completes after its review', async ({
  server,
  open,
}) => {
  const {
    managers: [me, partner],
    offer,
    agree,
    visit,
  } = await setUp(server, open, { rules: { tradeReviewHours: 1 } });
  const page = await visit(me, '/trades');
  await offer(me, partner);
  await tap(page, 'Cancel offer');
  await confirm(page, 'Cancel offer');
  await sees(page, 'Cancelled');
  await offer(partner, me);
  await tap(page, 'Reject');
  await confirm(page, 'Reject offer');
  await sees(page, 'Rejected');
  await agree(me, partner);
  await sees(page, 'In review');
  await server.advance(HOUR);
  await sees(page, 'Done');
});

test('acceptance check 12: a dropped player scores 50, and his ghost score shows it', async ({
  server,
  open,
}) => {
  const league = await setUp(server, open, { tournament: await addTournament(server) });
  const { commissioner: me, nameOf } = league;
  const [droppedId] = me.playerIds;
  const page = await league.visit(me, `/player/${droppedId}`);
  await tap(page, /^Drop/);
  await choose(page, 'Add', nameOf(league.freeAgentIds[0]));
  await tap(page, 'Place bid');
  await sees(page, `Bid 0 Drop ${nameOf(droppedId)}`);
  await runWaiversNow(server.context);

  await server.advance(25 * HOUR);
  await playMatch(server, league.tournament.matches[0].id, [
    { playerId: droppedId, runs: 50, ballsFaced: 31 },
  ]);
  await page.goBack();
  await sees(page, /^Would have contributed 50 runs .* since the drop/);
});

test('a stale lineup that holds a dropped player is refused', async ({ server, open }) => {
  const { commissioner: me, freeAgentIds, nameOf, bid, visit } = await setUp(server, open, {});
  const [dropped, benched] = me.playerIds.map(nameOf);
  await bid(me, freeAgentIds[0], 1);
  const page = await visit(me, '/team');
  // Waivers run while the lineup is on its way.
  await page.route('**/lineup', async (request) => {
    await runWaiversNow(server.context);
    await request.continue();
  });
  await tap(page, `Bench ${benched}`);

  await expect(page.getByRole('alert')).toContainText('no longer');
  await expect(button(page, `Bench ${dropped}`)).toHaveCount(0);
  await expect(button(page, `Bench ${benched}`)).toBeVisible();
});

test('no screen offers a move that cannot work, and each says why', async ({ server, open }) => {
  const hours = (count) => server.clock.now() + count * HOUR;
  const matches = [{ startAt: hours(1) }, { startAt: hours(200), home: 1, away: 2 }];
  const league = await setUp(server, open, { tournament: await addTournament(server, { matches }) });
  const {
    managers: [me, rival, third],
    freeAgentIds,
    nameOf,
    bid,
    agree,
  } = league;
  const [won, wanted] = freeAgentIds;
  await server.advance(2 * HOUR);
  await playMatch(
    server,
    league.tournament.matches[0].id,
    [{ playerId: wanted, runs: 31, ballsFaced: 20 }],
    'live',
  );
  await bid(rival, won, 5, rival.playerIds[4]);
  await runWaiversNow(server.context);
  await bid(me, wanted, 3, me.playerIds[0]);

  const form = await league.visit(me, '/trades');
  await tap(form, 'Propose a trade');
  await choose(form, 'Trade with', rival.teamName);
  for (const playerId of [me.playerIds[0], me.playerIds[1], rival.playerIds[0]])
    await tick(form, nameOf(playerId));
  await agree(me, third);

  await test.step('a ticked player who has gone can be unticked', async () => {
    await sees(form, 'In an accepted trade: untick to go on');
    await expect(button(form, 'Send offer')).toBeDisabled();
    await shown(form, 'You give').scrollIntoViewIfNeeded();
    await capture(form, 'trade-player-gone');
    await tick(form, nameOf(me.playerIds[0]));
    await expect(button(form, 'Send offer')).toBeEnabled();
  });

  const page = await league.visit(me, '/players');
  await test.step('players whose move is agreed have no button', async () => {
    await expect(button(page, `Trade for ${nameOf(rival.playerIds[0])}`)).toBeVisible();
    await expect(shown(page, /In an accepted trade/)).toHaveCount(2);
    await expect(button(page, `Trade for ${nameOf(third.playerIds[0])}`)).toHaveCount(0);
    await capture(page, 'players-held');
    await box(page, 'Search players').or(page.getByRole('searchbox')).fill(nameOf(won));
    await sees(page, new RegExp(`Won on waivers by ${rival.teamName}`));
    await expect(button(page, `Bid for ${nameOf(won)}`)).toHaveCount(0);
  });

  await test.step('a pending bid says that its drop has gone, and a new one who has nothing left to play', async () => {
    await page.goto(`/league/${league.leagueId}/waivers?addPlayerId=${wanted}`);
    await sees(page, /^31 runs in 1 match · v\sTC/);
    await sees(page, 'As things stand, this bid cannot win. The player to drop is in an accepted trade.');
    await choose(page, 'Add', nameOf(freeAgentIds[3]));
    await sees(page, `No matches left for ${nameOf(freeAgentIds[3])}.`);
    await capture(page, 'waiver-warnings');
  });
});

test('Players narrows to those from overseas', async ({ server, open }) => {
  const { commissioner, tournament, visit } = await setUp(server, open);
  const [home, overseas] = ['home', 'overseas'].map((from) =>
    tournament.players.find(({ origin }) => origin === from),
  );
  const page = await visit(commissioner, '/players');
  await expect(shown(page, new RegExp(`^${home.name}`))).toBeVisible();
  await choose(page, 'From', 'Overseas');
  await expect(shown(page, new RegExp(`^${home.name}`))).toHaveCount(0);
  await expect(shown(page, new RegExp(`^${overseas.name}`))).toBeVisible();
});
