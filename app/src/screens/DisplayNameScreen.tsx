import { NameForm } from '@/components/account/NameForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Welcome } from '@/components/account/Welcome';

export function DisplayNameScreen() {
  return (
    <Welcome title="Choose your name" subline="Your friends will see it in every league">
      <NameForm current={null} />
      <SignOutButton kind="quiet" />
    </Welcome>
  );
}
