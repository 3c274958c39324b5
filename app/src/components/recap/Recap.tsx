import { Button } from '@/components/Button';
import { namesIn } from '@/components/draft/roomContext';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { recapMessage } from '@/components/share/messages';
import { ShareButton } from '@/components/share/ShareButton';
import { useAction } from '@/hooks/useAction';
import { exportResults } from '@/services/drafts';
import { recapDraft } from '@fcl/core/draft/recap';
import { indexPool } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { useMemo, useState } from 'react';
import { Highlights } from './Highlights';
import { ProjectedTable } from './ProjectedTable';
import { RecapCharts } from './RecapCharts';
import { RecapHero } from './RecapHero';
import { SquadCard } from './SquadCard';

const VIEWS = ['Projection', 'Squads', 'Charts', 'Highlights'] as const;

export function Recap({
  room,
  state,
  players,
}: {
  room: DraftRoom;
  state: DraftState;
  players: PoolPlayer[];
}) {
  const canProject = players.some(({ past }) => past !== null);
  const views = VIEWS.filter((name) => canProject || name !== 'Projection');
  const [view, setView] = useState(views[0]);
  const pool = useMemo(() => indexPool(players), [players]);
  const recap = useMemo(() => recapDraft(state, pool), [state, pool]);
  const exporting = useAction(() => exportResults(room.id));

  const { myTeamId } = room;
  const names = namesIn(room, pool);
  const mineFirst = [...recap.squads].sort(
    (a, b) => Number(b.teamId === myTeamId) - Number(a.teamId === myTeamId),
  );

  return (
    <>
      <RecapHero
        room={room}
        projected={canProject ? recap.squads : []}
        categories={state.rules.enabledCategories}
      />
      <Segments
        label="Recap"
        choices={views.map((value) => ({ value, label: value }))}
        value={view}
        onChange={setView}
      />
      {view === 'Projection' && (
        <ProjectedTable squads={recap.squads} rules={state.rules} names={names} myTeamId={myTeamId} />
      )}
      {view === 'Squads' &&
        mineFirst.map((squad) => (
          <SquadCard key={squad.teamId} squad={squad} names={names} isMine={squad.teamId === myTeamId} />
        ))}
      {view === 'Charts' && (
        <RecapCharts
          squads={recap.squads}
          rules={state.rules}
          teamName={names.teamName}
          myTeamId={myTeamId}
          canProject={canProject}
        />
      )}
      {view === 'Highlights' && <Highlights recap={recap} rules={state.rules} names={names} />}
      <ShareButton what="recap" text={recapMessage(room.name, recap, names.teamName)} />
      <Notice message={exporting.error?.message} />
      <Button
        online
        icon="download-outline"
        label="Export results as CSV"
        busy={exporting.isBusy}
        onPress={exporting.run}
      />
    </>
  );
}
