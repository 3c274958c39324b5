import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { previewInvite } from '@/services/leagues';
import { space, typeScale } from '@/theme/tokens';
import * as api from '@fcl/core/protocol/leagues';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

export type Invite = Awaited<ReturnType<typeof findInvite>>;

interface Props {
  /** The code of an invite link, which is looked up at once. */
  linkedCode: string;
  onFound: (invite: Invite) => void;
}

const findInvite = async ({ code }: { code: string }) => ({ ...(await previewInvite(code)), code });

export function InviteCodeForm({ linkedCode, onFound }: Props) {
  const form = useForm({
    initial: { code: linkedCode },
    schema: api.previewInvite.body,
    send: findInvite,
    onDone: onFound,
  });
  const lookUp = useEffectEvent(form.submit);
  useEffect(() => {
    if (linkedCode) lookUp();
  }, [linkedCode]);

  return (
    <Card style={styles.card}>
      <Text variant="hero">Got an invite?</Text>
      <Text>Enter the code, or paste the link, that your commissioner sent you.</Text>
      <TextField
        {...form.text('code')}
        label="Invite code"
        error={form.errors.code ?? form.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linkedCode}
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <Button online label="Find league" busy={form.isBusy} onPress={form.submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  code: {
    ...typeScale.hero,
    minHeight: 56,
    letterSpacing: 6,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
