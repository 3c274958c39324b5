import { oweSignOut, sendOwedSignOuts } from '@/api/signIn/signOuts';
import { Button, type ButtonProps } from '@/components/Button';
import { leaveAccount } from './leaveAccount';

function signOut(): void {
  oweSignOut();
  leaveAccount();
  sendOwedSignOuts();
}

export function SignOutButton({ kind }: Pick<ButtonProps, 'kind'>) {
  return <Button kind={kind} icon="log-out-outline" label="Sign out" onPress={signOut} />;
}
