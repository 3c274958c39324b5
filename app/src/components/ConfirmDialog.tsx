import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  children?: ReactNode;
}

interface Props extends Question {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  children,
  onConfirm,
  onCancel,
}: Props) {
  const answers = (
    <Row>
      <Button grow compact kind="secondary" label={cancelLabel} onPress={onCancel} />
      <Button
        grow
        compact
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={answers}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}

/** A button that asks before it acts. It does what it stood for when it asked, whatever has changed since. */
export function ConfirmButton({ question, onPress, ...button }: ButtonProps & { question: Question }) {
  const [asked, setAsked] = useState<{ act: () => void } | null>(null);
  const confirm = () => {
    setAsked(null);
    asked?.act();
  };
  return (
    <>
      <Button {...button} onPress={() => setAsked({ act: onPress })} />
      {asked && <ConfirmDialog {...question} onConfirm={confirm} onCancel={() => setAsked(null)} />}
    </>
  );
}
