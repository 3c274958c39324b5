import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { dotted } from '@/format/dotted';
import { formatInningsTotal } from '@/format/scoring';
import { formatDateTime } from '@/format/time';
import { useServerNow } from '@/hooks/useServerNow';
import type { Match, Tournament } from '@fcl/core/protocol/cricket';
import type { MatchScore } from '@fcl/core/protocol/scoring';
import { MINUTE } from '@fcl/core/time';
import { useLeagueView } from './leagueView';

const ORIGINS: Partial<Record<Tournament['kind'], string>> = { practice: 'Simulated', replay: 'Replay' };

interface Props {
  match: MatchScore;
  onPress?: () => void;
  hero?: boolean;
}

export function MatchCard({ match, ...card }: Props) {
  const { league, matchName, franchiseName } = useLeagueView();
  const { kind, format } = league.tournament;
  const { summary } = match;
  return (
    <ListCard
      title={matchName(match)}
      subline={dotted(formatDateTime(match.startAt), ORIGINS[kind], match.isPlayoff && 'Play-off')}
      trailing={<StatusBadge match={match} />}
      {...card}
    >
      {summary?.innings.map((innings, index) => (
        <Row key={index}>
          <Text variant="detail" numberOfLines={1} grow>
            {innings.realTeamId ? franchiseName(innings.realTeamId) : `Innings ${index + 1}`}
          </Text>
          <Text variant="label" figures>
            {formatInningsTotal(innings, format)}
          </Text>
        </Row>
      ))}
      {summary?.result ? <Text variant="caption">{summary.result}</Text> : null}
    </ListCard>
  );
}

function StatusBadge({ match: { status, startAt } }: { match: Match }) {
  const now = useServerNow(MINUTE);
  if (status === 'live') return <Badge label="Live" mood="bad" />;
  if (status === 'done') return <Badge label="Result" />;
  if (status === 'abandoned') return <Badge label="No result" mood="attention" />;
  return startAt <= now ? <Badge label="No score yet" mood="attention" /> : null;
}
