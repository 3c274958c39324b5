import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { indexPool } from '@fcl/core/draft/room';
import { LAG_MS } from '@fcl/core/protocol/constants';
import { getDraftPool, startDraft } from '@fcl/core/protocol/draftRoom';
import { setUpLeague } from './leagues';
import { joinRoom, type LooseCommand } from './sockets';
import type { TestServer } from './testServer';
import { addTournament } from './tournaments';

type Options = Parameters<typeof setUpLeague>[1] & {
  /** The process that each manager connects to, in turn. */
  processes?: TestServer[];
};

type TestDraft = Awaited<ReturnType<typeof setUpLobby>>;

/** A league whose managers have all joined its draft room. Slots count from 1. */
export async function setUpLobby(server: TestServer, { processes = [server], ...options }: Options = {}) {
  const league = await setUpLeague(server, options);
  const { draftId, managers, commissioner } = league;
  const params = { draftId };
  const sockets = await Promise.all(
    managers.map((manager, index) => joinRoom(processes[index % processes.length]!, manager, draftId)),
  );
  const pool = indexPool(await commissioner.call(getDraftPool, { params }));
  const connected = () => sockets.filter(({ socket }) => socket.readyState === socket.OPEN);
  const latest = () => connected().reduce((best, socket) => (socket.seq > best.seq ? socket : best));
  const allReach = (seq: number) =>
    Promise.all(connected().map((socket) => socket.until(() => socket.seq >= seq)));

  const draft = {
    league,
    draftId,
    params,
    pool,
    sockets,
    socket: (slot: number) => sockets[slot - 1]!,
    manager: (slot: number) => managers[slot - 1]!,
    teamId: (slot: number) => managers[slot - 1]!.teamId,
    state: () => latest().state,
    slotOnTurn: () => managers.findIndex(({ teamId }) => teamId === latest().state.turnTeamId) + 1,
    bestAvailable: () => availablePlayers(latest().state, pool)[0]!,
    async start(emptySeats: 'shrink' | 'bots' = 'shrink') {
      const { seq } = latest();
      await commissioner.call(startDraft, { params, body: { emptySeats } });
      await allReach(seq + 1);
    },
    /** Sends a command and waits until everyone has seen its events. */
    async act(slot: number, command: LooseCommand) {
      await draft.socket(slot).command(command);
      await allReach(draft.socket(slot).seq);
    },
    async pickBest(count = 1) {
      for (let made = 0; made < count; made++)
        await draft.act(draft.slotOnTurn(), { type: 'pick', playerId: draft.bestAvailable().id });
    },
    /** Moves the clock on and waits for what the server then does. */
    async waitOut(ms: number) {
      const { seq } = latest();
      server.clock.advance(ms);
      await allReach(seq + 1);
    },
    expire: (): Promise<void> => draft.waitOut(draft.state().clock!.deadlineAt + LAG_MS - server.clock.now()),
    async reconnect(slot: number, process: { url: string } = server) {
      await draft.socket(slot).close();
      sockets[slot - 1] = await joinRoom(process, draft.manager(slot), draftId);
    },
  };
  return draft;
}

export async function setUpDraft(server: TestServer, options?: Options): Promise<TestDraft> {
  const draft = await setUpLobby(server, options);
  await draft.start();
  return draft;
}

/** An auction in which slot 1 has opened the bidding on the best player at 50. Slot 3 is loyal to his franchise. */
export async function setUpLot(server: TestServer, { rules, ...options }: Options = {}) {
  const { id: tournamentId, players } = await addTournament(server);
  const player = players[0]!;
  const draft = await setUpDraft(server, {
    tournamentId,
    loyalties: [null, null, player.realTeamId],
    rules: { draftType: 'auction', rtmCards: 1, ...rules },
    ...options,
  });
  await draft.act(1, { type: 'nominate', playerId: player.id, amount: 50 });
  return { ...draft, player };
}
