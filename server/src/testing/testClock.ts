import type { Clock } from '@fcl/server/clock';

interface Timer {
  dueAt: number;
  action: () => void;
  handle?: NodeJS.Timeout;
}

/** A clock that tests push forward. Given a start it otherwise stands still; without one it also runs. */
export class TestClock implements Clock {
  private skippedMs = 0;
  private stalledMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly frozenAt?: number) {}

  now = () => (this.frozenAt ?? Date.now()) + this.skippedMs;
  realNow = () => this.stalledMs;
  notBefore = () => undefined;

  after(delayMs: number, action: () => void) {
    const timer = { dueAt: this.now() + delayMs, action };
    this.timers.add(timer);
    this.arm(timer);
    return () => this.cancel(timer);
  }

  advance(ms: number): void {
    this.skippedMs += ms;
    for (const timer of [...this.timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (timer.dueAt <= this.now()) this.fire(timer);
      else this.arm(timer);
    }
  }

  /** Lets time pass as if the server's process had been frozen. */
  stall(ms: number): void {
    this.stalledMs += ms;
    this.advance(ms);
  }

  private arm(timer: Timer) {
    clearTimeout(timer.handle);
    const delayMs = timer.dueAt - this.now();
    if (this.frozenAt === undefined || delayMs <= 0)
      timer.handle = setTimeout(() => this.fire(timer), Math.max(0, delayMs));
  }

  private fire(timer: Timer) {
    if (this.cancel(timer)) timer.action();
  }

  private cancel(timer: Timer) {
    clearTimeout(timer.handle);
    return this.timers.delete(timer);
  }
}
