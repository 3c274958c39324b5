import { decide } from '@fcl/core/draft/decide';
import { eventsOf, refuse } from '@fcl/core/draft/decision';
import { evolve } from '@fcl/core/draft/evolve';
import type { Move } from '@fcl/core/draft/room';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import { tooManyCommandsRefusal } from '@fcl/server/drafts/limits';
import type { LogEntry } from '@fcl/server/drafts/log/log';
import { actorOf, NOT_SEATED } from '@fcl/server/drafts/seating';
import { type Consequences, consequencesOf } from './consequences';
import type { Posted } from './mailbox';
import type { Room } from './room';

/** What a room has decided for one commit. Until that commit succeeds, nobody hears of it. */
export class Batch {
  readonly entries: LogEntry[] = [];
  /** One for each submission taken, in order. */
  readonly answers: { submission: Posted<'command'>; refusal: Refusal | null }[] = [];
  /** Set when the batch is a single command that changes more than the log. */
  consequences: Consequences | null = null;
  state: DraftState;

  constructor(private readonly room: Room) {
    this.state = room.state;
  }

  /** Whether it changes nothing beyond the log but someone's instructions. */
  get isPrivate(): boolean {
    return this.consequences?.activity.length === 0;
  }

  /** Takes submissions from the front for as long as they can share a commit. */
  take(submissions: readonly Posted<'command'>[]): this {
    for (const submission of submissions) if (this.consequences || !this.takeOne(submission)) break;
    return this;
  }

  takeServerMove(move: Move, now: number): this {
    const events = eventsOf(decide(this.state, move, this.notBeforeClock(now), this.room.facts));
    if (events.length === 0) throw new Error(`The server's own "${move.command.type}" came to nothing.`);
    this.add(move, { events });
    return this;
  }

  /** For events that were decided elsewhere, and change nothing but the log. */
  takeEvents(events: DraftEvent[]): this {
    if (events.length > 0) this.entries.push({ events });
    this.state = events.reduce(evolve, this.state);
    return this;
  }

  private takeOne(submission: Posted<'command'>): boolean {
    const { userId, commandId, command } = submission;
    const actor = actorOf(this.room.seating, userId);
    if (!actor) return this.answer(submission, NOT_SEATED);
    if (this.isRepeat(actor.teamId, commandId)) return this.answer(submission, null);
    if (this.room.seating.hasLeagueEnded) return this.answer(submission, LEAGUE_ENDED);
    // Judged as of its arrival, so that a queue in the server makes nobody late.
    const at = this.notBeforeClock(submission.at);
    const move = { actor, command };
    const decision =
      refuse(tooManyCommandsRefusal(this.room.history.countCommandsOf(actor.teamId))) ??
      decide(this.state, move, at, this.room.facts);
    if (decision.kind === 'refused') return this.answer(submission, decision.refusal);
    const { events } = decision;
    return (
      (events.length === 0 || this.add(move, { teamId: actor.teamId, commandId, events })) &&
      this.answer(submission, null)
    );
  }

  private notBeforeClock(at: number): number {
    return Math.max(at, this.state.clock?.startedAt ?? 0);
  }

  private isRepeat(teamId: string, commandId: string): boolean {
    return (
      this.room.history.hasObeyed(teamId, commandId) ||
      this.entries.some((entry) => entry.commandId === commandId && entry.teamId === teamId)
    );
  }

  private answer(submission: Posted<'command'>, refusal: Refusal | null): true {
    this.answers.push({ submission, refusal });
    return true;
  }

  private add(move: Move, entry: LogEntry): boolean {
    const { events } = entry;
    const after = events.reduce(evolve, this.state);
    const consequences = consequencesOf(
      { move, events, before: this.state, after },
      this.room.seating,
      this.room.facts,
    );
    if (consequences && this.answers.length > 0) return false;
    this.consequences = consequences;
    this.entries.push(entry);
    this.state = after;
    return true;
  }
}
