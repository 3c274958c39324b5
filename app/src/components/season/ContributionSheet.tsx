import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { PlayerRow } from '@/components/PlayerRow';
import { Sheet } from '@/components/Sheet';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { formatLine } from '@/format/scoring';
import { useServerData } from '@/hooks/useServerData';
import { contributionsQuery } from '@/services/scoring';
import { CATEGORIES } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { PeriodTable } from '@fcl/core/protocol/scoring';
import { countOf } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';
import { useLeagueView } from './leagueView';
import type { RankedFigure } from './rankedFigures';

interface Props {
  table: PeriodTable;
  figure: RankedFigure;
  onClose: () => void;
}

/** The player lines behind one figure of a period's table. */
export function ContributionSheet({ table, figure, onClose }: Props) {
  const { leagueId, teamName, franchiseCode, versus } = useLeagueView();
  const navigation = useNavigation();
  const query = useServerData(contributionsQuery(leagueId, table.periodId, figure.teamId));

  const { label, definition, count, rate } = CATEGORIES[figure.category];
  const weight = rate?.balls ?? count;
  const lines = (query.data ?? [])
    .filter(({ totals }) => weight(totals) + count(totals) > 0)
    .sort((a, b) => weight(b.totals) - weight(a.totals));

  const openPlayer = (playerId: string) => {
    onClose();
    navigation.navigate('PlayerDetail', { leagueId, playerId });
  };

  return (
    <Sheet title={teamName(figure.teamId)} onClose={onClose}>
      <StatTiles
        stats={[
          { label, value: figure.text },
          { label: 'Rank', value: figure.place },
          { label: 'Points', value: figure.points },
        ]}
      />
      <Text variant="detail">{definition}</Text>
      {rate && !figure.meetsMinimum && (
        <Notice
          mood="attention"
          message={`With fewer than ${rate.minimumBalls} balls in the period, a team ranks last.`}
        />
      )}
      <Loaded query={query}>
        {() => (
          <Column gap={0}>
            {lines.length === 0 && <Text>No starter has added to this figure.</Text>}
            {lines.map(({ player, matchId, totals }) => {
              const match = table.matches.find(({ id }) => id === matchId);
              const line = rate
                ? `${count(totals)} off ${countOf(weight(totals), 'ball')}`
                : formatLine(totals);
              return (
                <PlayerRow
                  key={player.id + matchId}
                  player={player}
                  franchise={franchiseCode(player.realTeamId)}
                  note={match ? `${line} ${versus(match, player)}` : line}
                  trailing={
                    <Text variant="cardTitle" figures>
                      {formatCategory(figure.category, totals)}
                    </Text>
                  }
                  onPress={() => openPlayer(player.id)}
                />
              );
            })}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}
