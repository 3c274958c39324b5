import { randomUUID } from 'node:crypto';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { LogPlace, LogRow } from '@fcl/server/drafts/log/log';
import { CHECK_EVERY_MS, LONGEST_NORMAL_GAP_MS } from '@fcl/server/drafts/room/downtimeWatch';
import type { OtherProcesses } from '@fcl/server/drafts/room/services';

/** Long enough for a dead process's clients to have noticed and moved. */
const SILENT_FOR_DEAD_MS = 12 * SECOND;
const ANSWER_WAIT_MS = 2 * SECOND;
/** Escaped again as a signal, a row this long still fits one notification. */
const LONGEST_ROW_SENT_WHOLE = 3500;

interface PeerListener {
  /** A process is new, or is back after having been given up for dead. */
  onFound(): void;
  /** A process has missed a few beats. It may have stored events that it did not live to pass on. */
  onQuiet(processId: string): void;
  onLost(processId: string): void;
}

/** The other server processes on this database. SQLite has none. */
export class Peers implements OtherProcesses {
  private readonly processId = randomUUID();
  private readonly processes = new Map<string, { heardAt: number; wasQuiet: boolean }>();
  private readonly questions = new Map<string, (isCarried: boolean) => void>();
  private readonly timer = setInterval(() => this.beat(), CHECK_EVERY_MS);

  constructor(
    private readonly context: Context,
    private readonly listener: PeerListener,
  ) {
    context.bus.subscribe('processAlive', ({ processId, now }) => {
      context.clock.notBefore(now);
      this.hear(processId);
    });
    context.bus.subscribe('roomPresence', ({ processId }) => this.hear(processId));
    context.bus.subscribe('roomCarried', ({ questionId }) => this.questions.get(questionId)?.(true));
  }

  isQuiet(processId: string): boolean {
    return this.silenceMs(processId) > LONGEST_NORMAL_GAP_MS;
  }

  tellPresence(draftId: string, seq: number, teamIds: string[] | null): void {
    this.context.bus.tellOthers('roomPresence', { processId: this.processId, draftId, seq, teamIds });
  }

  tellAppended(row: LogRow): void {
    const { bus } = this.context;
    if (row.entries.length <= LONGEST_ROW_SENT_WHOLE) bus.tellOthers('draftAppended', row);
    else bus.tellOthers('draftChanged', { draftId: row.draftId });
  }

  ask({ draftId, seq }: LogPlace): string {
    const questionId = randomUUID();
    this.context.bus.tellOthers('roomQuestion', { draftId, seq, questionId });
    return questionId;
  }

  async isCarriedElsewhere(place: LogPlace): Promise<boolean> {
    if (!this.context.settings.databaseUrl) return false;
    const questionId = this.ask(place);
    const giveUp = setTimeout(() => this.questions.get(questionId)?.(false), ANSWER_WAIT_MS);
    const isCarried = await new Promise<boolean>((resolve) => this.questions.set(questionId, resolve));
    clearTimeout(giveUp);
    this.questions.delete(questionId);
    return isCarried;
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private hear(processId: string): void {
    const isKnown = this.processes.has(processId);
    this.processes.set(processId, { heardAt: this.context.clock.realNow(), wasQuiet: false });
    if (!isKnown) this.listener.onFound();
  }

  private silenceMs(processId: string): number {
    return this.context.clock.realNow() - (this.processes.get(processId)?.heardAt ?? 0);
  }

  private beat(): void {
    this.context.bus.tellOthers('processAlive', { processId: this.processId, now: this.context.clock.now() });
    for (const [processId, peer] of this.processes) {
      if (!this.isQuiet(processId)) continue;
      if (!peer.wasQuiet) this.listener.onQuiet(processId);
      peer.wasQuiet = true;
      if (this.silenceMs(processId) < SILENT_FOR_DEAD_MS) continue;
      this.processes.delete(processId);
      this.listener.onLost(processId);
    }
  }
}
