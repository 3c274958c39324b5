import type { Player, Role } from '@fcl/core/protocol/cricket';

/** What squad rules can see of a player. An unknown role or origin counts toward no limit. */
export type Member = Pick<Player, 'role' | 'origin' | 'realTeamId'>;

export interface Tally {
  size: number;
  roles: Record<Role, number>;
  overseas: number;
  /** By real team id. */
  franchises: Map<string, number>;
}

/** Counts some players, less any who leave. */
export function tally(players: readonly Member[], leaving: readonly Member[] = []): Tally {
  const counts: Tally = {
    size: 0,
    roles: { bat: 0, bowl: 0, ar: 0, wk: 0 },
    overseas: 0,
    franchises: new Map(),
  };
  for (const player of players) countIn(counts, player);
  for (const player of leaving) countIn(counts, player, -1);
  return counts;
}

export function countIn(counts: Tally, { role, origin, realTeamId }: Member, by = 1): void {
  counts.size += by;
  if (role) counts.roles[role] += by;
  if (origin === 'overseas') counts.overseas += by;
  counts.franchises.set(realTeamId, (counts.franchises.get(realTeamId) ?? 0) + by);
}

const singles = new WeakMap<Member, Tally>();

/** One player's tally, kept because a draft asks for it at every pick. */
export function tallyOf(player: Member): Readonly<Tally> {
  if (!singles.has(player)) singles.set(player, tally([player]));
  return singles.get(player) as Tally;
}
