import { SignOutButton } from '@/components/account/SignOutButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DisplayNameScreen } from '@/screens/DisplayNameScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { meQuery } from '@/services/accounts';
import { useSession } from '@/stores/session';
import { navigationTheme } from '@/theme/navigationTheme';
import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { linking } from './linking';
import { RootStack } from './RootStack';

/** Sign in and Display Name stand before the navigator, so that a link into the app waits until both are done. */
export function SessionGate({ signInError }: { signInError?: string }) {
  const isSignedIn = useSession((session) => Boolean(session.token));
  const [earlierError, setEarlierError] = useState(signInError);
  if (isSignedIn && earlierError) setEarlierError(undefined);
  return isSignedIn ? <SignedInApp /> : <SignInScreen earlierError={earlierError} />;
}

function SignedInApp() {
  const isNamed = useQuery({ ...meQuery(), select: (me) => me.displayName !== null });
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
