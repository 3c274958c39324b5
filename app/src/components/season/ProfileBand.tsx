import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { Surface } from '@/theme/surface';
import { colors, radius, roleColor, space } from '@/theme/tokens';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { StyleSheet } from 'react-native';
import { useLeagueView } from './leagueView';

export function ProfileBand({ player, hold }: { player: LeaguePlayer; hold?: string }) {
  const { teamName, franchiseName } = useLeagueView();
  const { name, role, rank, realTeamId, teamId, isStarting } = player;
  return (
    <Surface value="dark">
      <Column style={styles.band}>
        <Avatar player={player} size={96} />
        <Column gap={0}>
          <Text variant="hero" role="heading" aria-level={2} center>
            {name}
          </Text>
          <Text variant="detail" center>
            {franchiseName(realTeamId)}
          </Text>
        </Column>
        <Row>
          <Badge label={roleLabel(role)} fill={roleColor(role)} />
          <Badge label={`Rank ${rank}`} />
        </Row>
        <Text variant="label" tone="accent" center>
          {dotted(teamId && `${isStarting ? 'Starting' : 'On the bench'} for ${teamName(teamId)}`, hold) ||
            'Free agent'}
        </Text>
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    padding: space.xl,
    borderBottomLeftRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    backgroundColor: colors.plum,
  },
});
