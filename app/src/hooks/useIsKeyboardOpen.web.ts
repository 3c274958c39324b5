import { useEffect, useState } from 'react';

const SMALLEST_KEYBOARD_HEIGHT = 150;

/** A phone's browser says nothing of its keyboard, but leaves less of the page in view. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const inView = window.visualViewport;
    if (!inView) return;
    const measure = () =>
      setIsOpen(
        document.documentElement.clientHeight - inView.height * inView.scale > SMALLEST_KEYBOARD_HEIGHT,
      );
    inView.addEventListener('resize', measure);
    return () => inView.removeEventListener('resize', measure);
  }, []);
  return isOpen;
}
