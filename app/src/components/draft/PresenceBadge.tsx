import { Badge, type Mood } from '@/components/Badge';
import { useDraft } from '@/stores/draft';
import { findTeam } from '@fcl/core/draft/teams';

const MOODS = { Here: 'good', Away: 'bad', Auto: 'attention', Bot: 'neutral' } satisfies Record<string, Mood>;

/** Who is playing a team: its manager, nobody, or the server. */
export function PresenceBadge({ teamId }: { teamId: string }) {
  const word = useDraft(({ state, presentTeamIds }) => {
    if (findTeam(state, teamId)?.isBot) return 'Bot';
    if (state.autoTeamIds.includes(teamId)) return 'Auto';
    return presentTeamIds.has(teamId) ? 'Here' : 'Away';
  });
  return <Badge label={word} mood={MOODS[word]} />;
}
