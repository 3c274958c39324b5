import { setTimeout } from 'node:timers/promises';
import type { TimedMove } from '@fcl/core/draft/nextMove';
import type { Context } from '../context';
import { Refused } from '../http/errors';
import { UNAVAILABLE } from '../socket/refusals';
import { Alarm } from './alarm';
import { Batch, type Submission } from './batch';
import type { Committer } from './committer';
import { storeWithConsequences } from './consequences';
import { type LogRow, Overtaken } from './log';
import { notifyOfPicks } from './notices';
import { awaitsStrandedManager, OutageWatch } from './outage';
import type { Peers } from './peers';
import { OUTAGE_PAUSE, Planner } from './planner';
import type { Pulse } from './pulse';
import type { Room } from './room';

/** After the last of these, waiting commands are refused and the room counts as interrupted. */
const RETRY_DELAYS_MS = [0, 100, 300];
const LATER_RETRY_MS = 500;

/** What all of a process's rooms share. */
export interface RoomServices {
  context: Context;
  committer: Committer;
  peers: Peers;
  pulse: Pulse;
}

/** Moves a room on, one step at a time: catch up with the database, decide, commit, and only then tell. */
export class Sequencer {
  /** Why the room takes no more commands. */
  closedBy: Refused | null = null;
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
    return (
      !this.services.pulse.isLate && !this.outage.hasDowntime && !this.outage.isPauseOwed(this.room.state)
    );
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

  private get isCaughtUp(): boolean {
    return (
      !this.isStale && this.rowsHeard.length === 0 && !this.outage.hasDowntime && !this.services.pulse.isLate
    );
  }

  private async run(): Promise<void> {
    let hasMore = true;
    this.outage.startStep();
    while (hasMore) {
      try {
        await this.services.committer.waitForTurn();
        this.outage.endStep();
        await (this.isCaughtUp ? this.commitNext() : this.catchUp());
        this.outage.endStep();
        hasMore = this.planAhead();
      } catch (error) {
        hasMore = await this.recoverFrom(error);
      }
    }
    this.failures = 0;
    this.running = undefined;
  }

  private async catchUp(): Promise<void> {
    const { room, outage } = this;
    const { peers, pulse } = this.services;
    if (pulse.isLate) await pulse.beat();
    for (const row of this.rowsHeard.splice(0)) {
      if (row.seq > room.history.seq + 1) this.isStale = true;
      else if (row.seq > room.history.seq && !this.isStale) room.announce(room.history.addRows([row]));
    }
    if (this.isStale) {
      this.isStale = false;
      await room.reload();
    }
    if (outage.hasDowntime) await outage.judgeDowntime(room.state, () => peers.vouchFor(room.draftId));
  }

  private async commitNext(): Promise<void> {
    const { room } = this;
    const { context, committer, peers } = this.services;
    const { entries, answers, consequences } = this.decideNext();
    if (entries.length > 0) {
      const row = room.history.nextRow(entries);
      await (consequences ? storeWithConsequences(context, row, consequences, room) : committer.append(row));
      this.failures = 0;
      if (room.audience.elsewhere.size > 0) peers.tellAppended(row);
    }
    const events = room.history.add(entries);
    room.audience.inOneWrite(() => {
      room.announce(events);
      for (const answer of answers) this.submissions.shift()?.answer(answer);
    });
    notifyOfPicks(context.notifier, events, room);
  }

  private decideNext(): Batch {
    const { history, seating, facts, state, audience } = this.room;
    const batch = new Batch(history, seating, facts);
    const now = this.services.context.clock.now();
    const move = this.serverMove();
    const isFirst = move && move.at <= now && move.at < (this.submissions[0]?.receivedAt ?? Infinity);
    if (!isFirst) return batch.take(this.submissions);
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
    while (this.readers.length > 0) this.readers.shift()?.resolve();
    if (this.submissions.length > 0 || this.rowsHeard.length > 0) return true;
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

    if (this.failures === RETRY_DELAYS_MS.length)
      console.error(`Draft ${this.room.draftId} is held up: ${String(error)}`);
    const delayMs = RETRY_DELAYS_MS[this.failures++];
    if (delayMs === undefined) {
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
