import type { Context } from '@fcl/server/context';
import type { Room } from '@fcl/server/drafts/room/room';
import { Peers } from './peers';
import './signals';

/** Keeps this process's rooms in step with other processes' copies of them. */
export class Cluster {
  readonly peers: Peers;

  constructor(
    context: Context,
    private readonly rooms: ReadonlyMap<string, Room>,
  ) {
    const { bus } = context;
    this.peers = new Peers(context, {
      onFound: () => this.introduceAll(),
      onQuiet: (processId) =>
        rooms.forEach((room) => room.audience.elsewhere.has(processId) && room.post({ type: 'changed' })),
      onLost: (processId) => rooms.forEach((room) => room.hearPresence(processId, null)),
    });
    bus.subscribe('signalsMissed', () => this.introduceAll());
    bus.subscribe('draftAppended', (row) => rooms.get(row.draftId)?.post({ type: 'storedElsewhere', row }));
    bus.subscribe('roomPresence', ({ processId, draftId, seq, teamIds }) => {
      const room = rooms.get(draftId);
      room?.hearPresence(processId, teamIds);
      if (room && seq > room.history.seq) room.post({ type: 'changed' });
    });
    bus.subscribe('roomQuestion', ({ draftId, seq, questionId }) => {
      const room = rooms.get(draftId);
      if (!room) return;
      room.tellPresence();
      // It cannot speak for a clock that it has not heard of.
      if (seq > room.history.seq) room.post({ type: 'changed' });
      const answer = () => room.sequencer.hasRunWithoutBreak && bus.tellOthers('roomCarried', { questionId });
      room.post({ type: 'read', resolve: answer, reject: () => undefined });
    });
  }

  /** Swaps presence with any other process that carries the room. From then on they pass each other its events. */
  introduce(room: Room): void {
    room.tellPresence();
    this.peers.ask(room.history);
  }

  withdraw({ draftId, history, audience }: Room): void {
    if (audience.elsewhere.size > 0) this.peers.tellPresence(draftId, history.seq, null);
    audience.elsewhere.clear();
  }

  private introduceAll(): void {
    this.rooms.forEach((room) => this.introduce(room));
  }
}
