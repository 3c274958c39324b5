import { Badge } from '@/components/Badge';
import type { RoomNames } from '@/components/draft/roomContext';
import { PlayerRow } from '@/components/PlayerRow';
import { Text } from '@/components/Text';
import type { Signing } from '@fcl/core/draft/recap';

interface Props {
  signing: Signing;
  names: RoomNames;
  note: string;
}

/** What was expected of a signing, to set beside what it cost. */
export const describeExpectation = ({ listPrice, player }: Signing) =>
  listPrice === null ? `rank\u00A0${player.rank}` : `worth\u00A0${listPrice}`;

export function SigningRow({ signing: { player, price, pickNo, round, viaRtm }, names, note }: Props) {
  return (
    <PlayerRow
      player={player}
      franchise={names.franchise(player.realTeamId)}
      note={note}
      trailing={
        <>
          {viaRtm && <Badge label="RTM" mood="attention" />}
          {pickNo === null && <Badge label="Retained" />}
          <Text variant={price === null ? 'label' : 'cardTitle'} tone="accent" figures>
            {price ?? (pickNo === null ? `Round ${round}` : `Pick ${pickNo}`)}
          </Text>
        </>
      }
    />
  );
}
