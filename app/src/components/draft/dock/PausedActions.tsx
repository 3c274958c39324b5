import { useSecondsUntil } from '@/components/draft/hero/useSecondsLeft';
import { useRoom } from '@/components/draft/roomContext';
import { usePicks } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { formatCountdown } from '@/format/duration';
import { useDraft } from '@/stores/draft';
import { CommandButton, DockButton } from './DockButton';
import { Hint } from './Hint';
import { QueueButton } from './QueueButton';
import { ToolsButton } from './ToolsButton';

export function PausedActions() {
  const { canControl, openSheet } = useRoom();
  const pause = useDraft(({ state }) => state.pause);
  const pickNo = usePicks().length;
  const isOutage = pause?.reason === 'outage';
  const reason = isOutage
    ? 'The server was away. Nothing is lost: play resumes once most managers are back.'
    : `${canControl ? 'The draft is paused' : 'Paused by the commissioner'}. The clock keeps its time.`;

  return (
    <>
      {pause?.resumeAt ? <ResumingHint resumeAt={pause.resumeAt} /> : <Hint text={reason} />}
      <Row>
        {canControl ? (
          <>
            <ToolsButton />
            {isOutage ? (
              <CommandButton label="Keep paused" command={{ type: 'hold' }} />
            ) : (
              <DockButton
                label="Revert Last Pick"
                disabled={pickNo === 0}
                onPress={() => openSheet({ name: 'rewind', pickNo })}
              />
            )}
            <CommandButton main label="Resume" command={{ type: 'resume' }} />
          </>
        ) : (
          <QueueButton />
        )}
      </Row>
    </>
  );
}

function ResumingHint({ resumeAt }: { resumeAt: number }) {
  return <Hint text={`The server is back. Play resumes in ${formatCountdown(useSecondsUntil(resumeAt))}.`} />;
}
