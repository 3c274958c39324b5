import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Deferred } from '@/components/Deferred';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { GhostScoreTiles } from '@/components/season/GhostScoreTiles';
import { useLeagueView } from '@/components/season/leagueView';
import { ProfileBand } from '@/components/season/ProfileBand';
import { RecordTiles } from '@/components/season/RecordTiles';
import { RosterHistory } from '@/components/season/RosterHistory';
import { SeasonScreen } from '@/components/season/SeasonScreen';
import { useMarketMove } from '@/components/season/useMarketMove';
import { Section } from '@/components/Section';
import { formatLine } from '@/format/scoring';
import { formatDateTime } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { playerDetailQuery } from '@/services/rosters';
import type { Totals } from '@fcl/core/cricket/figures';
import type { Match } from '@fcl/core/protocol/cricket';
import type { PlayerDetail } from '@fcl/core/protocol/rosters';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

export function PlayerDetailScreen({ route: { params } }: ScreenProps<'PlayerDetail'>) {
  const query = useServerData(playerDetailQuery(params.leagueId, params.playerId));
  return (
    <SeasonScreen leagueId={params.leagueId} surface="light" offersMoves>
      <Loaded query={query}>{(player) => <Profile player={player} />}</Loaded>
    </SeasonScreen>
  );
}

const Profile = memo(function Profile({ player }: { player: PlayerDetail }) {
  const { move, hold } = useMarketMove(player);
  const { nextMatch, liveLine, season, past, ghostScores, history } = player;
  const earlier = player.played.filter(({ match }) => match.id !== nextMatch?.id).reverse();

  return (
    <>
      <ProfileBand player={player} hold={hold} />
      {move && <Button {...move} label={move.spoken} compact online />}
      {nextMatch && <MatchLine match={nextMatch} totals={liveLine} />}
      {[...ghostScores].reverse().map((ghost, index) => (
        <GhostScoreTiles key={index} ghost={ghost} />
      ))}
      <RecordTiles title="This season" record={season} />
      <RosterHistory history={history} />
      <Deferred>
        {earlier.length > 0 && (
          <Section title="Match by match">
            {earlier.map((line) => (
              <MatchLine key={line.match.id} {...line} />
            ))}
          </Section>
        )}
        {past && <RecordTiles title="Before this season" record={past} />}
      </Deferred>
    </>
  );
});

function MatchLine({ match, totals }: { match: Match; totals: Totals | null }) {
  const { leagueId, matchName } = useLeagueView();
  const navigation = useNavigation();
  const isLive = match.status === 'live';
  const waiting = isLive ? 'No figures yet' : 'Next match';
  return (
    <ListCard
      title={totals ? formatLine(totals) : waiting}
      subline={`${matchName(match)} · ${formatDateTime(match.startAt)}`}
      trailing={isLive && <Badge label="Live" mood="bad" />}
      onPress={() => navigation.navigate('Scorecard', { leagueId, matchId: match.id })}
    />
  );
}
