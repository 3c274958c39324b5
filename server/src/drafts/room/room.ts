import { isDeepStrictEqual } from 'node:util';
import { withSetup } from '@fcl/core/draft/lobby';
import { withMockPace } from '@fcl/core/draft/pace';
import { indexPool, type RoomFacts } from '@fcl/core/draft/room';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { EventMessage, MessageOf } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import type { Connection } from '@fcl/server/connections/connection';
import { loadBigScreen } from '@fcl/server/drafts/bigScreen';
import { loadLatePlayers } from '@fcl/server/drafts/latePlayers';
import { History } from '@fcl/server/drafts/log/history';
import { type LogRow, readLog } from '@fcl/server/drafts/log/log';
import { loadDraftPool } from '@fcl/server/drafts/pools';
import { actorOf, loadSeating, NOT_SEATED, type Seating, setupOf } from '@fcl/server/drafts/seating';
import { loadInstructions } from '@fcl/server/leagues/instructions';
import { Audience } from './audience';
import { LONGEST_NORMAL_GAP_MS } from './downtimeWatch';
import type { Message, Request } from './mailbox';
import { unseenMs } from './outage';
import { Sequencer } from './sequencer';
import type { RoomServices } from './services';

/** Past this many events at once, a snapshot is smaller and quicker to draw. */
const MOST_EVENTS_SENT = 100;
const EMPTY_POOL = indexPool([]);

/** One draft in this process's memory: a copy of what is stored, and the sockets that follow it. */
export class Room {
  readonly draftId: string;
  readonly history: History;
  readonly audience: Audience;
  readonly sequencer: Sequencer;
  facts: RoomFacts;

  constructor(
    readonly services: RoomServices,
    public seating: Seating,
  ) {
    this.draftId = seating.draftId;
    this.history = new History(this.draftId);
    this.audience = new Audience(this.draftId);
    this.facts = { pool: EMPTY_POOL, instructions: new Map(), presentTeamIds: new Set(), seed: 0 };
    this.sequencer = new Sequencer(services, this);
    // Nobody knows how long a room that was not in memory has been left.
    this.post({ type: 'downtime', downMs: Infinity });
  }

  get state(): DraftState {
    return this.history.state;
  }

  get isLoaded(): boolean {
    return this.facts.pool !== EMPTY_POOL;
  }

  get isUnused(): boolean {
    return this.audience.isEmpty && this.sequencer.isIdle && !this.sequencer.hasMovePlanned;
  }

  post(message: Message, at?: number): void {
    this.sequencer.post(message, at);
  }

  ask(request: Request): Promise<void> {
    return new Promise((resolve, reject) => this.post({ ...request, resolve, reject }));
  }

  /** Resolves once the room is fit to be shown: caught up, and paused if it was interrupted. */
  async upToDate(): Promise<void> {
    if (!this.sequencer.isIdle || !this.sequencer.hasRunWithoutBreak) await this.ask({ type: 'read' });
  }

  admit(connection: Connection, teamId: string): void {
    this.audience.teamIds.set(connection, teamId);
    this.followPresence(connection);
    this.sharePresence();
    connection.send(this.snapshot());
  }

  dismiss(connection: Connection, refusal?: Refusal): void {
    if (!this.audience.teamIds.delete(connection)) return;
    if (refusal) connection.send({ type: 'refused', draftId: this.draftId, ...refusal });
    this.followPresence();
    this.sharePresence();
  }

  dismissAll(refusal: Refusal): void {
    for (const connection of this.audience.teamIds.keys()) this.dismiss(connection, refusal);
    this.audience.spectators.follow(undefined);
  }

  hearPresence(processId: string, teamIds: string[] | null): void {
    if (teamIds) this.audience.elsewhere.set(processId, teamIds);
    else this.audience.elsewhere.delete(processId);
    this.followPresence();
  }

  tellPresence(): void {
    this.services.others.tellPresence(this.draftId, this.history.seq, this.audience.teamIdsHere);
  }

  /** Reads whatever is new in the database. For the sequencer only, which does one thing at a time. */
  async reload(): Promise<void> {
    const { db } = this.services.context;
    // The log comes first, so that the seats and the pool are no older than any start in it.
    const rows = await readLog(db, this.draftId, this.history.seq);
    const seating = await loadSeating(db, this.draftId);
    const pool = await loadDraftPool(db, seating);
    const latePlayers = await loadLatePlayers(db, seating, pool);
    const instructions = await loadInstructions(db, this.draftId);
    const screen = seating.leagueId ? await loadBigScreen(db, seating.leagueId) : undefined;

    const hasChanged = pool !== this.facts.pool || !isDeepStrictEqual(seating, this.seating);
    this.seating = seating;
    this.facts = { ...this.facts, pool, latePlayers, instructions, seed: seating.seed };
    for (const [connection, teamId] of this.audience.teamIds) {
      if (actorOf(seating, connection.userId)?.teamId !== teamId) this.dismiss(connection, NOT_SEATED);
    }
    this.audience.spectators.follow(screen);
    this.announce(this.history.addRows(rows));
    // A row may be our own, from a commit that seemed to fail and so was never passed on.
    if (rows.length > 0) this.sharePresence();
    if (hasChanged) this.audience.send({ type: 'roomChanged', draftId: this.draftId });
  }

  async reloadInstructions(): Promise<void> {
    const instructions = await loadInstructions(this.services.context.db, this.draftId);
    this.facts = { ...this.facts, instructions };
  }

  /** Applies a row that another process stored. Gives false if rows before it are missing. */
  followRow(row: LogRow): boolean {
    if (row.seq > this.history.seq + 1) return false;
    if (row.seq > this.history.seq) this.announce(this.history.addRows([row]));
    return true;
  }

  announce(events: EventMessage[]): void {
    const areFew = events.length <= MOST_EVENTS_SENT;
    if (areFew) for (const event of events) this.audience.send(event);
    if (this.followSetup() || !areFew) this.audience.send(this.snapshot());
    const downMs = unseenMs(this.state, events, this.services.context.clock.now());
    if (downMs > LONGEST_NORMAL_GAP_MS) this.post({ type: 'downtime', downMs, of: 'countdown' });
  }

  /** A lobby shows the seats and rules as they stand. Gives whether that changed its state. */
  private followSetup(): boolean {
    if (this.state.status !== 'pending') return false;
    const before = this.state;
    this.history.state = withSetup(before, withMockPace(setupOf(this.seating), before));
    return !isDeepStrictEqual(this.state, before);
  }

  private followPresence(newcomer?: Connection): void {
    this.audience.updatePresence(newcomer);
    const { presentTeamIds } = this.audience;
    if (presentTeamIds === this.facts.presentTeamIds) return;
    this.facts = { ...this.facts, presentTeamIds };
    this.post({ type: 'wake' });
  }

  private sharePresence(): void {
    if (this.audience.elsewhere.size > 0) this.tellPresence();
  }

  snapshot(): MessageOf<'state'> {
    const { draftId, seq, state } = this.history;
    const presentTeamIds = [...this.facts.presentTeamIds];
    return {
      type: 'state',
      draftId,
      seq,
      serverTime: this.services.context.clock.now(),
      state,
      presentTeamIds,
    };
  }
}
