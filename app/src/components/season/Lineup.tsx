import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Deferred } from '@/components/Deferred';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { ChoiceSheet } from '@/components/SelectField';
import { roleLabel } from '@/format/cricket';
import { formatDateTime } from '@/format/time';
import { useAction } from '@/hooks/useAction';
import { saveLineup } from '@/services/rosters';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { RosterPlayer, Squad } from '@fcl/core/protocol/rosters';
import { lineupRefusal, starterIdsOf } from '@fcl/core/rosters/lineup';
import { countOf } from '@fcl/core/text/phrases';
import { memo, useState } from 'react';
import { LeaguePlayerRow } from './LeaguePlayerRow';
import { useLeagueView } from './leagueView';
import { describeNextMatch } from './nextMatch';

function describeLineupRules({
  lineupLock,
  squadRules: { mostOverseasStarters: most },
}: LeagueRules): string {
  const overseas = most === null ? '' : `, and at most ${most} from overseas`;
  const lock =
    lineupLock === 'match'
      ? 'Each player locks when their match starts.'
      : 'The lineup locks as each period starts.';
  return `Only starters score${overseas}. ${lock}`;
}

const describeLock = ({ nextPeriodAt }: { nextPeriodAt: number | null }) =>
  nextPeriodAt === null
    ? 'This is the last period, and its lineup is locked.'
    : `This period’s lineup is locked. Changes take effect on ${formatDateTime(nextPeriodAt)}.`;

export const Lineup = memo(function Lineup({
  teamId,
  squad: { players, canSetLineup, lockedLineup },
}: {
  teamId: string;
  squad: Squad;
}) {
  const view = useLeagueView();
  const [moving, setMoving] = useState<RosterPlayer>();
  const [isSwapping, setIsSwapping] = useState(false);
  const save = useAction((starterIds: string[]) => saveLineup(view.leagueId, teamId, starterIds));

  const { rules } = view.league;
  const { starters, lineupLock } = rules;
  const starting = players.filter((player) => player.isStarting);
  const bench = players.filter((player) => !player.isStarting);
  const openPlaces = starters - starting.length;
  const isAllowed = (starterIds: string[]) => lineupRefusal(players, starterIds, rules) === null;
  const toggled = (...playerIds: string[]) =>
    starterIdsOf(
      players.map((player) => ({
        ...player,
        isStarting: player.isStarting !== playerIds.includes(player.id),
      })),
    );
  const swapsFor = ({ id }: RosterPlayer) => starting.filter((starter) => isAllowed(toggled(id, starter.id)));
  // A refusal shows beside its player, unless that player has left the team.
  const refusedId = players.find(({ id }) => id === moving?.id)?.id;

  const toggle = (player: RosterPlayer) => {
    save.reset();
    setMoving(player);
    if (isAllowed(toggled(player.id))) save.run(toggled(player.id));
    else setIsSwapping(true);
  };

  const renderPlayer = (player: RosterPlayer) => {
    const verb = player.isStarting ? 'Bench' : 'Start';
    const isLocked = player.isLocked && lineupLock === 'match';
    const scoresNow = lockedLineup?.starterIds.includes(player.id) ?? player.isStarting;
    const waiting =
      scoresNow !== player.isStarting && (scoresNow ? 'Scores this period' : 'Starts next period');
    return (
      <Column key={player.id} gap="xs">
        <LeaguePlayerRow player={player} note={waiting || undefined}>
          {canSetLineup && isLocked && <Badge label="Locked" />}
          {canSetLineup && !isLocked && (
            <Button
              label={verb}
              spoken={`${verb} ${player.name}`}
              kind="secondary"
              compact
              online
              disabled={save.isBusy || (!isAllowed(toggled(player.id)) && swapsFor(player).length === 0)}
              onPress={() => toggle(player)}
            />
          )}
        </LeaguePlayerRow>
        {player.id === refusedId && <Notice message={save.error?.message} />}
      </Column>
    );
  };

  return (
    <>
      {!refusedId && <Notice message={save.error?.message} />}
      {lockedLineup && (
        <Notice mood="neutral" icon="lock-closed-outline" message={describeLock(lockedLineup)} />
      )}
      <Section
        title="Starting"
        hint={canSetLineup ? describeLineupRules(rules) : undefined}
        trailing={
          <Badge label={`${starting.length} of ${starters}`} mood={openPlaces > 0 ? 'attention' : 'good'} />
        }
      >
        <Column gap={0}>{starting.map(renderPlayer)}</Column>
        {canSetLineup && openPlaces > 0 && bench.length > 0 && (
          <Notice mood="attention" message={`There is room for ${countOf(openPlaces, 'more starter')}.`} />
        )}
      </Section>
      {bench.length > 0 && (
        <Section title="Bench">
          <Column gap={0}>
            <Deferred>{bench.map(renderPlayer)}</Deferred>
          </Column>
        </Section>
      )}
      {isSwapping && moving && (
        <ChoiceSheet
          label={`Who makes way for ${moving.name}?`}
          choices={swapsFor(moving).map((starter) => ({
            value: starter.id,
            label: starter.name,
            detail: `${roleLabel(starter.role)} · ${view.franchiseCode(starter.realTeamId)} · ${describeNextMatch(starter, view)}`,
          }))}
          value=""
          onChange={(starterId) => save.run(toggled(moving.id, starterId))}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </>
  );
});
