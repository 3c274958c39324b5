import { expect, test } from 'vitest';
import { auction } from './testing/table';

/** B nominates p5, who plays for T, at 1; then come these bids, and a pause. */
function pausedAfterBids(bids, options = {}) {
  const table = auction(options);
  table.hammerAt('A', 'p2', 1);
  table.send('B', 'nominate', { playerId: 'p5', amount: 1 });
  for (const [teamId, amount] of Object.entries(bids)) table.send(teamId, 'bid', { amount });
  table.wait(options.loyalties ? 16_000 : 5000);
  table.send('A', 'pause');
  return table;
}

test('voiding goes back a bid at a time, on a full clock, and at last cancels the lot', () => {
  const table = pausedAfterBids({ C: 20, D: 500 });
  table.send('A', 'voidBid');
  expect([table.state.lot.highBid, table.msLeft]).toEqual([{ teamId: 'C', amount: 20 }, 15_000]);
  table.send('A', 'voidBid');
  table.send('A', 'voidBid');
  expect(table.state).toMatchObject({ status: 'paused', lot: null, turnTeamId: 'B' });
  expect(table.attempt('A', 'voidBid').code).toBe('noBid');
});

test('it needs a pause', () => {
  const table = pausedAfterBids({ C: 20 });
  table.send('A', 'resume');
  expect(table.attempt('A', 'voidBid').code).toBe('draftNotPaused');
});

test("a commissioner who bid on the lot can void their own bid, but not a rival's", () => {
  const table = pausedAfterBids({ C: 20, A: 30 });
  table.send('A', 'voidBid');
  expect(table.attempt('A', 'voidBid').code).toBe('interestedParty');
});

test('after the hammer, it closes the Right to Match window and reopens bidding', () => {
  const table = pausedAfterBids({ D: 500 }, { loyalties: { C: 'T' } });
  expect(table.state.lot.rtm).not.toBeNull();
  table.send('A', 'voidBid');
  expect(table.state.lot).toMatchObject({ rtm: null, highBid: { teamId: 'B', amount: 1 } });
});

test('a ceiling outlives a voided bid, and bids again on resume', () => {
  const table = pausedAfterBids({ D: 500 });
  table.instruct('D', { ceilings: { p5: 600 } });
  table.send('A', 'voidBid');
  table.send('A', 'resume');
  table.step();
  expect(table.state.lot.highBid).toEqual({ teamId: 'D', amount: 2 });
});

test('a voided final raise leaves the match standing, and the winner may raise again', () => {
  const table = pausedAfterBids({ D: 50 }, { loyalties: { C: 'T' }, rtmStyle: 'finalRaise' });
  table.send('A', 'resume');
  table.send('C', 'match');
  table.send('D', 'raise', { amount: 600 });
  table.send('A', 'pause');
  expect(table.send('A', 'voidBid')).toMatchObject([{ teamId: 'D', amount: 600 }]);
  expect([table.state.lot.rtm, table.msLeft]).toEqual([{ stage: 'raise', holderId: 'C', price: 50 }, 10_000]);
});

test("a commissioner who has matched cannot void the winner's final raise", () => {
  const table = pausedAfterBids({ D: 50 }, { loyalties: { A: 'T' }, rtmStyle: 'finalRaise' });
  table.send('A', 'resume');
  table.send('A', 'match');
  table.send('D', 'raise', { amount: 600 });
  table.send('A', 'pause');
  expect(table.attempt('A', 'voidBid').code).toBe('interestedParty');
});
