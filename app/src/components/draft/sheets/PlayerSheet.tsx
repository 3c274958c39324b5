import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CategoryTiles } from '@/components/draft/CategoryTiles';
import { TakePlayer } from '@/components/draft/dock/TakePlayer';
import { useHasFinalRaise, useMyBars } from '@/components/draft/houseRules';
import { useRoom } from '@/components/draft/roomContext';
import {
  useHasLot,
  useIsMyTurn,
  useMyTeam,
  useHoldings,
  useSuggestedPrices,
} from '@/components/draft/selectors';
import { setQueued, useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { describeHolding } from '@/components/draft/wording';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { playerTraits } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { limitOn } from '@fcl/core/draft/instructions';
import { countOf } from '@fcl/core/text/phrases';
import { LimitField } from './LimitField';
import { RoomSheet } from './RoomSheet';

export function PlayerSheet({ playerId }: { playerId: string }) {
  const { pool, pastSeasons, franchise, teamOrYou, closeSheet, filterPool } = useRoom();
  const myTeam = useMyTeam();
  const pick = useHoldings().get(playerId);
  const bars = useMyBars();
  const hasFinalRaise = useHasFinalRaise();
  const suggested = useSuggestedPrices()?.get(playerId);
  const hasLot = useHasLot();
  const canTake = useIsMyTurn() && !hasLot && !pick && !bars.rules.has(playerId);
  const { queue, ceilings } = useInstructions();
  const isQueued = queue.includes(playerId);
  const change = useChangeInstructions();
  const player = pool.byId.get(playerId);
  if (!player || !myTeam) return null;

  const { name, realTeamId, rank, past } = player;
  const canPlan = !pick && myTeam.openSpots > 0 && !bars.rules.has(playerId);
  const fate = pick && describeHolding(pick, teamOrYou(pick.teamId, 'you'));
  const barredBy = bars.rules.get(playerId);
  const finish = () => {
    closeSheet();
    filterPool({ search: '' });
  };

  return (
    <RoomSheet title={name} footer={canTake && <TakePlayer playerId={playerId} onAccepted={finish} />}>
      <Row>
        <Avatar player={player} size={48} />
        <Column gap={0} grow>
          <Text variant="label">{playerTraits(player, franchise(realTeamId))}</Text>
          <Text variant="caption" tone="accent">
            {dotted(`Rank ${rank}`, fate, suggested !== undefined && `Suggested ${suggested}`)}
          </Text>
          <Text variant="caption">
            {past
              ? dotted(countOf(past.matches, 'past match', 'past matches'), pastSeasons)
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
      <Notice mood="attention" message={barredBy && `Your squad cannot take him: ${barredBy}.`} />
      {past && <CategoryTiles past={past} />}
      {canPlan && suggested !== undefined && (
        <LimitField
          list="ceilings"
          playerId={playerId}
          label="Bid up to"
          hint="Private. Bids the least needed."
        />
      )}
      {canPlan && hasFinalRaise && limitOn(ceilings, playerId) && (
        <LimitField list="raises" playerId={playerId} label="If matched, raise to" />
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
