import { Badge, type Mood } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPeriod } from '@/format/period';
import { deviceTimeZone } from '@/format/time';
import type { PeriodStatus, Standings } from '@fcl/core/protocol/scoring';
import { StyleSheet } from 'react-native';

const STATUS_MOODS: Record<PeriodStatus, Mood> = {
  upcoming: 'neutral',
  provisional: 'attention',
  settled: 'good',
};

interface Props {
  periods: Standings['periods'];
  periodId: string | undefined;
  onChange: (periodId: string) => void;
}

export function PeriodStepper({ periods, periodId, onChange }: Props) {
  const index = periods.findIndex(({ id }) => id === periodId);
  const [previous, period, next] = [periods[index - 1], periods[index], periods[index + 1]];
  if (!period) return null;
  return (
    <Row>
      <IconButton
        icon="chevron-back-outline"
        label="Previous period"
        disabled={!previous}
        onPress={() => previous && onChange(previous.id)}
      />
      <Column gap={0} grow>
        <Row wrap style={styles.title}>
          <Text variant="section" role="heading" aria-level={2}>
            Period {index + 1}
          </Text>
          <Badge label={period.status} mood={STATUS_MOODS[period.status]} />
        </Row>
        <Text variant="caption" center>
          {formatPeriod(period, deviceTimeZone())}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward-outline"
        label="Next period"
        disabled={!next}
        onPress={() => next && onChange(next.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'center' } });
