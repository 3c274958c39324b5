import { CorrectSheet } from '@/components/draft/night/CorrectSheet';
import { PasteDraftSheet } from '@/components/draft/night/PasteDraftSheet';
import { RecordSheet } from '@/components/draft/night/RecordSheet';
import { PastePlanSheet } from '@/components/draft/plan/PastePlanSheet';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useHoldings, useIsCalled } from '@/components/draft/selectors';
import { Squad } from '@/components/draft/Squad';
import { SheetSequence } from '@/components/SheetWindow';
import type { SheetChoice } from '@/stores/draftView';
import { useState } from 'react';
import { BigScreenSheet } from './BigScreenSheet';
import { ClocksSheet } from './ClocksSheet';
import { FilterSheet } from './FilterSheet';
import { MenuSheet } from './MenuSheet';
import { PlayerSheet } from './PlayerSheet';
import { RewindSheet } from './RewindSheet';
import { RoomSheet } from './RoomSheet';
import { SpendingSheet } from './SpendingSheet';
import { StartSheet } from './StartSheet';
import { StayInSheet } from './StayInSheet';
import { ToolsSheet } from './ToolsSheet';

const PLAIN_SHEETS = {
  menu: MenuSheet,
  bigScreen: BigScreenSheet,
  filters: FilterSheet,
  pastePlan: PastePlanSheet,
  pasteDraft: PasteDraftSheet,
  record: RecordSheet,
  spending: SpendingSheet,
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
      <ChosenSheet key={JSON.stringify(sheet)} sheet={sheet} />
    </SheetSequence>
  );
}

function ChosenSheet({ sheet }: { sheet: SheetChoice }) {
  const { teamName, canControl } = useRoom();
  const isRecording = useIsCalled() && canControl;
  const holdings = useHoldings();
  // Judged as the sheet opens, so that the player's sheet does not flash up once his sale is recorded.
  const [recordedId] = useState(
    isRecording && sheet.name === 'player' && !holdings.has(sheet.playerId) && sheet.playerId,
  );
  if (recordedId) return <RecordSheet playerId={recordedId} />;
  if (sheet.name === 'correct') return <CorrectSheet playerId={sheet.playerId} />;
  if (sheet.name === 'player') return <PlayerSheet playerId={sheet.playerId} />;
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
