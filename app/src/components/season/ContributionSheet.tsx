import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { PlayerRow } from '@/components/PlayerRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { formatLine } from '@/format/scoring';
import { useServerData } from '@/hooks/useServerData';
import { contributionsQuery, uncountedLinesQuery } from '@/services/scoring';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { Totals } from '@fcl/core/cricket/figures';
import type { Match, Player } from '@fcl/core/protocol/cricket';
import type { PeriodTable, UncountedReason } from '@fcl/core/protocol/scoring';
import { countOf } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';
import { useLeagueView } from './leagueView';
import type { RankedFigure } from './rankedFigures';

interface Props {
  table: PeriodTable;
  figure: RankedFigure;
  onClose: () => void;
}

interface Line {
  player: Player;
  match: Match | undefined;
  totals: Totals;
  reason?: UncountedReason;
}

const REASONS: Record<UncountedReason, string> = {
  benched: 'On the bench',
  notYetOwned: 'Not yet on this team',
  abandoned: 'Match abandoned',
};

/** Those that bear on the category, weightiest first. */
function bearingOn<Played extends Pick<Line, 'totals'>>(category: CategoryId, lines: readonly Played[]) {
  const { count, rate } = CATEGORIES[category];
  const weight = rate?.balls ?? count;
  return lines
    .filter(({ totals }) => weight(totals) + count(totals) > 0)
    .sort((a, b) => weight(b.totals) - weight(a.totals));
}

/** The player lines behind one figure of a period's table, and those that did not count toward it. */
export function ContributionSheet({ table, figure, onClose }: Props) {
  const { leagueId, teamName } = useLeagueView();
  const { category, teamId } = figure;
  const counted = useServerData(contributionsQuery(leagueId, table.periodId, teamId));
  const uncounted = useServerData(uncountedLinesQuery(leagueId, table.periodId, teamId));

  const { label, definition, rate } = CATEGORIES[category];
  const lines = bearingOn(category, counted.data ?? []).map(({ matchId, ...line }) => ({
    ...line,
    match: table.matches.find(({ id }) => id === matchId),
  }));
  const missed = bearingOn(category, uncounted.data ?? []);

  return (
    <Sheet title={teamName(teamId)} onClose={onClose}>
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
      <Loaded query={counted}>
        {() =>
          lines.length > 0 ? (
            <Lines label="Counted" lines={lines} category={category} onLeave={onClose} />
          ) : (
            <Text>No starter has added to this figure.</Text>
          )
        }
      </Loaded>
      {missed.length > 0 && (
        <Section title="Did not count">
          <Lines label="Did not count" lines={missed} category={category} onLeave={onClose} />
        </Section>
      )}
    </Sheet>
  );
}

function Lines(props: { label: string; lines: Line[]; category: CategoryId; onLeave: () => void }) {
  const { label, lines, category, onLeave } = props;
  const { leagueId, franchiseCode, versus } = useLeagueView();
  const navigation = useNavigation();
  const { count, rate } = CATEGORIES[category];

  const openPlayer = (playerId: string) => {
    onLeave();
    navigation.navigate('PlayerDetail', { leagueId, playerId });
  };

  return (
    <Column role="group" aria-label={label} gap={0}>
      {lines.map(({ player, match, totals, reason }) => {
        const line = rate
          ? `${count(totals)} off ${countOf(rate.balls(totals), 'ball')}`
          : formatLine(totals);
        return (
          <PlayerRow
            key={`${player.id} ${match?.id}`}
            player={player}
            franchise={franchiseCode(player.realTeamId)}
            note={match ? `${line} ${versus(match, player)}` : line}
            footnote={reason && REASONS[reason]}
            trailing={
              <Text variant="cardTitle" tone={reason && 'muted'} figures>
                {formatCategory(category, totals)}
              </Text>
            }
            onPress={() => openPlayer(player.id)}
          />
        );
      })}
    </Column>
  );
}
