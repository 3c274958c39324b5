import { DAY, MINUTE } from '@fcl/core/time';

export interface Clock {
  /** Never goes back. */
  now(): number;
  /** For noticing that the server stood still. Time that a test skips was not downtime, so it is left out. */
  realNow(): number;
  /** Runs `action` after `delayMs`; returns a function that cancels it. */
  after(delayMs: number, action: () => void): () => void;
  /** Tells the clock of a time that another process, or an earlier run, has already used. */
  notBefore(instant: number): void;
}

/** Further ahead than this, the old time was plainly wrong, and waiting for it would do more harm than going back. */
const MOST_LEAD_MS = DAY;
const PACE_WHILE_AHEAD = 0.5;
/** The two system clocks differ by less than this unless the machine slept or one was set. */
const SLIP_MS = 100;

/**
 * The system's time, except that when that is set back this clock carries on from where it was. It then runs slow until
 * the system has caught up, but never while a timer counts down, so that a second in a draft room stays a second.
 */
export class SteadyClock implements Clock {
  private wallAt: number;
  private steadyAt: number;
  private time: number;
  private realTime = 0;
  private fullPaceUntil = -Infinity;

  constructor(private readonly system = { wall: () => Date.now(), steady: () => performance.now() }) {
    this.time = this.wallAt = system.wall();
    this.steadyAt = system.steady();
  }

  now(): number {
    this.tick();
    return Math.floor(this.time);
  }

  realNow(): number {
    this.tick();
    return this.realTime;
  }

  after(delayMs: number, action: () => void): () => void {
    this.tick();
    this.fullPaceUntil = Math.max(this.fullPaceUntil, this.steadyAt + delayMs + MINUTE);
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  }

  notBefore(instant: number): void {
    this.tick();
    if (instant - this.wallAt <= MOST_LEAD_MS) this.time = Math.max(this.time, instant);
  }

  private tick(): void {
    const wall = this.system.wall();
    const steady = this.system.steady();
    const elapsedMs = steady - this.steadyAt;
    const isCountingDown = steady < this.fullPaceUntil;
    const carriedOn = this.time + elapsedMs * (isCountingDown ? 1 : PACE_WHILE_AHEAD);
    this.time = isCountingDown || carriedOn - wall <= MOST_LEAD_MS ? Math.max(wall, carriedOn) : wall;
    // The steady clock stops while the machine sleeps.
    this.realTime += wall - this.wallAt > elapsedMs + SLIP_MS ? wall - this.wallAt : elapsedMs;
    this.wallAt = wall;
    this.steadyAt = steady;
  }
}
