import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { isWriteLocked } from '@fcl/server/db/sqliteDriver';
import { sql } from 'kysely';

export const CHECK_EVERY_MS = 250;
/** A longer wait between checks means that the process was frozen or could not reach the database. */
export const LONGEST_NORMAL_GAP_MS = SECOND;
/** Shorter downtime stops only a clock that it ran out, or all but. */
export const ALWAYS_AN_OUTAGE_MS = 5 * SECOND;
const LOCKED_RETRY_MS = 20;

interface DowntimeListener {
  /** Called when it is over. */
  onDowntime(downMs: number): void;
  /** Called again and again while another process keeps SQLite from being written. */
  onLockedOut(): void;
}

/** Notices downtime from the inside, by making a round trip to the database several times a second. */
export class DowntimeWatch {
  private lastReachedAt: number;
  private checking?: Promise<void>;
  private isStopped = false;
  private readonly timer = setInterval(() => this.check().catch(() => undefined), CHECK_EVERY_MS);

  constructor(
    private readonly context: Context,
    private readonly listener: DowntimeListener,
  ) {
    this.lastReachedAt = context.clock.realNow();
  }

  /** True from a moment into any downtime until it has been reported. */
  get isSuspected(): boolean {
    return this.gapMs > LONGEST_NORMAL_GAP_MS;
  }

  /** Rejects while the database cannot be reached. */
  check(): Promise<void> {
    return (this.checking ??= this.reachDatabase().finally(() => (this.checking = undefined)));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await this.checking?.catch(() => undefined);
  }

  private get gapMs(): number {
    return this.context.clock.realNow() - this.lastReachedAt;
  }

  private async reachDatabase(): Promise<void> {
    const { db, settings } = this.context;
    await (settings.databaseUrl ? sql`select 1`.execute(db) : this.waitOutLock());
    const { gapMs } = this;
    this.lastReachedAt += gapMs;
    if (gapMs > LONGEST_NORMAL_GAP_MS) this.listener.onDowntime(gapMs);
  }

  private async waitOutLock(): Promise<void> {
    while (await isWriteLocked(this.context.db)) {
      if (this.isSuspected) this.listener.onLockedOut();
      if (this.gapMs >= ALWAYS_AN_OUTAGE_MS || this.isStopped)
        throw new Error('Another program holds the database locked. Is an fcl command suspended?');
      await setTimeout(LOCKED_RETRY_MS);
    }
  }
}
