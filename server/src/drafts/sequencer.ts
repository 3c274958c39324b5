import { setTimeout } from 'node:timers/promises';
import type { TimedMove } from '@fcl/core/autoplay/nextMove';
import { inOneWrite } from '@fcl/server/connections/connection';
import { UNAVAILABLE } from '@fcl/server/connections/refusals';
import { reportFailure } from '@fcl/server/connections/reportFailure';
import { Refused } from '@fcl/server/refused';
import { Alarm } from './alarm';
import { Batch, type Submission } from './batch';
import { storeWithConsequences } from './consequences';
import { type LogRow, Overtaken } from './log';
import { notifyOfPicks } from './notices';
import { awaitsStrandedManager, OutageWatch } from './outage';
import { OUTAGE_PAUSE, Planner } from './planner';
import type { Room, RoomServices } from './room';

/** After the last of these, waiting commands are refused and the room counts as interrupted. */
const RETRY_DELAYS_MS = [0, 100, 300];
const LATER_RETRY_MS = 500;

/** How much was waiting at one moment. */
interface Backlog {
  now: number;
  submissions: number;
  readers: number;
}

/** Moves a room on, one step at a time: catch up with the database, decide, commit, and only then tell. */
export class Sequencer {
  /** Why the room takes no more commands. */
  private closedBy: Refused | null = null;
  private readonly submissions: Submission[] = [];
  private readonly readers: { resolve(): void; reject(error: Refused): void }[] = [];
  private readonly rowsHeard: LogRow[] = [];
  private readonly planner = new Planner();
  private readonly outage: OutageWatch;
  private readonly alarm: Alarm;
  private isStale = true;
  private failures = 0;
  private running?: Promise<void>;

  constructor(
    private readonly services: RoomServices,
    private readonly room: Room,
  ) {
    this.outage = new OutageWatch(services.context.clock);
    this.alarm = new Alarm(services.context.clock, () => this.wake());
  }

  /** Whether the room has nothing to do, now or on a timer. */
  get isIdle(): boolean {
    return !this.running && !this.alarm.isSet;
  }

  /** Whether this process can say that the room's clock has run fairly up to now. */
  get isUnbroken(): boolean {
    return !this.isInDoubt && !this.outage.isPauseOwed(this.room.state);
  }

  submit(submission: Submission): void {
    if (this.closedBy) return submission.answer(this.closedBy.refusal);
    this.submissions.push(submission);
    this.wake();
  }

  noteDowntime(downMs: number): void {
    this.outage.noteDowntime(downMs);
    this.wake();
  }

  markStale(): void {
    this.isStale = true;
    this.wake();
  }

  hearRow(row: LogRow): void {
    this.rowsHeard.push(row);
    this.wake();
  }

  /** Resolves once the room is fit to be shown: caught up, and paused if it was interrupted. */
  async upToDate(): Promise<void> {
    if (this.closedBy) throw this.closedBy;
    if (!this.running && this.isUnbroken) return;
    this.wake();
    await new Promise<void>((resolve, reject) => this.readers.push({ resolve, reject }));
  }

  wake(): void {
    if (!this.closedBy) this.running ??= this.run();
  }

  /** Finishes the commands that have arrived, and takes no more. */
  async close(): Promise<void> {
    this.closedBy ??= UNAVAILABLE;
    await this.running;
    this.alarm.clear();
  }

  private get isInDoubt(): boolean {
    return this.services.pulse.isLate || this.outage.hasDowntime;
  }

  private async run(): Promise<void> {
    this.outage.startStep();
    let hasMore = true;
    while (hasMore) {
      try {
        await this.step();
        hasMore = this.planAhead();
      } catch (error) {
        hasMore = await this.recoverFrom(error);
      }
    }
    this.failures = 0;
    this.running = undefined;
  }

  private async step(): Promise<void> {
    const beforeCatchingUp = this.backlog();
    if (this.isStale || this.isInDoubt) await this.catchUp();
    await this.services.committer.waitForTurn();
    this.outage.endStep();
    this.applyRowsHeard();
    if (this.isInDoubt) return;
    // What came before the last read need not wait for the next, so no stream of changes can hold the room up.
    const backlog = this.isStale ? beforeCatchingUp : this.backlog();
    await this.commit(this.decide(backlog));
    this.outage.endStep();
    if (this.isUnbroken) for (const reader of this.readers.splice(0, backlog.readers)) reader.resolve();
  }

