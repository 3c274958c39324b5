import type { CategoryResult, PeriodTable } from '@fcl/core/protocol/scoring';
import { CATEGORIES, type CategoryId } from '@fcl/core/scoring/categories';
import { formatCategoryValue } from '@fcl/core/scoring/categoryValue';
import { countOf } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatPlace } from '../../format/scoring';
import { Section } from '../Section';
import { StatTiles } from '../StatTiles';
import { Table } from '../Table';
import { Text } from '../Text';
import { ContributionSheet, type RankedFigure } from './ContributionSheet';
import { useLeagueView } from './leagueView';

function figuresOf({ categories, rows }: PeriodTable): RankedFigure[] {
  return categories.flatMap((category, index) => {
    const field = rows.map(({ teamId, results }) => ({ teamId, ...(results[index] as CategoryResult) }));
    return field.map((result) => ({
      ...result,
      category,
      text:
        formatCategoryValue(category, result.value) +
        (result.meetsMinimum || result.value === null ? '' : '*'),
      place: formatPlace(result.points, field),
    }));
  });
}

export function CategoryTable({ table }: { table: PeriodTable }) {
  const { league, leagueId, teamName } = useLeagueView();
  const navigation = useNavigation();
  const [opened, setOpened] = useState<{ teamId: string; category: CategoryId }>();

  const figures = figuresOf(table);
  const figuresFor = (teamId?: string) => figures.filter((figure) => figure.teamId === teamId);
  const openedFigure = figuresFor(opened?.teamId).find(({ category }) => category === opened?.category);

  return (
    <>
      <Section title="Your categories">
        <StatTiles
          stats={figuresFor(league.myTeamId).map(({ category, text, place }) => ({
            label: `${CATEGORIES[category].shortLabel} · ${place}`,
            value: text,
          }))}
        />
      </Section>
      <Section
        title="All teams"
        hint="Each figure with its rank and points. Tap one for the players behind it."
      >
        <Table
          nameLabel="Team"
          columns={table.categories.map((category) => ({
            label: CATEGORIES[category].shortLabel,
            spoken: CATEGORIES[category].label,
            width: 80,
          }))}
          rows={table.rows.map(({ teamId, points }) => ({
            key: teamId,
            name: {
              text: teamName(teamId),
              note: `${formatPlace(points, table.rows)} · ${countOf(points, 'pt')}`,
              onPress: () => navigation.navigate('Squad', { leagueId, teamId }),
            },
            cells: figuresFor(teamId).map((figure) => ({
              text: figure.text,
              note: `${figure.place} · ${figure.points}`,
              onPress: () => setOpened(figure),
            })),
            highlighted: teamId === league.myTeamId,
          }))}
        />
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
