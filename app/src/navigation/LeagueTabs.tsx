import { Icon, type IconName } from '@/components/Icon';
import { ActivityScreen } from '@/screens/ActivityScreen';
import { MatchupsScreen } from '@/screens/MatchupsScreen';
import { MyTeamScreen } from '@/screens/MyTeamScreen';
import { PlayersScreen } from '@/screens/PlayersScreen';
import { StandingsScreen } from '@/screens/StandingsScreen';
import { TradesScreen } from '@/screens/TradesScreen';
import { colors, fonts } from '@/theme/tokens';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { framed } from './framed';
import type { LeagueTab, LeagueTabProps } from './routes';

const BAR_HEIGHT = 56;
/** Below this width a label needs its tab's padding too. */
const ROOMY_WIDTH = 360;
const OVER_PADDING = { marginHorizontal: -5, maxWidth: ROOMY_WIDTH };

const Tabs = createBottomTabNavigator<Record<LeagueTab, undefined>>();

const TABS: { name: LeagueTab; title: string; icon: IconName; Content: ComponentType<LeagueTabProps> }[] = [
  { name: 'Standings', title: 'Standings', icon: 'trophy-outline', Content: StandingsScreen },
  { name: 'MyTeam', title: 'My Team', icon: 'shirt-outline', Content: MyTeamScreen },
  { name: 'Matchups', title: 'Matchups', icon: 'stats-chart-outline', Content: MatchupsScreen },
  { name: 'Players', title: 'Players', icon: 'people-outline', Content: PlayersScreen },
  { name: 'Trades', title: 'Trades', icon: 'swap-horizontal-outline', Content: TradesScreen },
  { name: 'Activity', title: 'Activity', icon: 'pulse-outline', Content: ActivityScreen },
];

export const LeagueTabs = memo(function LeagueTabs({ leagueId }: LeagueTabProps) {
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={framed}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brightGold,
        tabBarInactiveTintColor: colors.silver,
        tabBarLabelStyle: [{ fontFamily: fonts.medium, lineHeight: 14 }, isNarrow && OVER_PADDING],
        // Six labels share a phone's width, so they cannot grow with the system's text size.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, title, icon, Content }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} /> }}
        >
          {() => <Content leagueId={leagueId} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
