export interface Clock {
  now(): number;
  /** For noticing that the server stood still. Time that a test skips was not downtime, so it is left out. */
  realNow(): number;
  /** Runs `action` after `delayMs`; returns a function that cancels it. */
  after(delayMs: number, action: () => void): () => void;
}

export const systemClock: Clock = {
  now: Date.now,
  realNow: Date.now,
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};
