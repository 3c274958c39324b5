import { CreateLeagueScreen } from '@/screens/CreateLeagueScreen';
import { DraftRecapScreen } from '@/screens/DraftRecapScreen';
import { DraftRoomScreen } from '@/screens/DraftRoomScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { JoinLeagueScreen } from '@/screens/JoinLeagueScreen';
import { LeagueHomeScreen } from '@/screens/LeagueHomeScreen';
import { LeagueSettingsScreen } from '@/screens/LeagueSettingsScreen';
import { LeagueSettingsSectionScreen } from '@/screens/LeagueSettingsSectionScreen';
import { MockDraftScreen } from '@/screens/MockDraftScreen';
import { PlayerDetailScreen } from '@/screens/PlayerDetailScreen';
import { ProposeTradeScreen } from '@/screens/ProposeTradeScreen';
import { ScorecardScreen } from '@/screens/ScorecardScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SquadScreen } from '@/screens/SquadScreen';
import { WaiverBidScreen } from '@/screens/WaiverBidScreen';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { framed } from './framed';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={framed}
      screenOptions={{ headerBackButtonDisplayMode: 'minimal', headerShadowVisible: false }}
    >
      <Stack.Screen name="Home" component={HomeScreen} options={{ title: 'Home', headerShown: false }} />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
      <Stack.Screen name="CreateLeague" component={CreateLeagueScreen} options={{ title: 'Create League' }} />
      <Stack.Screen name="JoinLeague" component={JoinLeagueScreen} options={{ title: 'Join League' }} />
      <Stack.Screen name="LeagueHome" component={LeagueHomeScreen} options={{ title: 'League' }} />
      <Stack.Screen
        name="LeagueSettings"
        component={LeagueSettingsScreen}
        options={{ title: 'League Settings' }}
      />
      <Stack.Screen
        name="LeagueSettingsSection"
        component={LeagueSettingsSectionScreen}
        options={{ title: 'League Settings' }}
      />
      <Stack.Screen
        name="DraftRoom"
        component={DraftRoomScreen}
        options={{ title: 'Draft Room', headerShown: false }}
      />
      <Stack.Screen name="DraftRecap" component={DraftRecapScreen} options={{ title: 'Draft Recap' }} />
      <Stack.Screen name="MockDraft" component={MockDraftScreen} options={{ title: 'Mock Draft' }} />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} options={{ title: 'Player' }} />
      <Stack.Screen name="Scorecard" component={ScorecardScreen} options={{ title: 'Scorecard' }} />
      <Stack.Screen name="Squad" component={SquadScreen} options={{ title: 'Squad' }} />
      <Stack.Screen name="WaiverBid" component={WaiverBidScreen} options={{ title: 'Waiver Bid' }} />
      <Stack.Screen
        name="ProposeTrade"
        component={ProposeTradeScreen}
        options={{ title: 'Propose a Trade' }}
      />
    </Stack.Navigator>
  );
}
