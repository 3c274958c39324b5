const PAUSE_MS = 1000;

type Chore = () => Promise<void>;

/** Background work. A chore looks for rows that are due, and rechecks them under a lock so that each fires once. */
export class Chores {
  private readonly chores = new Map<string, Chore>();
  private readonly running = new Map<string, Promise<void>>();
  private timer?: NodeJS.Timeout;

  add(name: string, chore: Chore): void {
    this.chores.set(name, chore);
  }

  /** Runs every chore once, in the order added. */
  async runAll(): Promise<void> {
    for (const chore of this.chores.values()) await chore();
  }

  start(): void {
    this.timer = setInterval(() => {
      for (const [name, chore] of this.chores) {
        if (this.running.has(name)) continue;
        const run = chore().catch((error: unknown) =>
          console.error(`"${name}" failed and will be retried:`, error),
        );
        this.running.set(
          name,
          run.finally(() => this.running.delete(name)),
        );
      }
    }, PAUSE_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.running.values());
  }
}
