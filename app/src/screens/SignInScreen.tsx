import { isServerFixed, serverUrl } from '@/api/serverUrl';
import { serverAddressSchema } from '@/api/signIn/serverAddress';
import { signInFrom } from '@/api/signIn/signInFrom';
import { Welcome } from '@/components/account/Welcome';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/stores/session';
import { z } from 'zod';

interface Props {
  /** Why the sign-in that this page load returned from has failed. */
  earlierError?: string;
}

const schema = z.object({ serverAddress: serverAddressSchema });

export function SignInScreen({ earlierError }: Props) {
  const form = useForm({
    initial: { serverAddress: serverUrl() },
    schema,
    send({ serverAddress }): Promise<void> {
      useSession.setState({ serverAddress });
      return signInFrom(form.values.serverAddress);
    },
  });
  const error = form.isBusy || form.isSaved ? undefined : (form.message ?? earlierError);

  return (
    <Welcome title="Fantasy Cricket League" subline="Draft night, and a season with friends">
      <Notice message={error} />
      {!isServerFixed && (
        <TextField
          label="Server address"
          hint="Ask your host, or paste their invite link."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.text('serverAddress')}
        />
      )}
      <Button label={error ? 'Retry' : 'Sign in'} busy={form.isBusy} onPress={form.submit} />
      <Text variant="detail" center>
        New here? Signing in makes your account. It is free, with no passwords, ads or prizes.
      </Text>
    </Welcome>
  );
}
