import { formatDay } from '@/format/time';
import type { GhostScore } from '@fcl/core/protocol/rosters';
import { countOf } from '@fcl/core/text/phrases';
import { useLeagueView } from './leagueView';
import { RecordTiles } from './RecordTiles';

export function GhostScoreTiles({ ghost: { teamId, fromAt, toAt, record } }: { ghost: GhostScore }) {
  const { teamName } = useLeagueView();
  const figures = `${countOf(record.runs, 'run')} and ${countOf(record.wickets, 'wicket')}`;
  const drop = `the drop on ${formatDay(fromAt)}`;
  const absence = toAt === null ? `since ${drop}` : `between ${drop} and the return on ${formatDay(toAt)}`;
  return (
    <RecordTiles
      title="Ghost score"
      hint={`Would have contributed ${figures} to ${teamName(teamId)} ${absence}.`}
      record={record}
    />
  );
}
