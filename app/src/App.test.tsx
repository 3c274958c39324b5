import { SIGN_IN } from '@fcl/core/protocol/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking } from 'react-native';
import { queryClient } from './api/cache';
import { App } from './App';
import { leaveAccount } from './components/account/leaveAccount';
import { useSession } from './stores/session';
import { fakeHttp } from './testing/fakeHttp';

jest.mock('axios', () => jest.requireActual('./testing/fakeHttp').axiosOnFakeHttp());
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ createURL: (path) => `fantasycricket:/${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_algorithm, verifier) => `hash-of-${verifier}`,
}));
configure({ asyncUtilTimeout: 20_000 });

const SERVER = 'http://192.0.2.1:3000';
const me = { id: 'u1', email: 'asha@example.com', displayName: 'Asha', consoleSignIns: [] };
const tournament = { id: 't1', name: 'Practice Cup', kind: 'practice', status: 'upcoming' };
const rules = { teamCount: 4, draftType: 'snake', draftAt: 0 };
const league = { id: 'l1', name: 'Sunday League', phase: 'setup', teamsJoined: 2, tournament, rules };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function serve(answers) {
  for (const [route, data] of Object.entries(answers)) fakeHttp.answers[route] = { data };
}

function openSignedIn() {
  useSession.setState({ token: 'secret-token', serverAddress: SERVER });
  render(<App />);
}

beforeAll(() => {
  notifyManager.setNotifyFunction(act);
  // The cache's own timers would keep Jest from exiting.
  for (const defaults of Object.values(queryClient.getDefaultOptions())) defaults.gcTime = Infinity;
});

beforeEach(() => {
  leaveAccount();
  serve({
    'GET /health': { ok: true },
    'GET /me': me,
    'GET /me/attention': [],
    'GET /leagues': [league],
    'GET /leagues/l1': league,
    'GET /leagues/l1/standings': { rows: [], periods: [] },
    'GET /tournaments': [tournament],
    'GET /tournaments/t1': tournament,
    'POST /auth/session': { token: 'secret-token' },
  });
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?code=granted&state=${new URL(url).searchParams.get('state')}`,
  }));
});

afterAll(leaveAccount);

test('acceptance check 1: a new user signs in on a phone, sets a name and sees "No leagues yet"', async () => {
  serve({ 'GET /me': { ...me, displayName: null }, 'GET /leagues': [] });
  render(<App />);
  await type('Server address', '192.0.2.1:3000');
  await press('Sign in');
  await type('Display name', 'Asha');
  serve({ 'GET /me': me, 'PUT /me': me });
  await press('Continue');
  expect(await screen.findByText('No leagues yet')).toBeOnTheScreen();

  const page = new URL(openAuthSessionAsync.mock.lastCall[0]);
  const exchange = JSON.parse(fakeHttp.requests.find(({ url }) => url === '/auth/session').data);
  expect(page.origin + page.pathname).toBe(SERVER + SIGN_IN.pagePath);
  expect(page.searchParams.get('code_challenge')).toBe(`hash-of-${exchange.codeVerifier}`);
  expect(exchange).toMatchObject({ code: 'granted', redirectUri: SIGN_IN.phoneReturnUrl });
});

test('a sign-in that the app did not begin is refused; an invite tapped meanwhile opens after Retry', async () => {
  serve({ 'POST /leagues/invite': { ...league, joinedLeagueId: null } });
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: `${SIGN_IN.phoneReturnUrl}?code=x&state=other`,
  });
  render(<App />);
  await type('Server address', SERVER);
  await press('Sign in');
  expect(await screen.findByText('Sign-in was not completed.')).toBeOnTheScreen();

  Linking.addEventListener.mock.calls[0][1]({ url: 'fantasycricket://join/ABC234' });
  await press('Retry');
  expect(await screen.findByLabelText('Team name')).toBeOnTheScreen();
});

test('a pasted invite link goes along to the sign-in page, and opens afterwards', async () => {
  serve({ 'POST /leagues/invite': { ...league, joinedLeagueId: null } });
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}${new URL(url).search}&code=granted`,
  }));
  render(<App />);
  await type('Server address', `${SERVER}/join/ABC234`);
  await press('Sign in');
  expect(await screen.findByLabelText('Team name')).toBeOnTheScreen();
});

test("another device's link signs in without the sign-in page", async () => {
  serve({ 'POST /auth/approved-session': { token: 'approved-token' } });
  render(<App />);
  await type('Server address', `${SERVER}/#approval=secret`);
  await press('Sign in');
  expect(await screen.findByText(league.name)).toBeOnTheScreen();
  expect(useSession.getState().token).toBe('approved-token');
});

test('from a cold start with no network, saved data opens read-only under the Offline notice', async () => {
  openSignedIn();
  await waitFor(async () => expect(await stored()).toContain(league.name));
  screen.unmount();
  queryClient.clear();
  fakeHttp.answers = {};

  render(<App />);
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText(league.name)).toBeOnTheScreen();
  await press(/Join League/);
  expect(await screen.findByRole('button', { name: 'Find league' })).toBeDisabled();
});

test('signing out clears memory and storage, even with the server out of reach', async () => {
  openSignedIn();
  await waitFor(async () => expect(await stored()).toContain(league.name));
  await press('Settings');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(SERVER);
  expect(await stored()).not.toMatch(/Sunday|asha|secret-token/);
  expect(queryClient.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
});

test('returning to the app reloads it; with no active tournament, Home is the Off-season page', async () => {
  openSignedIn();
  await screen.findByText(league.name);
  serve({ 'GET /tournaments': [{ ...tournament, status: 'ended' }] });
  act(() => ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]));

  expect(await screen.findByText(/will return for the next season/)).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Settings');
});

test('a screen that fails to draw offers a way back', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  serve({ 'GET /leagues': [{ id: 'broken' }] });
  openSignedIn();
  await screen.findByText('Something went wrong');
  serve({ 'GET /leagues': [league] });
  await press('Back to Home');
  expect(await screen.findByText(league.name)).toBeOnTheScreen();
  errorLog.mockRestore();
});
