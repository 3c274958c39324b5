import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Goes Home without a question, because whatever was being edited no longer exists. */
export const ABANDON_TO_HOME = { ...StackActions.popToTop(), payload: { isFinal: true } };

/** Asks before its screen is left with changes that were not saved. */
export function UnsavedChanges({ form }: { form: { isDirty: boolean; isBusy: boolean } }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  // A form is still busy when its save leads on to the next screen.
  const isAtRisk = form.isDirty && !form.isBusy;
  usePreventRemove(isAtRisk, ({ data: { action } }) =>
    action.payload === ABANDON_TO_HOME.payload ? navigation.dispatch(action) : setExit(action),
  );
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
