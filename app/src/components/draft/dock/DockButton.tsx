import { Line } from '@/components/draft/Line';
import { useCanSend, useRefusalOf, useSend, useTurn } from '@/components/draft/selectors';
import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Hotkey } from './Hotkey';

/** A tap meant for the last turn, such as the second of a double tap, must not land on the next. */
const SETTLING_MS = 400;
export const DOCK_BUTTON_HEIGHT = 50;

interface Props {
  label: string;
  caption?: string;
  spoken?: string;
  /** Gold, and takes the row's free width. */
  main?: boolean;
  grow?: boolean;
  disabled?: boolean;
  hotkey?: string;
  onPress: () => void;
}

/** A button for a room that changes under the thumb: it does what it said when the thumb came down. */
export function DockButton({
  label,
  caption,
  spoken = label,
  main,
  grow = main,
  disabled,
  hotkey,
  onPress,
}: Props) {
  const { heading, muted, unavailable } = usePalette();
  const isAllowed = useCanSend() && !disabled;
  const isEnabled = useIsSettled() && isAllowed;
  const ink = main && isAllowed ? colors.plum : undefined;
  const intended = useRef<() => void>(null);

  const press = () => {
    (intended.current ?? onPress)();
    intended.current = null;
  };

  return (
    <View style={grow && styles.grow}>
      <Pressable
        role="button"
        aria-label={spoken}
        disabled={!isEnabled}
        onPressIn={() => (intended.current = onPress)}
        onPress={press}
        // Settling does not dim it, or every turn would begin with a flicker.
        style={({ pressed }) => [
          styles.button,
          main && [styles.main, { backgroundColor: isAllowed ? colors.gold : unavailable }],
          (pressed || !isAllowed) && styles.dimmed,
        ]}
      >
        <Line variant={main ? 'cardTitle' : 'label'} figures color={ink ?? heading}>
          {label}
        </Line>
        {caption ? (
          <Line variant="caption" color={ink ?? muted}>
            {caption}
          </Line>
        ) : null}
      </Pressable>
      {hotkey && <Hotkey keys={hotkey} color={ink ?? muted} onPress={isEnabled ? onPress : undefined} />}
    </View>
  );
}

/** Sends a command, and is disabled whenever the rules would refuse it. */
export function CommandButton({
  command,
  onAccepted,
  ...button
}: Omit<Props, 'onPress'> & { command: DraftCommand; onAccepted?: () => void }) {
  const send = useSend();
  const isRefused = useRefusalOf(command) !== null;
  const press = async () => {
    if (await send(command)) onAccepted?.();
  };
  return <DockButton {...button} disabled={button.disabled || isRefused} onPress={press} />;
}

function useIsSettled(): boolean {
  const turn = useTurn();
  const [settledTurn, setSettledTurn] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledTurn(turn), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return settledTurn === turn;
}

const styles = StyleSheet.create({
  button: {
    minHeight: DOCK_BUTTON_HEIGHT,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  dimmed: { opacity: 0.55 },
  grow: { flex: 1 },
  main: { borderWidth: 0 },
});
