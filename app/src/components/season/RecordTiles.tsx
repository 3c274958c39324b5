import { Badge } from '@/components/Badge';
import { Section } from '@/components/Section';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { useLeagueView } from './leagueView';

interface Props {
  title: string;
  hint?: string;
  record: PlayingRecord;
}

/** A player's figures in the league's categories. */
export function RecordTiles({ record, ...section }: Props) {
  const { enabledCategories } = useLeagueView().league.rules;
  return (
    <Section {...section} trailing={<Badge label={countOf(record.matches, 'match', 'matches')} />}>
      {record.matches > 0 ? (
        <StatTiles
          stats={enabledCategories.map((category) => ({
            label: CATEGORIES[category].label,
            value: formatCategory(category, record),
          }))}
        />
      ) : (
        !section.hint && <Text variant="detail">Figures appear here after their first match.</Text>
      )}
    </Section>
  );
}
