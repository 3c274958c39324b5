import { Button } from '@/components/Button';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, useMyTeam, useSuggestedPrices } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { Row } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { space } from '@/theme/tokens';
import { limitOn } from '@fcl/core/draft/instructions';
import { addToPlan, missingLimits } from '@fcl/core/draft/plan/editPlan';
import { sumOf } from '@fcl/core/statistics';
import { countOf } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';

export function PlanTotal({ playerIds }: { playerIds: string[] }) {
  const { ceilings } = useInstructions();
  const isAuction = useIsAuction();
  const { budget = 0, openSpots = 0 } = useMyTeam() ?? {};
  const total = sumOf(playerIds.map((id) => limitOn(ceilings, id)?.amount ?? 0));
  return (
    <Line variant="caption" tone="accent" figures style={styles.total}>
      {dotted(
        `${playerIds.length} for ${countOf(openSpots, 'spot')}`,
        isAuction && `Limits ${total} of ${budget}${total > budget ? `, ${total - budget} over` : ''}`,
      )}
    </Line>
  );
}

export function PlanTools() {
  const { openSheet } = useRoom();
  const prices = useSuggestedPrices();
  const instructions = useInstructions();
  const change = useChangeInstructions();
  const missing = prices ? missingLimits(instructions, prices) : [];
  return (
    <Row style={styles.tools}>
      <Button
        compact
        online
        grow={!prices}
        kind="secondary"
        label="Paste a list"
        onPress={() => openSheet({ name: 'pastePlan' })}
      />
      {prices && (
        <Button
          compact
          online
          grow
          kind="secondary"
          label="Fill prices"
          spoken="Fill prices: empty limits take the suggested price"
          disabled={missing.length === 0}
          means={JSON.stringify(missing)}
          onPress={() => change((current) => addToPlan(current, missing))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 0 }, tools: { paddingBottom: space.xs } });
