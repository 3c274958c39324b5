import { useEffect } from 'react';

const CHOICES = '[role=radio], [role=checkbox], [role=tab]';

function pressChoice(event: KeyboardEvent) {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Lets Space press chips, ticks and tabs. react-native-web does so only for buttons. */
export function useSpaceKey(): void {
  useEffect(() => {
    document.addEventListener('keydown', pressChoice);
    return () => document.removeEventListener('keydown', pressChoice);
  }, []);
}
