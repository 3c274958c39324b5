import { PointsRace } from '@/components/charts/onDemand';
import { Section } from '@/components/Section';
import { Table } from '@/components/Table';
import type { Standings } from '@fcl/core/protocol/scoring';
import { useLeagueView } from './leagueView';

export function PointsByPeriod({ standings: { rows, periods } }: { standings: Standings }) {
  const { league, teamName } = useLeagueView();
  const begun = periods
    .map(({ status }, index) => ({ status, index }))
    .filter(({ status }) => status !== 'upcoming')
    .reverse();
  if (begun.length < 2 || rows.every(({ points }) => points === 0)) return null;
  const hasProvisional = begun.some(({ status }) => status === 'provisional');

  return (
    <>
      <PointsRace
        rows={rows}
        periodCount={(begun[0]?.index ?? 0) + 1}
        teamName={teamName}
        myTeamId={league.myTeamId}
      />
      <Section title="By period" hint={hasProvisional ? 'Newest first. * is provisional.' : 'Newest first.'}>
        <Table
          nameLabel="Team"
          columns={begun.map(({ status, index }) => ({
            label: `P${index + 1}${status === 'provisional' ? '*' : ''}`,
            spoken: `period ${index + 1}, ${status}`,
            width: 52,
          }))}
          rows={rows.map(({ teamId, periodPoints }) => ({
            key: teamId,
            name: { text: teamName(teamId) },
            cells: begun.map(({ index }) => ({ text: periodPoints[index] || '–' })),
            highlighted: teamId === league.myTeamId,
          }))}
        />
      </Section>
    </>
  );
}
