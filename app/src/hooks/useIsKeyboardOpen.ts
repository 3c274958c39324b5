import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export const useIsKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());

export const useHeightWithoutKeyboard = () => useWindowDimensions().height;

/** `Screen` and `Sheet` already avoid a phone's keyboard. */
export function useKeyboardFit(): void {}

/** Left to the phone's own scroll views. */
export function showFocusedField(): void {}
