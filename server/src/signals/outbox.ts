import { setImmediate, setTimeout } from 'node:timers/promises';

const RETRY_MS = 250;

/** Sends one batch at a time, so that whatever gathers meanwhile shares the next commit. */
export class Outbox {
  private readonly waiting = new Set<string>();
  private sending?: Promise<void>;
  private isClosing = false;

  constructor(private readonly send: (signals: string[]) => Promise<void>) {}

  /** A repeated signal is sent once, in its latest place. */
  add(signal: string): void {
    if (this.isClosing) return;
    this.waiting.delete(signal);
    this.waiting.add(signal);
    this.sending ??= this.drain();
  }

  async close(): Promise<void> {
    this.isClosing = true;
    await this.sending;
  }

  private takeWaiting(): string[] {
    const signals = [...this.waiting];
    this.waiting.clear();
    return signals;
  }

  private async drain(): Promise<void> {
    await setImmediate();
    while (this.waiting.size > 0) {
      const batch = this.takeWaiting();
      try {
        await this.send(batch);
      } catch {
        if (this.isClosing) break;
        for (const signal of [...batch, ...this.takeWaiting()]) this.add(signal);
        await setTimeout(RETRY_MS);
      }
    }
    this.sending = undefined;
  }
}
