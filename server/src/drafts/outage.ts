import type { DraftState } from '@fcl/core/protocol/draftState';
import { SECOND } from '@fcl/core/time';

/** Shorter downtime stops only a clock that it ran out, or all but. */
const ALWAYS_AN_OUTAGE_MS = 5 * SECOND;

/** What is counting down: a turn's clock, or the wait to resume. Events that leave it alone keep its identity. */
const countdownOf = ({ clock, pause }: DraftState) => clock ?? (pause?.resumeAt ? pause : null);

/** Works out whether a room is owed the pause that follows an outage. */
export class OutageWatch {
  /** Downtime not yet judged. Nobody knows how long a room that was not in memory has been left. */
  private downMs = Infinity;
  private interrupted: ReturnType<typeof countdownOf> = null;

  get hasDowntime(): boolean {
    return this.downMs > 0;
  }

  addDowntime(downMs: number): void {
    this.downMs += downMs;
  }

  async judgeDowntime(
    state: DraftState,
    now: number,
    isCarriedElsewhere: () => Promise<boolean>,
  ): Promise<void> {
    const hasRunOut = state.clock !== null && state.clock.deadlineAt < now + SECOND;
    const matters = countdownOf(state) && (hasRunOut || this.downMs >= ALWAYS_AN_OUTAGE_MS);
    if (matters && !(await isCarriedElsewhere())) this.interrupt(state);
    this.downMs = 0;
  }

  interrupt(state: DraftState): void {
    this.interrupted = countdownOf(state);
  }

  /** No longer, once another process has paused the room or started a new clock. */
  isPauseOwed(state: DraftState): boolean {
    return this.interrupted !== null && this.interrupted === countdownOf(state);
  }
}
