import { setImmediate } from 'node:timers/promises';
import type { Db } from '@fcl/server/db/database';
import { appendToLogs, type LogRow, Overtaken } from './log';

/** Keeps a statement within both databases' limits on parameters. */
const MOST_ROOMS_IN_A_COMMIT = 2000;

/** Stores many rooms' rows in one commit. Nothing waits on a timer: a commit is as large as the last one was slow. */
export class Committer {
  private opening?: Promise<void>;
  private roomsWaiting = 0;
  private rows: LogRow[] = [];
  private commit = Promise.resolve(new Set<string>());

  constructor(private readonly db: Db) {}

  /** Lets the waiting rooms go together when the next commit opens, so that each decides as late as it can. */
  async waitForTurn(): Promise<void> {
    while (this.roomsWaiting >= MOST_ROOMS_IN_A_COMMIT) await this.opening?.then(() => setImmediate());
    this.roomsWaiting += 1;
    await (this.opening ??= this.open());
  }

  async append(row: LogRow): Promise<void> {
    if (this.rows.push(row) === 1) this.commit = this.commitGathered();
    if (!(await this.commit).has(row.draftId)) throw new Overtaken();
  }

  private async open(): Promise<void> {
    await this.commit.catch(() => undefined);
    await setImmediate();
    this.opening = undefined;
    this.roomsWaiting = 0;
  }

  private async commitGathered(): Promise<Set<string>> {
    // The next tick comes after every room that was let go has run.
    await new Promise((resolve) => process.nextTick(resolve));
    return appendToLogs(this.db, this.rows.splice(0));
  }
}
