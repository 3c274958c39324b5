import { useClosedByBack } from '@/navigation/backClosesSheets';
import { createContext, type ReactNode, use } from 'react';
import { Modal, Platform } from 'react-native';

interface Props {
  onClose: () => void;
  children: ReactNode;
}

const IsInSequence = createContext(false);

/** The layer above the screen in which a sheet is drawn. */
export function SheetWindow({ title, onClose, children }: Props & { title?: string }) {
  useClosedByBack(onClose);
  if (use(IsInSequence)) return <IsInSequence value={false}>{children}</IsInSequence>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Sheets that replace each other share a window on iOS, which cannot present one while it dismisses another. */
export function SheetSequence({ onClose, children }: Props) {
  if (Platform.OS !== 'ios') return children;
  return (
    <SheetWindow onClose={onClose}>
      <IsInSequence value>{children}</IsInSequence>
    </SheetWindow>
  );
}
