import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useCanSend, useIsLive, useRefusalOf, useSend } from '@/components/draft/selectors';
import { useTapGuard } from '@/components/taps/useTapGuard';
import { fillOf } from '@/theme/styleFor';
import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Hotkey } from './Hotkey';

export const DOCK_BUTTON_HEIGHT = 50;

interface Props {
  label: string;
  caption?: string;
  spoken?: string;
  /** Differs whenever a tap would do something else; the label, unless given. */
  means?: string;
  /** Gold, and takes the row's free width. */
  main?: boolean;
  grow?: boolean;
  /** Of one width whatever it says, so that its neighbours stay put. */
  square?: boolean;
  disabled?: boolean;
  hotkey?: string;
  /** The button shows that it is sending until a promise given here settles. */
  onPress: () => unknown;
}

/** A button for a room that changes under the thumb: it does what it said a moment before the thumb came down. */
export function DockButton(props: Props) {
  const { label, means = label, main, grow = main, square, hotkey, onPress } = props;
  const { playsFor, teamName } = useRoom();
  const forWhom = useIsLive() && main && playsFor && `for ${teamName(playsFor)}`;
  const caption = [props.caption, forWhom].filter(Boolean).join(' ');
  const spoken = [props.spoken ?? label, forWhom].filter(Boolean).join(' ');
  const { heading, muted, unavailable } = usePalette();
  const isEnabled = useCanSend() && !props.disabled;
  const [isSending, setIsSending] = useState(false);
  const ink = main && isEnabled ? colors.plum : undefined;

  async function press() {
    const answer = onPress();
    if (!(answer instanceof Promise)) return;
    setIsSending(true);
    await answer;
    setIsSending(false);
  }
  const guard = useTapGuard({ onPress: press, means, keepsItsWord: true, disabled: !isEnabled });

  return (
    <View style={grow && styles.grow}>
      <Pressable
        role="button"
        aria-label={spoken}
        aria-busy={isSending}
        disabled={!isEnabled}
        style={({ pressed }) => [
          styles.button,
          square && styles.square,
          main && [styles.main, fillOf(isEnabled ? colors.gold : unavailable)],
          (pressed || !isEnabled) && styles.dimmed,
        ]}
        {...guard}
      >
        <Line variant={main ? 'cardTitle' : 'label'} figures color={ink ?? heading}>
          {label}
        </Line>
        {isSending ? (
          <ActivityIndicator aria-hidden color={ink ?? muted} style={styles.sending} />
        ) : caption ? (
          <Line variant="caption" color={ink ?? muted}>
            {caption}
          </Line>
        ) : null}
      </Pressable>
      {hotkey && (
        <Hotkey keys={hotkey} color={ink ?? muted} onPress={isEnabled ? guard.onPress : undefined} />
      )}
    </View>
  );
}

/** Sends a command, and is disabled whenever the rules would refuse it. */
export function CommandButton({
  command,
  onAccepted,
  ...button
}: Omit<Props, 'onPress' | 'means'> & { command: DraftCommand; onAccepted?: () => void }) {
  const send = useSend();
  const isRefused = useRefusalOf(command) !== null;
  const press = async () => {
    if (await send(command)) onAccepted?.();
  };
  return (
    <DockButton
      {...button}
      means={JSON.stringify(command)}
      disabled={button.disabled || isRefused}
      onPress={press}
    />
  );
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
  square: { width: 52, paddingHorizontal: 0 },
  dimmed: { opacity: 0.55 },
  grow: { flex: 1 },
  main: { paddingHorizontal: space.xs, borderWidth: 0 },
  sending: { height: 17, transform: [{ scale: 0.7 }] },
});
