import { ConfirmedAction } from '@/components/ConfirmedAction';
import { ABANDON_TO_HOME } from '@/components/UnsavedChanges';
import { useNavigation } from '@react-navigation/native';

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
  const exitToHome = async () => {
    await exit();
    navigation.dispatch(ABANDON_TO_HOME);
  };
  return (
    <ConfirmedAction
      kind="danger"
      label={label}
      send={exitToHome}
      question={{ ...question, destructive: true }}
    />
  );
}
