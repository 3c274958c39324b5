import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { dotted } from '@/format/dotted';
import { formatStanding } from '@/format/scoring';
import { useServerData } from '@/hooks/useServerData';
import { squadQuery } from '@/services/rosters';
import { standingsQuery } from '@/services/scoring';
import { useNavigation } from '@react-navigation/native';
import { useLeagueView } from './leagueView';
import { Lineup } from './Lineup';

export function TeamSquad({ teamId: chosenId }: { teamId?: string }) {
  const { league, leagueId, teamName, managerName } = useLeagueView();
  const teamId = chosenId ?? league.myTeamId;
  const navigation = useNavigation();
  const query = useServerData(squadQuery(leagueId, teamId));
  const table = useServerData(standingsQuery(leagueId)).data?.rows ?? [];

  const isMine = teamId === league.myTeamId;
  const points = table.find((row) => row.teamId === teamId)?.points;
  const standing = points ? formatStanding(points, table) : null;

  return (
    <Loaded query={query}>
      {(squad) => (
        <>
          <ListCard
            title={teamName(teamId)}
            subline={dotted(managerName(teamId), standing)}
            trailing={
              isMine &&
              league.phase === 'season' && (
                <Button
                  label="Waivers"
                  compact
                  onPress={() => navigation.navigate('WaiverBid', { leagueId })}
                />
              )
            }
          />
          {squad.canSetLineup && !isMine && (
            <Notice
              mood="neutral"
              message="This team has no manager, so you set its lineup as commissioner."
            />
          )}
          {squad.players.length > 0 ? (
            <Lineup teamId={teamId} squad={squad} />
          ) : (
            <EmptyState
              icon="shirt-outline"
              title="No players yet"
              hint="The squad appears here once the draft has ended."
            />
          )}
        </>
      )}
    </Loaded>
  );
}
