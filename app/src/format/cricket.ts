import type { Origin, Player, Role } from '@fcl/core/protocol/cricket';
import { dotted } from './dotted';

export const ROLE_LABELS: Record<Role, string> = {
  bat: 'Batter',
  bowl: 'Bowler',
  ar: 'All-rounder',
  wk: 'Keeper',
};

export const roleLabel = (role: Role | null) => (role ? ROLE_LABELS[role] : 'Player');

/** All that squad rules see of a player: "Keeper · CSK · Overseas". */
export const playerTraits = ({ role, origin }: Pick<Player, 'role' | 'origin'>, franchise?: string) =>
  dotted(roleLabel(role), franchise, origin === 'overseas' && 'Overseas');

export const ORIGIN_LABELS: Record<Origin, string> = { home: 'Home', overseas: 'Overseas' };
