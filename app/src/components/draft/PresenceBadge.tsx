import { Badge, type Mood } from '@/components/Badge';
import { useDraft } from '@/stores/draft';
import { findTeam } from '@fcl/core/draft/teams';

const MOODS = {
  Here: 'good',
  Away: 'bad',
  Auto: 'attention',
  Bot: 'neutral',
  'In care': 'neutral',
} satisfies Record<string, Mood>;

/** Who is playing a team: its manager, the commissioner, nobody, or the server. */
export function PresenceBadge({ teamId }: { teamId: string }) {
  const word = useDraft(({ state, presentTeamIds }) => {
    const { isBot, isInCare } = findTeam(state, teamId) ?? {};
    if (isBot && !isInCare) return 'Bot';
    if (state.autoTeamIds.includes(teamId)) return 'Auto';
    if (presentTeamIds.has(teamId)) return 'Here';
    return isInCare ? 'In care' : 'Away';
  });
  return <Badge label={word} mood={MOODS[word]} />;
}
