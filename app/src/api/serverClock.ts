import { createStore } from 'zustand';

/** How far the server's clock is ahead of this device's, in ms. */
export const clockOffset = createStore(() => 0);

export const serverNow = () => Date.now() + clockOffset.getState();

/**
 * Corrects the clock by the least that a timestamp proves. The server's time is now at least what it
 * wrote, and at most that plus the round trip, so a message that stalled on its way misleads nobody.
 */
export function observeServerTime(serverTime: number, roundTripMs = Infinity): void {
  const least = serverTime - Date.now();
  clockOffset.setState((offset) => Math.min(Math.max(offset, least), least + roundTripMs));
}
