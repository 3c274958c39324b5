import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';

/** Something useful to do while the room waits. */
export function QueueButton() {
  const { showPanel } = useRoom();
  return (
    <Button
      grow
      kind="secondary"
      icon="star-outline"
      label="Plan your queue"
      onPress={() => showPanel('Queue')}
    />
  );
}
