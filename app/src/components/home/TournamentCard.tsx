import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/time';
import type { Tournament } from '@fcl/core/protocol/cricket';
import { titleOf } from '@fcl/core/tournament/title';

const NOT_REAL = {
  practice: { label: 'Practice', note: 'Real players, simulated matches.' },
  replay: { label: 'Replay', note: 'A past tournament, played again on new dates.' },
};

function formatSpan(startAt: number, endAt: number): string {
  const [first, last] = [formatDay(startAt), formatDay(endAt)];
  return first === last ? first : `${first} to ${last}`;
}

export function TournamentCard({ tournament, hero }: { tournament: Tournament; hero?: boolean }) {
  const { kind, status, startAt, endAt } = tournament;
  const dates = startAt && endAt ? formatSpan(startAt, endAt) : 'Dates to come';
  const { label, note } =
    kind === 'real' ? { label: status === 'live' ? 'Live' : 'Upcoming', note: null } : NOT_REAL[kind];
  return (
    <ListCard
      hero={hero}
      title={titleOf(tournament)}
      subline={dates}
      trailing={<Badge label={label} mood={kind === 'real' && status === 'live' ? 'good' : 'neutral'} />}
    >
      {note && <Text variant="detail">{note}</Text>}
    </ListCard>
  );
}
