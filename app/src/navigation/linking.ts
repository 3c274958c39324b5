import { getStateFromPath, type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { entryLink } from './entryLink';
import type { LeagueTab, StackParams } from './routes';

type LinkedParams = Omit<StackParams, 'LeagueHome'> & {
  LeagueHome: NavigatorScreenParams<Record<LeagueTab, undefined>>;
};

// Screens take singular paths and the API plural ones, so that a reload never lands on JSON.
export const linking: LinkingOptions<LinkedParams> = {
  prefixes: [createURL('/')],
  getInitialURL: entryLink,
  getStateFromPath: stackForPath,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Settings: 'settings',
      CreateLeague: 'create',
      JoinLeague: 'join/:code?',
      LeagueHome: {
        path: 'league/:leagueId',
        screens: {
          Standings: '',
          MyTeam: 'team',
          Matchups: 'matchups',
          Players: 'players',
          Trades: 'trades',
          Activity: 'activity',
        },
      },
      LeagueSettings: 'league/:leagueId/settings',
      LeagueSettingsSection: 'league/:leagueId/settings/:section',
      DraftRoom: 'draft/:draftId',
      DraftRecap: 'draft/:draftId/recap',
      MockDraft: 'mock',
      PlayerDetail: 'league/:leagueId/player/:playerId',
      Scorecard: 'league/:leagueId/match/:matchId',
      Squad: 'league/:leagueId/squad/:teamId',
      WaiverBid: 'league/:leagueId/waivers',
      ProposeTrade: 'league/:leagueId/propose',
    },
  },
};

/** A league's inner screen opens above its League Home, so that after a reload Back still leads there. */
function stackForPath(...link: Parameters<typeof getStateFromPath>): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(...link);
  const top = state?.routes.at(-1);
  const { leagueId } = (top?.params ?? {}) as { leagueId?: string };
  if (!top || !leagueId || top.name === 'LeagueHome') return state;
  const between = top.name === 'LeagueSettingsSection' ? ['LeagueHome', 'LeagueSettings'] : ['LeagueHome'];
  const routes = [{ name: 'Home' }, ...between.map((name) => ({ name, params: { leagueId } })), top];
  return { index: routes.length - 1, routes };
}
