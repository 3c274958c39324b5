// A browser says nothing of its keyboard. Android's shrinks the page for it; iOS's slides it over the page.
import { useEffect, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const SMALLEST_KEYBOARD_HEIGHT = 100;

let last = { width: 0, fullHeight: 0, isOpen: false };

const focusedField = () => document.querySelector('input:focus, textarea:focus');

/** For when the space around it has shrunk, as under a message that the typing itself brought up. */
export const showFocusedField = () => focusedField()?.scrollIntoView({ block: 'nearest' });

/** The keyboard opens when less is in view while a field has the focus, and closes when the height is back. */
function measure(): typeof last {
  const { width, height } = Dimensions.get('window');
  const before = width === last.width ? last.fullHeight : document.documentElement.clientHeight;
  const isOpen = before - height > SMALLEST_KEYBOARD_HEIGHT && (last.isOpen || focusedField() !== null);
  return (last = { width, fullHeight: isOpen ? before : height, isOpen });
}

function subscribe(onChange: () => void) {
  const resizes = Dimensions.addEventListener('change', onChange);
  return () => resizes.remove();
}

export const useIsKeyboardOpen = () => useSyncExternalStore(subscribe, () => measure().isOpen);
export const useHeightWithoutKeyboard = () => useSyncExternalStore(subscribe, () => measure().fullHeight);

/** Shrinks the page to what iOS leaves in view, as Android does. The transform brings fixed sheets along. */
export function useKeyboardFit(): void {
  useEffect(() => {
    const inView = window.visualViewport;
    const listening = new AbortController();
    function fit({ type }: Event) {
      const isCovered = inView?.scale === 1 && document.documentElement.clientHeight - inView.height > 1;
      document.body.style.height = isCovered ? `${inView.height}px` : '';
      document.body.style.transform = isCovered ? `translateY(${inView.pageTop}px)` : '';
      if (isCovered && type === 'resize') showFocusedField();
    }
    for (const type of ['resize', 'scroll'])
      inView?.addEventListener(type, fit, { signal: listening.signal });
    return () => listening.abort();
  }, []);
}
