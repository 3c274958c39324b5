import { teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import { formatDateTime, formatWithLeagueTime } from '../../format/time';
import { Surface } from '../../theme/surface';
import { ListCard } from '../ListCard';
import { Text } from '../Text';

function describeNextRun({ nextRunAt, rules, timeZone }: MarketView): string {
  if (nextRunAt === null) return 'No run is due until there is another match';
  return rules.waiverMode === 'midnight'
    ? `Next run ${formatWithLeagueTime(nextRunAt, timeZone)}`
    : `Next run ${formatDateTime(nextRunAt)}, an hour before the match`;
}

export function WaiverSummary({ market, onPress }: { market: MarketView; onPress?: () => void }) {
  return (
    <Surface value="dark">
      <ListCard
        title="Waivers"
        subline={describeNextRun(market)}
        onPress={onPress}
        trailing={
          <Text variant="caption">
            <Text variant="hero" figures>
              {teamOf(market, market.myTeamId).faabLeft}
            </Text>{' '}
            left
          </Text>
        }
      />
    </Surface>
  );
}
