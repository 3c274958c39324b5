import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { copyInstructionsBack, discardMock, keepMock } from '@/services/mocks';
import { isFinished } from '@fcl/core/mocks/mockLimit';
import type { Mock } from '@fcl/core/protocol/mocks';
import type { ReactNode } from 'react';
import { noteDiscarded } from './discardedMocks';

interface Props {
  mock: Mock;
  /** Called before open screens reload, so that one showing this mock can close first. */
  onDiscarded?: () => void;
  /** A button to stand first in the row. */
  children?: ReactNode;
}

const LOOK = { kind: 'secondary', compact: true, online: true } as const;

export function MockActions({ mock, onDiscarded, children }: Props) {
  const { draftId, isKept, rehearsedLeagueId } = mock;
  const keep = useAction(() => keepMock(draftId));
  const discard = useAction(async () => {
    await discardMock(draftId);
    onDiscarded?.();
    noteDiscarded(draftId);
  });
  const copyBack = useAction(() => copyInstructionsBack(draftId));

  return (
    <>
      <Row>
        {children}
        {isFinished(mock) && !isKept && (
          <Button {...LOOK} grow label="Keep" busy={keep.isBusy} onPress={keep.run} />
        )}
        <ConfirmButton
          {...LOOK}
          grow
          label="Discard"
          busy={discard.isBusy}
          question={{
            title: 'Discard this mock?',
            message: 'Its picks, and the queue and limits that you set in it, are deleted.',
            confirmLabel: 'Discard mock',
            destructive: true,
          }}
          onPress={discard.run}
        />
      </Row>
      {rehearsedLeagueId !== null && (
        <ConfirmButton
          {...LOOK}
          icon="copy-outline"
          label="Copy my plan to the real draft"
          busy={copyBack.isBusy}
          question={{
            title: 'Use this plan for real?',
            message:
              'The queue, bid ceilings and match limits from this rehearsal replace yours in the league’s draft.',
            confirmLabel: 'Replace them',
          }}
          onPress={copyBack.run}
        />
      )}
      {copyBack.isDone && (
        <Notice mood="good" message="Your real draft now has this queue and these limits." />
      )}
      <Notice message={(keep.error ?? discard.error ?? copyBack.error)?.message} />
    </>
  );
}
