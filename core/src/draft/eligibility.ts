import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { brokenRule, limitsSquads, squadRefusal } from '@fcl/core/rosters/squadRules/brokenRule';
import { tally, tallyOf } from '@fcl/core/rosters/squadRules/tally';
import { countOf } from '@fcl/core/text/phrases';
import { oncePerPick } from './advice/oncePerPick';
import { availablePlayers, isDrafted, squadOf } from './availablePlayers';
import type { DraftPool } from './room';
import { maximumBid } from './teams';

// Whether a team may take a player in a draft, and the most that it may pay.

const ROSTER_FULL: Refusal = { code: 'rosterFull', message: 'Your roster is full.' };

interface Bars {
  /** By player id, the squad rule that keeps each from the team. */
  rules: ReadonlyMap<string, string>;
  /** The pool holds no legal player for the team, so it may take anyone and the draft still ends. */
  haveLapsed: boolean;
}

const NO_BARS: Bars = { rules: new Map(), haveLapsed: false };
const LAPSED: Bars = { ...NO_BARS, haveLapsed: true };

/** For each team, the rule that a player would break, and whether every player left would break one. */
const judges = oncePerPick((state, pool) => {
  let left: PoolPlayer[] | undefined;
  function judgeFor(teamId: string) {
    const squad = tally(squadOf(state, pool, teamId));
    const brokenBy = (player: PoolPlayer) => brokenRule(state.rules, squad, tallyOf(player));
    let lapse: boolean | undefined;
    const haveLapsed = () => (lapse ??= (left ??= availablePlayers(state, pool)).every(brokenBy));
    return { brokenBy, haveLapsed };
  }
  const limited = limitsSquads(state.rules.squadRules)
    ? state.teams.filter(({ openSpots }) => openSpots > 0)
    : [];
  return new Map(limited.map(({ id }) => [id, judgeFor(id)]));
});

/** The squad rule that keeps a player from a team. It looks no further into the pool than it must. */
function barOn(state: DraftState, pool: DraftPool, teamId: string, playerId: string): string | null {
  const [judge, player] = [judges(state, pool).get(teamId), pool.byId.get(playerId)];
  const rule = judge && player && judge.brokenBy(player);
  return rule && !judge.haveLapsed() ? rule : null;
}

function findBars(state: DraftState, pool: DraftPool, teamId: string): Bars {
  const judge = judges(state, pool).get(teamId);
  if (!judge) return NO_BARS;
  if (judge.haveLapsed()) return LAPSED;
  const rules = new Map<string, string>();
  for (const player of availablePlayers(state, pool)) {
    const rule = judge.brokenBy(player);
    if (rule) rules.set(player.id, rule);
  }
  return { rules, haveLapsed: false };
}

const barsByTeam = oncePerPick(() => new Map<string, Bars>());

/** How the squad rules bear on a team's next player. The same object until the next pick. */
export function barsOn(state: DraftState, pool: DraftPool, teamId: string): Bars {
  if (!limitsSquads(state.rules.squadRules)) return NO_BARS;
  const known = barsByTeam(state, pool);
  const bars = known.get(teamId) ?? findBars(state, pool, teamId);
  known.set(teamId, bars);
  return bars;
}

export const isBarred = (state: DraftState, pool: DraftPool, teamId: string, playerId: string) =>
  barOn(state, pool, teamId, playerId) !== null;

/** The players whom a team may take, best rank first. */
export function legalPlayers(state: DraftState, pool: DraftPool, teamId: string): PoolPlayer[] {
  const { rules } = barsOn(state, pool, teamId);
  return availablePlayers(state, pool).filter(({ id }) => !rules.has(id));
}

/** Why a team may not take a player, whatever the price. */
export function takeRefusal(
  state: DraftState,
  pool: DraftPool,
  team: DraftTeam,
  playerId: string,
): Refusal | null {
  const player = pool.byId.get(playerId);
  if (!player) return { code: 'notInPool', message: 'That player is not in this draft.' };
  if (isDrafted(state, playerId)) return { code: 'playerTaken', message: `${player.name} is already taken.` };
  if (team.openSpots === 0) return ROSTER_FULL;
  return squadRefusal(barOn(state, pool, team.id, playerId));
}

/** Judged once, as a lot opens: no squad changes until it closes, and a bid then costs no look at the pool. */
export const barredTeamIds = (state: DraftState, pool: DraftPool, playerId: string) =>
  state.teams.filter(({ id }) => isBarred(state, pool, id, playerId)).map(({ id }) => id);

/** The most that a team may pay for the player under the hammer: nothing, if it may not take him. */
export const mostFor = (team: DraftTeam, { barredIds }: Pick<Lot, 'barredIds'>) =>
  barredIds?.includes(team.id) ? 0 : maximumBid(team);

export function overMaximumRefusal(team: DraftTeam, amount: number): Refusal | null {
  if (amount <= maximumBid(team)) return null;
  return {
    code: 'aboveMaximum',
    message: `Your maximum bid is ${maximumBid(team)}: you have ${team.budget} left and ${countOf(team.openSpots, 'spot')} to fill.`,
  };
}
