import { Button } from '../../Button';
import { useRoom } from '../roomContext';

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
