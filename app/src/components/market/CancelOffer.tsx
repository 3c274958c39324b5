import type { Trade } from '@fcl/core/protocol/trades';
import { useAction } from '../../hooks/useAction';
import { cancelTrade } from '../../services/trades';
import { ConfirmButton } from '../ConfirmDialog';
import { Notice } from '../Notice';

export function CancelOffer({ trade }: { trade: Trade }) {
  const cancel = useAction(() => cancelTrade(trade.id));
  return (
    <>
      <ConfirmButton
        online
        compact
        kind="secondary"
        label="Cancel offer"
        busy={cancel.isBusy}
        onPress={cancel.run}
        question={{
          title: 'Cancel this offer?',
          message: 'The other team will no longer be able to accept it.',
          confirmLabel: 'Cancel offer',
          cancelLabel: 'Keep it',
          destructive: true,
        }}
      />
      <Notice message={cancel.error?.message} />
    </>
  );
}
