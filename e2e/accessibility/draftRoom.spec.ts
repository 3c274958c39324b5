import { suggestedPrices } from '@fcl/core/draft/advice/suggestedPrices';
import { removeTeam, setCare } from '@fcl/core/protocol/members';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { largestLeague, lengthenTeamNames } from './cast';
import { tour } from './tour';
import { roomPath, test, typeBid } from '../draft/room';

test.describe.configure({ mode: 'parallel' });

async function sellToNominators(draft, lots) {
  for (let sold = 0; sold < lots; sold++) {
    const [slot, playerId] = [draft.slotOnTurn(), draft.bestAvailable().id];
    const price = suggestedPrices(draft.state(), draft.pool).get(playerId);
    const amount = Math.ceil(price * 0.7);
    await draft.act(slot, { type: 'nominate', playerId, amount });
    while (draft.state().lot) await draft.expire();
  }
}

test('the room through a snake draft', async ({ server, open }) => {
  const draft = await setUpLobby(server, await largestLeague(server, { rosterSize: 3, starters: 3 }));
  await lengthenTeamNames(server, draft.league);
  const page = await open(draft.manager(1), roomPath(draft));
  await tour(page, {
    lobby: ['Snake draft lobby'],
    'lobby-queue': ['Queue', /queue/],
    'lobby-start': ['Start draft', 'Start the draft?'],
    'snake-my-pick': [() => draft.start(), 'Pool', 'Your pick'],
    'snake-waiting': [() => draft.pickBest(20), 'Pick 21 of 36'],
    'snake-queue': [/^Queue /, /^Queue /, 'Queue', 'Pick 21 of 36'],
    'snake-board': ['Board', 'Pick 21 of 36'],
    'snake-filters': ['Pool', 'Filter and sort', 'Filter and sort'],
    'snake-complete': [() => draft.pickBest(16), 'Draft complete'],
  });
});

test("the room late in an auction, with Right to Match and the commissioner's tools", async ({
  server,
  open,
}) => {
  const LOTS_SOLD = 97;
  const { id: playerId, name, realTeamId } = (await practiceCup(server)).players[LOTS_SOLD];
  const options = await largestLeague(server, { draftType: 'auction', rtmStyle: 'finalRaise' });
  const draft = await setUpLobby(server, { ...options, loyalties: Array(3).fill(realTeamId) });
  await lengthenTeamNames(server, draft.league);
  await draft.start();
  await sellToNominators(draft, LOTS_SOLD);
  const page = await open(draft.manager(1), roomPath(draft));
  const move = (slot, command) => () => draft.act(slot, command);
  await tour(page, {
    'auction-nominating': ['Choosing the next player'],
    'auction-bidding': [move(2, { type: 'nominate', playerId, amount: 12 }), 'Opening bid'],
    'auction-stay-in': ['Stay in…', /^Stay in for/],
    'auction-refused': [() => typeBid(page, 900), 'Your maximum bid is'],
    'auction-player': [new RegExp(name), 'Bid up to'],
    'auction-board': [move(4, { type: 'bid', amount: 40 }), 'Board', /^\d+ left$/],
    'auction-history': ['History', 'Pick 97'],
    'auction-teams': ['Teams', /spots/],
    'auction-squad': [/^4\. Thiruvananthapuram/, /projected/i],
    'auction-menu': ['Room menu', 'How it works'],
    'auction-paused': ['Pause', 'Resume'],
    'auction-tools': ['Commissioner tools', 'Void the last bid'],
    'auction-clocks': ['Commissioner tools', 'Change the clocks', 'Save clocks'],
    'auction-rewind': ['Commissioner tools', 'Rewind to any pick', 'Rewind the draft'],
    'rtm-waiting': [move(1, { type: 'resume' }), draft.expire, 'Pool', 'may match 40'],
    'rtm-mine': [draft.expire, draft.expire, /^Match 40/],
    'rtm-matched': ['Match 40', 'You matched 40'],
    'auction-wide': [() => page.setViewportSize({ width: 1280, height: 800 }), 'Squad', /projected/],
    'auction-offline': [() => page.context().setOffline(true), 'Offline'],
  });
});

test('the room while the commissioner plays for a friend, and then calls the auction', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, await largestLeague(server, { draftType: 'auction' }));
  const { params } = draft.league;
  await lengthenTeamNames(server, draft.league);
  for (const slot of [2, 3, 4])
    await draft
      .manager(slot)
      .call(setCare, { params: { ...params, teamId: draft.teamId(slot) }, body: { on: true } });
  await draft.start();
  await sellToNominators(draft, 1);
  const page = await open(draft.manager(1), roomPath(draft));
  const [sold, next] = draft.pool.players;
  const paste = (text) => () => page.getByRole('textbox', { name: /^Rows of/ }).fill(text);
  const call = async () => {
    await draft.act(1, { type: 'pause' });
    await draft.act(1, { type: 'call' });
  };
  await tour(page, {
    'care-nominating': [/, on the clock$/, 'Nominate at 1'],
    'called-room': [call, 'Called auction'],
    'called-search': ['Record a sale', 'Player'],
    'called-sale': [new RegExp(next.name), 'Sold to'],
    'called-paste': [
      'Commissioner tools',
      'Paste a draft',
      paste('Singh,Nobody,5\nPandya,Nobody,9'),
      'names to settle',
    ],
    'called-correction': ['Board', new RegExp(`^${sold.name}`), 'Undo this sale alone'],
    'seats-unmanaged': [
      () => draft.league.commissioner.call(removeTeam, { params: { ...params, teamId: draft.teamId(12) } }),
      'Room menu',
      /^Seats/,
      /No manager/,
      'Hand it to a friend',
      'Replace the link',
    ],
  });
});
