import { logFailure } from './log';

const PAUSE_MS = 1000;

/** One that waits on the outside world gives up when the signal says that the server is stopping. */
type Chore = (stopping: AbortSignal) => Promise<void>;

/** Background work. A chore looks for rows that are due, and rechecks them under a lock so that each fires once. */
export class Chores {
  private readonly chores = new Map<string, Chore>();
  private readonly running = new Map<string, Promise<void>>();
  private readonly failing = new Set<string>();
  private readonly stopping = new AbortController();
  private timer?: NodeJS.Timeout;

  add(name: string, chore: Chore): void {
    this.chores.set(name, chore);
  }

  /** Runs every chore once, in the order added. */
  async runAll(): Promise<void> {
    for (const chore of this.chores.values()) await chore(this.stopping.signal);
  }

  start(): void {
    this.timer = setInterval(() => {
      for (const [name, chore] of this.chores) {
        if (this.running.has(name)) continue;
        const run = this.attempt(name, chore).finally(() => this.running.delete(name));
        this.running.set(name, run);
      }
    }, PAUSE_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  /** A run of failures, as while the database is down, is logged once. */
  private async attempt(name: string, chore: Chore): Promise<void> {
    try {
      await chore(this.stopping.signal);
      this.failing.delete(name);
    } catch (error) {
      if (!this.failing.has(name)) logFailure(`"${name}" failed and will be retried`, error);
      this.failing.add(name);
    }
  }
}
