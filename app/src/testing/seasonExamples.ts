import { useSession } from '@/stores/session';
import { testMarket } from '@fcl/core/market/testing/examples';
import { INITIAL_RULES } from '@fcl/core/protocol/leagueRules';
import { standingsOf } from '@fcl/core/scoring/standings';
import { onDay, season, totals } from '@fcl/core/scoring/testing/examples';
import { fakeHttp } from './fakeHttp';

const tournament = { id: 'cup', name: 'Practice Cup', season: '2027', format: 't20', kind: 'practice' };
const realTeams = [
  { id: 'home', name: 'Hosts', shortCode: 'HOS' },
  { id: 'away', name: 'Visitors', shortCode: 'VIS' },
];

export const leaguePlayer = (name, details = {}) => ({
  id: name,
  name,
  realTeamId: 'home',
  role: 'bat',
  photoUrl: null,
  rank: 1,
  season: { ...totals(), matches: 0 },
  teamId: 'A',
  isStarting: false,
  isLocked: false,
  nextMatch: null,
  liveLine: null,
  ...details,
});

/** Answers what every season screen asks, for the manager of Team A. */
export function answerForSeason(changes = {}, matches = []) {
  const league = {
    id: 'league',
    phase: 'season',
    tournament,
    myTeamId: 'A',
    teams: season().teams.map(({ id }) => ({ id, name: `Team ${id}`, managerName: id, isManaged: true })),
    rules: {
      ...INITIAL_RULES,
      teamCount: 4,
      starters: 2,
      enabledCategories: ['runs'],
      excludedRealTeamIds: [],
    },
    ...changes,
  };
  useSession.setState({ serverAddress: 'http://localhost' });
  fakeHttp.answers = {
    'GET /leagues/league': { data: league },
    'GET /leagues/league/standings': { data: standingsOf(season(), matches, onDay(2)) },
    'GET /tournaments/cup': { data: { tournament, realTeams, matches: [] } },
    'GET /leagues/league/market': { data: testMarket() },
    'GET /me/attention': { data: [] },
  };
}
