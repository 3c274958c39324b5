import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftPick, DraftState } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';
import { projectSquads, type SquadProjection } from './advice/projectSquads';
import { suggestedPrices } from './advice/suggestedPrices';
import { withSetup } from './lobby';
import type { DraftPool } from './room';
import { turnsOf } from './snakeOrder';

const HIGHLIGHTS = 5;

export interface Signing extends Omit<DraftPick, 'turnTeamId'> {
  /** Null for a retention. */
  pickNo: number | null;
  /** Null in an auction. */
  round: number | null;
  player: PoolPlayer;
  /** The price suggested before the first lot; null in a snake draft, and for a retention. */
  listPrice: number | null;
  /** How far under the list price he went or, in a snake draft, how many picks after his rank. */
  saving: number;
}

export interface RecapSquad extends SquadProjection {
  signings: Signing[];
  spent: number;
}

export interface Recap {
  /** Best projected place first. */
  squads: RecapSquad[];
  bestValue: Signing[];
  /** The highest prices or, in a snake draft, the players taken furthest ahead of their rank. */
  dearest: Signing[];
}

/** The retentions and then every pick, in order, beside what was expected of it. */
export function listSignings(state: DraftState, pool: DraftPool): Signing[] {
  const listPrices = suggestedPrices(withSetup(state, { rules: state.rules, seats: state.teams }), pool);
  const turns = state.rules.draftType === 'snake' ? turnsOf(state) : [];
  const retained = state.rules.retentions.flatMap((retention) => {
    const player = pool.byId.get(retention.playerId);
    return player ? { ...retention, player, viaRtm: false, pickNo: null, listPrice: null, saving: 0 } : [];
  });
  const drafted = state.picks.flatMap((pick, index) => {
    const player = pool.byId.get(pick.playerId);
    if (!player) return [];
    const pickNo = index + 1;
    const listPrice = listPrices.get(player.id) ?? 1;
    const value =
      pick.price === null
        ? {
            listPrice: null,
            saving: pickNo - player.rank + retained.filter((kept) => kept.player.rank < player.rank).length,
          }
        : { listPrice, saving: listPrice - pick.price };
    return { ...pick, pickNo, round: turns[index]?.round ?? null, player, ...value };
  });
  return [...retained, ...drafted];
}

const topBy = (signings: readonly Signing[], measure: (signing: Signing) => number) =>
  signings
    .filter((signing) => measure(signing) > 0)
    .sort((a, b) => measure(b) - measure(a))
    .slice(0, HIGHLIGHTS);

export function recapDraft(state: DraftState, pool: DraftPool): Recap {
  const everyone = listSignings(state, pool);
  const squads = projectSquads(state, pool).map((squad) => {
    const signings = everyone.filter(({ teamId }) => teamId === squad.teamId);
    return { ...squad, signings, spent: sumOf(signings.map(({ price }) => price ?? 0)) };
  });
  return {
    squads: squads.sort((a, b) => a.place - b.place),
    bestValue: topBy(everyone, ({ saving }) => saving),
    dearest: topBy(everyone, ({ price, saving }) => price ?? -saving),
  };
}
