// Keyboard shortcuts are for the web alone.
export interface HotkeyProps {
  keys: string;
  color: string;
  onPress: (() => void) | undefined;
}

export function useHotkey(_keys: string, _action: (() => void) | undefined): void {}

export const Hotkey = (_props: HotkeyProps) => null;
