import { decide } from '@fcl/core/draft/decide';
import { eventsOf, refuse } from '@fcl/core/draft/decision';
import { evolve } from '@fcl/core/draft/evolve';
import type { Move, RoomFacts } from '@fcl/core/draft/room';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import type { Connection } from '@fcl/server/connections/connection';
import { type Consequences, consequencesOf } from './consequences';
import type { History } from './history';
import { tooManyCommandsRefusal } from './limits';
import type { LogEntry } from './log';
import { actorOf, NOT_SEATED, type Seating } from './seating';

export interface Submission {
  userId: string;
  connection?: Connection;
  commandId: string;
  command: DraftCommand;
  receivedAt: number;
  answer(refusal: Refusal | null): void;
}

/** What a room has decided for one commit. Until that commit succeeds, nobody hears of it. */
export class Batch {
  readonly entries: LogEntry[] = [];
  /** One for each submission taken, in order. */
  readonly answers: (Refusal | null)[] = [];
  /** Set when the batch is a single command that changes more than the log. */
  consequences: Consequences | null = null;
  state: DraftState;

  constructor(
    private readonly history: History,
    private readonly seating: Seating,
    private readonly facts: RoomFacts,
  ) {
    this.state = history.state;
  }

  /** Takes submissions from the front for as long as they can share a commit. */
  take(submissions: readonly Submission[]): this {
    for (const submission of submissions) if (this.consequences || !this.takeOne(submission)) break;
    return this;
  }

  takeServerMove(move: Move, now: number): this {
    const events = eventsOf(decide(this.state, move, now, this.facts));
    if (events.length === 0) throw new Error(`The server's own "${move.command.type}" came to nothing.`);
    this.add(move, { events });
    return this;
  }

  private takeOne({ userId, commandId, command, receivedAt }: Submission): boolean {
    const actor = actorOf(this.seating, userId);
    if (!actor) return this.answer(NOT_SEATED);
    if (this.isRepeat(actor.teamId, commandId)) return this.answer(null);
    if (this.seating.hasLeagueEnded) return this.answer(LEAGUE_ENDED);
    // Judged as of its arrival, so that a queue in the server makes nobody late.
    const at = Math.max(receivedAt, this.state.clock?.startedAt ?? 0);
    const move = { actor, command };
    const decision =
      refuse(tooManyCommandsRefusal(this.history.countCommandsOf(actor.teamId))) ??
      decide(this.state, move, at, this.facts);
    if (decision.kind === 'refused') return this.answer(decision.refusal);
    const { events } = decision;
    return (
      (events.length === 0 || this.add(move, { teamId: actor.teamId, commandId, events })) &&
      this.answer(null)
    );
  }

  private isRepeat(teamId: string, commandId: string): boolean {
    return (
      this.history.hasObeyed(teamId, commandId) ||
      this.entries.some((entry) => entry.commandId === commandId && entry.teamId === teamId)
    );
  }

  private answer(refusal: Refusal | null): true {
    this.answers.push(refusal);
    return true;
  }

  private add(move: Move, entry: LogEntry): boolean {
    const { events } = entry;
    const after = events.reduce(evolve, this.state);
    const consequences = consequencesOf(
      { move, events, before: this.state, after },
      this.seating,
      this.facts,
    );
    if (consequences && this.answers.length > 0) return false;
    this.consequences = consequences;
    this.entries.push(entry);
    this.state = after;
    return true;
  }
}
