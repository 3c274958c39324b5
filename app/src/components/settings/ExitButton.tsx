import { StackActions, useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { ConfirmButton } from '../ConfirmDialog';
import { Notice } from '../Notice';

interface Props {
  label: string;
  exit: () => Promise<unknown>;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Leaves or deletes a league. It goes Home before the screens reload, or they would report the league missing. */
export function ExitButton({ label, exit, ...question }: Props) {
  const navigation = useNavigation();
  const action = useAction(async () => {
    await exit();
    navigation.dispatch(StackActions.popToTop());
  });
  return (
    <>
      <ConfirmButton
        online
        kind="danger"
        label={label}
        busy={action.isBusy}
        onPress={action.run}
        question={{ ...question, destructive: true }}
      />
      <Notice message={action.error?.message} />
    </>
  );
}
