import { PastePlanSheet } from '@/components/draft/plan/PastePlanSheet';
import { useRoom, useView } from '@/components/draft/roomContext';
import { Squad } from '@/components/draft/Squad';
import { SheetSequence } from '@/components/SheetWindow';
import type { SheetChoice } from '@/stores/draftView';
import { ClocksSheet } from './ClocksSheet';
import { FilterSheet } from './FilterSheet';
import { MenuSheet } from './MenuSheet';
import { PlayerSheet } from './PlayerSheet';
import { RewindSheet } from './RewindSheet';
import { RoomSheet } from './RoomSheet';
import { StartSheet } from './StartSheet';
import { StayInSheet } from './StayInSheet';
import { ToolsSheet } from './ToolsSheet';

const PLAIN_SHEETS = {
  menu: MenuSheet,
  filters: FilterSheet,
  pastePlan: PastePlanSheet,
  start: StartSheet,
  tools: ToolsSheet,
  clocks: ClocksSheet,
};

export function OpenSheet() {
  const { closeSheet } = useRoom();
  const sheet = useView((view) => view.sheet);
  if (!sheet) return null;
  return (
    <SheetSequence onClose={closeSheet}>
      <ChosenSheet sheet={sheet} />
    </SheetSequence>
  );
}

function ChosenSheet({ sheet }: { sheet: SheetChoice }) {
  const { teamName } = useRoom();
  if (sheet.name === 'player') return <PlayerSheet key={sheet.playerId} playerId={sheet.playerId} />;
  if (sheet.name === 'stayIn') return <StayInSheet playerId={sheet.playerId} />;
  if (sheet.name === 'team')
    return (
      <RoomSheet title={teamName(sheet.teamId)}>
        <Squad teamId={sheet.teamId} />
      </RoomSheet>
    );
  if (sheet.name === 'rewind') return <RewindSheet firstPickNo={sheet.pickNo} />;
  const PlainSheet = PLAIN_SHEETS[sheet.name];
  return <PlainSheet />;
}