  private backlog(): Backlog {
    return {
      now: this.services.context.clock.now(),
      submissions: this.submissions.length,
      readers: this.readers.length,
    };
  }

  private async catchUp(): Promise<void> {
    const { room, outage } = this;
    const { peers, pulse } = this.services;
    if (pulse.isLate) await pulse.beat();
    if (this.isStale) {
      this.isStale = false;
      await room.reload();
    }
    if (outage.hasDowntime) await outage.judgeDowntime(room.state, () => peers.vouchFor(room.draftId));
  }

  private applyRowsHeard(): void {
    const { history } = this.room;
    for (const row of this.rowsHeard.splice(0)) {
      if (row.seq > history.seq + 1) this.isStale = true;
      else if (row.seq > history.seq && !this.isStale) this.room.announce(history.addRows([row]));
    }
  }

  private async commit({ entries, answers, consequences, state }: Batch): Promise<void> {
    const { room } = this;
    const { context, committer, peers } = this.services;
    if (entries.length > 0) {
      const row = room.history.nextRow(entries);
      await (consequences ? storeWithConsequences(context, row, consequences, room) : committer.append(row));
      this.failures = 0;
      if (room.audience.elsewhere.size > 0) peers.tellAppended(row);
    }
    const events = room.history.add(entries, state);
    inOneWrite(this.submissions[0]?.connection, () => {
      room.announce(events);
      for (const answer of answers) this.submissions.shift()?.answer(answer);
    });
    notifyOfPicks(context.notifier, events, room);
  }

  private decide({ now, submissions }: Backlog): Batch {
    const { history, seating, facts, state, audience } = this.room;
    const batch = new Batch(history, seating, facts);
    const move = this.serverMove();
    const isFirst = move && move.at <= now && move.at < (this.submissions[0]?.receivedAt ?? Infinity);
    if (!isFirst) return batch.take(this.submissions.slice(0, submissions));
    const isUnfair =
      move.command.type === 'expire' && awaitsStrandedManager(state, audience, this.services.peers);
    return batch.takeServerMove(isUnfair ? OUTAGE_PAUSE : move, now);
  }

  private serverMove(): TimedMove | null {
    if (this.outage.isPauseOwed(this.room.state)) return OUTAGE_PAUSE;
    return this.closedBy ? null : this.planner.next(this.room);
  }

  /** Gives whether there is more to do at once; otherwise sets the alarm for the server's next move. */
  private planAhead(): boolean {
    if (this.isStale || !this.isUnbroken) return !this.closedBy || this.refuseAll(this.closedBy);
    if (this.submissions.length + this.readers.length + this.rowsHeard.length > 0) return true;
    const move = this.serverMove();
    if (move && move.at <= this.services.context.clock.now()) return true;
    if (move) this.alarm.set(move.at);
    else this.alarm.clear();
    return false;
  }

  /** Gives whether to try again. A failed commit may yet have been stored, so every retry reads the log first. */
  private async recoverFrom(error: unknown): Promise<boolean> {
    this.isStale = true;
    if (error instanceof Overtaken) return true;
    if (error instanceof Refused && error.statusCode === 404) return this.closeAsDeleted(error);
    if (error instanceof Refused && this.submissions.length > 0) {
      this.submissions.shift()?.answer(error.refusal);
      return true;
    }
    if (this.closedBy) return this.refuseAll(this.closedBy);

    const delayMs = RETRY_DELAYS_MS[this.failures++];
    if (delayMs === undefined) {
      reportFailure('A draft is held up', error);
      this.outage.interrupt(this.room.state);
      this.refuseAll(UNAVAILABLE);
    }
    await setTimeout(delayMs ?? LATER_RETRY_MS);
    return true;
  }

  private closeAsDeleted(notFound: Refused): false {
    this.closedBy = notFound;
    this.alarm.clear();
    for (const connection of this.room.audience.teamIds.keys())
      this.room.dismiss(connection, notFound.refusal);
    return this.refuseAll(notFound);
  }

  private refuseAll(reason: Refused): false {
    for (const submission of this.submissions.splice(0)) submission.answer(reason.refusal);
    for (const reader of this.readers.splice(0)) reader.reject(reason);
    return false;
  }
}
