import { call } from '@/api/client';
import { renderScreen } from '@/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { ActivityScreen } from './ActivityScreen';

jest.mock('@/api/client');

const pageOf = (message, next) => ({
  items: [{ id: message, at: 0, topic: 'trade', title: 'Trade', message }],
  next,
});

test('Activity shows earlier pages on request, until there are no more', async () => {
  call.mockImplementation(async (_, { query }) =>
    query.before === 'older' ? pageOf('Old news', null) : pageOf('Fresh news', 'older'),
  );
  renderScreen(() => <ActivityScreen leagueId="league" />);
  fireEvent.press(await screen.findByText('Show earlier'));
  expect(await screen.findByText('Old news')).toBeOnTheScreen();
  expect(screen.getByText('Fresh news')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier')).toBeNull();
});
