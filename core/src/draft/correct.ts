import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { Correction } from '@fcl/core/protocol/draftEvents';
import type { DraftPick, DraftState, Sale } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { pauseOnFullClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { NO_SUCH_PICK, statusRefusal } from './refusals';
import type { DraftPool } from './room';
import { saleRefusal, termsRefusal } from './saleRefusal';
import { skipFullTeam } from './takeTurn';
import { chargeFor, refundFor } from './teams';

export const saleOf = ({ teamId, playerId, price, viaRtm }: Sale): Sale => ({
  teamId,
  playerId,
  price,
  viaRtm,
});

/** In a snake draft, naming the player of another pick swaps the two. */
function changesFor(
  { rules, picks }: DraftState,
  pickNo: number,
  was: DraftPick,
  now: Sale | null,
): Correction[] {
  const otherIndex = picks.findIndex((pick) => pick !== was && pick.playerId === now?.playerId);
  const other = rules.draftType === 'snake' && picks[otherIndex];
  const change = { pickNo, was: saleOf(was), now };
  return other
    ? [
        change,
        { pickNo: otherIndex + 1, was: saleOf(other), now: saleOf({ ...other, playerId: was.playerId }) },
      ]
    : [change];
}

/** Judges the corrected picks as if they had been left until last. */
function changesRefusal(from: DraftState, pool: DraftPool, changes: Correction[]): Refusal | null {
  let state = {
    ...from,
    picks: from.picks.filter((_, index) => !changes.some(({ pickNo }) => pickNo === index + 1)),
    teams: changes.reduce((teams, { was }) => refundFor(teams, was), from.teams),
  };
  for (const { was, now } of changes) {
    if (!now) continue;
    const isSameSquad = now.playerId === was.playerId && now.teamId === was.teamId;
    const refusal = (isSameSquad ? termsRefusal : saleRefusal)(state, pool, now);
    if (refusal) return refusal;
    state = {
      ...state,
      picks: [...state.picks, { ...now, turnTeamId: now.teamId }],
      teams: chargeFor(state.teams, now),
    };
  }
  return null;
}

/** Changes one pick, or undoes one sale. Later picks stand. */
export function correct(
  state: DraftState,
  { pickNo, sale }: CommandOf<'correct'>,
  at: number,
  pool: DraftPool,
): Decision {
  const was = state.picks[pickNo - 1];
  const refusal = statusRefusal(state, 'paused', 'done');
  if (refusal || !was) return refuse(refusal ?? NO_SUCH_PICK);
  if (state.rules.draftType === 'snake' && sale?.teamId !== was.teamId)
    return refuse({
      code: 'wrongDraftType',
      message: 'In a snake draft, only a pick’s player can be changed.',
    });
  if (sale && JSON.stringify(saleOf(sale)) === JSON.stringify(saleOf(was))) return accept();
  const changes = changesFor(state, pickNo, was, sale);
  return refuse(changesRefusal(state, pool, changes)) ?? accept({ type: 'corrected', at, changes });
}

/** An open lot is cancelled, since its bids were made on other budgets and squads. */
export function afterCorrected(state: DraftState, changes: readonly Correction[]): DraftState {
  const picks = state.picks.flatMap((pick, index) => {
    const change = changes.find(({ pickNo }) => pickNo === index + 1);
    if (!change) return pick;
    return change.now ? { ...pick, ...change.now } : [];
  });
  const teams = changes.reduce(
    (before, { was, now }) => (now ? chargeFor(refundFor(before, was), now) : refundFor(before, was)),
    state.teams,
  );
  const corrected = skipFullTeam({ ...state, picks, teams, lot: null });
  return corrected.turnTeamId
    ? pauseOnFullClock({ ...corrected, finishedAt: null })
    : { ...corrected, turn: state.turn + 1 };
}
