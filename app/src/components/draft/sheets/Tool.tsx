import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { useRefusalOf } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { useDraft } from '@/stores/draft';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { StyleSheet } from 'react-native';
import { useSendAndClose } from './RoomSheet';

interface Props {
  title: string;
  effect: string;
  verb: string;
  command: DraftCommand;
  destructive?: boolean;
  busy?: boolean;
  /** In place of sending the command, for a tool with a sheet of its own. */
  onPress?: () => void;
}

/** A tool that the rules would refuse is disabled, and says why in place of its effect. */
export function Tool({ title, effect, verb, command, destructive, busy, onPress }: Props) {
  const sendAndClose = useSendAndClose();
  const refusal = useRefusalOf(command);
  // Tools come and go with these, which moves the others.
  const layout = useDraft(({ state, presentTeamIds }) =>
    [state.status, state.turn, state.autoTeamIds.length, presentTeamIds.size].join(),
  );
  const button = {
    means: `${title} ${layout}`,
    label: verb,
    busy,
    spoken: title,
    disabled: refusal !== null,
    onPress: onPress ?? (() => sendAndClose(command)),
    style: styles.button,
  };

  return (
    <Row>
      <RowText label={title} detail={refusal ?? effect} />
      {destructive ? (
        <ConfirmButton
          compact
          online
          kind="secondary"
          {...button}
          question={{ title: `${title}?`, message: effect, confirmLabel: verb, destructive }}
        />
      ) : (
        <Button compact online kind="secondary" {...button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
