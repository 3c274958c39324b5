import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';

export type LeagueTab = 'Standings' | 'MyTeam' | 'Matchups' | 'Players' | 'Trades' | 'Activity';

export type StackParams = {
  SignIn: undefined;
  DisplayName: undefined;
  Home: undefined;
  Settings: undefined;
  CreateLeague: undefined;
  JoinLeague: { code?: string } | undefined;
  LeagueHome: { leagueId: string; screen?: LeagueTab };
  LeagueSettings: { leagueId: string };
  LeagueSettingsSection: { leagueId: string; section: string };
  DraftRoom: { draftId: string };
  DraftRecap: { draftId: string };
  MockDraft: { leagueId?: string } | undefined;
  PlayerDetail: { leagueId: string; playerId: string };
  Scorecard: { leagueId: string; matchId: string };
  Squad: { leagueId: string; teamId: string };
  WaiverBid: { leagueId: string; addPlayerId?: string; dropPlayerId?: string };
  ProposeTrade: { leagueId: string; teamId?: string; playerId?: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type LeagueTabProps = { leagueId: string };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

type LinkedParams = Omit<StackParams, 'LeagueHome'> & {
  LeagueHome: NavigatorScreenParams<Record<LeagueTab, undefined>>;
};

// Screens take singular paths and the API plural ones, so that a reload never lands on JSON.
export const linking: LinkingOptions<LinkedParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Home',
    screens: {
      SignIn: 'sign-in',
      DisplayName: 'name',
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
