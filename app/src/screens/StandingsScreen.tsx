import { AttentionCards } from '@/components/AttentionCards';
import { Badge } from '@/components/Badge';
import { Deferred } from '@/components/Deferred';
import { Icon } from '@/components/Icon';
import { HomeScreenOffer } from '@/components/league/HomeScreenOffer';
import { PreDraftCards } from '@/components/league/PreDraftCards';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Leaderboard } from '@/components/season/Leaderboard';
import { useLeagueView } from '@/components/season/leagueView';
import { MissingResultsNotice } from '@/components/season/MissingResultsNotice';
import { PointsByPeriod } from '@/components/season/PointsByPeriod';
import { SeasonScreen } from '@/components/season/SeasonScreen';
import { Section } from '@/components/Section';
import { standingsMessage } from '@/components/share/messages';
import { ShareButton } from '@/components/share/ShareButton';
import { dotted } from '@/format/dotted';
import { formatDay } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import type { LeagueTabProps } from '@/navigation/routes';
import { standingsQuery } from '@/services/scoring';
import type { LeagueTable, Standings } from '@fcl/core/protocol/scoring';
import { describeTitle, winnerIdsOf } from '@fcl/core/scoring/leagueEnd';
import { listOf } from '@fcl/core/text/phrases';
import { titleOf } from '@fcl/core/tournament/title';
import { memo } from 'react';

export function StandingsScreen({ leagueId }: LeagueTabProps) {
  const query = useServerData(standingsQuery(leagueId));
  return (
    <SeasonScreen leagueId={leagueId} surface="dark">
      <PreDraftCards leagueId={leagueId} />
      <Loaded query={query}>{(standings) => <StandingsTable standings={standings} />}</Loaded>
    </SeasonScreen>
  );
}

const StandingsTable = memo(function StandingsTable({ standings }: { standings: LeagueTable }) {
  const { league, teamName } = useLeagueView();
  const { phase, tournament, teams, rules } = league;
  const isProvisional =
    Boolean(standings.missing) || standings.periods.some(({ status }) => status === 'provisional');
  const provisional = <Badge label="Provisional" mood="attention" />;
  const seats = <Badge label={`${teams.length} of ${rules.teamCount} teams`} />;
  const badge = {
    setup: seats,
    drafting: seats,
    season: isProvisional && provisional,
    ended: standings.missing ? provisional : <Badge label="Final" mood="good" />,
  }[phase];
  const hint = dotted(titleOf(tournament), phase === 'season' && describeProgress(standings));

  return (
    <>
      {phase === 'season' && <AttentionCards leagueId={league.id} />}
      {phase !== 'drafting' && phase !== 'ended' && <HomeScreenOffer />}
      {phase === 'ended' && (
        <ListCard
          highlighted
          leading={<Icon name="trophy-outline" size={36} />}
          title={describeTitle(winnerIdsOf(standings).map(teamName))}
          subline="The league has ended"
        />
      )}
      <MissingResultsNotice missing={standings.missing} />
      <Section title="Standings" trailing={badge} hint={hint}>
        <Leaderboard standings={standings} />
        {standings.rows.some(({ points }) => points > 0) && (
          <ShareButton
            what="standings"
            text={standingsMessage(
              dotted(
                league.name,
                phase === 'ended' && !standings.missing ? 'Final' : describeProgress(standings),
              ),
              standings,
              teamName,
            )}
          />
        )}
      </Section>
      <Deferred>
        <PointsByPeriod standings={standings} />
      </Deferred>
    </>
  );
});

function describeProgress({ periods }: Standings): string {
  const running = periods.flatMap(({ status }, index) => (status === 'provisional' ? String(index + 1) : []));
  if (running.length > 0)
    return `${running.length > 1 ? 'Periods' : 'Period'} ${listOf(running)} of ${periods.length} in play`;
  const next = periods.find(({ status }) => status === 'upcoming');
  return next
    ? `Period ${periods.indexOf(next) + 1} of ${periods.length} starts ${formatDay(next.startAt)}`
    : '';
}
