import { useRoom } from '@/components/draft/roomContext';
import { DockButton } from './DockButton';

export function ToolsButton() {
  const { openSheet } = useRoom();
  return (
    <DockButton label="Tools" spoken="Commissioner tools" onPress={() => openSheet({ name: 'tools' })} />
  );
}
