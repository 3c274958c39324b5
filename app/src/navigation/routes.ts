import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LeagueTab = 'Standings' | 'MyTeam' | 'Matchups' | 'Players' | 'Trades' | 'Activity';

export type StackParams = {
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
