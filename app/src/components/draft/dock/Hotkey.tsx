// Keyboard shortcuts are for the web alone.
export type KeyAction = (key: { timeStamp: number }) => void;

export interface HotkeyProps {
  keys: string;
  color: string;
  onPress: KeyAction | undefined;
}

export function useHotkey(_keys: string, _action: KeyAction | undefined): void {}

export const Hotkey = (_props: HotkeyProps) => null;
