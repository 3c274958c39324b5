import { DockButton } from '@/components/draft/dock/DockButton';
import { Hint } from '@/components/draft/dock/Hint';
import { QueueButton } from '@/components/draft/dock/QueueButton';
import { ToolsButton } from '@/components/draft/dock/ToolsButton';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, usePicks } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';

export function CalledActions() {
  const { canControl, openSheet } = useRoom();
  const noun = useIsAuction() ? 'sale' : 'pick';
  const pickNo = usePicks().length;
  return (
    <>
      <Hint
        text={
          canControl
            ? `Tap a player to record his ${noun}.`
            : `Called draft: the commissioner records each ${noun}.`
        }
      />
      <Row>
        {canControl ? (
          <>
            <ToolsButton />
            {pickNo === 0 ? (
              <DockButton
                label="Paste"
                spoken="Paste a draft"
                onPress={() => openSheet({ name: 'pasteDraft' })}
              />
            ) : (
              <DockButton
                label="Revert"
                spoken="Revert Last Pick"
                onPress={() => openSheet({ name: 'rewind', pickNo })}
              />
            )}
            <DockButton
              main
              hotkey="R"
              label={`Record a ${noun}`}
              onPress={() => openSheet({ name: 'record' })}
            />
          </>
        ) : (
          <QueueButton />
        )}
      </Row>
    </>
  );
}
