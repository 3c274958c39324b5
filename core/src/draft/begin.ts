import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { EventOf } from '@fcl/core/protocol/draftEvents';
import { draftSetupSchema, type DraftState } from '@fcl/core/protocol/draftState';
import { startClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { withSetup } from './lobby';
import { withMockPace } from './pace';
import type { DraftPool } from './room';
import { nextTurnTeam } from './takeTurn';

export function begin(
  state: DraftState,
  { setup, isCalled }: CommandOf<'begin'>,
  at: number,
  pool: DraftPool,
): Decision {
  if (state.status !== 'pending')
    return refuse({ code: 'draftStarted', message: 'The draft has already started.' });
  const spots = setup.seats.length * setup.rules.rosterSize;
  if (spots > pool.players.length) {
    return refuse({
      code: 'poolTooSmall',
      message: `The rosters need ${spots} players, but the pool has ${pool.players.length}.`,
    });
  }
  // Parsing leaves out whatever else the caller's objects hold, such as names: the log keeps only ids.
  const start = { type: 'start', at, setup: draftSetupSchema.parse(withMockPace(setup, state)) } as const;
  return isCalled ? accept(start, { type: 'called', at }) : accept(start);
}

export function afterStart(state: DraftState, { at, setup }: EventOf<'start'>): DraftState {
  const seated = withSetup(state, setup);
  const turnTeamId = nextTurnTeam(seated)?.id ?? null;
  return startClock({ ...seated, status: 'live', turn: state.turn + 1, turnTeamId }, at);
}
