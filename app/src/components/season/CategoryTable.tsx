import { Deferred } from '@/components/Deferred';
import { Section } from '@/components/Section';
import { StatTiles } from '@/components/StatTiles';
import { Table } from '@/components/Table';
import { Text } from '@/components/Text';
import { categoryColumn, formatStanding } from '@/format/scoring';
import { useIsWide } from '@/hooks/useIsWide';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { describeWeights } from '@fcl/core/protocol/rules/scoringRules';
import type { PeriodTable } from '@fcl/core/protocol/scoring';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ContributionSheet } from './ContributionSheet';
import { useLeagueView } from './leagueView';
import { rankedFigures } from './rankedFigures';

/** With its share of the gap between columns. */
const DIGIT_WIDTH = 11;

export function CategoryTable({ table }: { table: PeriodTable }) {
  const { league, leagueId, teamName } = useLeagueView();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [opened, setOpened] = useState<{ teamId: string; category: CategoryId }>();

  const figures = rankedFigures(table);
  const weights = describeWeights(league.rules.categoryWeights) || null;
  const figuresFor = (teamId?: string) => figures.filter((figure) => figure.teamId === teamId);
  const openedFigure = figuresFor(opened?.teamId).find(({ category }) => category === opened?.category);
  const widthOf = (category: CategoryId) =>
    Math.max(
      isWide ? 64 : 50,
      ...figures
        .filter((figure) => figure.category === category)
        .map(({ text }) => text.length * DIGIT_WIDTH),
    );

  return (
    <>
      <Section title="Your categories">
        <StatTiles
          stats={figuresFor(league.myTeamId).map((figure) => ({
            label: CATEGORIES[figure.category].label,
            value: figure.text,
            note: figure.place,
            onPress: () => setOpened(figure),
          }))}
        />
      </Section>
      <Section title="All teams" hint="Tap a figure for its points and players.">
        <Deferred>
          <Table
            nameLabel="Team"
            columns={table.categories.map((category) => categoryColumn(category, widthOf(category)))}
            rows={table.rows.map(({ teamId, points }) => ({
              key: teamId,
              name: {
                text: teamName(teamId),
                note: formatStanding(points, table.rows),
                onPress: () => navigation.navigate('Squad', { leagueId, teamId }),
              },
              cells: figuresFor(teamId).map((figure) => ({
                text: figure.text,
                note: figure.place,
                onPress: () => setOpened(figure),
              })),
              highlighted: teamId === league.myTeamId,
            }))}
          />
        </Deferred>
        {weights && <Text variant="detail">Points are multiplied: {weights}.</Text>}
        {figures.some(({ text }) => text.endsWith('*')) && (
          <Text variant="detail">* Too few balls to meet the minimum, so it ranks last.</Text>
        )}
      </Section>
      {openedFigure && (
        <ContributionSheet table={table} figure={openedFigure} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
