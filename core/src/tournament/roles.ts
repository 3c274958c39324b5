import type { Figures } from '@fcl/core/cricket/figures';
import type { Role } from '@fcl/core/protocol/cricket';
import { lettersOf } from '@fcl/core/text/words';

/** In this order, so that a "batting all-rounder" and a "wicketkeeper batter" are not batters. */
const SPELLINGS: [Role, RegExp][] = [
  ['wk', /keep|^wk|wk$/],
  ['ar', /round|^(ar|all|alr)$/],
  ['bat', /bat|open|order|^bt$/],
  ['bowl', /bowl|spin|pace|seam|fast|^(bwl?|bow)$/],
];

/** The role that a squad list means by this text, if any. */
export const readRole = (text: string) =>
  SPELLINGS.find(([, spelling]) => spelling.test(lettersOf(text)))?.[0];

/** The role that a player's figures suggest; null until they have batted, bowled or stumped someone. */
export function inferRole({
  ballsFaced,
  ballsBowled,
  stumpings,
}: Pick<Figures, 'ballsFaced' | 'ballsBowled' | 'stumpings'>): Role | null {
  if (stumpings > 0) return 'wk';
  if (ballsFaced + ballsBowled === 0) return null;
  const bowlingShare = ballsBowled / (ballsFaced + ballsBowled);
  if (bowlingShare < 0.2) return 'bat';
  return bowlingShare < 0.8 ? 'ar' : 'bowl';
}

/** A bowler is never a batter or a keeper. An all-rounder, or someone with no role, may be anything. */
export function rolesClash(a: Role | null, b: Role | null): boolean {
  const roles = [a, b];
  return roles.includes('bowl') && (roles.includes('bat') || roles.includes('wk'));
}
