/** In a live room, a line this quiet is asked whether it is still there. */
const QUIET_MS = 1250;
const DOUBT_MS = 1500;
/** A doubted line is kept this much longer, since a slow one would be no better for being replaced. */
const GRACE_MS = 2500;

interface Handlers {
  onQuiet: () => void;
  onDoubt: (isDoubted: boolean) => void;
  onDead: () => void;
}

/** Notices within seconds that a line has died without closing, which the heartbeat alone takes ten to do. */
export class SilenceWatch {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isAwaitingAnswer = false;

  constructor(private readonly handlers: Handlers) {}

  /** Something was sent that the server answers at once. */
  expectAnswer(): void {
    if (this.isAwaitingAnswer) return;
    this.isAwaitingAnswer = true;
    this.after(DOUBT_MS, () => {
      this.handlers.onDoubt(true);
      this.after(GRACE_MS, this.handlers.onDead);
    });
  }

  heard(isClockRunning: boolean): void {
    this.stop();
    if (!isClockRunning) return;
    this.after(QUIET_MS, () => {
      this.handlers.onQuiet();
      this.expectAnswer();
    });
  }

  stop(): void {
    clearTimeout(this.timer);
    this.isAwaitingAnswer = false;
    this.handlers.onDoubt(false);
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
