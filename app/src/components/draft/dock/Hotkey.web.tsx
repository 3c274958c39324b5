import { Line } from '@/components/draft/Line';
import { useIsWide } from '@/hooks/useIsWide';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { HotkeyProps, KeyAction } from './Hotkey';

/** Acts on any one of `keys`, unless the user is typing in a field or a sheet is open. */
export function useHotkey(keys: string, action: KeyAction | undefined): void {
  const act = useEffectEvent((timeStamp: number) => action?.({ timeStamp }));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const onKeyDown = ({ key, repeat, ctrlKey, metaKey, altKey, target, timeStamp }: KeyboardEvent) => {
      const isElsewhere = target instanceof HTMLInputElement || document.querySelector('[aria-modal]');
      if (isElsewhere || repeat || ctrlKey || metaKey || altKey) return;
      if ([...keys].includes(key.toUpperCase())) act(timeStamp);
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [keys, isFocused]);
}

/** A button's shortcut, shown in its corner where there is likely a keyboard. */
export function Hotkey({ keys, color, onPress }: HotkeyProps) {
  useHotkey(keys, onPress);
  if (!useIsWide()) return null;
  return (
    <Line aria-hidden variant="caption" color={color} style={styles.key}>
      {keys}
    </Line>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 0, right: 7, fontSize: 10, pointerEvents: 'none' },
});
