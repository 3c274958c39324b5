import { expect } from 'vitest';

/** `expect.poll`, patient enough for a busy machine. */
export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 30_000, interval: 20 });
