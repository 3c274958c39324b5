import { ApiError } from '@/api/ApiError';
import { call } from '@/api/client';
import { renderScreen } from '@/testing/renderScreen';
import { defaultRules } from '@fcl/core/league/newLeague';
import { getDraftState } from '@fcl/core/protocol/draftRoom';
import { getLeague } from '@fcl/core/protocol/leagues';
import { saveSettings } from '@fcl/core/protocol/leagueSettings';
import { fireEvent, screen } from '@testing-library/react-native';
import { LeagueSettingsSectionScreen } from './LeagueSettingsSectionScreen';

jest.mock('@/api/client');

const realTeams = ['India', 'England'].map((name) => ({ id: name, name, shortCode: name, playerCount: 15 }));
const LEAGUE = {
  id: 'league',
  name: 'Sunday League',
  phase: 'setup',
  tournament: { id: 'series' },
  rules: defaultRules(
    { teamCount: 4, draftType: 'snake', draftAt: 0, pickSeconds: 60, timeZone: 'UTC' },
    realTeams,
  ),
  teams: ['Ants', 'Bees', 'Cats', 'Dogs'].map((name) => ({ id: name, name, loyalRealTeamId: null })),
  isCommissioner: true,
  orderSource: 'rolled',
  periods: [],
  schedulePlan: null,
  firstCountedMatchAt: null,
  now: 0,
};

function openSection(section, changes = {}, pace = {}) {
  const save = jest.fn(async () => ({ ok: true }));
  call.mockImplementation(async (endpoint, { body }) => {
    if (endpoint === saveSettings) return save(body);
    if (endpoint === getDraftState) return { state: { rules: { ...LEAGUE.rules, ...pace } } };
    return endpoint === getLeague ? { ...LEAGUE, ...changes } : { realTeams, matches: [] };
  });
  renderScreen(LeagueSettingsSectionScreen, { leagueId: 'league', section });
  return save;
}

test('the order previews each slot, and is saved with the order that it replaces', async () => {
  const save = openSection('order');
  fireEvent.press(await screen.findByLabelText('Move Dogs up'));
  expect(screen.getByText('Picks 4, 5, 12, 13, 20, 21')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved, and posted in Activity.');
  expect(save).toHaveBeenCalledWith({
    order: ['Ants', 'Bees', 'Dogs', 'Cats'],
    seen: { order: ['Ants', 'Bees', 'Cats', 'Dogs'] },
  });
});

test('an exclusion that leaves too few players says so, and offers smaller rosters', async () => {
  openSection('exclusions');
  fireEvent(await screen.findByLabelText('England'), 'valueChange', false);
  expect(screen.getByText('4 teams of 6 need 24 players, but the pool has 15.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Rosters of 3'));
  expect(screen.getByText('15 players for 12 spots. Rosters shrink to 3.')).toBeOnTheScreen();
});

test('a save that fails says why and keeps what was typed', async () => {
  openSection('trades').mockRejectedValue(new ApiError('slow', { code: 'slow', message: 'Too slow.' }));
  fireEvent.changeText(await screen.findByLabelText('Trade review'), '48');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Too slow.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trade review')).toHaveDisplayValue('48');
});

test.each([
  [/Only the commissioner/, { isCommissioner: false }],
  [/Locked since the draft started/, { phase: 'season' }],
])('a section that cannot be changed shows its values and says why: %s', async (reason, changes) => {
  openSection('draft', changes);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByText('60 s')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});

test('once the draft has started, its section shows the clock that the room last set', async () => {
  openSection('draft', { phase: 'drafting' }, { pickSeconds: 45 });
  expect(await screen.findByText('45 s')).toBeOnTheScreen();
});
