import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { ListCard } from '@/components/ListCard';
import { ChoiceSheet } from '@/components/SelectField';
import { Text } from '@/components/Text';
import { formatPeriod, formatPeriodStart } from '@/format/period';
import { mergeWithNext, splitPeriod, splitPoints } from '@fcl/core/league/editPeriods';
import { includedFranchises } from '@fcl/core/league/sizes';
import type { Match, RealTeam } from '@fcl/core/protocol/cricket';
import type { Span } from '@fcl/core/protocol/schedule';
import { countOf } from '@fcl/core/text/phrases';
import { hasBegun, matchesIn } from '@fcl/core/tournament/periods';
import { useState } from 'react';
import { PeriodDatesSheet, type PeriodPlace, type PeriodSheetProps } from './PeriodDatesSheet';

interface Props {
  place: PeriodPlace;
  setup: LeagueSetup;
  /** Given to whoever may edit the schedule. */
  onEdit?: (periods: Span[]) => void;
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

function SplitSheet({ place, onEdit, onClose }: PeriodSheetProps) {
  const { period, index, periods, matches, timeZone } = place;
  const splits = splitPoints(period, matches, timeZone).map(({ at, before, after }) => ({
    value: at,
    label: `New period from ${formatPeriodStart(at, timeZone)}`,
    detail: `${countOf(before, 'match', 'matches')}, then ${after}`,
  }));
  return (
    <ChoiceSheet
      label={`Split period ${index + 1}`}
      choices={splits}
      value={NaN}
      onChange={(at) => onEdit(splitPeriod(periods, at))}
      onClose={onClose}
    />
  );
}

function PeriodActions({ place, onEdit }: Omit<PeriodSheetProps, 'onClose'>) {
  const { period, index, periods, matches } = place;
  const [sheet, setSheet] = useState<'dates' | 'split' | null>(null);
  const name = `period ${index + 1}`;
  const startTimes = new Set(matchesIn(period, matches).map((match) => match.startAt));
  const action = { compact: true, grow: true, kind: 'secondary' } as const;
  const close = () => setSheet(null);
  return (
    <Row>
      <Button {...action} label="Dates" spoken={`Dates of ${name}`} onPress={() => setSheet('dates')} />
      <Button
        {...action}
        label="Split"
        spoken={`Split ${name}`}
        disabled={startTimes.size < 2}
        onPress={() => setSheet('split')}
      />
      {index + 1 < periods.length && (
        <Button
          {...action}
          label="Merge ↓"
          spoken={`Merge ${name} with the next`}
          onPress={() => onEdit(mergeWithNext(periods, index))}
        />
      )}
      {sheet === 'dates' && <PeriodDatesSheet place={place} onEdit={onEdit} onClose={close} />}
      {sheet === 'split' && <SplitSheet place={place} onEdit={onEdit} onClose={close} />}
    </Row>
  );
}

export function PeriodCard({ place, setup: { league, cricket }, onEdit }: Props) {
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
      {onEdit && isLocked && <Text variant="detail">Locked, because it has begun.</Text>}
      {onEdit && !isLocked && <PeriodActions place={place} onEdit={onEdit} />}
    </ListCard>
  );
}
