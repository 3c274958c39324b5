import type { EmptySeats } from '@fcl/core/league/startRefusal';
import { UNAVAILABLE } from '@fcl/server/connections/refusals';
import type { Context } from '@fcl/server/context';
import { draftIdOfScreen, NO_SUCH_SCREEN } from './bigScreen';
import { Cluster } from './cluster/cluster';
import { Committer } from './log/committer';
import { DowntimeWatch } from './room/downtimeWatch';
import { Room } from './room/room';
import type { RoomServices } from './room/services';
import { submit } from './room/submit';
import { actorOf, loadSeating, requireSeat, type Seating } from './seating';
import './signals';

type SeatedActor = ReturnType<typeof requireSeat>;

/** The rooms that this process carries. A room is loaded when a member asks for it, and let go when idle. */
export class Rooms {
  private readonly byDraftId = new Map<string, Room>();
  private readonly byLeagueId = new Map<string, Room>();
  private readonly visitors = new Map<Room, number>();
  private readonly cluster: Cluster;
  private readonly services: RoomServices;
  private isClosed = false;

  constructor(private readonly context: Context) {
    this.cluster = new Cluster(context, this.byDraftId);
    this.services = {
      context,
      committer: new Committer(context.db),
      downtime: new DowntimeWatch(context, {
        onDowntime: (downMs) => this.byDraftId.forEach((room) => room.post({ type: 'downtime', downMs })),
        onLockedOut: () => this.byDraftId.forEach((room) => room.isLoaded && room.sequencer.answerReads()),
      }),
      others: this.cluster.peers,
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
      if (!actorOf(room.seating, userId)) room.post({ type: 'changed' });
    }
    return this.hold(room, (held) => work(held, requireSeat(held.seating, userId)));
  }

  /** The same, for whoever has the code of its big screen. */
  async spectate<Result>(
    typedCode: string | undefined,
    work: (room: Room) => Result | Promise<Result>,
  ): Promise<Result> {
    const { db } = this.context;
    const code = typedCode?.toUpperCase() ?? '';
    const seating = await loadSeating(db, await draftIdOfScreen(db, code));
    const room = this.byDraftId.get(seating.draftId) ?? this.add(seating);
    const isWelcome = () => room.audience.spectators.screen?.code === code;
    if (!isWelcome()) room.post({ type: 'changed' });
    return this.hold(room, () => {
      if (!isWelcome()) throw NO_SUCH_SCREEN;
      return work(room);
    });
  }

  /** Starts a league's draft or a mock. */
  start(draftId: string, userId: string, emptySeats: EmptySeats = 'shrink', isCalled = false): Promise<void> {
    return this.visit(draftId, userId, (room) => {
      // Another process may just have reset it.
      room.post({ type: 'changed' });
      return room.ask({ type: 'start', userId, emptySeats, isCalled });
    });
  }

  /** Takes a new manager's team out of auto mode. Only a loaded room under way sees the seat change hands. */
  startAfresh(draftId: string, userId: string): Promise<void> {
    return this.visit(draftId, userId, (room, { teamId }) =>
      submit(room, userId, { type: 'setAuto', teamId, on: false }),
    );
  }

  releaseIdle(): void {
    for (const room of this.byDraftId.values())
      if (room.isUnused && !this.visitors.get(room)) void this.release(room);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.byDraftId.values()].map((room) => this.release(room)));
    this.cluster.peers.stop();
    await this.services.downtime.stop();
  }

  private async hold<Result>(room: Room, work: (room: Room) => Result | Promise<Result>): Promise<Result> {
    this.visitors.set(room, (this.visitors.get(room) ?? 0) + 1);
    try {
      await room.upToDate();
      return await work(room);
    } finally {
      this.visitors.set(room, (this.visitors.get(room) ?? 1) - 1);
    }
  }

  private add(seating: Seating): Room {
    if (this.isClosed) throw UNAVAILABLE;
    const room = new Room(this.services, seating);
    this.byDraftId.set(room.draftId, room);
    if (seating.leagueId) this.byLeagueId.set(seating.leagueId, room);
    this.cluster.introduce(room);
    return room;
  }

  private async release(room: Room): Promise<void> {
    this.byDraftId.delete(room.draftId);
    if (room.seating.leagueId) this.byLeagueId.delete(room.seating.leagueId);
    this.visitors.delete(room);
    // A refusal means that it has closed in some other way.
    await room.ask({ type: 'close' }).catch(() => undefined);
    this.cluster.withdraw(room);
  }

  private followSignals(): void {
    const { bus } = this.context;
    const refresh = (room?: Room) => room?.post({ type: 'changed' });
    const refreshWhere = (isAffected: (seating: Seating) => boolean) =>
      this.byDraftId.forEach((room) => isAffected(room.seating) && refresh(room));

    bus.subscribe('leagueChanged', ({ leagueId }) => refresh(this.byLeagueId.get(leagueId)));
    bus.subscribe('draftChanged', ({ draftId }) => refresh(this.byDraftId.get(draftId)));
    bus.subscribe('tournamentChanged', ({ tournamentId }) =>
      refreshWhere(
        (seating) => seating.tournamentId === tournamentId && (!seating.poolId || !!seating.leagueId),
      ),
    );
    bus.subscribe('accessRevoked', ({ userId }) =>
      refreshWhere(({ commissionerId }) => commissionerId === userId),
    );
    bus.subscribe('signalsMissed', () => refreshWhere(() => true));
    bus.subscribe('instructionsChanged', ({ draftId, teamId }) => {
      const room = this.byDraftId.get(draftId);
      room?.post({ type: 'changed', only: 'instructions' });
      room?.audience.sendToTeam(teamId, { type: 'instructionsChanged', draftId });
    });
  }
}
