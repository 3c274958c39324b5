import { keepAppOffline } from '@/api/keepAppOffline';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DisplayNameScreen } from '@/screens/DisplayNameScreen';
import { meQuery } from '@/services/accounts';
import { navigationTheme } from '@/theme/navigationTheme';
import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBackClosesSheets } from './backClosesSheets';
import { linking } from './linking';
import { RootStack } from './RootStack';

// It needs no sign-in, but runs on the room's code, and so comes with this part.
export { BigScreen } from '@/screens/BigScreen';

export function SignedInApp() {
  const isNamed = useQuery({ ...meQuery(), select: (me) => me.displayName !== null });
  useEffect(keepAppOffline, []);
  useBackClosesSheets(isNamed.data === true);
  if (isNamed.data) {
    return (
      <NavigationContainer linking={linking} theme={navigationTheme}>
        <RootStack />
      </NavigationContainer>
    );
  }
  if (isNamed.data === false) return <DisplayNameScreen />;
  return (
    <Screen surface="dark">
      <Loaded query={isNamed}>{() => null}</Loaded>
      {isNamed.error && <SignOutButton kind="quiet" />}
    </Screen>
  );
}
