import { setTimeout } from 'node:timers/promises';
import type { TimedMove } from '@fcl/core/autoplay/nextMove';
import { UNAVAILABLE } from '@fcl/server/connections/refusals';
import { Overtaken } from '@fcl/server/drafts/log/log';
import { logLastingFailure } from '@fcl/server/log';
import { Refused } from '@fcl/server/refused';
import { Alarm } from './alarm';
import { Batch } from './batch';
import { commit, type Preparation } from './commit';
import { Interruptions } from './interruptions';
import { isUrgent, Mailbox, mayWrite, type Message, type Posted, turnDown } from './mailbox';
import { awaitsStrandedManager, countdownOf, OUTAGE_PAUSE } from './outage';
import { Planner } from './planner';
import type { Room } from './room';
import type { RoomServices } from './services';
import { prepareStart } from './start';

/** After the last of these, whatever is waiting is refused and the room counts as interrupted. */
const RETRY_DELAYS_MS = [0, 100, 300];
const LATER_RETRY_MS = 500;

/** Drawn in docs/architecture.md. */
type State =
  | { name: 'idle' }
  | { name: 'working' }
  /** The database may know more than the room, which must read it before it decides anything. */
  | { name: 'behind'; only?: 'instructions' }
  | { name: 'closed'; reason: Refused };

type Task = Posted | { type: 'serverMove'; move: TimedMove };

/** Works through a room's mailbox, one message at a time, and makes the server's own moves as they fall due. */
export class Sequencer {
  private state: State = { name: 'behind' };
  private readonly mailbox = new Mailbox();
  private readonly planner = new Planner();
  private readonly alarm: Alarm;
  private readonly interruptions: Interruptions;
  private failures = 0;

  constructor(
    private readonly services: RoomServices,
    private readonly room: Room,
  ) {
    this.interruptions = new Interruptions(room, this.mailbox);
    this.alarm = new Alarm(services.context.clock, () => this.post({ type: 'wake' }));
    this.startSoon();
  }

  get isIdle(): boolean {
    return this.state.name === 'idle';
  }

  get hasMovePlanned(): boolean {
    return this.alarm.isSet;
  }

  /** Whether this process can say that the room's clock has run fairly up to now. */
  get hasRunWithoutBreak(): boolean {
    return !this.interruptions.arePossible;
  }

  post(message: Message, at = this.now()): void {
    if (this.state.name === 'closed') return void turnDown(message, this.state.reason);
    this.mailbox.add(Object.assign(message, { at }));
    if (this.state.name !== 'idle') return;
    this.state = { name: 'working' };
    this.startSoon();
  }

  /** While nothing can be written nothing can change, so reads need not wait behind the writes. */
  answerReads(): void {
    for (const read of this.mailbox.all('read')) this.mailbox.finish(read);
  }

  /** Whoever woke the room finishes first, and may post more. */
  private startSoon(): void {
    queueMicrotask(() => void this.run());
  }

  private async run(): Promise<void> {
    this.interruptions.startStep();
    do {
      try {
        await this.step();
        if (this.state.name === 'working' && !this.nextTask()) return this.rest();
      } catch (error) {
        await this.recoverFrom(error);
      }
    } while (this.state.name !== 'closed');
  }

  private async step(): Promise<void> {
    const { committer, downtime } = this.services;
    if (this.state.name === 'behind') await this.catchUp(this.state.only);
    if (downtime.isSuspected) await downtime.check();
    if (this.mailbox.has(mayWrite) || this.dueMove()) await committer.waitForTurn();
    this.interruptions.endStep();
    // Messages that need no waiting share the turn with the one after them.
    let waiting;
    while (!waiting && this.state.name === 'working') {
      const task = this.nextTask();
      // Asked after the task is chosen, since a freeze may be what made it due.
      if (!task || downtime.isSuspected) break;
      waiting = this.handle(task);
    }
    await waiting;
    this.interruptions.endStep();
  }

