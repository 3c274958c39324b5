import { ChoiceSheet } from '@/components/SelectField';
import { formatPeriodStart } from '@/format/period';
import { splitPeriod, splitPoints } from '@fcl/core/league/editPeriods';
import { countOf } from '@fcl/core/text/phrases';
import type { PeriodSheetProps } from './PeriodDatesSheet';

export function SplitPeriodSheet({ place, onEdit, onClose }: PeriodSheetProps) {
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
