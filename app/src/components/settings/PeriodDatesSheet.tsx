import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { formatPeriod } from '@/format/period';
import { moveBoundaries, periodsProblem } from '@fcl/core/league/editPeriods';
import type { Calendar } from '@fcl/core/league/planPeriods';
import { isSame } from '@fcl/core/league/settings';
import type { Span } from '@fcl/core/protocol/schedule';
import { countOf } from '@fcl/core/text/phrases';
import { matchesIn } from '@fcl/core/tournament/periods';
import { useState } from 'react';

/** One period, with the schedule and calendar around it. */
export interface PeriodPlace extends Calendar {
  period: Span;
  index: number;
  periods: readonly Span[];
}

export interface PeriodSheetProps {
  place: PeriodPlace;
  onEdit: (periods: Span[]) => void;
  onClose: () => void;
}

export function PeriodDatesSheet({ place, onEdit, onClose }: PeriodSheetProps) {
  const { period, index, periods, matches, timeZone, now } = place;
  const [dates, setDates] = useState(period);
  const [lastMoved, setLastMoved] = useState<keyof Span>();
  const moved = moveBoundaries(periods, index, dates, now);
  const problem = periodsProblem(periods, moved, now);

  const field = (end: keyof Span) => ({
    timeZone,
    value: dates[end],
    error: (lastMoved === end && problem) || undefined,
    onChange(instant: number) {
      setDates({ ...dates, [end]: instant });
      setLastMoved(end);
    },
  });
  const apply = () => {
    onClose();
    if (!isSame(dates, period)) onEdit(moved);
  };

  return (
    <Sheet
      title={`Period ${index + 1}`}
      onClose={onClose}
      footer={<Button label="Apply" disabled={!!problem} onPress={apply} />}
    >
      <DateTimeField label="Starts" {...field('startAt')} />
      <DateTimeField
        label="Ends"
        hint="In league time. A neighbouring period moves with it."
        {...field('endAt')}
      />
      {!problem && (
        <RowGroup>
          {moved.map(
            (span, at) =>
              Math.abs(at - index) <= 1 && (
                <GroupRow
                  key={at}
                  title={`Period ${at + 1}`}
                  detail={formatPeriod(span, timeZone)}
                  trailing={<Badge label={countOf(matchesIn(span, matches).length, 'match', 'matches')} />}
                />
              ),
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
