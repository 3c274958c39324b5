import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before its screen is left with changes that were not saved. */
export function UnsavedChanges({ form }: { form: { isDirty: boolean; isBusy: boolean } }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  // A form is still busy when its save leads on to the next screen.
  const isAtRisk = form.isDirty && !form.isBusy;
  usePreventRemove(isAtRisk, ({ data }) => setExit(data.action));
  useUnloadWarning(isAtRisk);

  if (!exit) return null;
  const discard = () => {
    setExit(null);
    navigation.dispatch(exit);
  };
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setExit(null)}
    />
  );
}
