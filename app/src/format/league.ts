import type { LeagueSummary } from '@fcl/core/protocol/leagues';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { formatDateTime } from './time';

export const NO_MANAGER = 'No manager';

interface Gathering {
  teamsJoined: number;
  rules: Pick<LeagueSummary['rules'], 'teamCount' | 'draftType' | 'draftAt'>;
}

export function describeGathering({
  teamsJoined,
  rules: { teamCount, draftType, draftAt },
}: Gathering): string {
  return `${teamsJoined} of ${teamCount} teams · ${DRAFT_TYPE_LABELS[draftType]} · ${formatDateTime(draftAt)}`;
}
