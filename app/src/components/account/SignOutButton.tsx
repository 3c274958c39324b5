import { Button, type ButtonProps } from '@/components/Button';
import { revokeSession } from '@/services/accounts';
import { useTransition } from 'react';
import { leaveAccount } from './leaveAccount';

// The device forgets its user even when the server cannot be told.
const signOut = () => revokeSession().then(leaveAccount, leaveAccount);

export function SignOutButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const [isBusy, start] = useTransition();
  return (
    <Button
      kind={kind}
      icon="log-out-outline"
      label="Sign out"
      busy={isBusy}
      onPress={() => start(signOut)}
    />
  );
}
