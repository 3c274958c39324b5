import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { DraftState, Sale } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { pauseOnFullClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { statusRefusal } from './refusals';
import type { DraftPool } from './room';
import { saleRefusal } from './saleRefusal';
import { afterPick } from './takeTurn';

// A called draft is a paused one in which the commissioner writes down the picks. So no clock runs, and nothing
// acts for anyone, until it is resumed.

export const call = (state: DraftState, at: number): Decision =>
  refuse(statusRefusal(state, 'paused')) ?? (state.isCalled ? accept() : accept({ type: 'called', at }));

export const afterCalled = (state: DraftState): DraftState =>
  pauseOnFullClock({ ...state, isCalled: true, lot: null, clock: null });

const notCalledRefusal = (state: DraftState): Refusal | null =>
  statusRefusal(state, 'paused') ??
  (state.isCalled ? null : { code: 'notCalled', message: 'Switch to a called draft first.' });

function nextPickRefusal(state: DraftState, pool: DraftPool, sale: Sale): Refusal | null {
  if (state.rules.draftType === 'snake' && state.status !== 'done' && sale.teamId !== state.turnTeamId)
    return { code: 'notYourTurn', message: `Pick ${state.picks.length + 1} belongs to another team.` };
  return saleRefusal(state, pool, sale);
}

export function record(
  state: DraftState,
  { sale }: CommandOf<'record'>,
  at: number,
  pool: DraftPool,
): Decision {
  return (
    refuse(notCalledRefusal(state) ?? nextPickRefusal(state, pool, sale)) ??
    accept({ type: 'pick', at, ...sale })
  );
}

export const afterSales = (state: DraftState, sales: readonly Sale[], at: number): DraftState =>
  sales.reduce((before, sale) => afterPick(before, { type: 'pick', at, ...sale }), state);

/** The first of some picks that could not be made after those before it, and why. */
export function firstFault(from: DraftState, pool: DraftPool, sales: readonly Sale[]) {
  let state = from;
  for (const [index, sale] of sales.entries()) {
    const refusal = nextPickRefusal(state, pool, sale);
    if (refusal) return { index, refusal };
    state = afterSales(state, [sale], 0);
  }
  return null;
}

/** Many picks, all or none. */
export function addPicks(
  state: DraftState,
  { sales, source }: CommandOf<'addPicks'>,
  at: number,
  pool: DraftPool,
): Decision {
  const added = accept({ type: 'picksAdded', at, sales, source });
  // The rest of a draft was played out by these same rules, from this same turn.
  if (source === 'finish') return refuse(statusRefusal(state, 'paused')) ?? added;
  const notCalled = notCalledRefusal(state);
  if (notCalled) return refuse(notCalled);
  const fault = firstFault(state, pool, sales);
  return fault
    ? refuse({ ...fault.refusal, message: `Row ${fault.index + 1}: ${fault.refusal.message}` })
    : added;
}
