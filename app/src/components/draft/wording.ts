import { dotted } from '@/format/dotted';
import type { LiveDraft } from '@/stores/draft';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { Holding } from '@fcl/core/draft/availablePlayers';
import { limitOn } from '@fcl/core/draft/instructions';
import type { PlayingRecord, PoolPlayer, Role } from '@fcl/core/protocol/cricket';
import type { Instructions } from '@fcl/core/protocol/draftInstructions';
import { countOf } from '@fcl/core/text/phrases';

const TELLING_CATEGORIES: Record<Role, CategoryId[]> = {
  bat: ['runs', 'strikeRate'],
  bowl: ['wickets', 'economy'],
  ar: ['runs', 'wickets'],
  wk: ['runs', 'dismissals'],
};

const FEW_WICKETS = 3;
const FEW_RUNS = 75;

/** Many who are listed as all-rounders have hardly bowled, or hardly batted. */
function roleShownBy({ runs, wickets }: PlayingRecord, role: Role | null): Role {
  if (role && role !== 'ar') return role;
  if (wickets <= FEW_WICKETS) return 'bat';
  return runs <= FEW_RUNS ? 'bowl' : 'ar';
}

/** A player's past in one category, or else in the two that say most about his role. */
export function describePast({ role, past }: PoolPlayer, category: CategoryId | null): string {
  if (!past) return 'No past figures';
  const balls = category && CATEGORIES[category].rate?.balls(past);
  const shown = category ? [category] : TELLING_CATEGORIES[roleShownBy(past, role)];
  return dotted(
    ...shown.map((id) => `${formatCategory(id, past)} ${CATEGORIES[id].shortLabel}`),
    typeof balls === 'number' && countOf(balls, 'ball'),
  );
}

export function describeLimits({ ceilings, matchLimits }: Instructions, playerId: string): string {
  const [ceiling, matchLimit] = [limitOn(ceilings, playerId), limitOn(matchLimits, playerId)];
  return dotted(ceiling && `Bid up to ${ceiling.amount}`, matchLimit && `Match up to ${matchLimit.amount}`);
}

export function describeAttendance({ state, presentTeamIds }: LiveDraft): string {
  const managed = state.teams.filter(({ isBot }) => !isBot);
  return `${managed.filter(({ id }) => presentTeamIds.has(id)).length} of ${managed.length} here`;
}

export const describeHolding = ({ price }: Holding, buyer: string) =>
  price === null ? `Drafted by ${buyer}` : `Sold for ${price} to ${buyer}`;
