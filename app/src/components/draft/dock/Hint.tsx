import { describeRefusal } from '@/components/draft/feedback/describeRefusal';
import { MOST_FONT_SCALE } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useCanSend } from '@/components/draft/selectors';
import { Text } from '@/components/Text';
import { useDraft } from '@/stores/draft';

/** The line above the buttons: what is on its way or was just refused, or else why they are as they are. */
export function Hint({ text }: { text?: string | null }) {
  const room = useRoom();
  const refusal = useDraft((draft) => draft.refusal && describeRefusal(draft.refusal, room));
  const isSending = useDraft(({ unanswered }) => unanswered > 0);
  const reconnecting = useCanSend() ? null : 'Reconnecting to the room…';
  const standing = reconnecting ?? (isSending ? 'Sending…' : text);
  if (!refusal && !standing) return null;
  return (
    <Text
      variant="caption"
      center
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      tone={refusal ? 'bad' : 'muted'}
      role={refusal ? 'alert' : undefined}
      aria-live={refusal ? 'assertive' : undefined}
    >
      {refusal ? [reconnecting, refusal].join(' ').trim() : standing}
    </Text>
  );
}
