import { SECOND } from '@fcl/core/time';
import NoSleep from '@zakj/no-sleep';
import type { Wakefulness } from './keepAwake';
import { onEveryTap } from './onEveryTap';

/** A video that cannot be played never answers. */
const PATIENCE_MS = 3 * SECOND;

// Plain http has no wake lock. There the library loops a tiny silent video, which must start inside a tap.
let noSleep: InstanceType<typeof NoSleep> | undefined;

export function keepAwake(report: (wakefulness: Wakefulness) => void): () => void {
  const lock = (noSleep ??= new NoSleep());
  let attempt = 0;
  let isTrying = false;

  async function hold(otherwise: Wakefulness) {
    const mine = ++attempt;
    isTrying = otherwise === 'unable';
    await Promise.race([lock.enable(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    if (mine !== attempt) return;
    isTrying = false;
    report(lock.enabled ? 'awake' : otherwise);
  }

  // A browser lets go whenever its tab is hidden.
  const followTab = () => (document.hidden ? lock.disable() : void hold('needsTap'));
  document.addEventListener('visibilitychange', followTab);
  const stopTaps = onEveryTap(() => void (lock.enabled || isTrying || hold('unable')));
  followTab();

  return () => {
    attempt++;
    stopTaps();
    document.removeEventListener('visibilitychange', followTab);
    lock.disable();
  };
}
