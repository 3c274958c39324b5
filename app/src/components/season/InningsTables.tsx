import { Table, type TableColumn } from '@/components/Table';
import { categoryColumn, formatOvers, hasBatted, hasBowled } from '@/format/scoring';
import { useIsWide } from '@/hooks/useIsWide';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import { type Figures, inningsTotals } from '@fcl/core/cricket/figures';
import type { MatchFormat } from '@fcl/core/protocol/cricket';
import type { LeagueScorecard } from '@fcl/core/protocol/scoring';
import { useNavigation } from '@react-navigation/native';
import { useLeagueView } from './leagueView';

type FigureColumn = Required<TableColumn> & { read: (figures: Figures) => string | number };

const figure = (name: keyof Figures, label: string, spoken: string, width: number): FigureColumn => ({
  label,
  spoken,
  width,
  read: (figures) => figures[name],
});

const rate = (category: CategoryId): FigureColumn => ({
  ...categoryColumn(category, 52),
  read: (figures) => formatCategory(category, inningsTotals(figures)),
});

const OVERS: FigureColumn = {
  label: 'O',
  spoken: 'overs',
  width: 34,
  read: ({ ballsBowled }) => formatOvers(ballsBowled),
};

const disciplinesOf = (format: MatchFormat) => [
  {
    title: 'Batting',
    tookPart: hasBatted,
    columns: [
      figure('runs', 'R', 'runs', 32),
      figure('ballsFaced', 'B', 'balls', 36),
      figure('fours', '4s', 'fours', 29),
      figure('sixes', '6s', 'sixes', 29),
      rate('strikeRate'),
    ],
  },
  {
    title: 'Bowling',
    tookPart: hasBowled,
    columns: [
      format === 'hundred' ? figure('ballsBowled', 'B', 'balls', 34) : OVERS,
      figure('dotBalls', '0s', 'dot balls', 34),
      figure('runsConceded', 'R', 'runs conceded', 34),
      figure('wickets', 'W', 'wickets', 24),
      rate('economy'),
    ],
  },
  {
    title: 'Fielding',
    tookPart: (figures: Figures) => CATEGORIES.dismissals.count(inningsTotals(figures)) > 0,
    columns: [
      figure('catches', 'Ct', 'catches', 40),
      figure('stumpings', 'St', 'stumpings', 40),
      figure('runOuts', 'RO', 'run-outs', 40),
    ],
  },
];

export function InningsTables({ lines }: Pick<LeagueScorecard, 'lines'>) {
  const { league, leagueId, teamName } = useLeagueView();
  const navigation = useNavigation();
  const stretch = useIsWide() ? 2 : 1;

  return disciplinesOf(league.tournament.format).map(({ title, tookPart, columns }) => {
    const rows = lines
      .filter(({ figures }) => tookPart(figures))
      .map(({ player, figures, teamId }) => ({
        key: player.id,
        name: {
          text: player.name,
          note: teamId ? teamName(teamId) : undefined,
          onPress: () => navigation.navigate('PlayerDetail', { leagueId, playerId: player.id }),
        },
        cells: columns.map(({ read }) => ({ text: read(figures) })),
        highlighted: teamId === league.myTeamId,
      }));
    const sized = columns.map((column) => ({ ...column, width: column.width * stretch }));
    return rows.length > 0 && <Table key={title} nameLabel={title} columns={sized} rows={rows} />;
  });
}
