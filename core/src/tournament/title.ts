import type { Tournament } from '@fcl/core/protocol/cricket';

/** A tournament's name with its season, where that tells it from another. */
export const titleOf = ({ name, season, kind }: Pick<Tournament, 'name' | 'season'> & Partial<Tournament>) =>
  kind === 'practice' || name.includes(season) ? name : `${name} ${season}`;
