import type { Role } from '@fcl/core/protocol/cricket';

export const ROLE_LABELS: Record<Role, string> = {
  bat: 'Batter',
  bowl: 'Bowler',
  ar: 'All-rounder',
  wk: 'Keeper',
};

export const roleLabel = (role: Role | null) => (role ? ROLE_LABELS[role] : 'Player');
