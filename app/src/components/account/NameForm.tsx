import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useForm } from '@/hooks/useForm';
import { saveDisplayName } from '@/services/accounts';
import { putMe } from '@fcl/core/protocol/accounts';

/** Chooses a first display name, or changes the current one. */
export function NameForm({ current }: { current: string | null }) {
  const form = useForm({
    initial: { displayName: current ?? '' },
    schema: putMe.body,
    send: saveDisplayName,
  });
  const isFirst = current === null;
  return (
    <>
      <TextField
        label="Display name"
        hint="3 to 20 characters, and nobody else's."
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isFirst}
        onSubmitEditing={form.submit}
        {...form.text('displayName')}
      />
      <Notice message={form.message} />
      {form.isSaved && <Notice mood="good" message="Name saved." />}
      <Button
        online
        label={isFirst ? 'Continue' : 'Save name'}
        disabled={!isFirst && !form.isDirty}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {!isFirst && <UnsavedChanges form={form} />}
    </>
  );
}
