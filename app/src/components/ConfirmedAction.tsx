import { useAction } from '@/hooks/useAction';
import type { ComponentProps } from 'react';
import { ConfirmButton } from './ConfirmDialog';
import { Notice } from './Notice';

interface Props extends Omit<ComponentProps<typeof ConfirmButton>, 'onPress' | 'busy' | 'online'> {
  send: () => Promise<unknown>;
  onDone?: () => void;
}

/** A button that asks, makes a change on the server, and shows beneath it why if that fails. */
export function ConfirmedAction({ send, onDone, ...button }: Props) {
  const action = useAction((asked: Props['send']) => asked(), onDone);
  return (
    <>
      <ConfirmButton {...button} online busy={action.isBusy} onPress={() => action.run(send)} />
      <Notice message={action.error?.message} />
    </>
  );
}