  /** The server's move takes its place among the messages by when it fell due. A command wins a tie. */
  private nextTask(): Task | undefined {
    const { first } = this.mailbox;
    if (first && isUrgent(first)) return first;
    const move = this.dueMove();
    if (!move || !first) return move ? { type: 'serverMove', move } : first;
    const isMoveFirst = first.type === 'command' ? move.at < first.at : move.at <= first.at;
    return isMoveFirst ? { type: 'serverMove', move } : first;
  }

  private handle(task: Task): Promise<void> | void {
    const { room, mailbox } = this;
    switch (task.type) {
      case 'command':
        return this.commit(new Batch(room).take(mailbox.leadingCommands), task);
      case 'serverMove': {
        const isUnfair =
          task.move.command.type === 'expire' &&
          awaitsStrandedManager(room.state, room.audience, this.services.others);
        return this.commit(new Batch(room).takeServerMove(isUnfair ? OUTAGE_PAUSE : task.move, this.now()));
      }
      case 'start':
        return this.commit(prepareStart(room, task), task);
      case 'skip':
        return task.play().then((events) => this.commit(new Batch(room).takeEvents(events), task));
      case 'interrupted':
        // A countdown that has since taken its place is judged for itself.
        if (task.countdown !== countdownOf(room.state)) return mailbox.finish(task);
        return this.commit(new Batch(room).takeServerMove(OUTAGE_PAUSE, this.now()), task);
      case 'downtime':
        return this.interruptions.judgeDowntime();
      case 'storedElsewhere':
        if (!room.followRow(task.row)) this.state = { name: 'behind' };
        return mailbox.finish(task);
      case 'changed':
        this.state = { name: 'behind', only: task.only };
        return;
      case 'close':
        mailbox.finish(task);
        return this.close(UNAVAILABLE);
      case 'read':
      case 'wake':
        return mailbox.finish(task);
    }
  }

  private async commit(decided: Batch | Preparation, cause?: Posted): Promise<void> {
    // A transaction changes what the room has read, too.
    if (typeof decided === 'function') this.state = { name: 'behind' };
    else if (decided.consequences)
      this.state = { name: 'behind', only: decided.isPrivate ? 'instructions' : undefined };
    try {
      const { answers } = await commit(this.room, decided);
      for (const { submission } of answers) this.mailbox.finish(submission);
      if (cause && cause.type !== 'command') this.mailbox.finish(cause);
      this.failures = 0;
    } catch (error) {
      if (!(error instanceof Refused && cause && cause.type !== 'interrupted')) throw error;
      this.mailbox.refuse(error, cause);
    }
  }

  private async catchUp(only?: 'instructions'): Promise<void> {
    const isSlight = only && this.mailbox.all('changed').every((change) => change.only);
    this.mailbox.removeAll('changed');
    await (isSlight ? this.room.reloadInstructions() : this.room.reload());
    this.state = { name: 'working' };
  }

  private dueMove(): TimedMove | null {
    const move = this.planner.next(this.room);
    return move && move.at <= this.now() ? move : null;
  }

  private rest(): void {
    const move = this.planner.next(this.room);
    if (move) this.alarm.set(move.at);
    else this.alarm.clear();
    this.state = { name: 'idle' };
    this.failures = 0;
  }

  /** A failed commit may yet have been stored, so every retry reads the log first. */
  private async recoverFrom(error: unknown): Promise<void> {
    this.state = { name: 'behind' };
    if (error instanceof Overtaken) return;
    if (error instanceof Refused && error.statusCode === 404) {
      this.room.dismissAll(error.refusal);
      return this.close(error);
    }
    if (this.mailbox.has(({ type }) => type === 'close')) return this.close(UNAVAILABLE);

    const delayMs = RETRY_DELAYS_MS[this.failures++];
    if (delayMs === undefined) {
      logLastingFailure('A draft is held up', error);
      this.interruptions.interrupt();
      this.mailbox.refuse(UNAVAILABLE);
    }
    await setTimeout(delayMs ?? LATER_RETRY_MS);
  }

  private close(reason: Refused): void {
    this.state = { name: 'closed', reason };
    this.alarm.clear();
    this.mailbox.refuse(reason);
  }

  private now(): number {
    return this.services.context.clock.now();
  }
}
