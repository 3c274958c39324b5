import * as client from '@/api/client';
import { DraftRoomScreen } from '@/screens/DraftRoomScreen';
import { setReachable } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { decide } from '@fcl/core/draft/decide';
import { eventsOf } from '@fcl/core/draft/decision';
import { evolve } from '@fcl/core/draft/evolve';
import { NEW_DRAFT } from '@fcl/core/draft/lobby';
import { indexPool } from '@fcl/core/draft/room';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { getDraftPool, getDraftRoom, getRulings, putInstructions } from '@fcl/core/protocol/draftRoom';
import { act } from '@testing-library/react-native';
import { FakeSocket } from './fakeSocket';
import { renderScreen } from './renderScreen';

const TEAMS = ['Lions', 'Mine', 'Owls', 'Rams'];
const PLAYERS = Array.from({ length: 20 }, (_, index) => ({
  id: `player${index + 1}`,
  name: `Player ${index + 1}`,
  realTeamId: 'csk',
  role: 'bat',
  photoUrl: null,
  rank: index + 1,
  value: 20 - index,
  past: null,
}));
const ROOM = {
  id: 'draft',
  name: 'Sunday League',
  leagueId: 'league',
  teamCount: 4,
  teams: TEAMS.map((name) => ({ id: name, name, managerName: name, isBot: false })),
  realTeams: [{ id: 'csk', name: 'Chennai', shortCode: 'CSK' }],
  myTeamId: 'Mine',
  commissionerTeamId: 'Lions',
  canControl: false,
  reopenRefusal: null,
};

export const elapse = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The room as team "Mine" sees it, with the real rules behind a stand-in socket. Needs fake timers. */
export async function renderRoom(rules = {}) {
  const facts = {
    pool: indexPool(PLAYERS),
    instructions: new Map(),
    presentTeamIds: new Set(TEAMS),
    seed: 0,
  };
  const server = {
    state: NEW_DRAFT,
    seq: 0,
    instructions: NO_INSTRUCTIONS,
    save: jest.fn(async ({ seen: _, ...instructions }) => (server.instructions = instructions)),
    /** Makes a move without telling the app, and gives its events. */
    apply(teamId, command) {
      const move = {
        actor: { role: 'commissioner', teamId },
        command: { turn: server.state.turn, ...command },
      };
      const events = eventsOf(decide(server.state, move, Date.now(), facts));
      server.state = events.reduce(evolve, server.state);
      return events.map((event) => ({ ...event, draftId: ROOM.id, seq: ++server.seq }));
    },
    async play(teamId, command) {
      for (const event of server.apply(teamId, command)) FakeSocket.latest.deliver(event);
      FakeSocket.latest.pong();
      await elapse(1000);
    },
    async sendState() {
      const { state, seq } = server;
      FakeSocket.latest.deliver({
        type: 'state',
        draftId: ROOM.id,
        state,
        seq,
        serverTime: Date.now(),
        presentTeamIds: TEAMS,
      });
      // The panels are drawn a turn after the rest.
      await elapse(0);
      await elapse(1000);
    },
  };
  jest.spyOn(client, 'call').mockImplementation(async (endpoint, { body }) => {
    if (endpoint === putInstructions) return server.save(body);
    if (endpoint === getRulings) return [];
    return endpoint === getDraftRoom ? ROOM : endpoint === getDraftPool ? PLAYERS : server.instructions;
  });
  const seats = TEAMS.map((id) => ({ id, isBot: false, loyalRealTeamId: id === 'Mine' ? 'csk' : null }));
  const setup = {
    seats,
    rules: { ...NEW_DRAFT.rules, draftType: 'auction', rosterSize: 4, rtmCards: 1, ...rules },
  };
  server.apply(null, { type: 'begin', setup });

  FakeSocket.install();
  setReachable('network', true);
  useSession.setState({ token: 'secret' });
  renderScreen(DraftRoomScreen, { draftId: ROOM.id });
  FakeSocket.latest.answersPings = true;
  FakeSocket.latest.accept();
  await server.sendState();
  return server;
}
