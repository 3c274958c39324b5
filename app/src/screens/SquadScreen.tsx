import { SeasonScreen } from '@/components/season/SeasonScreen';
import { TeamSquad } from '@/components/season/TeamSquad';
import type { ScreenProps } from '@/navigation/routes';

export function SquadScreen({ route: { params } }: ScreenProps<'Squad'>) {
  return (
    <SeasonScreen leagueId={params.leagueId} surface="light" offersMoves>
      <TeamSquad teamId={params.teamId} />
    </SeasonScreen>
  );
}
