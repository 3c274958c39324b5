import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/time';
import type { PlayerDetail } from '@fcl/core/protocol/rosters';
import { useLeagueView } from './leagueView';

const ARRIVALS = { draft: 'Drafted', waiver: 'Signed on waivers', trade: 'Joined by trade' };
const DEPARTURES = { drop: 'dropped', trade: 'traded' };

export function RosterHistory({ history }: Pick<PlayerDetail, 'history'>) {
  const { teamName } = useLeagueView();
  return (
    <Section title="Roster history">
      {history.length === 0 && <Text variant="detail">No team in this league has had this player.</Text>}
      {[...history].reverse().map(({ teamId, acquiredVia, fromAt, leftVia, toAt }, index) => {
        const departure = leftVia && toAt ? `, ${DEPARTURES[leftVia]} ${formatDay(toAt)}` : '';
        return (
          <ListCard
            key={index}
            title={teamName(teamId)}
            subline={`${ARRIVALS[acquiredVia]} ${formatDay(fromAt)}${departure}`}
            trailing={toAt === null && <Badge label="Now" mood="good" />}
          />
        );
      })}
    </Section>
  );
}
