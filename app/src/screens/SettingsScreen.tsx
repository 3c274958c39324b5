import { AddDevice } from '@/components/account/AddDevice';
import { leaveAccount } from '@/components/account/leaveAccount';
import { NameForm } from '@/components/account/NameForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Card } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServerData } from '@/hooks/useServerData';
import { deleteAccount, meQuery, revokeOtherSessions } from '@/services/accounts';
import Constants from 'expo-constants';
import { useState } from 'react';

const OTHERS_QUESTION = {
  title: 'Sign out other devices?',
  message: 'Every phone and browser but this one will have to sign in again.',
  confirmLabel: 'Sign them out',
};

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message:
    'Your email, name and mock drafts are erased for good. Your teams carry on with no manager. A league that you run passes to its longest-standing manager, or is deleted if nobody is left.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

export function SettingsScreen() {
  const me = useServerData(meQuery());
  const [areOthersOut, setAreOthersOut] = useState(false);
  const deletion = useAction(() => deleteAccount().then(leaveAccount));

  return (
    <Screen surface="light">
      <Card>
        <Loaded query={me}>{({ displayName }) => <NameForm current={displayName} />}</Loaded>
      </Card>
      <Section title="Account">
        <Card>
          <Text variant="label">{me.data?.email}</Text>
          <Text variant="detail">
            We keep your email, your display name and your moves in the game. Nothing else.
          </Text>
          <AddDevice />
          <SignOutButton kind="secondary" />
          <ConfirmedAction
            kind="quiet"
            label="Sign out other devices"
            question={OTHERS_QUESTION}
            send={revokeOtherSessions}
            onDone={() => setAreOthersOut(true)}
          />
          {areOthersOut && <Notice mood="good" message="Only this device is signed in now." />}
          <Notice message={deletion.error?.message} />
          <ConfirmButton
            online
            kind="danger"
            icon="trash-outline"
            label="Delete account"
            question={DELETE_QUESTION}
            busy={deletion.isBusy}
            onPress={deletion.run}
          />
        </Card>
      </Section>
      <Section title="About">
        <Card>
          <Text variant="label">Fantasy Cricket League {Constants.expoConfig?.version}</Text>
          <Text variant="detail">Free to play. Budgets are game units with no monetary value.</Text>
          <Text variant="detail">
            Match data and the totals derived from it come from Cricsheet (cricsheet.org), under the Open Data
            Commons Attribution License 1.0.
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
