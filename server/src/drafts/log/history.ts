import { evolve } from '@fcl/core/draft/evolve';
import { NEW_DRAFT } from '@fcl/core/draft/lobby';
import { isRuling } from '@fcl/core/draft/rulings';
import type { Ruling } from '@fcl/core/protocol/draftRoom';
import type { EventMessage } from '@fcl/core/protocol/socket';
import { decodeEntries, type LogEntry, type LogRow } from './log';

/** A draft's stored log, folded: its state, its rulings, and which commands it has already obeyed. */
export class History {
  seq = 0;
  state = NEW_DRAFT;
  readonly rulings: Ruling[] = [];
  /** By team, so that nobody can use up another's ids. */
  private readonly commandIds = new Map<string, Set<string>>();

  constructor(readonly draftId: string) {}

  hasObeyed(teamId: string, commandId: string): boolean {
    return this.commandIds.get(teamId)?.has(commandId) ?? false;
  }

  countCommandsOf(teamId: string): number {
    return this.commandIds.get(teamId)?.size ?? 0;
  }

  nextRow(entries: LogEntry[]): LogRow {
    return { draftId: this.draftId, seq: this.seq + 1, entries: JSON.stringify(entries) };
  }

  addRows(rows: LogRow[]): EventMessage[] {
    return rows.flatMap(({ entries }) => this.add(decodeEntries(entries)));
  }

  /** Whoever decided the entries has already worked out the state that they lead to. */
  add(
    entries: LogEntry[],
    after = entries.flatMap(({ events }) => events).reduce(evolve, this.state),
  ): EventMessage[] {
    this.state = after;
    const messages: EventMessage[] = [];
    for (const { teamId, commandId, events } of entries) {
      if (teamId && commandId)
        this.commandIds.set(teamId, (this.commandIds.get(teamId) ?? new Set<string>()).add(commandId));
      for (const event of events) {
        messages.push({ draftId: this.draftId, seq: ++this.seq, ...event });
        if (isRuling(event)) this.rulings.push({ event, afterPicks: after.picks.length });
      }
    }
    return messages;
  }
}
