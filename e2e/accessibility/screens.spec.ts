import { DAY, HOUR } from '@fcl/core/time';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { printedCode } from '@fcl/server/testing/signIn';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { largestLeague, lengthenTeamNames } from './cast';
import { inspect, tour } from './tour';
import { test } from '../draft/room';
import { backLink, shown } from '../support/page';
import { askForCode, chooseName, enterCode } from '../support/signIn';

test.describe.configure({ mode: 'parallel' });

test('signing in, and the screens of a user with no league', async ({ server, open }) => {
  const email = 'bartholomew.fothergill.the.younger@woolloomooloo.example.com';
  const page = await open(null);
  const endTournaments = () => server.db.updateTable('tournaments').set({ status: 'ended' }).execute();
  await tour(page, {
    'sign-in': ['Sign in'],
    'sign-in-email': ['Sign in', 'Continue'],
    'sign-in-code': [() => askForCode(page, email), email],
    'sign-in-wrong-code': [() => enterCode(page, '000000'), email],
    'display-name': [() => enterCode(page, printedCode(server, email)), 'Continue'],
    'home-empty': [() => chooseName(page, 'முத்துக்குமார் ராஜா'), 'No leagues yet'],
    settings: ['Settings', email],
    'settings-delete': ['Delete account', 'Delete for good'],
    create: ['/create', 'League name'],
    'create-refused': ['Create league', /^Use 3 to 40/],
    'join-refused': ['/join/ZZZZZZ', /no league/i],
    'league-missing': ['/league/gone', 'You are not in this league'],
    'mock-new': ['/mock', 'Auction', 'No mocks yet'],
    'mock-choice': [/^Loyal franchise/, 'Mumbai Indians'],
    'mock-room': ['Start mock draft', 'Lot 1 of 150'],
    recap: ['Room menu', 'Finish now', 'Finish', /^Projected/],
    'recap-squads': ['Squads', /^Spent/],
    'recap-highlights': ['Highlights', 'Dearest buys'],
    'off-season': [endTournaments, '/', /next season/],
  });
});

test('a league before its draft, and every section of its settings', async ({ server, open }) => {
  const { managers, ...options } = await largestLeague(server, { draftType: 'auction', teamCount: 12 });
  const [{ id: franchiseId }] = (await practiceCup(server)).realTeams;
  const guest = managers.pop();
  const league = await setUpLeague(server, { ...options, managers, loyalties: [null, franchiseId] });
  await lengthenTeamNames(server, league);
  const home = `/league/${league.id}`;
  const page = await open(league.commissioner, home);
  const back = () => backLink(page).click();
  await tour(page, {
    'setup-standings': [league.inviteCode],
    'setup-team': ['My Team', 'No players yet'],
    'setup-matchups': ['Matchups', /^Period 1/],
    'setup-trades': ['Trades', /draft/],
    'league-settings': [`${home}/settings`, 'Exclusions'],
    'section-draft': [/^Draft Auction/, 'Save'],
    'section-order': [back, /^Draft order/, 'Randomize'],
    'section-schedule': [back, /^Schedule/, 'Period 2'],
    'section-schedule-dates': ['Dates of period 2', /period 2/i],
    'section-schedule-split': ['Split period 2', /^New period from/],
    'section-scoring': [back, /^Scoring/, 'Economy'],
    'section-rtm': [back, /^Right to Match/, 'Save'],
    'section-trades': [back, /^Trades and waivers/, 'Save'],
    'section-exclusions': [back, /^Exclusions/, 'Mumbai Indians'],
    'section-edited': [() => shown(page, 'Mumbai Indians').click(), /players excluded$/],
    'section-unsaved': [back, /^Discard/],
    'section-members': ['Undo', back, /^Members/, 'Asha'],
    'section-member': [/^Thiruvananthapuram/, 'Make commissioner'],
    'section-league': [back, /^League Rename/, 'Delete league'],
  });
  await tour(await open(guest, `/join/${league.inviteCode}`), { join: [league.name] });
});

test('a season under way, with a live match, claims and trades', async ({ server, open }) => {
  const tournament = await practiceCup(server);
  const league = await setUpMarket(server, { ...(await largestLeague(server)), tournament });
  const { managers, freeAgentIds, bid, offer, agree } = league;
  const [me, second, third, fourth] = managers;
  await lengthenTeamNames(server, league);
  await bid(me, freeAgentIds[0], 12, me.playerIds[1]);
  await server.advance(DAY);
  await server.advance(tournament.matches[19].startAt + 2 * HOUR - server.clock.now());
  await bid(me, freeAgentIds[1], 7, me.playerIds[2]);
  await offer(fourth, me, { give: fourth.playerIds.slice(0, 2) });
  await agree(second, third);

  const home = `/league/${league.id}`;
  const page = await open(me);
  await tour(page, {
    home: ['Your leagues'],
    standings: [home, 'By period'],
    squad: [/^Place \d+, Thiruvananthapuram/, '11 of 11'],
    team: [`${home}/team`, '11 of 11'],
    'team-swap': [/^Start /, /bench/i],
    matchups: ['Matchups', 'Your categories'],
    'matchups-lines': [/^Thiruvananthapuram.*Strike Rate/, /off \d+ balls/],
    scorecard: [/Simulated.*Live/i, '1st innings', 'Bowling'],
    players: [`${home}/players`, tournament.players[0].name],
    activity: ['Activity', /signed/],
    trades: ['Trades', 'In review'],
    'trades-accept': ['Accept', 'Accept this trade?'],
    'trades-override': ['Override the vote', 'Reason'],
    propose: [`${home}/propose?teamId=${second.teamId}`, 'Send offer'],
    waivers: [`${home}/waivers`, 'You paid 12.'],
    player: [`${home}/player/${me.playerIds[1]}`, /^Would have contributed/],
    offline: [() => page.context().setOffline(true), 'Offline'],
  });

  const waiting = await open(me);
  const request = new Promise((hold) => waiting.route('**/leagues/*/activity*', hold));
  await waiting.goto(`${home}/activity`);
  await request;
  await inspect(waiting, 'loading');
  await waiting.route('**/leagues/*/activity*', (route) => route.fulfill({ status: 500 }));
  await tour(waiting, { failed: [`${home}/activity`, 'Retry'] });
});
