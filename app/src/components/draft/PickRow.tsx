import { Badge } from '@/components/Badge';
import { PlayerRow } from '@/components/PlayerRow';
import { Text } from '@/components/Text';
import { type Holding, isRetention } from '@fcl/core/draft/availablePlayers';
import type { ReactNode } from 'react';
import { useRoom } from './roomContext';

interface Props {
  pick: Holding;
  note?: string;
  means?: string;
  children?: ReactNode;
}

export function PickRow({ pick, note, means, children }: Props) {
  const { pool, franchise, openSheet } = useRoom();
  const { playerId, price } = pick;
  const player = pool.byId.get(playerId);
  if (!player) return null;
  return (
    <PlayerRow
      player={player}
      franchise={franchise(player.realTeamId)}
      note={note}
      means={means}
      onPress={() => openSheet({ name: 'player', playerId })}
      trailing={
        <>
          {isRetention(pick) ? (
            <Badge label="Retained" />
          ) : (
            pick.viaRtm && <Badge label="RTM" mood="attention" />
          )}
          {price !== null && (
            <Text variant="cardTitle" tone="accent" figures>
              {price}
            </Text>
          )}
          {children}
        </>
      }
    />
  );
}
