import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { InningsTables } from '@/components/season/InningsTables';
import { useLeagueView } from '@/components/season/leagueView';
import { MatchCard } from '@/components/season/MatchCard';
import { SeasonScreen } from '@/components/season/SeasonScreen';
import { Segments } from '@/components/Segments';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { scorecardQuery } from '@/services/scoring';
import type { Match } from '@fcl/core/protocol/cricket';
import type { LeagueScorecard } from '@fcl/core/protocol/scoring';
import { listOf, ordinal } from '@fcl/core/text/phrases';
import { useState } from 'react';

export function ScorecardScreen({ route: { params } }: ScreenProps<'Scorecard'>) {
  const query = useServerData(scorecardQuery(params.leagueId, params.matchId));
  return (
    <SeasonScreen leagueId={params.leagueId} surface="light">
      <Loaded query={query}>{(scorecard) => <Scorecard {...scorecard} />}</Loaded>
    </SeasonScreen>
  );
}

function Scorecard({ match, lines, isInSchedule }: LeagueScorecard) {
  const { league, franchiseName } = useLeagueView();
  const [chosen, setChosen] = useState<number>();
  // Someone who has been following the play stays with the latest innings when the result comes.
  const [isFollowing] = useState(match.status !== 'done');

  const played = [...new Set(lines.map(({ innings }) => innings))];
  const shown = played.find((innings) => innings === chosen) ?? played.at(isFollowing ? -1 : 0);
  const excluded = league.rules.excludedRealTeamIds.filter(
    (id) => id === match.homeId || id === match.awayId,
  );

  return (
    <>
      <MatchCard match={match} hero />
      {!isInSchedule && (
        <Notice
          mood="neutral"
          message="This match does not count here: it started before the draft ended, or lies outside the league’s periods."
        />
      )}
      {excluded.length > 0 && (
        <Notice
          mood="neutral"
          message={`This league excludes ${listOf(excluded.map(franchiseName))}, so their players are left out.`}
        />
      )}
      {played.length > 1 && (
        <Segments
          label="Innings"
          choices={played.map((innings) => ({
            value: innings,
            label: `${ordinal(innings)} ${played.length > 2 ? 'inns' : 'innings'}`,
          }))}
          value={shown}
          onChange={setChosen}
        />
      )}
      <InningsTables lines={lines.filter(({ innings }) => innings === shown)} />
      {lines.length === 0 && excluded.length < 2 && <NoFigures status={match.status} />}
    </>
  );
}

function NoFigures({ status }: Pick<Match, 'status'>) {
  return status === 'abandoned' ? (
    <EmptyState
      icon="rainy-outline"
      title="Match abandoned"
      hint="Nothing from a match with no result counts."
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title="No figures yet"
      hint="The scorecard fills in here as play is reported."
    />
  );
}
