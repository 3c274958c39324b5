import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/time';
import { Surface } from '@/theme/surface';
import { teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';

const RUN_TIMES = { midnight: 'Midnight, league time', preMatch: 'An hour before the match' };

const describeNextRun = ({ nextRunAt, rules }: MarketView) =>
  nextRunAt === null
    ? 'No run until there is another match'
    : `Runs ${formatDateTime(nextRunAt)}\n${RUN_TIMES[rules.waiverMode]}`;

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
