import type { RoomFacts } from '@fcl/core/draft/room';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { UNAVAILABLE } from '@fcl/server/connections/refusals';
import type { Context } from '@fcl/server/context';
import { enforce } from '@fcl/server/refused';
import { Committer } from './committer';
import { mockTooLongRefusal } from './limits';
import { appendToLogs } from './log';
import { Peers } from './peers';
import { Pulse } from './pulse';
import { Room, type RoomServices } from './room';
import { actorOf, loadSeating, requireSeat, type Seating } from './seating';
import './signals';

type SeatedActor = ReturnType<typeof requireSeat>;

/** The rooms that this process carries. A room is loaded when a member asks for it, and let go when idle. */
export class Rooms {
  private readonly byDraftId = new Map<string, Room>();
  private readonly byLeagueId = new Map<string, Room>();
  private readonly visitors = new Map<Room, number>();
  private readonly services: RoomServices;
  private isClosed = false;

  constructor(private readonly context: Context) {
    this.services = {
      context,
      committer: new Committer(context.db),
      pulse: new Pulse(context, (downMs) => this.each((room) => room.sequencer.noteDowntime(downMs))),
      peers: new Peers(context, {
        onFound: () => this.each((room) => this.introduce(room)),
        onQuiet: (processId) => this.refreshWhere((room) => room.audience.elsewhere.has(processId)),
        onLost: (processId) => this.each((room) => room.hearPresence(processId, null)),
      }),
    };
    this.followSignals();
  }

  get count(): number {
    return this.byDraftId.size;
  }

  /** Runs `work` on an up-to-date room, for one of its members. */
  async visit<Result>(
    draftId: string,
    userId: string,
    work: (room: Room, actor: SeatedActor) => Result | Promise<Result>,
  ): Promise<Result> {
    let room = this.byDraftId.get(draftId);
    if (!room || !actorOf(room.seating, userId)) {
      const seating = await loadSeating(this.context.db, draftId);
      requireSeat(seating, userId);
      room = this.byDraftId.get(draftId) ?? this.add(seating);
      if (!actorOf(room.seating, userId)) room.sequencer.markStale();
    }
    this.visitors.set(room, (this.visitors.get(room) ?? 0) + 1);
    try {
      await room.sequencer.upToDate();
      return await work(room, requireSeat(room.seating, userId));
    } finally {
      this.visitors.set(room, (this.visitors.get(room) ?? 1) - 1);
    }
  }

  /** Commits events that were decided in bulk, and gives the new state. For mocks only: nothing but the log changes. */
  play(
    draftId: string,
    userId: string,
    decideAll: (situation: { state: DraftState; room: RoomFacts; now: number }) => DraftEvent[],
  ): Promise<DraftState> {
    const { db, bus, clock } = this.context;
    return this.visit(draftId, userId, async (room) => {
      enforce(mockTooLongRefusal(room.history.seq));
      for (let isStored = false; !isStored; await room.sequencer.upToDate()) {
        const events = decideAll({ state: room.state, room: room.facts, now: clock.now() });
        if (events.length === 0) break;
        isStored = (await appendToLogs(db, [room.history.nextRow([{ events }])])).has(draftId);
        bus.publish('draftChanged', { draftId });
      }
      return room.state;
    });
  }

  releaseIdle(): void {
    this.each((room) => {
      if (room.audience.teamIds.size === 0 && !this.visitors.get(room) && room.sequencer.isIdle)
        void this.release(room);
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.byDraftId.values()].map((room) => this.release(room)));
    this.services.peers.stop();
    await this.services.pulse.stop();
  }

  private each(action: (room: Room) => void): void {
    this.byDraftId.forEach((room) => action(room));
  }

  private refreshWhere(isAffected: (room: Room) => boolean): void {
    this.each((room) => isAffected(room) && room.sequencer.markStale());
  }

  private add(seating: Seating): Room {
    if (this.isClosed) throw UNAVAILABLE;
    const room = new Room(this.services, seating);
    this.byDraftId.set(room.draftId, room);
    if (seating.leagueId) this.byLeagueId.set(seating.leagueId, room);
    this.introduce(room);
    return room;
  }

  private async release(room: Room): Promise<void> {
    this.byDraftId.delete(room.draftId);
    if (room.seating.leagueId) this.byLeagueId.delete(room.seating.leagueId);
    this.visitors.delete(room);
    await room.sequencer.close();
    if (room.audience.elsewhere.size > 0)
      this.services.peers.tellPresence(room.draftId, room.history.seq, null);
    room.audience.elsewhere.clear();
  }

  /** Swaps presence with any other process that carries the room. From then on they pass each other its events. */
  private introduce(room: Room): void {
    room.tellPresence();
    this.services.peers.ask(room.draftId);
  }

  private followSignals(): void {
    const { bus } = this.context;
    const find = (draftId: string) => this.byDraftId.get(draftId);

    bus.subscribe('leagueChanged', ({ leagueId }) => this.byLeagueId.get(leagueId)?.sequencer.markStale());
    bus.subscribe('draftChanged', ({ draftId }) => find(draftId)?.sequencer.markStale());
    bus.subscribe('draftAppended', (row) => find(row.draftId)?.sequencer.hearRow(row));
    bus.subscribe('tournamentChanged', ({ tournamentId }) =>
      this.refreshWhere(({ seating }) => seating.tournamentId === tournamentId && !seating.poolId),
    );
    bus.subscribe('accessRevoked', ({ userId }) =>
      this.refreshWhere(({ seating }) => seating.commissionerId === userId),
    );
    bus.subscribe('signalsMissed', () => {
      this.each((room) => this.introduce(room));
      this.refreshWhere(() => true);
    });
    bus.subscribe('instructionsChanged', ({ draftId, teamId }) => {
      find(draftId)?.sequencer.markStale();
      find(draftId)?.audience.sendToTeam(teamId, { type: 'instructionsChanged', draftId });
    });
    bus.subscribe('roomPresence', ({ processId, draftId, seq, teamIds }) => {
      const room = find(draftId);
      room?.hearPresence(processId, teamIds);
      if (room && seq > room.history.seq) room.sequencer.markStale();
    });
    bus.subscribe('roomQuestion', ({ draftId, questionId }) => {
      find(draftId)?.tellPresence();
      if (find(draftId)?.sequencer.isUnbroken) bus.tellOthers('roomVouchedFor', { questionId });
    });
  }
}
