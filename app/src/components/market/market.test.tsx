import { call } from '@/api/client';
import { setReachable } from '@/stores/connection';
import { renderScreen } from '@/testing/renderScreen';
import { testMarket, testOffer } from '@fcl/core/market/testing/examples';
import { acceptTrade, voteOnTrade } from '@fcl/core/protocol/trades';
import { placeClaim } from '@fcl/core/protocol/waivers';
import { openReview } from '@fcl/core/trades/review';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ClaimForm } from './ClaimForm';
import { TradeCard } from './TradeCard';

jest.mock('@/api/client');
beforeEach(() => call.mockReset().mockResolvedValue({}));

function marketOf(myTeamId, isCommissioner = false) {
  const market = testMarket();
  const ids = [...market.teams.flatMap(({ playerIds }) => playerIds), 'free'];
  const players = ids.map((id, index) => ({
    id,
    name: `Player ${id}`,
    role: 'bat',
    franchise: 'MI',
    rank: index + 1,
    season: { matches: 0 },
    nextMatch: id === 'a2' ? null : { startAt: 0, opponent: 'CSK' },
  }));
  return { ...market, leagueId: 'league', myTeamId, isCommissioner, players };
}

const inReview = (vetoes) => ({
  ...openReview(testMarket(), testOffer(), [], Date.now()),
  vetoes,
  myVote: null,
});
const showTrade = (trade, market) => renderScreen(() => <TradeCard trade={trade} market={market} />);
const button = (name) => screen.getByRole('button', { name });
const expectCall = (endpoint, body) =>
  waitFor(() => expect(call).toHaveBeenCalledWith(endpoint, expect.objectContaining({ body })));

test('a bid above the budget is refused at its field, and a mended one is sent', async () => {
  renderScreen(() => <ClaimForm market={marketOf('A')} pending={[]} addPlayerId="free" dropPlayerId="a1" />);
  fireEvent.changeText(screen.getByLabelText('Bid'), '101');
  fireEvent.press(button('Place bid'));
  expect(screen.getByText('A bid must be from 0 to 100, the budget left.')).toBeOnTheScreen();
  expect(call).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Bid'), '12');
  fireEvent.press(button('Place bid'));
  await expectCall(placeClaim, { leagueId: 'league', addPlayerId: 'free', dropPlayerId: 'a1', bid: 12 });
});

test('an uneven offer is accepted only once its drop is chosen', async () => {
  showTrade(testOffer({ give: ['a1', 'a2'] }), marketOf('B'));
  fireEvent.press(button('Accept'));
  expect(button('Accept trade')).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Player b3' }));
  fireEvent.press(button('Accept trade'));
  await expectCall(acceptTrade, { drops: ['b3'] });
});

test('a voter sees the count needed and the time left, and confirms a deciding veto', async () => {
  showTrade(inReview(1), marketOf('C'));
  expect(screen.getByText('It takes 2 of 4 votes to stop it.')).toBeOnTheScreen();
  expect(screen.getByText('24 h left')).toBeOnTheScreen();
  expect(screen.queryByText('Override the vote')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'Veto' }));
  fireEvent.press(button('Veto the trade'));
  await expectCall(voteOnTrade, { veto: true });
});

test('offline, nobody can vote', () => {
  showTrade(inReview(0), marketOf('C'));
  act(() => setReachable('network', false));
  expect(screen.getByRole('radio', { name: 'Veto' })).toBeDisabled();
  act(() => setReachable('network', true));
});

test('on their own trade the commissioner has no vote, and is warned before an override', () => {
  showTrade(inReview(0), marketOf('A', true));
  expect(screen.queryByText('Your vote')).toBeNull();
  fireEvent.press(button('Override the vote'));
  expect(screen.getByText(/^This is your own trade/)).toBeOnTheScreen();
});

test('before a trade is accepted, it says who has no matches left', () => {
  showTrade(testOffer({ give: ['a2'] }), marketOf('B'));
  fireEvent.press(button('Accept'));
  expect(screen.getByText('No matches left for Player a2.')).toBeOnTheScreen();
});

test('Accept is disabled at the deadline itself', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 1) });
  const market = marketOf('B');
  showTrade(testOffer(), { ...market, rules: { ...market.rules, tradeDeadlineAt: Date.now() + 5000 } });
  expect(button('Accept')).toBeEnabled();
  act(() => jest.advanceTimersByTime(5000));
  expect(button('Accept')).toBeDisabled();
  jest.useRealTimers();
});

test.each([
  ['proposed', 'You get'],
  ['done', 'You got'],
  ['rejected', 'You would have got'],
])('a %s trade says "%s"', (state, heading) => {
  showTrade(testOffer({ state }), marketOf('A'));
  expect(screen.getByText(heading)).toBeOnTheScreen();
});
