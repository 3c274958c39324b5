import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useSquadStanding } from '@/components/draft/houseRules';
import { Line } from '@/components/draft/Line';
import { PresenceBadge } from '@/components/draft/PresenceBadge';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, usePicks, useTeam } from '@/components/draft/selectors';
import { describeTurn } from '@/components/draft/wording';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { dotted } from '@/format/dotted';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { radius, space } from '@/theme/tokens';
import { maximumBid, teamOnClock } from '@fcl/core/draft/teams';
import type { RoomTeam } from '@fcl/core/protocol/draftRoom';
import { countOf } from '@fcl/core/text/phrases';
import { ScrollView, StyleSheet } from 'react-native';

export function Teams() {
  const { teams, teamCount, myTeamId, playsFor, openSheet } = useRoom();
  const isWide = useIsWide();
  const isAuction = useIsAuction();
  const hasPicks = usePicks().length > 0;
  const emptySeats = teamCount - teams.length;
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {hasPicks && (
        <Row>
          {!isWide && (
            <Button
              compact
              grow
              kind="secondary"
              label={playsFor ? 'Its squad' : 'My squad'}
              onPress={() => openSheet({ name: 'team', teamId: myTeamId })}
            />
          )}
          <Button
            compact
            grow
            kind="secondary"
            label={isAuction ? 'Spend by role' : 'Picks by role'}
            onPress={() => openSheet({ name: 'spending' })}
          />
        </Row>
      )}
      {teams.map((team, index) => (
        <TeamCard key={team.id} slot={index + 1} {...team} />
      ))}
      {emptySeats > 0 && (
        <Text variant="detail" center>
          {countOf(emptySeats, 'seat is', 'seats are')} still empty.
        </Text>
      )}
    </ScrollView>
  );
}

function TeamCard({ id, name, managerName, slot }: RoomTeam & { slot: number }) {
  const { myTeamId, commissionerTeamId, leagueId, franchise, openSheet, isOwnTeam } = useRoom();
  const team = useTeam(id);
  const isAuction = useIsAuction();
  const standing = useSquadStanding(id);
  if (!team) return null;
  const loyalty = franchise(team.loyalRealTeamId);
  const isMine = id === myTeamId;
  const spots = countOf(team.openSpots, 'spot');

  return (
    <Card highlighted={isMine} onPress={() => openSheet({ name: 'team', teamId: id })} style={styles.card}>
      <Row>
        <Line variant="label" grow>{`${slot}. ${name}`}</Line>
        <Stance teamId={id} />
        <PresenceBadge teamId={id} />
      </Row>
      <Row>
        <Line variant="caption" grow>
          {dotted(
            isOwnTeam(id) ? 'You' : managerName,
            leagueId && id === commissionerTeamId && 'Commissioner',
          )}
        </Line>
        <Line variant="caption">
          {isAuction ? (loyalty ? `${team.rtmLeft} RTM · ${loyalty}` : 'No RTM') : `${spots} open`}
        </Line>
      </Row>
      {isAuction && (
        <Line variant="caption" tone="accent" figures>
          {dotted(`Budget ${team.budget}`, `Max ${maximumBid(team)}`, spots)}
        </Line>
      )}
      {standing !== '' && (
        <Text variant="caption" tone="text">
          {standing}
        </Text>
      )}
    </Card>
  );
}

/** Where a team stands on this turn or lot. A bid redraws only this word. */
function Stance({ teamId }: { teamId: string }) {
  const stance = useDraft(({ state }) => {
    if (teamOnClock(state) === teamId) return describeTurn(state);
    if (state.lot?.highBid.teamId === teamId) return 'Leads';
    return state.lot?.passedIds.includes(teamId) ? 'Passed' : '';
  });
  return (
    <Line variant="caption" tone={stance === 'Passed' ? 'muted' : 'good'}>
      {stance}
    </Line>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: space.sm },
  card: { gap: 0, paddingVertical: 6, paddingHorizontal: space.md, borderRadius: radius.control },
});
