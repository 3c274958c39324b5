import { Queue } from '@/components/draft/plan/Queue';
import { useRoom, useView } from '@/components/draft/roomContext';
import { Squad } from '@/components/draft/Squad';
import { Column } from '@/components/Layout';
import { Segments } from '@/components/Segments';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import type { PanelName } from '@/stores/draftView';
import { ScrollView } from 'react-native';
import { Board } from './Board';
import { History } from './History';
import { Pool } from './Pool';
import { Teams } from './Teams';

const PANELS = { Pool, Board, Teams, Queue, History, Squad: MySquad };

/** One panel of several, with the segments that switch between them. The lobby opens on who is here. */
export function PanelGroup({ panels, isBare }: { panels: [PanelName, ...PanelName[]]; isBare?: boolean }) {
  const { showPanel } = useRoom();
  const isLobby = useDraft(({ state }) => state.status === 'pending');
  const chosen = useView(({ chosenPanels }) => chosenPanels.find((name) => panels.includes(name)));
  const shown = chosen ?? (isLobby && panels.includes('Teams') ? 'Teams' : panels[0]);
  const Panel = PANELS[shown];
  return (
    <Column grow gap={useIsWide() ? 'sm' : 'xs'}>
      {!isBare && (
        <Segments
          label={panels.join(', ')}
          choices={panels.map((name) => ({ value: name, label: name }))}
          value={shown}
          onChange={showPanel}
        />
      )}
      <Column grow role="tabpanel" aria-label={shown} gap="xs">
        <Panel />
      </Column>
    </Column>
  );
}

function MySquad() {
  const { myTeamId } = useRoom();
  return (
    <ScrollView tabIndex={0}>
      <Squad teamId={myTeamId} />
    </ScrollView>
  );
}
