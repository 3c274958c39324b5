import { AttentionCard } from '@/components/AttentionCard';
import { Text } from '@/components/Text';
import type { MissingResults } from '@fcl/core/protocol/scoring';
import { commandsToMend, describeMissing } from '@fcl/core/scoring/missingResults';
import { useLeagueView } from './leagueView';

/** Says why a table may yet change, and tells the commissioner how the server's host mends that. */
export function MissingResultsNotice({ missing }: { missing: MissingResults | null | undefined }) {
  const { league } = useLeagueView();
  if (!missing) return null;
  return (
    <AttentionCard message={describeMissing(missing)}>
      {league.isCommissioner && (
        <>
          <Text variant="detail">Ask whoever hosts the server to run:</Text>
          <Text variant="label" selectable>
            {commandsToMend(missing).join('\n')}
          </Text>
        </>
      )}
    </AttentionCard>
  );
}
