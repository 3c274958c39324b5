import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { formatPeriod } from '@/format/period';
import { mergeWithNext } from '@fcl/core/league/editPeriods';
import { includedFranchises } from '@fcl/core/league/sizes';
import type { Match, RealTeam } from '@fcl/core/protocol/cricket';
import type { Span } from '@fcl/core/protocol/schedule';
import { countOf } from '@fcl/core/text/phrases';
import { hasBegun, matchesIn } from '@fcl/core/tournament/periods';
import { type PeriodPlace } from './PeriodDatesSheet';

export type PeriodSheetName = 'dates' | 'split';

interface Editor {
  onEdit: (periods: Span[]) => void;
  onOpen: (sheet: PeriodSheetName, place: PeriodPlace) => void;
}

interface Props {
  place: PeriodPlace;
  setup: LeagueSetup;
  /** Given to whoever may edit the schedule. */
  editor?: Editor;
}

function FranchiseCounts({ franchises, matches }: { franchises: RealTeam[]; matches: Match[] }) {
  const undecided = matches.filter((match) => !match.homeId || !match.awayId).length;
  return (
    <Row wrap gap="xs">
      {franchises.map(({ id, shortCode }) => {
        const count = matches.filter((match) => match.homeId === id || match.awayId === id).length;
        return <Badge key={id} label={`${shortCode} ${count}`} mood={count > 0 ? 'neutral' : 'attention'} />;
      })}
      {undecided > 0 && <Badge label={`${undecided} to be decided`} />}
    </Row>
  );
}

function PeriodActions({ place, onEdit, onOpen }: Editor & { place: PeriodPlace }) {
  const { period, index, periods, matches } = place;
  const name = `period ${index + 1}`;
  const startTimes = new Set(matchesIn(period, matches).map((match) => match.startAt));
  const action = { compact: true, grow: true, kind: 'secondary' } as const;
  return (
    <Row>
      <Button {...action} label="Dates" spoken={`Dates of ${name}`} onPress={() => onOpen('dates', place)} />
      <Button
        {...action}
        label="Split"
        spoken={`Split ${name}`}
        disabled={startTimes.size < 2}
        onPress={() => onOpen('split', place)}
      />
      {index + 1 < periods.length && (
        <Button
          {...action}
          label="Merge ↓"
          spoken={`Merge ${name} with the next`}
          onPress={() => onEdit(mergeWithNext(periods, index))}
        />
      )}
    </Row>
  );
}

export function PeriodCard({ place, setup: { league, cricket }, editor }: Props) {
  const { period, index, timeZone, now } = place;
  const matches = matchesIn(period, cricket.matches);
  const isEmpty = matches.length === 0;
  const isLocked = hasBegun(period, now);
  return (
    <ListCard
      title={`Period ${index + 1}`}
      subline={formatPeriod(period, timeZone)}
      trailing={
        <Badge
          label={isEmpty ? 'Empty' : countOf(matches.length, 'match', 'matches')}
          mood={isEmpty ? 'bad' : 'good'}
        />
      }
    >
      {isEmpty ? (
        <Text variant="detail">No match starts in this period, so it awards no points.</Text>
      ) : (
        <FranchiseCounts
          franchises={includedFranchises(cricket.realTeams, league.rules.excludedRealTeamIds)}
          matches={matches}
        />
      )}
      {editor && isLocked && <Text variant="detail">Locked, because it has begun.</Text>}
      {editor && !isLocked && <PeriodActions place={place} {...editor} />}
    </ListCard>
  );
}
