import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say each new text. */
export function Announcer({ text }: { text: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
