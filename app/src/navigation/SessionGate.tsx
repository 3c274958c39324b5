import { loadOnDemand } from '@/components/loadOnDemand';
import { SignInScreen } from '@/screens/SignInScreen';
import { useSession } from '@/stores/session';
import { useState } from 'react';
import { bigScreenCode } from './bigScreenCode';

const SignedInApp = loadOnDemand(() => import('./SignedInApp'), 'SignedInApp');
const BigScreen = loadOnDemand(() => import('./SignedInApp'), 'BigScreen');

/** Sign in and Display Name stand before the navigator, so that a link into the app waits until both are done. */
export function SessionGate({ signInError }: { signInError?: string }) {
  const isSignedIn = useSession((session) => Boolean(session.token));
  const [earlierError, setEarlierError] = useState(signInError);
  if (isSignedIn && earlierError) setEarlierError(undefined);
  const screenCode = bigScreenCode();
  if (screenCode !== null) return <BigScreen code={screenCode} />;
  return isSignedIn ? <SignedInApp /> : <SignInScreen earlierError={earlierError} />;
}
