import { randomUUID } from 'node:crypto';
import { SECOND } from '@fcl/core/time';
import type { Context } from '../context';
import type { LogRow } from './log';

const SILENT_FOR_DEAD_MS = 4 * SECOND;
const ANSWER_WAIT_MS = 2 * SECOND;
/** Escaped again as a signal, a row this long still fits one notification. */
const LONGEST_ROW_SENT_WHOLE = 3500;

interface PeerListener {
  /** A process is new, or is back after having been given up for dead. */
  onFound(): void;
  onLost(processId: string): void;
}

/** The other server processes on this database. SQLite has none. */
export class Peers {
  private readonly processId = randomUUID();
  private readonly lastHeardAt = new Map<string, number>();
  private readonly questions = new Map<string, (isVouchedFor: boolean) => void>();
  private readonly timer = setInterval(() => this.beat(), SECOND);

  constructor(
    private readonly context: Context,
    private readonly listener: PeerListener,
  ) {
    context.bus.subscribe('processAlive', ({ processId }) => this.hear(processId));
    context.bus.subscribe('roomPresence', ({ processId }) => this.hear(processId));
    context.bus.subscribe('roomVouchedFor', ({ questionId }) => this.questions.get(questionId)?.(true));
  }

  tellPresence(draftId: string, seq: number, teamIds: string[] | null): void {
    this.context.bus.tellOthers('roomPresence', { processId: this.processId, draftId, seq, teamIds });
  }

  tellAppended(row: LogRow): void {
    const { bus } = this.context;
    if (row.entries.length <= LONGEST_ROW_SENT_WHOLE) bus.tellOthers('draftAppended', row);
    else bus.tellOthers('draftChanged', { draftId: row.draftId });
  }

  ask(draftId: string): string {
    const questionId = randomUUID();
    this.context.bus.tellOthers('roomQuestion', { draftId, questionId });
    return questionId;
  }

  /** Whether another process has carried the room without a break. */
  async vouchFor(draftId: string): Promise<boolean> {
    if (!this.context.settings.databaseUrl) return false;
    const questionId = this.ask(draftId);
    const giveUp = setTimeout(() => this.questions.get(questionId)?.(false), ANSWER_WAIT_MS);
    const isVouchedFor = await new Promise<boolean>((resolve) => this.questions.set(questionId, resolve));
    clearTimeout(giveUp);
    this.questions.delete(questionId);
    return isVouchedFor;
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private hear(processId: string): void {
    const isKnown = this.lastHeardAt.has(processId);
    this.lastHeardAt.set(processId, this.context.clock.realNow());
    if (!isKnown) this.listener.onFound();
  }

  private beat(): void {
    this.context.bus.tellOthers('processAlive', { processId: this.processId });
    for (const [processId, heardAt] of this.lastHeardAt) {
      if (this.context.clock.realNow() - heardAt < SILENT_FOR_DEAD_MS) continue;
      this.lastHeardAt.delete(processId);
      this.listener.onLost(processId);
    }
  }
}
