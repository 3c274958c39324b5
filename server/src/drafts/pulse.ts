import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { sql } from 'kysely';

export const BEAT_MS = 250;
/** A longer wait between beats means that the process was frozen or could not reach the database. */
export const LONGEST_NORMAL_GAP_MS = SECOND;

/** Notices downtime from the inside, by making a round trip to the database several times a second. */
export class Pulse {
  private lastBeatAt: number;
  private beating?: Promise<void>;
  private readonly timer = setInterval(() => this.beat().catch(() => undefined), BEAT_MS);

  constructor(
    private readonly context: Context,
    private readonly onDowntime: (downMs: number) => void,
  ) {
    this.lastBeatAt = context.clock.realNow();
  }

  /** True from a moment into any downtime until it has been reported. */
  get isLate(): boolean {
    return this.context.clock.realNow() - this.lastBeatAt > LONGEST_NORMAL_GAP_MS;
  }

  /** Rejects while the database cannot be reached. */
  beat(): Promise<void> {
    return (this.beating ??= this.reachDatabase().finally(() => (this.beating = undefined)));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.beating?.catch(() => undefined);
  }

  private async reachDatabase(): Promise<void> {
    await sql`select 1`.execute(this.context.db);
    const gapMs = this.context.clock.realNow() - this.lastBeatAt;
    this.lastBeatAt += gapMs;
    if (gapMs > LONGEST_NORMAL_GAP_MS) this.onDowntime(gapMs);
  }
}
