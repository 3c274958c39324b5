import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { CategoryTable } from '@/components/season/CategoryTable';
import { useLeagueView } from '@/components/season/leagueView';
import { MatchCard } from '@/components/season/MatchCard';
import { MissingResultsNotice } from '@/components/season/MissingResultsNotice';
import { PeriodStepper } from '@/components/season/PeriodStepper';
import { SeasonScreen } from '@/components/season/SeasonScreen';
import { Section } from '@/components/Section';
import { useServerData } from '@/hooks/useServerData';
import type { LeagueTabProps } from '@/navigation/routes';
import { matchupsQuery, standingsQuery } from '@/services/scoring';
import type { MatchScore, PeriodTable } from '@fcl/core/protocol/scoring';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

export function MatchupsScreen({ leagueId }: LeagueTabProps) {
  const [chosenId, setChosenId] = useState<string>();
  const { periods = [], missing } = useServerData(standingsQuery(leagueId)).data ?? {};
  // The commissioner may have removed the chosen period since.
  const periodId = periods.find(({ id }) => id === chosenId)?.id;
  const query = useServerData(matchupsQuery(leagueId, periodId));

  return (
    <SeasonScreen leagueId={leagueId} surface="dark">
      <PeriodStepper
        periods={periods}
        periodId={periodId ?? query.data?.table?.periodId}
        onChange={setChosenId}
      />
      <MissingResultsNotice missing={missing} />
      <Loaded query={query}>
        {({ table }) =>
          table ? (
            <Period key={table.periodId} table={table} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title="No scoring periods yet"
              hint="The commissioner sets the schedule in League Settings, once there are fixtures."
            />
          )
        }
      </Loaded>
    </SeasonScreen>
  );
}

const Period = memo(function Period({ table }: { table: PeriodTable }) {
  const { leagueId } = useLeagueView();
  const navigation = useNavigation();
  const live = table.matches.filter(({ status }) => status === 'live');
  const others = table.matches.filter(({ status }) => status !== 'live');
  const renderMatch = (match: MatchScore) => (
    <MatchCard
      key={match.id}
      match={match}
      onPress={() => navigation.navigate('Scorecard', { leagueId, matchId: match.id })}
    />
  );

  return (
    <>
      {live.map(renderMatch)}
      {table.rows.length > 0 ? (
        <CategoryTable table={table} />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title="No points in this period"
          hint="Teams are ranked from the first ball of a match that starts in the period, after the draft."
        />
      )}
      {others.length > 0 && (
        <Deferred>
          <Section title="Matches">{others.map(renderMatch)}</Section>
        </Deferred>
      )}
    </>
  );
});
