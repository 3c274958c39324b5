import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CategoryTiles } from '@/components/draft/CategoryTiles';
import { TakePlayer } from '@/components/draft/dock/TakePlayer';
import { useRoom } from '@/components/draft/roomContext';
import {
  useHasLot,
  useIsMyTurn,
  useMyTeam,
  usePicks,
  useSuggestedPrices,
} from '@/components/draft/selectors';
import { setQueued, useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { countOf } from '@fcl/core/text/phrases';
import { LimitField } from './LimitField';
import { RoomSheet } from './RoomSheet';

export function PlayerSheet({ playerId }: { playerId: string }) {
  const { pool, franchise, teamOrYou, closeSheet, filterPool } = useRoom();
  const myTeam = useMyTeam();
  const pick = usePicks().find((made) => made.playerId === playerId);
  const suggested = useSuggestedPrices()?.get(playerId);
  const hasLot = useHasLot();
  const canTake = useIsMyTurn() && !hasLot && !pick;
  const isQueued = useInstructions().queue.includes(playerId);
  const change = useChangeInstructions();
  const player = pool.byId.get(playerId);
  if (!player || !myTeam) return null;

  const { name, role, realTeamId, rank, past } = player;
  const canPlan = !pick && myTeam.openSpots > 0;
  const fate =
    pick && `Drafted by ${teamOrYou(pick.teamId, 'you')}${pick.price === null ? '' : ` for ${pick.price}`}`;
  const finish = () => {
    closeSheet();
    filterPool({ search: '' });
  };

  return (
    <RoomSheet title={name} footer={canTake && <TakePlayer playerId={playerId} onAccepted={finish} />}>
      <Row>
        <Avatar player={player} size={48} />
        <Column gap={0} grow>
          <Text variant="label">{dotted(roleLabel(role), franchise(realTeamId))}</Text>
          <Text variant="caption" tone="accent">
            {dotted(`Rank ${rank}`, fate, suggested !== undefined && `Suggested ${suggested}`)}
          </Text>
          <Text variant="caption">
            {past
              ? countOf(past.matches, 'past match', 'past matches')
              : 'No past figures, so his rank says little'}
          </Text>
        </Column>
        {canPlan && (
          <Button
            compact
            online
            kind="secondary"
            icon={isQueued ? 'star' : 'star-outline'}
            label={isQueued ? 'Queued' : 'Queue'}
            means={playerId}
            onPress={() => change(setQueued(playerId, !isQueued))}
          />
        )}
      </Row>
      {past && <CategoryTiles past={past} />}
      {canPlan && suggested !== undefined && (
        <LimitField
          list="ceilings"
          playerId={playerId}
          label="Bid up to"
          hint="Private. Bids the least needed."
        />
      )}
      {canPlan && myTeam.loyalRealTeamId === realTeamId && myTeam.rtmLeft > 0 && (
        <LimitField
          list="matchLimits"
          playerId={playerId}
          label="Match up to"
          hint="Private. Uses an RTM card."
        />
      )}
    </RoomSheet>
  );
}
