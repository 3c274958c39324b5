import { awaitedTeams } from '@fcl/core/autoplay/nextMove';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { SECOND } from '@fcl/core/time';
import type { Clock } from '@fcl/server/clock';
import type { Audience } from './audience';
import type { Peers } from './peers';
import { LONGEST_NORMAL_GAP_MS } from './pulse';

/** Shorter downtime stops only a clock that it ran out, or all but. */
const ALWAYS_AN_OUTAGE_MS = 5 * SECOND;

/** What is counting down: a turn's clock, or the wait to resume. Events that leave it alone keep its identity. */
const countdownOf = ({ clock, pause }: DraftState) => clock ?? (pause?.resumeAt ? pause : null);

/** Works out whether a room is owed the pause that follows an outage. */
export class OutageWatch {
  /** Downtime not yet judged. Nobody knows how long a room that was not in memory has been left. */
  private downMs = Infinity;
  private interrupted: ReturnType<typeof countdownOf> = null;
  private stepStartedAt = 0;

  constructor(private readonly clock: Clock) {}

  get hasDowntime(): boolean {
    return this.downMs > 0;
  }

  noteDowntime(downMs: number): void {
    this.downMs = Math.max(this.downMs, downMs);
  }

  startStep(): void {
    this.stepStartedAt = this.clock.realNow();
  }

  /** A step that hung, as on a lock, was downtime for this room even if the process was well. */
  endStep(): void {
    const tookMs = this.clock.realNow() - this.stepStartedAt;
    if (tookMs > LONGEST_NORMAL_GAP_MS) this.noteDowntime(tookMs);
    this.stepStartedAt += tookMs;
  }

  async judgeDowntime(state: DraftState, isCarriedElsewhere: () => Promise<boolean>): Promise<void> {
    const hasRunOut = state.clock !== null && state.clock.deadlineAt < this.clock.now() + SECOND;
    const matters = countdownOf(state) && (hasRunOut || this.downMs >= ALWAYS_AN_OUTAGE_MS);
    if (matters && !(await isCarriedElsewhere())) this.interrupt(state);
    this.downMs = 0;
    this.startStep();
  }

  interrupt(state: DraftState): void {
    this.interrupted = countdownOf(state);
  }

  /** No longer, once another process has paused the room or started a new clock. */
  isPauseOwed(state: DraftState): boolean {
    return this.interrupted !== null && this.interrupted === countdownOf(state);
  }
}

/** Whether the room awaits a manager whose process has just gone quiet, and who has had no time to reach another. */
export function awaitsStrandedManager(state: DraftState, audience: Audience, peers: Peers): boolean {
  const stillHeard = [...audience.elsewhere].filter(([processId]) => !peers.isQuiet(processId));
  const reachable = [...audience.teamIdsHere, ...stillHeard.flatMap(([, teamIds]) => teamIds)];
  return awaitedTeams(state).some(({ id }) => audience.presentTeamIds.has(id) && !reachable.includes(id));
}
