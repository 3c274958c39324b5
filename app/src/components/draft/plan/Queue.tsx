import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useHoldings, useIsAuction } from '@/components/draft/selectors';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import { moveInQueue } from '@fcl/core/draft/plan/editPlan';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DragList } from './DragList';
import { PlanRow } from './PlanRow';
import { PlanTools, PlanTotal } from './PlanTools';

/** The private queue, then any other player with a limit. Drafted players stay stored, in case of a revert. */
export function Queue() {
  const { pool, playsFor, teamName, openSheet, showPanel } = useRoom();
  const instructions = useInstructions();
  const change = useChangeInstructions();
  const verb = useIsAuction() ? 'nominated' : 'picked';
  const holdings = useHoldings();
  const move = useCallback(
    (playerId: string, placeOfId: string) =>
      change(({ queue }) => ({ queue: moveInQueue(queue, playerId, placeOfId) })),
    [change],
  );

  const isAvailable = (id: string) => pool.byId.has(id) && !holdings.has(id);
  const queuedIds = instructions.queue.filter(isAvailable);
  const limitedIds = [...instructions.ceilings, ...instructions.matchLimits].map(({ playerId }) => playerId);
  const otherIds = [...new Set(limitedIds)].filter((id) => isAvailable(id) && !queuedIds.includes(id));

  if (playsFor) {
    return (
      <Text variant="detail" center style={styles.note}>
        {`The queue and limits of ${teamName(playsFor)} are private to its manager. Switch to your team for yours.`}
      </Text>
    );
  }
  if (queuedIds.length + otherIds.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="star-outline"
          title="Your queue is empty"
          hint={`Star the players you want. If your time runs out, the first is ${verb}.`}
        >
          <Row wrap>
            <Button compact kind="secondary" label="Find players" onPress={() => showPanel('Pool')} />
            <Button
              compact
              online
              kind="secondary"
              label="Paste a list"
              onPress={() => openSheet({ name: 'pastePlan' })}
            />
          </Row>
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <>
      <PlanTotal playerIds={[...queuedIds, ...otherIds]} />
      <DragList
        ids={queuedIds}
        onMove={move}
        header={<PlanTools />}
        renderRow={(playerId, place) => (
          <PlanRow
            playerId={playerId}
            place={place}
            isQueued
            aboveId={queuedIds[place - 1]}
            belowId={queuedIds[place + 1]}
            onMove={move}
          />
        )}
      >
        {otherIds.map((playerId, index) => (
          <PlanRow key={playerId} playerId={playerId} place={queuedIds.length + index} onMove={move} />
        ))}
        <Text variant="detail" center style={styles.note}>
          Only you see this. If your time runs out, the first in your queue is {verb}.
        </Text>
      </DragList>
    </>
  );
}

const styles = StyleSheet.create({ note: { padding: space.md } });
