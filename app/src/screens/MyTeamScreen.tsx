import { SeasonScreen } from '@/components/season/SeasonScreen';
import { TeamSquad } from '@/components/season/TeamSquad';
import type { LeagueTabProps } from '@/navigation/routes';

export function MyTeamScreen({ leagueId }: LeagueTabProps) {
  return (
    <SeasonScreen leagueId={leagueId} surface="light" offersMoves>
      <TeamSquad />
    </SeasonScreen>
  );
}
