import { Column } from '../../Layout';
import { Text } from '../../Text';
import { PickRow } from '../PickRow';
import { useRoom } from '../roomContext';
import { usePicks } from '../selectors';
import { SquadOutlook } from '../SquadOutlook';
import { RoomSheet } from './RoomSheet';

export function TeamSheet({ teamId }: { teamId: string }) {
  const { teamName } = useRoom();
  const squad = usePicks().filter((pick) => pick.teamId === teamId);
  return (
    <RoomSheet title={teamName(teamId)}>
      {squad.length > 0 ? (
        <SquadOutlook teamId={teamId} />
      ) : (
        <Text>No players yet. The squad and its projected ranks appear with its first.</Text>
      )}
      <Column gap={0}>
        {squad.map((pick) => (
          <PickRow key={pick.playerId} pick={pick} />
        ))}
      </Column>
    </RoomSheet>
  );
}
