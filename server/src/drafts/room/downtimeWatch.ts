import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { sql } from 'kysely';

export const CHECK_EVERY_MS = 250;
/** A longer wait between checks means that the process was frozen or could not reach the database. */
export const LONGEST_NORMAL_GAP_MS = SECOND;

/** Notices downtime from the inside, by making a round trip to the database several times a second. */
export class DowntimeWatch {
  private lastReachedAt: number;
  private checking?: Promise<void>;
  private readonly timer = setInterval(() => this.check().catch(() => undefined), CHECK_EVERY_MS);

  constructor(
    private readonly context: Context,
    private readonly onDowntime: (downMs: number) => void,
  ) {
    this.lastReachedAt = context.clock.realNow();
  }

  /** True from a moment into any downtime until it has been reported. */
  get isSuspected(): boolean {
    return this.context.clock.realNow() - this.lastReachedAt > LONGEST_NORMAL_GAP_MS;
  }

  /** Rejects while the database cannot be reached. */
  check(): Promise<void> {
    return (this.checking ??= this.reachDatabase().finally(() => (this.checking = undefined)));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.checking?.catch(() => undefined);
  }

  private async reachDatabase(): Promise<void> {
    await sql`select 1`.execute(this.context.db);
    const gapMs = this.context.clock.realNow() - this.lastReachedAt;
    this.lastReachedAt += gapMs;
    if (gapMs > LONGEST_NORMAL_GAP_MS) this.onDowntime(gapMs);
  }
}
