import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, usePicks } from '@/components/draft/selectors';
import {
  setQueued,
  swapQueued,
  useChangeInstructions,
  useInstructions,
} from '@/components/draft/useInstructions';
import { describeLimits } from '@/components/draft/wording';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/stores/connection';
import { space } from '@/theme/tokens';
import { ScrollView, StyleSheet } from 'react-native';

/** The private queue, then any other player with a limit. Drafted players stay stored, in case of a revert. */
export function Queue() {
  const { pool, franchise, openSheet, showPanel } = useRoom();
  const instructions = useInstructions();
  const change = useChangeInstructions();
  const isOnline = useIsOnline();
  const verb = useIsAuction() ? 'nominated' : 'picked';
  const drafted = new Set(usePicks().map(({ playerId }) => playerId));

  const stillAvailable = (ids: string[]) =>
    ids.flatMap((id) => (drafted.has(id) ? [] : (pool.byId.get(id) ?? [])));
  const queued = stillAvailable(instructions.queue);
  const limitedIds = [...instructions.ceilings, ...instructions.matchLimits].map(({ playerId }) => playerId);
  const listed = stillAvailable([...new Set([...instructions.queue, ...limitedIds])]);

  if (listed.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="star-outline"
          title="Your queue is empty"
          hint={`Star the players you want. If your time runs out, the first is ${verb}.`}
        >
          <Button compact kind="secondary" label="Find players" onPress={() => showPanel('Pool')} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <ScrollView>
      {listed.map((player, index) => {
        const { id, name } = player;
        const means = `${index} ${id}`;
        const mover = (direction: 'up' | 'down', neighbourId: string | undefined) => (
          <IconButton
            bare
            icon={`chevron-${direction}-outline`}
            label={`Move ${name} ${direction}`}
            means={`${means} ${neighbourId}`}
            disabled={!neighbourId || !isOnline}
            onPress={() => neighbourId && change(swapQueued(id, neighbourId))}
          />
        );
        return (
          <PlayerRow
            key={id}
            player={player}
            franchise={franchise(player.realTeamId)}
            means={means}
            note={describeLimits(instructions, id)}
            onPress={() => openSheet({ name: 'player', playerId: id })}
            trailing={
              index < queued.length && (
                <Row gap={0}>
                  {mover('up', queued[index - 1]?.id)}
                  {mover('down', queued[index + 1]?.id)}
                  <IconButton
                    bare
                    icon="close-outline"
                    label={`Remove ${name} from your queue`}
                    means={means}
                    disabled={!isOnline}
                    onPress={() => change(setQueued(id, false))}
                  />
                </Row>
              )
            }
          />
        );
      })}
      <Text variant="detail" center style={styles.note}>
        Only you see this. If your time runs out, the first in your queue is {verb}.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ note: { padding: space.md } });
