import { dotted } from '@/format/dotted';
import type { LiveDraft } from '@/stores/draft';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import { type Holding, isRetention } from '@fcl/core/draft/availablePlayers';
import { totalOpenSpots } from '@fcl/core/draft/teams';
import type { PlayingRecord, PoolPlayer, Role } from '@fcl/core/protocol/cricket';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { describeCost } from '@fcl/core/protocol/rules/retentionRules';
import { countOf } from '@fcl/core/text/phrases';

/** The most telling first. */
const TELLING_CATEGORIES: Record<Role, CategoryId[]> = {
  bat: ['runs', 'strikeRate', 'boundaries', 'forties'],
  bowl: ['wickets', 'economy', 'dotBalls', 'threeWicketHauls'],
  ar: ['runs', 'wickets', 'strikeRate', 'economy'],
  wk: ['runs', 'dismissals', 'strikeRate', 'boundaries'],
};

const FEW_WICKETS = 3;
const FEW_RUNS = 75;

/** Many who are listed as all-rounders have hardly bowled, or hardly batted. */
function roleShownBy({ runs, wickets }: PlayingRecord, role: Role | null): Role {
  if (role && role !== 'ar') return role;
  if (wickets <= FEW_WICKETS) return 'bat';
  return runs <= FEW_RUNS ? 'bowl' : 'ar';
}

/** "17 × 40s": without the sign, a figure runs into a label that starts with a digit. */
const describeFigure = (id: CategoryId, past: PlayingRecord) =>
  `${formatCategory(id, past)} ${CATEGORIES[id].shortLabel.replace(/^\d/, '× $&')}`;

/** A player's past in one category, or else in the two that say most about his role. */
export function describePast({ role, past }: PoolPlayer, category: CategoryId | null): string {
  if (!past) return 'No past figures';
  const balls = category && CATEGORIES[category].rate?.balls(past);
  const shown = category ? [category] : TELLING_CATEGORIES[roleShownBy(past, role)].slice(0, 2);
  return dotted(
    ...shown.map((id) => describeFigure(id, past)),
    typeof balls === 'number' && countOf(balls, 'ball'),
  );
}

/** His past in those of a draft's categories that matter for his role, or in its first few if none does. */
export function describeKeyFigures({ role, past }: PoolPlayer, counted: CategoryId[]): string[] {
  if (!past) return ['No past figures'];
  const telling = TELLING_CATEGORIES[roleShownBy(past, role)].filter((id) => counted.includes(id));
  return (telling.length > 0 ? telling : counted.slice(0, 4)).map((id) => describeFigure(id, past));
}

/** "Lot 3 of 150". */
export const describeStep = ({ state: { rules, picks, teams } }: LiveDraft) =>
  `${rules.draftType === 'auction' ? 'Lot' : 'Pick'} ${picks.length + 1} of ${picks.length + totalOpenSpots(teams)}`;

/** A called draft has no clock to be on. */
export const describeTurn = ({ isCalled }: DraftState) => (isCalled ? 'To pick' : 'On the clock');

export function describeAttendance({ state, presentTeamIds }: LiveDraft): string {
  const managed = state.teams.filter(({ isBot }) => !isBot);
  return `${managed.filter(({ id }) => presentTeamIds.has(id)).length} of ${managed.length} here`;
}

export function describeHolding(holding: Holding, team: string): string {
  if (isRetention(holding)) return `Retained ${describeCost(holding)} by ${team}`;
  return holding.price === null ? `Drafted by ${team}` : `Sold for ${holding.price} to ${team}`;
}
