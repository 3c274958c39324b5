import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export type Wakefulness = 'awake' | 'needsTap' | 'unable';

let holds = 0;

/** Keeps the screen on, and reports how that goes. Returns how to stop. */
export function keepAwake(report: (wakefulness: Wakefulness) => void): () => void {
  const tag = `room ${++holds}`;
  activateKeepAwakeAsync(tag).catch(() => report('unable'));
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
